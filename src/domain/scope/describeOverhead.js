import { addDefiniteArticle } from "./grammar";
import { parseDescription } from "./parseDescription";
import { isOne, spellAmount } from "./spellAmount";
import { CHARGE_NOUNS, EQUIPMENT_NOUNS } from "./vocabulary";

function describeAmount({ quantity, unit }) {
  if (unit !== "each") return ` (${spellAmount(quantity, unit)})`;
  return isOne(quantity) ? "" : ` (${quantity})`;
}

/**
 * Words a charge or equipment line to follow "the price includes". Returns null for a line that is work or material.
 */
export function describeOverhead(lineItem) {
  const { verb, noun } = parseDescription(lineItem);
  if (verb !== null) return null;
  const lastWord = noun.split(" ").at(-1).toLowerCase();
  if (EQUIPMENT_NOUNS.has(lastWord)) return `use of ${addDefiniteArticle(noun)}${describeAmount(lineItem)}`;
  if (!CHARGE_NOUNS.has(lastWord)) return null;
  const isArticleNeeded = /(allowance|charge|fee|permit)$/.test(lastWord);
  return `${isArticleNeeded ? addDefiniteArticle(noun) : noun}${describeAmount(lineItem)}`;
}
