import {
  billContractsOn,
  buildContractLines,
  buildContractTerms,
  createTestContract,
  listCurrentInvoices,
} from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { buildTax } from "../../../dev/testing/fixtures";
import { getNextNumbers } from "../../database/repositories/counterRepository";
import { voidInvoice } from "../invoices/voidInvoice";
import { billContracts } from "./billContracts";
import { billNow, setMonthWaived } from "./manualBilling";
import { getContractRecord } from "./readContracts";
import { deleteContract, updateContract } from "./saveContract";
import { setContractActive } from "./setContractActive";

const MONTHLY_TERMS = { billing: "monthly", lineItems: buildContractLines(300_00) };

let context;
let contractId;

async function createMonthlyContract(overrides) {
  contractId = await createTestContract(context, { ...MONTHLY_TERMS, ...overrides });
}

function updateTerms(overrides, firstBillingMonth) {
  const terms = buildContractTerms({ ...MONTHLY_TERMS, ...overrides });
  return updateContract(context, { contractId, terms, firstBillingMonth });
}

const listBilledMonths = async () => (await listCurrentInvoices(context)).map((invoice) => invoice.periodMonth);
const listBilledTotals = async () => (await listCurrentInvoices(context)).map((invoice) => invoice.totalCents);

beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12" });
});

test("concurrent and repeated runs raise one invoice and use one number", async () => {
  await createMonthlyContract();
  await Promise.all([billContractsOn(context, "2027-06-01"), billContracts(context)]);
  await billContracts(context);
  expect(await listBilledMonths()).toEqual(["2027-05"]);
  expect((await context.database.runQuery(getNextNumbers)).invoice).toBe(2);
});

test("an app left closed bills each missed month in full", async () => {
  await createMonthlyContract();
  await billContractsOn(context, "2027-11-01");
  await billContractsOn(context, "2028-02-03");
  expect((await listCurrentInvoices(context)).slice(-3)).toMatchObject(
    ["2027-11", "2027-12", "2028-01"].map((periodMonth) => ({ periodMonth, totalCents: 300_00 })),
  );
});

test("an invoice includes the contract's taxes", async () => {
  await createMonthlyContract({ taxes: [buildTax({ ratePercent: "10" })] });
  await billContractsOn(context, "2027-06-01");
  expect(await listBilledTotals()).toEqual([330_00]);
});

test("no invoice is raised for zero", async () => {
  await createMonthlyContract({ lineItems: buildContractLines(0) });
  await billContractsOn(context, "2027-06-01");
  expect(await listBilledMonths()).toEqual([]);
});

test("a start in the past first bills the month of creation", async () => {
  await createMonthlyContract({ startDate: "2027-01-01" });
  await billContractsOn(context, "2027-06-01");
  expect(await listBilledMonths()).toEqual(["2027-05"]);
});

test("an earlier first month is billed on creation", async () => {
  await createMonthlyContract({ startDate: "2027-01-01", firstBillingMonth: "2027-03" });
  expect(await listBilledMonths()).toEqual(["2027-03", "2027-04"]);
});

test("moving a future start earlier loses no month", async () => {
  await createMonthlyContract({ startDate: "2027-09-01" });
  await updateTerms({ startDate: "2027-06-01" });
  await billContractsOn(context, "2027-08-01");
  expect(await listBilledMonths()).toEqual(["2027-06", "2027-07"]);
});

test("extending an ended contract bills the gap only from the chosen month", async () => {
  await createMonthlyContract({ endDate: "2027-05-31" });
  await billContractsOn(context, "2027-09-10");
  await updateTerms({ endDate: null }, "2027-08");
  expect(await listBilledMonths()).toEqual(["2027-05", "2027-08"]);
});

test("a price change does not apply to a month that had ended", async () => {
  await createMonthlyContract();
  context.device.controls.setDate("2027-06-01");
  await updateTerms({ lineItems: buildContractLines(400_00) });
  await billContractsOn(context, "2027-07-01");
  expect(await listBilledTotals()).toEqual([300_00, 400_00]);
});

test("months spent inactive are not billed", async () => {
  await createMonthlyContract();
  await setContractActive(context, { contractId, isActive: false });
  await billContractsOn(context, "2027-08-20");
  await setContractActive(context, { contractId, isActive: true });
  await billContractsOn(context, "2027-09-01");
  expect(await listBilledMonths()).toEqual(["2027-08"]);
});

test("switching off offers the current month", async () => {
  await createMonthlyContract();
  expect(await setContractActive(context, { contractId, isActive: false })).toMatchObject([{ periodMonth: "2027-05" }]);
});

test("a month billed on switching off is not billed again after reactivation", async () => {
  await createMonthlyContract();
  await setContractActive(context, { contractId, isActive: false });
  await billNow(context, { contractId, periodMonth: "2027-05" });
  await setContractActive(context, { contractId, isActive: true });
  await billContractsOn(context, "2027-06-01");
  expect(await listBilledMonths()).toEqual(["2027-05"]);
});

test("turning the clock back bills nothing twice", async () => {
  await createMonthlyContract();
  for (const date of ["2027-07-01", "2027-05-20", "2027-07-02"]) await billContractsOn(context, date);
  expect(await listBilledMonths()).toEqual(["2027-05", "2027-06"]);
});

describe("after the May invoice is voided", () => {
  beforeEach(async () => {
    await createMonthlyContract();
    await billContractsOn(context, "2027-06-01");
    await voidInvoice(context, { invoiceId: (await listCurrentInvoices(context))[0].id });
  });

  test("billing does not raise it again", async () => {
    await billContractsOn(context, "2027-07-01");
    expect(await listBilledMonths()).toEqual(["2027-06"]);
  });

  test("billNow raises it once", async () => {
    await billNow(context, { contractId, periodMonth: "2027-05" });
    await expect(billNow(context, { contractId, periodMonth: "2027-05" })).rejects.toThrow(/no unbilled charge/);
  });

  test("waiving the month removes it from the unbilled charges", async () => {
    await setMonthWaived(context, { contractId, periodMonth: "2027-05", isWaived: true });
    expect((await getContractRecord(context, { contractId })).unbilledCharges).toEqual([]);
  });

  test("the billing mode cannot change", async () => {
    await expect(updateTerms({ billing: "perVisit" })).rejects.toThrow(/billing cannot change/);
  });

  test("the contract cannot be deleted", async () => {
    await expect(deleteContract(context, { contractId })).rejects.toThrow(/has done visits or invoices/);
  });
});
