import {
  billContractsOn,
  buildContractLines,
  buildContractTerms,
  listAllVisits,
  listCurrentInvoices,
} from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestCustomer } from "../../../dev/testing/fixtures";
import { snapshotsTable } from "../../database/tables";
import { setDayVisitsStatus } from "./editVisit";
import { createContract } from "./saveContract";

const CONTRACTS = [
  { name: "Ada", billing: "perVisit", amountCents: 40_00 },
  { name: "Ben", billing: "monthly", amountCents: 300_00 },
  { name: "Cy", billing: "perVisit", amountCents: 55_00 },
];

let context;
let invoices;

// One run on 1 July bills May and June. Each contract has two done visits in May and one in June.
beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12" });
  for (const { name, billing, amountCents } of CONTRACTS) {
    const terms = buildContractTerms({ billing, lineItems: buildContractLines(amountCents) });
    await createContract(context, { customerId: await createTestCustomer(context, { name }), terms });
  }
  for (const date of ["2027-05-04", "2027-05-11", "2027-06-01"]) {
    await setDayVisitsStatus(context, { date, status: "done" });
  }
  await billContractsOn(context, "2027-07-01");
  invoices = await listCurrentInvoices(context);
});

test("one run numbers the invoices by contract, then by month", () => {
  expect(invoices.map((invoice) => [invoice.invoiceNumber, invoice.periodMonth, invoice.totalCents])).toEqual([
    [1, "2027-05", 80_00],
    [2, "2027-06", 40_00],
    [3, "2027-05", 300_00],
    [4, "2027-06", 300_00],
    [5, "2027-05", 110_00],
    [6, "2027-06", 55_00],
  ]);
});

test("each invoice of a run has the snapshot of its own customer", async () => {
  const findSnapshot = ({ snapshotId }) =>
    context.database.runQuery((handle) => snapshotsTable.findById(handle, snapshotId));
  const snapshots = await Promise.all(invoices.map(findSnapshot));
  expect(snapshots.map(({ content }) => content.customer.name)).toEqual(["Ada", "Ada", "Ben", "Ben", "Cy", "Cy"]);
});

test("each visit of a run goes on the invoice of its own contract and month", async () => {
  const visits = await listAllVisits(context);
  const listInvoiceVisits = ({ id, contractId }) =>
    visits.filter((visit) => visit.invoiceId === id && visit.contractId === contractId).map(({ date }) => date);
  const [mayDates, juneDates] = [["2027-05-04", "2027-05-11"], ["2027-06-01"]];
  expect(invoices.map(listInvoiceVisits)).toEqual([mayDates, juneDates, [], [], mayDates, juneDates]);
});

test("the next invoice continues the numbers of a run", async () => {
  await billContractsOn(context, "2027-08-01");
  expect((await listCurrentInvoices(context)).at(-1).invoiceNumber).toBe(7);
});
