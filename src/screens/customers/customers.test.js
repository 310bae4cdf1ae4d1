import { act, screen } from "@testing-library/react-native";
import { createTestContract } from "../../../dev/testing/contractFixtures";
import { createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, openMainTab, pressControl } from "../../../dev/testing/userActions";
import { listCustomers } from "../../services/customers/listCustomers";
import { listEstimates } from "../../services/estimates/listEstimates";

async function createCustomerWithEstimate(context) {
  const customerId = await createTestCustomer(context, { phone: "(608) 555-0142" });
  await createTestEstimate(context, { customerId });
}

async function openCustomerPage(prepare = createCustomerWithEstimate) {
  const app = await renderApp({ prepare });
  await openMainTab("More");
  await pressControl("Customers");
  await pressControl(/Lakeside Dental/);
  return app;
}

test("the customer page lists their estimates", async () => {
  await openCustomerPage();
  expect(await screen.findByText("Q-0001 · May 12, 2027")).toBeOnTheScreen();
});

test("Call dials the customer", async () => {
  const { device } = await openCustomerPage();
  await pressControl("Call");
  expect(device.controls.getCalls("links.openUrl")).toEqual([["tel:6085550142"]]);
});

test("Email without an address leads to the form", async () => {
  await openCustomerPage();
  await pressControl("Email");
  await pressControl("Edit customer");
  await fillField("Email", "desk@lakeside.example");
  await pressControl("Save customer");
  expect(await screen.findByText("desk@lakeside.example")).toBeOnTheScreen();
});

test("deleting a customer with an estimate offers to archive", async () => {
  await openCustomerPage();
  await pressControl("More actions");
  await pressControl("Delete customer");
  await pressControl("Archive");
  expect(await screen.findByRole("button", { name: "Unarchive" })).toBeOnTheScreen();
});

test("archiving a customer with a running contract leads to that contract", async () => {
  await openCustomerPage(createTestContract);
  await pressControl("More actions");
  await pressControl("Archive");
  await pressControl("Open contract");
  expect(await screen.findByRole("switch", { name: /Active/ })).toBeOnTheScreen();
});

test("retrying after the estimate failed to save does not duplicate the customer", async () => {
  const { context, device } = await renderApp();
  await pressControl("New estimate");
  await fillField("Customer name", "Birch Lane");
  device.controls.failNext("database.runAsync", { skipCount: 1 });
  await pressControl("Save customer");
  await pressControl("OK");
  await pressControl("Save customer");
  await screen.findByRole("heading", { name: "Birch Lane" });
  expect(await listCustomers(context, { limit: 10 })).toHaveLength(1);
});

test("a row tapped while a new customer's estimate is being created does not create another", async () => {
  const { context, device } = await renderApp({ prepare: createTestCustomer });
  await pressControl("New estimate");
  await fillField("Customer name", "Lakeside");
  await screen.findByText("Already a customer?");
  device.controls.pauseNext("database.runAsync", { skipCount: 1 });
  await pressControl("Save customer");
  await pressControl(/Lakeside Dental/);
  await act(() => device.controls.resume());

  await screen.findByRole("tab", { name: "Measure" });
  expect(await listEstimates(context, { status: "draft", searchText: "", limit: 10 })).toHaveLength(1);
});
