import { z } from "zod";

import { toBig } from "../../utils/decimal";
import { createLengthField, createMoneyField } from "../fields";
import { listRuleParameters } from "../materials/quantityRuleParameters";
import { getLineBasis } from "./templateLines";

// The parameters that depend on the site. The others depend on the product, and are edited in the template.
const SITE_PARAMETER_NAMES = ["depth", "spacing", "height", "rate"];

/** A labor line shares the setting of an earlier line with the same value: the depth of mulch is the depth spread. */
function listSiteSettings({ lines, unitSystem }) {
  const settings = [];
  lines.forEach(({ libraryItem, quantityRule }, lineIndex) => {
    const parameter = (quantityRule ? listRuleParameters(quantityRule.kind, unitSystem) : []).find(({ name }) =>
      SITE_PARAMETER_NAMES.includes(name),
    );
    if (!parameter) return;
    const value = quantityRule[parameter.name];
    const sharedSetting = settings.findLast((setting) => setting.name === parameter.name && setting.value === value);
    if (sharedSetting && libraryItem.costClass === "labor") sharedSetting.lineIndexes.push(lineIndex);
    else settings.push({ ...parameter, value, itemName: libraryItem.name, lineIndexes: [lineIndex] });
  });
  return settings;
}

function findFirstLineIndex(lines, libraryItem) {
  return lines.findIndex((line) => line.libraryItem.id === libraryItem.id);
}

/** An item on several lines is asked for once, on the first of them. */
function listMissingPrices({ lines }) {
  return lines
    .map(({ libraryItem }, lineIndex) => ({ libraryItem, lineIndex }))
    .filter(({ libraryItem }) => libraryItem.priceCents === null)
    .filter(({ libraryItem, lineIndex }) => findFirstLineIndex(lines, libraryItem) === lineIndex);
}

function createOmittedLengthField(unitSystem) {
  return z.preprocess((text) => (text.trim() === "0" ? "" : text), createLengthField({ unitSystem, isOptional: true }));
}

function applyChoices({ lines }, settings, choices) {
  return lines.map((line, lineIndex) => {
    const priceCents = line.libraryItem.priceCents ?? choices.prices[findFirstLineIndex(lines, line.libraryItem)];
    const libraryItem = { ...line.libraryItem, priceCents };
    const quantityRule = line.quantityRule && { ...line.quantityRule };
    const settingIndex = settings.findIndex(({ lineIndexes }) => lineIndexes.includes(lineIndex));
    if (settingIndex !== -1) quantityRule[settings[settingIndex].name] = choices.settings[settingIndex];
    if (choices.omittedLength !== null && getLineBasis(line) === "length") {
      quantityRule.lengthAdjustment = toBig(choices.omittedLength).neg().toFixed();
    }
    return { ...line, libraryItem, quantityRule };
  });
}

/**
 * Describes what is asked when a template is used: its site `settings`, a length to leave out, and its
 * `missingPrices`. `schema` turns the typed answers into `{ lines }`. `previewSchema` does the same, but takes the
 * template's own value in place of an invalid answer.
 */
export function createTemplateChoices(template) {
  const settings = listSiteSettings(template);
  const createSchema = (wrapField) =>
    z
      .object({
        settings: z.tuple(settings.map(({ field, value }) => wrapField(field, value))),
        omittedLength: wrapField(createOmittedLengthField(template.unitSystem), null),
        prices: z.array(wrapField(createMoneyField({ isOptional: true }), null)),
      })
      .transform((choices) => ({ lines: applyChoices(template, settings, choices) }));

  return {
    settings,
    missingPrices: listMissingPrices(template),
    defaultValues: {
      settings: settings.map(({ value }) => value),
      omittedLength: "",
      prices: template.lines.map(() => ""),
    },
    schema: createSchema((field) => field),
    previewSchema: createSchema((field, fallback) => field.catch(fallback)),
  };
}
