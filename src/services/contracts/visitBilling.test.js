import {
  billContractsOn,
  buildContractLines,
  buildContractTerms,
  createTestContract,
  listAllVisits,
  listCurrentInvoices,
} from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { voidInvoice } from "../invoices/voidInvoice";
import { addVisit, moveVisit, setVisitStatus } from "./editVisit";
import { listUndecidedVisits } from "./listVisits";
import { billNow } from "./manualBilling";
import { updateContract } from "./saveContract";

let context;
let contractId;

const listBilledTotals = async () => (await listCurrentInvoices(context)).map((invoice) => invoice.totalCents);

async function tickVisits(visits) {
  for (const visit of visits) await setVisitStatus(context, { visitId: visit.id, status: "done" });
}

test("a run on 31 March bills the February visits and not the March one", async () => {
  context = await createTestContext({ date: "2027-01-05" });
  contractId = await createTestContract(context, { startDate: "2027-01-01", lineItems: buildContractLines(45_00) });
  const addDoneVisit = async (date) => tickVisits([{ id: await addVisit(context, { contractId, date }) }]);
  await addDoneVisit("2027-01-31");
  await billContractsOn(context, "2027-02-01");
  for (const date of ["2027-02-01", "2027-02-28", "2027-03-01"]) await addDoneVisit(date);
  await billContractsOn(context, "2027-03-31");
  expect((await listCurrentInvoices(context)).slice(1)).toMatchObject([{ periodMonth: "2027-02", totalCents: 90_00 }]);
});

describe("weekly mowing at $50 from May to July, with the four May visits ticked", () => {
  const endDate = "2027-07-31";
  let visits;

  beforeEach(async () => {
    context = await createTestContext({ date: "2027-05-28" });
    contractId = await createTestContract(context, { endDate });
    visits = await listAllVisits(context);
    await tickVisits(visits.slice(0, 4));
  });

  test("the schedule has 13 visits", () => {
    expect(visits).toHaveLength(13);
  });

  test("a launch on 2 August bills $200", async () => {
    await billContractsOn(context, "2027-08-02");
    expect(await listBilledTotals()).toEqual([200_00]);
  });

  test("the other nine visits await a decision, and bill $450 once ticked", async () => {
    await billContractsOn(context, "2027-08-02");
    await tickVisits(await listUndecidedVisits(context, { limit: 30 }));
    expect((await billNow(context, { contractId })).totalCents).toBe(450_00);
  });

  test("a visit ticked late goes on the next invoice", async () => {
    await billContractsOn(context, "2027-07-01");
    await tickVisits([visits[4]]);
    await billContractsOn(context, "2027-08-01");
    expect((await listCurrentInvoices(context))[1]).toMatchObject({ periodMonth: "2027-07", totalCents: 50_00 });
  });

  test("a done visit keeps its price", async () => {
    const terms = buildContractTerms({ endDate, lineItems: buildContractLines(60_00) });
    await updateContract(context, { contractId, terms });
    await tickVisits((await listAllVisits(context)).slice(4, 5));
    expect((await billNow(context, { contractId })).totalCents).toBe(260_00);
  });

  test("a billed visit cannot be unticked", async () => {
    await billContractsOn(context, "2027-06-01");
    const untick = setVisitStatus(context, { visitId: visits[0].id, status: "planned" });
    await expect(untick).rejects.toMatchObject({ code: "visitBilled" });
  });

  test("voiding releases the visits to billNow, not to the next run", async () => {
    await billContractsOn(context, "2027-06-01");
    await voidInvoice(context, { invoiceId: (await listCurrentInvoices(context))[0].id });
    await billContractsOn(context, "2027-07-01");
    expect((await billNow(context, { contractId })).totalCents).toBe(200_00);
  });

  test("an edit does not regenerate a visit that was moved", async () => {
    await moveVisit(context, { visitId: visits[5].id, date: "2027-06-10" });
    await updateContract(context, { contractId, terms: buildContractTerms({ endDate, title: "Mowing" }) });
    expect(await listAllVisits(context)).toHaveLength(13);
  });

  test("a new weekday applies only to visits that are still to come", async () => {
    const schedule = { kind: "weekly", weekdays: [3], intervalWeeks: 1 };
    await updateContract(context, { contractId, terms: buildContractTerms({ endDate, schedule }) });
    expect((await listAllVisits(context)).slice(3, 5)).toMatchObject([{ date: "2027-05-25" }, { date: "2027-06-02" }]);
  });
});
