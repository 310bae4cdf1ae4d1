import { createTestContext } from "../../../dev/testing/createTestContext";
import { buildTax } from "../../../dev/testing/fixtures";
import { createJobInvoice } from "../../../dev/testing/invoiceFixtures";
import { voidInvoice } from "../invoices/voidInvoice";
import { getInvoicedTaxes } from "./getInvoicedTaxes";

const MAY = { currency: "CAD", startDate: "2027-05-01", endDate: "2027-05-31" };
const TAXES = [buildTax({ name: "GST", ratePercent: "5" }), buildTax({ name: "QST", ratePercent: "9.975" })];

let context, invoice;

beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12", profile: { currency: "CAD", taxes: TAXES } });
  invoice = await createJobInvoice(context, 100_00);
});

test("each tax is summed by name", async () => {
  await createJobInvoice(context, 200_00);
  expect(await getInvoicedTaxes(context, MAY)).toEqual([
    { name: "GST", amountCents: 15_00 },
    { name: "QST", amountCents: 29_93 },
  ]);
});

test("a void invoice is left out", async () => {
  await voidInvoice(context, { invoiceId: invoice.id });
  expect(await getInvoicedTaxes(context, MAY)).toEqual([]);
});

test("another currency is left out", async () => {
  expect(await getInvoicedTaxes(context, { ...MAY, currency: "USD" })).toEqual([]);
});
