import { toBig } from "../../utils/decimal";
import { formatQuoteNumber } from "../documentNumbers";
import { formatLineName, formatLineQuantity } from "../lineItems/lineItem";
import { listIncludedLineItems } from "../lineItems/options";
import { getMaterialDefaults } from "../materials/materialDefaults";
import { describePackaging } from "../materials/packaging";
import { sortBySection } from "../sections";

function listOrderedLines(record) {
  const lines = listIncludedLineItems(record).filter(
    (line) => line.costClass === "materials" && line.pricingMode !== "hour",
  );
  return sortBySection(lines);
}

/** Adds up the quantities of lines with the same name and unit. */
function mergeLines(lines) {
  const linesByKey = new Map();
  for (const line of lines) {
    const key = JSON.stringify([formatLineName(line).toLowerCase(), line.unit]);
    const first = linesByKey.get(key) ?? { ...line, quantity: "0" };
    linesByKey.set(key, { ...first, quantity: toBig(first.quantity).plus(line.quantity).toFixed() });
  }
  return [...linesByKey.values()];
}

/**
 * Lists the materials that the customer accepted, without prices. `materialsByLibraryItemId` gives the calculator
 * material of a line, from which its bags, rolls or pallets are derived.
 */
export function buildOrderList(record, { materialsByLibraryItemId, materialDefaults }) {
  const { estimate, business, customer } = record;
  const defaults = getMaterialDefaults(materialDefaults, estimate.unitSystem);
  const items = mergeLines(listOrderedLines(record)).map((line) => {
    const material = materialsByLibraryItemId.get(line.libraryItemId);
    return {
      id: line.id,
      section: line.section,
      name: formatLineName(line),
      quantityText: formatLineQuantity(line),
      packagingText: material ? describePackaging({ ...line, material }, defaults, estimate.unitSystem).join(", ") : "",
    };
  });
  return {
    quoteNumber: formatQuoteNumber(estimate.quoteNumber),
    businessName: business.name,
    businessPhone: business.phone,
    customerName: customer.name,
    siteAddress: customer.siteAddress,
    items,
  };
}

/** Formats an order list as a plain-text message for a supplier or the crew. */
export function formatOrderList({ quoteNumber, businessName, businessPhone, customerName, siteAddress, items }) {
  const heading = [`Materials for ${customerName} (${quoteNumber})`, siteAddress && `Deliver to: ${siteAddress}`];
  const itemLines = items.map(
    ({ name, quantityText, packagingText }) => `• ${name}: ${quantityText}${packagingText && ` (${packagingText})`}`,
  );
  return [heading, itemLines, [businessName, businessPhone]]
    .map((lines) => lines.filter(Boolean).join("\n"))
    .join("\n\n");
}
