import { buildContractLines, buildContractTerms, createTestContract } from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { recordTestPayment } from "../../../dev/testing/invoiceFixtures";
import { getInvoiceRecord } from "../invoices/getInvoiceRecord";
import { listInvoices } from "../invoices/listInvoices";
import { voidInvoice } from "../invoices/voidInvoice";
import { addVisit, setVisitStatus } from "./editVisit";
import { billNow } from "./manualBilling";
import { updateContract } from "./saveContract";

let context;
let contractId;

const getRecord = ({ id }) => getInvoiceRecord(context, { invoiceId: id });

async function payAndVoid({ id: invoiceId }, amountCents) {
  await recordTestPayment(context, { invoiceId, amountCents });
  await voidInvoice(context, { invoiceId });
}

beforeEach(async () => {
  context = await createTestContext({ date: "2027-07-05" });
});

describe("a monthly contract whose paid May invoice was voided", () => {
  let mayInvoice;
  let juneInvoice;

  const billMay = () => billNow(context, { contractId, periodMonth: "2027-05" });

  beforeEach(async () => {
    contractId = await createTestContract(context, { billing: "monthly", firstBillingMonth: "2027-05" });
    [juneInvoice, mayInvoice] = await listInvoices(context, { contractId, limit: 2 });
    await payAndVoid(mayInvoice, 50_00);
  });

  test("moves the payment to the new May invoice", async () => {
    expect(await billMay()).toMatchObject({ status: "paid", receivedCents: 50_00 });
  });

  test("owes no refund once May is billed again", async () => {
    await billMay();
    expect(await getRecord(mayInvoice)).toMatchObject({ payments: [], excessCents: 0 });
  });

  test("owes only the excess when May is billed again for less", async () => {
    const terms = buildContractTerms({ billing: "monthly", lineItems: buildContractLines(40_00) });
    await updateContract(context, { contractId, terms });
    expect((await getRecord(await billMay())).excessCents).toBe(10_00);
  });

  test("does not count a payment that was refunded", async () => {
    await recordTestPayment(context, { invoiceId: mayInvoice.id, kind: "refund", amountCents: 20_00 });
    expect((await billMay()).receivedCents).toBe(30_00);
  });

  test("does not move the payment to another month", async () => {
    await voidInvoice(context, { invoiceId: juneInvoice.id });
    expect((await billNow(context, { contractId, periodMonth: "2027-06" })).receivedCents).toBe(0);
  });
});

test("a payment follows visits that are billed again", async () => {
  contractId = await createTestContract(context);
  const visitId = await addVisit(context, { contractId, date: "2027-07-01" });
  await setVisitStatus(context, { visitId, status: "done" });
  await payAndVoid(await billNow(context, { contractId }), 20_00);

  expect((await getRecord(await billNow(context, { contractId }))).balanceCents).toBe(30_00);
});
