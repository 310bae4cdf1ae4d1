import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findUnendedContracts } from "../../database/repositories/contractRepository";
import { contractsTable } from "../../database/tables";
import { formatTaxLabel } from "../../domain/pricing/listTotalRows";
import { getCurrentDate } from "../clock";
import { billContract } from "./billContracts";

// A contract copies `currency` and `taxes` from the profile. `field` names one of the two.

const COMPARISON_KEYS = {
  currency: ({ currency }) => currency,
  taxes: ({ taxes }) => taxes.map((tax) => formatTaxLabel(tax)).join(),
};

/** Returns the unended contracts whose `field` is that of `previousProfile`, if the profile's has since changed. */
async function findOutdatedContracts(handle, context, { field, previousProfile }) {
  const getKey = COMPARISON_KEYS[field];
  if (getKey(await findBusinessProfile(handle)) === getKey(previousProfile)) return [];
  const contracts = await findUnendedContracts(handle, getCurrentDate(context));
  return contracts.filter((contract) => getKey(contract) === getKey(previousProfile));
}

export function countOutdatedContracts(context, params) {
  return context.database.runQuery(async (handle) => (await findOutdatedContracts(handle, context, params)).length);
}

/** Ended months are billed at the previous terms first. */
export function updateOutdatedContracts(context, params) {
  return context.database.runTransaction(async (handle) => {
    const profile = await findBusinessProfile(handle);
    for (const contract of await findOutdatedContracts(handle, context, params)) {
      await billContract(handle, context, contract.id);
      await contractsTable.update(handle, contract.id, { [params.field]: profile[params.field] });
    }
  });
}
