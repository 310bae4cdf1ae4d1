import { buildContractLines, buildContractTerms, createTestContract } from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { voidInvoice } from "../invoices/voidInvoice";
import { moveDayVisits, setDayVisitsStatus, setVisitStatus } from "./editVisit";
import { listWeekVisits } from "./listVisits";
import { billNow } from "./manualBilling";
import { updateContract } from "./saveContract";

const DATE = "2027-05-11";

let context, contractId;

const listVisits = () => listWeekVisits(context, { limit: 10 });

beforeEach(async () => {
  context = await createTestContext({ date: DATE });
  contractId = await createTestContract(context);
  await createTestContract(context);
});

test("moving a day leaves its done visits on it", async () => {
  await setVisitStatus(context, { visitId: (await listVisits())[0].id, status: "done" });
  await moveDayVisits(context, { fromDate: DATE, date: "2027-05-12" });
  expect(await listVisits()).toMatchObject([
    { date: DATE, status: "done" },
    { date: "2027-05-12", status: "planned" },
  ]);
});

test("ticking a day leaves its skipped visits skipped", async () => {
  await setVisitStatus(context, { visitId: (await listVisits())[0].id, status: "skipped" });
  await setDayVisitsStatus(context, { date: DATE, status: "done" });
  expect((await listVisits()).map((visit) => visit.status)).toEqual(["skipped", "done"]);
});

test("a released visit that is ticked again takes the current price", async () => {
  const [visitId] = await setDayVisitsStatus(context, { date: DATE, status: "done" });
  await voidInvoice(context, { invoiceId: (await billNow(context, { contractId })).id });
  await updateContract(context, { contractId, terms: buildContractTerms({ lineItems: buildContractLines(45_00) }) });
  await setVisitStatus(context, { visitId, status: "planned" });
  await setVisitStatus(context, { visitId, status: "done" });
  expect((await billNow(context, { contractId })).totalCents).toBe(45_00);
});
