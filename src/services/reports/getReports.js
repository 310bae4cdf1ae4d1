import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import {
  countJobsByOutcome,
  findMostDeclinedOptions,
  findUsedCurrencies,
  findWonJobTotals,
  sumCollectedByMonth,
  sumInvoicedByMonth,
} from "../../database/repositories/reportRepository";
import { summarizeJobValues, summarizeOutcomes } from "../../domain/reports/jobStatistics";
import { summarizeMonthlyIncome } from "../../domain/reports/monthlyIncome";

const DECLINED_OPTION_LIMIT = 5;

/** Counts cover every job. Amounts cover one currency: `currency`, or else the profile's. */
export function getReports(context, { startDate, endDate, currency: chosenCurrency }) {
  return context.database.runQuery(async (handle) => {
    const profile = await findBusinessProfile(handle);
    const currency = chosenCurrency ?? profile.currency;
    const scope = { startDate, endDate, currency };
    return {
      currency,
      currencies: [...new Set([profile.currency, ...(await findUsedCurrencies(handle))])],
      outcomes: summarizeOutcomes(await countJobsByOutcome(handle, scope)),
      jobValues: summarizeJobValues(await findWonJobTotals(handle, scope)),
      declinedOptions: await findMostDeclinedOptions(handle, { ...scope, limit: DECLINED_OPTION_LIMIT }),
      income: summarizeMonthlyIncome(await sumInvoicedByMonth(handle, scope), await sumCollectedByMonth(handle, scope)),
    };
  });
}
