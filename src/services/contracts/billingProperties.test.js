import * as fc from "fast-check";

import {
  buildContractLines,
  buildContractTerms,
  createTestContract,
  listAllVisits,
  listCurrentInvoices,
} from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { addDaysToDate, listMonths, toMonth } from "../../utils/dates";
import { sumCents } from "../../utils/money";
import { voidInvoice } from "../invoices/voidInvoice";
import { billContracts } from "./billContracts";
import { setVisitStatus } from "./editVisit";
import { billNow } from "./manualBilling";
import { getContractRecord } from "./readContracts";
import { updateContract } from "./saveContract";
import { setContractActive } from "./setContractActive";

const START_DATE = "2027-05-01";

function recordActiveMonths(model, lastDate) {
  if (model.isActive) listMonths(toMonth(model.date), toMonth(lastDate)).forEach((month) => model.months.add(month));
}

// Each operation changes the database and a model of it: the price of each done visit, and the months spent active.
const OPERATIONS = {
  async setStatus(context, model, seed) {
    const visits = await listAllVisits(context);
    if (visits.length === 0) return;
    const visit = visits[seed % visits.length];
    const isBilled = (await listCurrentInvoices(context)).some((invoice) => invoice.id === visit.invoiceId);
    const status = ["done", "done", "done", "skipped", "planned"][seed % 5];
    if (isBilled || visit.status === status) return;
    await setVisitStatus(context, { visitId: visit.id, status });
    if (status === "done") model.visitPrices.set(visit.id, model.priceCents);
    else model.visitPrices.delete(visit.id);
  },
  async editTerms(context, model, seed) {
    model.priceCents = 1 + seed;
    const schedule = { kind: "weekly", weekdays: [seed % 7], intervalWeeks: 1 };
    const terms = buildContractTerms({
      billing: model.billing,
      lineItems: buildContractLines(model.priceCents),
      schedule,
    });
    await updateContract(context, { contractId: model.contractId, terms });
  },
  async toggleActive(context, model) {
    model.isActive = !model.isActive;
    await setContractActive(context, { contractId: model.contractId, isActive: model.isActive });
    recordActiveMonths(model, model.date);
  },
  advanceClock(context, model, seed) {
    const date = addDaysToDate(model.date, seed % 70);
    recordActiveMonths(model, date);
    model.date = date;
    context.device.controls.setDate(date);
  },
  async billWithClockBehind(context, model, seed) {
    context.device.controls.setDate(addDaysToDate(model.date, -(seed % 90)));
    await billContracts(context);
    context.device.controls.setDate(model.date);
  },
  runBilling: (context) => billContracts(context),
  async voidOneInvoice(context, model, seed) {
    const invoices = await listCurrentInvoices(context);
    if (invoices.length > 0) await voidInvoice(context, { invoiceId: invoices[seed % invoices.length].id });
  },
  async billAllCharges(context, { contractId }) {
    for (const { periodMonth } of (await getContractRecord(context, { contractId })).unbilledCharges) {
      await billNow(context, { contractId, periodMonth });
    }
  },
};

const stepsArbitrary = fc.array(
  fc.record({ name: fc.constantFrom("setStatus", "setStatus", ...Object.keys(OPERATIONS)), seed: fc.nat(9999) }),
  { minLength: 10, maxLength: 50 },
);

/** Runs random steps on one contract, switches it off, bills what is owed, and calls `checkResult`. */
function assertAfterRandomSteps(billing, checkResult) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await createTestContext({ date: START_DATE });
    const contractId = await createTestContract(context, { billing });
    const model = { billing, contractId, date: START_DATE, isActive: true, priceCents: 50_00 };
    Object.assign(model, { months: new Set([toMonth(START_DATE)]), visitPrices: new Map() });
    for (const { name, seed } of steps) await OPERATIONS[name](context, model, seed);
    await setContractActive(context, { contractId, isActive: false });
    await OPERATIONS.billAllCharges(context, model);
    checkResult({ model, visits: await listAllVisits(context), invoices: await listCurrentInvoices(context) });
    context.device.controls.dispose();
  });
  return fc.assert(property, { seed: 7, numRuns: 100 });
}

test("each month spent active is on exactly one invoice", () =>
  assertAfterRandomSteps("monthly", ({ model, invoices }) => {
    expect(invoices.map((invoice) => invoice.periodMonth).sort()).toEqual([...model.months].sort());
  }));

test("each done visit is on exactly one invoice, at the price it was done at", () =>
  assertAfterRandomSteps("perVisit", ({ model, visits, invoices }) => {
    const visitsByInvoice = invoices.map((invoice) => visits.filter((visit) => visit.invoiceId === invoice.id));
    const billedVisitIds = visitsByInvoice.flat().map((visit) => visit.id);
    expect(billedVisitIds.sort()).toEqual([...model.visitPrices.keys()].sort());
    expect(invoices.map((invoice) => invoice.totalCents)).toEqual(
      visitsByInvoice.map((invoiceVisits) => sumCents(invoiceVisits, (visit) => model.visitPrices.get(visit.id))),
    );
  }));
