import { formatMoney, sumCents } from "../../utils/money";
import { formatCount, joinDetails } from "../../utils/text";
import { describeRuleMeasurements } from "../measurement/describeMeasurement";
import { calculateLineAmount } from "../pricing/calculateTotals";
import { SECTIONS } from "../sections";
import { formatLineName, formatLineRate } from "./lineItem";
import { getOptionName, listIncludedLineItems } from "./options";

// The Lines list is flat: a "section" row, then a "line" row for each of its lines, or one "option" row for the lines
// that belong to an option group of several.

function describeMeasurements(lineItems, measurements) {
  const measurementIds = [...new Set(lineItems.flatMap((line) => line.quantityRule?.measurementIds ?? []))];
  return measurementIds.length === 0 ? null : describeRuleMeasurements({ measurementIds }, measurements);
}

function buildLineRow(lineItem, optionGroup, { measurements }) {
  const isUnpriced = lineItem.unitPriceCents === null;
  return {
    key: lineItem.id,
    type: "line",
    lineItemIds: [lineItem.id],
    title: formatLineName(lineItem),
    subtitle: joinDetails([
      formatLineRate(lineItem),
      describeMeasurements([lineItem], measurements),
      lineItem.isTaxExempt && "no tax",
    ]),
    amount: isUnpriced ? null : formatMoney(calculateLineAmount(lineItem)),
    optionGroupId: optionGroup?.id ?? null,
    isAccepted: optionGroup?.isAccepted ?? true,
  };
}

function buildOptionRow(lineItems, optionGroup, record) {
  const hasUnpricedLine = lineItems.some((line) => line.unitPriceCents === null);
  return {
    key: `${optionGroup.id}:${lineItems[0].section}`,
    type: "option",
    lineItemIds: lineItems.map((line) => line.id),
    title: getOptionName(record, optionGroup),
    subtitle: joinDetails([
      formatCount(lineItems.length, "line"),
      describeMeasurements(lineItems, record.measurements),
    ]),
    amount: hasUnpricedLine ? null : formatMoney(sumCents(lineItems, calculateLineAmount)),
    optionGroupId: optionGroup.id,
    isAccepted: optionGroup.isAccepted,
  };
}

function buildSectionRows(section, sectionLines, optionGroups, record) {
  const findGroup = (line) => optionGroups.find(({ id }) => id === line.optionGroupId);
  const rows = sectionLines.flatMap((line) => {
    const optionGroup = findGroup(line);
    if (!optionGroup?.name) return [buildLineRow(line, optionGroup, record)];
    const groupLines = sectionLines.filter(({ optionGroupId }) => optionGroupId === optionGroup.id);
    return line === groupLines[0] ? [buildOptionRow(groupLines, optionGroup, record)] : [];
  });
  const includedLines = listIncludedLineItems({ lineItems: sectionLines, optionGroups });
  const amount = formatMoney(sumCents(includedLines, calculateLineAmount));
  return [{ key: section, type: "section", section, amount }, ...rows];
}

/** Lists the rows of a whole estimate or, with `optionGroupId`, every line of that one option. */
export function buildLineRows(record, optionGroupId = null) {
  const lineItems = record.lineItems.filter((line) => optionGroupId === null || line.optionGroupId === optionGroupId);
  const optionGroups = optionGroupId === null ? record.optionGroups : [];
  return SECTIONS.flatMap((section) => {
    const sectionLines = lineItems.filter((line) => line.section === section);
    return sectionLines.length === 0 ? [] : buildSectionRows(section, sectionLines, optionGroups, record);
  });
}

/** Moves a row, but never above the first section heading. */
export function moveRow(rows, fromIndex, toIndex) {
  const movedRows = rows.filter((row, index) => index !== fromIndex);
  movedRows.splice(Math.max(1, toIndex), 0, rows[fromIndex]);
  return movedRows;
}

/** Lists `{ id, section }` for each line in row order. A line takes the section of the heading above it. */
export function listLinePositions(rows) {
  let section = null;
  return rows.flatMap((row) => {
    if (row.type !== "section") return row.lineItemIds.map((id) => ({ id, section }));
    section = row.section;
    return [];
  });
}
