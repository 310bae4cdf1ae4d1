import Papa from "papaparse";

import { createTestContext } from "../../../dev/testing/createTestContext";
import { buildTax, createTestCustomer } from "../../../dev/testing/fixtures";
import {
  createAcceptedJob,
  createContractInvoice,
  createJobInvoice,
  recordTestPayment,
} from "../../../dev/testing/invoiceFixtures";
import { cancelEstimate } from "../estimates/estimateStatus";
import { countExportRows, exportInvoicesCsv, exportPaymentsCsv } from "./bookkeepingExport";
import { convertEstimateToInvoice } from "./convertEstimateToInvoice";
import { voidInvoice } from "./voidInvoice";

const MAY = { startDate: "2027-05-01", endDate: "2027-05-31" };

let context;
beforeEach(async () => {
  const taxes = [buildTax({ name: "GST", ratePercent: "5" }), buildTax({ name: "PST", ratePercent: "7" })];
  context = await createTestContext({ date: "2027-05-12", profile: { taxes } });
});

async function exportRows(exportCsv) {
  await exportCsv(context, MAY);
  const [[{ uri }]] = context.device.controls.getCalls("sharing.shareFile");
  const csv = new TextDecoder().decode(await context.device.files.readBytes(uri));
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test("writes an invoice with a column for each tax", async () => {
  const invoice = await createJobInvoice(context, 1000_00);
  await recordTestPayment(context, { invoiceId: invoice.id, amountCents: 120_00 });
  expect(await exportRows(exportInvoicesCsv)).toEqual([
    {
      Invoice: "INV-0001",
      Date: "2027-05-12",
      "Due date": "2027-05-26",
      Status: "Open",
      Customer: "Lakeside Dental",
      Description: "",
      Quote: "Q-0001",
      "Contract month": "",
      Currency: "USD",
      "Before tax": "1000.00",
      "Tax: GST": "50.00",
      "Tax: PST": "70.00",
      Total: "1120.00",
      Received: "120.00",
      Balance: "1000.00",
    },
  ]);
});

test("writes a void invoice with zero amounts", async () => {
  await voidInvoice(context, { invoiceId: (await createJobInvoice(context, 1000_00)).id });
  expect(await exportRows(exportInvoicesCsv)).toMatchObject([
    { Status: "Void", "Before tax": "0.00", "Tax: GST": "0.00", Total: "0.00", Balance: "0.00" },
  ]);
});

test("writes a name that looks like a formula as text", async () => {
  await createJobInvoice(context, 1_00, { customerId: await createTestCustomer(context, { name: "=1+1, Inc" }) });
  expect(await exportRows(exportInvoicesCsv)).toMatchObject([{ Customer: "'=1+1, Inc" }]);
});

test("writes a payment once, against the reissued invoice", async () => {
  const { id: invoiceId, estimateId } = await createJobInvoice(context, 1000_00);
  await recordTestPayment(context, { invoiceId, amountCents: 250_00, note: "No. 1042" });
  await voidInvoice(context, { invoiceId });
  await convertEstimateToInvoice(context, { estimateId });
  expect(await exportRows(exportPaymentsCsv)).toMatchObject([
    { Invoice: "INV-0002", Amount: "250.00", Note: "No. 1042" },
  ]);
});

test("writes the deposit and the negative refund of a job that was never invoiced", async () => {
  const estimateId = await createAcceptedJob(context, 1000_00);
  await recordTestPayment(context, { estimateId, kind: "deposit", amountCents: 250_00 });
  await cancelEstimate(context, { estimateId });
  await recordTestPayment(context, { estimateId, kind: "refund", amountCents: 250_00 });
  expect(await exportRows(exportPaymentsCsv)).toMatchObject([
    { Type: "Deposit", Customer: "Lakeside Dental", Invoice: "", Quote: "Q-0001", Amount: "250.00" },
    { Type: "Refund", Amount: "-250.00" },
  ]);
});

test("includes the first and last date of the range and nothing outside it", async () => {
  const { id: invoiceId } = await createContractInvoice(context, 300_00);
  for (const date of ["2027-04-30", "2027-05-01", "2027-05-31", "2027-06-01"]) {
    await recordTestPayment(context, { invoiceId, amountCents: 1_00, date });
  }
  expect(await exportRows(exportPaymentsCsv)).toMatchObject([{ Date: "2027-05-01" }, { Date: "2027-05-31" }]);
});

test("counts the rows that an export would hold", async () => {
  await createJobInvoice(context, 1_00);
  expect(await countExportRows(context, MAY)).toEqual({ invoiceCount: 1, paymentCount: 0 });
});
