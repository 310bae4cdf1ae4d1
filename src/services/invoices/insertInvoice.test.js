import { createTestContext } from "../../../dev/testing/createTestContext";
import { buildTax } from "../../../dev/testing/fixtures";
import { createContractInvoice, createJobInvoice, recordTestPayment } from "../../../dev/testing/invoiceFixtures";
import { invoicesTable, paymentsTable } from "../../database/tables";
import { voidInvoice } from "./voidInvoice";

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const runTransaction = (callback) => context.database.runTransaction(callback);

test("taxes a contract invoice by name", async () => {
  const invoice = await createContractInvoice(context, 300_00, {
    taxes: [buildTax({ name: "GST", ratePercent: "5" })],
  });
  expect(invoice).toMatchObject({ totalCents: 315_00, taxAmounts: [{ name: "GST", amountCents: 15_00 }] });
});

describe("the schema rejects", () => {
  test("a second automatic invoice for a contract's month", async () => {
    const { contractId } = await createContractInvoice(context, 300_00);
    await expect(createContractInvoice(context, 300_00, { contractId })).rejects.toThrow("UNIQUE");
  });

  test("a second invoice for a job", async () => {
    const { id } = await createJobInvoice(context, 100_00);
    const insertCopy = async (handle) =>
      invoicesTable.insert(handle, { ...(await invoicesTable.findById(handle, id)), id: "copy", invoiceNumber: 2 });
    await expect(runTransaction(insertCopy)).rejects.toThrow("invoices.measurementSetId");
  });

  test.each([
    ["a changed total", { totalCents: 1 }, "immutable"],
    ["a paid status with a balance", { status: "paid" }, "CHECK"],
  ])("%s", async (_, changes, expectedMessage) => {
    const { id } = await createJobInvoice(context, 100_00);
    await expect(runTransaction((handle) => invoicesTable.update(handle, id, changes))).rejects.toThrow(
      expectedMessage,
    );
  });

  test("reopening a void invoice", async () => {
    const { id } = await createJobInvoice(context, 100_00);
    await voidInvoice(context, { invoiceId: id });
    const reopening = runTransaction((handle) => invoicesTable.update(handle, id, { status: "open" }));
    await expect(reopening).rejects.toThrow("immutable");
  });

  test("deleting an invoice", async () => {
    const { id } = await createJobInvoice(context, 100_00);
    await expect(runTransaction((handle) => invoicesTable.remove(handle, id))).rejects.toThrow("cannot be deleted");
  });

  test("a payment in a second currency", async () => {
    const { id } = await createJobInvoice(context, 100_00);
    const payment = await recordTestPayment(context, { invoiceId: id, amountCents: 10_00 });
    const insertion = runTransaction((handle) =>
      paymentsTable.insert(handle, { ...payment, id: "2", currency: "CAD" }),
    );
    await expect(insertion).rejects.toThrow("currency");
  });
});
