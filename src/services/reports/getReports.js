import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import {
  countUnwonJobs,
  findMostDeclinedOptions,
  findBilledCurrencies,
  findWonJobs,
  sumCollectedByMonth,
  sumInvoicedByMonth,
} from "../../database/repositories/reportRepository";
import { formatFeeName } from "../../domain/lineItems/extraFee";
import { summarizeJobValues, summarizeOutcomes } from "../../domain/reports/jobStatistics";
import { summarizeMonthlyIncome } from "../../domain/reports/monthlyIncome";

const DECLINED_OPTION_LIMIT = 5;

async function listDeclinedOptions(handle, scope) {
  const options = await findMostDeclinedOptions(handle, { ...scope, limit: DECLINED_OPTION_LIMIT });
  return options.map(({ name, feeKind, ...counts }) => ({
    name: feeKind ? formatFeeName({ kind: feeKind, description: name }, scope.currency) : name,
    ...counts,
  }));
}

/** Counts cover every job. Amounts cover one currency: `currency`, or else the profile's. */
export function getReports(context, { startDate, endDate, currency: chosenCurrency }) {
  return context.database.runQuery(async (handle) => {
    const profile = await findBusinessProfile(handle);
    const currency = chosenCurrency ?? profile.currency;
    const scope = { startDate, endDate, currency };
    const wonJobs = await findWonJobs(handle, scope);
    const usedCurrencies = [...(await findBilledCurrencies(handle)), ...wonJobs.map((job) => job.currency)];
    return {
      currency,
      currencies: [...new Set([profile.currency, currency, ...usedCurrencies])],
      outcomes: summarizeOutcomes({ wonCount: wonJobs.length, ...(await countUnwonJobs(handle, scope)) }),
      jobValues: summarizeJobValues(wonJobs.filter((job) => job.currency === currency)),
      declinedOptions: await listDeclinedOptions(handle, scope),
      income: summarizeMonthlyIncome(await sumInvoicedByMonth(handle, scope), await sumCollectedByMonth(handle, scope)),
    };
  });
}
