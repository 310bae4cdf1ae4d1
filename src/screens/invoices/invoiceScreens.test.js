import { screen } from "@testing-library/react-native";

import {
  acceptReplacement,
  createContractInvoice,
  createJobInvoice,
  recordTestPayment,
} from "../../../dev/testing/invoiceFixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { openMainTab, pressControl } from "../../../dev/testing/userActions";
import { voidInvoice } from "../../services/invoices/voidInvoice";

async function openInvoices(prepare) {
  const app = await renderApp({ prepare });
  await openMainTab("Invoices");
  return app;
}

async function createPartPaidInvoice(context) {
  const invoice = await createJobInvoice(context, 2000_00);
  await recordTestPayment(context, { invoiceId: invoice.id, kind: "deposit", amountCents: 500_00 });
  return invoice;
}

test("the list explains where invoices come from when there are none", async () => {
  await openInvoices();
  expect(await screen.findByText("No invoices yet")).toBeOnTheScreen();
});

test("saving the prefilled balance marks the invoice paid", async () => {
  await openInvoices(createPartPaidInvoice);
  await pressControl(/INV-0001/);
  await pressControl("Add payment");
  await pressControl("Save payment");
  expect(await screen.findByText("$2,000.00 of $2,000.00 received")).toBeOnTheScreen();
});

test("deleting a deposit restores the balance", async () => {
  await openInvoices(createPartPaidInvoice);
  await pressControl(/INV-0001/);
  await pressControl(/Deposit/);
  await pressControl("Delete deposit");
  await pressControl("Delete");
  expect(await screen.findByLabelText("Balance due $2,000.00")).toBeOnTheScreen();
});

test("reissuing for a cheaper variant shows the excess as owed to the customer", async () => {
  await openInvoices(async (context) => {
    await acceptReplacement(context, (await createPartPaidInvoice(context)).estimateId, 400_00);
  });
  await pressControl(/INV-0001/);
  await pressControl("Open Q-0002");
  await pressControl("Void and reissue");
  await screen.findByText("Void INV-0001 and reissue?");
  await pressControl("Void and reissue");
  expect(await screen.findByLabelText("Owed to customer $100.00")).toBeOnTheScreen();
});

test("a payment on a void contract invoice can be refunded", async () => {
  await openInvoices(async (context) => {
    const { id: invoiceId } = await createContractInvoice(context, 300_00);
    await recordTestPayment(context, { invoiceId, amountCents: 120_00 });
    await voidInvoice(context, { invoiceId });
  });
  await pressControl("Void", "tab");
  await pressControl(/INV-0001/);
  await pressControl("Record refund");
  await pressControl("Save refund");
  expect(await screen.findByText("−$120.00")).toBeOnTheScreen();
});

test("the export screen counts the invoices of its dates", async () => {
  await openInvoices(createPartPaidInvoice);
  await pressControl("Export for bookkeeper");
  expect(await screen.findByText("1 invoice")).toBeOnTheScreen();
});
