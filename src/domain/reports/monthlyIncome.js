import { listMonths } from "../../utils/dates";
import { sumCents } from "../../utils/money";

const indexByMonth = (rows) => new Map(rows.map(({ month, amountCents }) => [month, amountCents]));

/** Merges two `[{ month, amountCents }]` series into consecutive months, from the first with an amount to the last. */
export function summarizeMonthlyIncome(invoicedRows, collectedRows) {
  const invoicedByMonth = indexByMonth(invoicedRows);
  const collectedByMonth = indexByMonth(collectedRows);
  const activeMonths = [...invoicedByMonth.keys(), ...collectedByMonth.keys()].sort();

  const monthRange = activeMonths.length === 0 ? [] : listMonths(activeMonths[0], activeMonths.at(-1));
  const months = monthRange.map((month) => ({
    month,
    invoicedCents: invoicedByMonth.get(month) ?? 0,
    collectedCents: collectedByMonth.get(month) ?? 0,
  }));
  return { months, invoicedCents: sumCents(invoicedRows), collectedCents: sumCents(collectedRows) };
}
