import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findContractPage, findJobContractId, hasAnyContract } from "../../database/repositories/contractRepository";
import { countPlannedVisitsBefore } from "../../database/repositories/visitRepository";
import { customersTable } from "../../database/tables";
import { listContractLinesOfEstimate } from "../../domain/contracts/contractLines";
import { getCurrentDate } from "../clock";
import { loadEstimateRecord } from "../estimates/getEstimateRecord";
import { loadContract } from "./loadContract";
import { listUnbilledCharges } from "./manualBilling";
import { hasBillingHistory } from "./saveContract";

/** `params` is `{ searchText, afterRow, limit }`. */
export function listContracts({ database }, params) {
  return database.runQuery((handle) => findContractPage(handle, params));
}

export function getContractOverview(context) {
  return context.database.runQuery(async (handle) => ({
    hasContracts: await hasAnyContract(handle),
    undecidedVisitCount: await countPlannedVisitsBefore(handle, getCurrentDate(context)),
  }));
}

/** Returns the id of the contract that was started from a job, or null. */
export function getJobContractId({ database }, job) {
  return database.runQuery((handle) => findJobContractId(handle, job));
}

export function getContractRecord(context, { contractId }) {
  return context.database.runQuery(async (handle) => {
    const contract = await loadContract(handle, contractId);
    return {
      contract,
      customer: await customersTable.findById(handle, contract.customerId),
      unbilledCharges: await listUnbilledCharges(handle, context, contract),
      hasBillingHistory: await hasBillingHistory(handle, contractId),
    };
  });
}

/** Returns `{ contract, customer }`, in which `contract` holds the starting values of a new contract. */
export function getContractDraft({ database }, { customerId, estimateId }) {
  return database.runQuery(async (handle) => {
    if (!estimateId) {
      const { currency, taxes } = await findBusinessProfile(handle);
      return { contract: { currency, taxes }, customer: await customersTable.findById(handle, customerId) };
    }
    const record = await loadEstimateRecord(handle, estimateId);
    const { title, currency, taxes, measurementSetId } = record.estimate;
    return {
      contract: { title, currency, taxes, measurementSetId, lineItems: listContractLinesOfEstimate(record) },
      customer: await customersTable.findById(handle, record.estimate.customerId),
    };
  });
}
