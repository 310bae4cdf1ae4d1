import { findPlannedVisitsOn, findVisit } from "../../database/repositories/visitRepository";
import { visitsTable } from "../../database/tables";
import { formatInvoiceNumber } from "../../domain/documentNumbers";
import { RuleError } from "../../utils/RuleError";
import { assertFound } from "../assertFound";
import { loadContract } from "./loadContract";

async function loadUnbilledVisit(handle, visitId) {
  const visit = await findVisit(handle, visitId);
  assertFound(visit, { visitId }, "This visit is no longer scheduled.");
  if (visit.isBilled) {
    throw new RuleError(`visit ${visitId} is on invoice ${visit.invoiceId}`, {
      userMessage: `This visit is on ${formatInvoiceNumber(visit.invoiceNumber)}. Void that invoice to change it.`,
      code: "visitBilled",
    });
  }
  return visit;
}

/** A done visit of a per-visit contract keeps the current prices. */
async function updateVisitStatus(handle, visit, status) {
  const contract = await loadContract(handle, visit.contractId);
  const lineItems = status === "done" && contract.billing === "perVisit" ? contract.lineItems : null;
  await visitsTable.update(handle, visit.id, { status, lineItems, invoiceId: null });
}

/** `status` is "planned", "done" or "skipped". */
export function setVisitStatus({ database }, { visitId, status }) {
  return database.runTransaction(async (handle) => {
    const visit = await loadUnbilledVisit(handle, visitId);
    if (visit.status !== status) await updateVisitStatus(handle, visit, status);
  });
}

/** Ticks or skips the planned visits of `date`, across all contracts, and returns their ids. */
export function setDayVisitsStatus({ database }, { date, status }) {
  return database.runTransaction(async (handle) => {
    const visits = await findPlannedVisitsOn(handle, date);
    for (const visit of visits) await updateVisitStatus(handle, visit, status);
    return visits.map((visit) => visit.id);
  });
}

/** Moves the planned visits of `fromDate`, across all contracts, and returns their ids. */
export function moveDayVisits({ database }, { fromDate, date }) {
  return database.runTransaction(async (handle) => {
    const visits = await findPlannedVisitsOn(handle, fromDate);
    for (const visit of visits) await visitsTable.update(handle, visit.id, { date });
    return visits.map((visit) => visit.id);
  });
}

export function moveVisit({ database }, { visitId, date }) {
  return database.runTransaction(async (handle) => {
    await loadUnbilledVisit(handle, visitId);
    await visitsTable.update(handle, visitId, { date });
  });
}

/** Returns the id of the new visit. */
export function addVisit({ database, device }, { contractId, date }) {
  return database.runTransaction(async (handle) => {
    const id = device.ids.createId();
    await visitsTable.insert(handle, { id, contractId, date, status: "planned" });
    return id;
  });
}
