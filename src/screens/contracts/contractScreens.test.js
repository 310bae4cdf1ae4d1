import { screen, waitFor } from "@testing-library/react-native";

import { buildContractLines, createTestContract } from "../../../dev/testing/contractFixtures";
import { acceptTestEstimate } from "../../../dev/testing/estimateFixtures";
import { createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, openMainTab, pressControl } from "../../../dev/testing/userActions";

async function openContractsTab(prepare) {
  await renderApp({ date: "2027-05-12", prepare });
  await openMainTab("Contracts");
}

test("the form saves a contract and opens it", async () => {
  await openContractsTab(createTestCustomer);
  await pressControl("New contract");
  await pressControl(/Lakeside Dental/);
  await fillField("Service", "Mowing");
  await fillField("Service price", "50");
  await pressControl("Save contract");
  expect(await screen.findByText("Every Wed")).toBeOnTheScreen();
});

test("one tap ticks a visit of this week", async () => {
  await openContractsTab(createTestContract);
  await pressControl("Lakeside Dental, Tue, May 11", "checkbox");
  expect(
    await screen.findByRole("checkbox", { name: "Lakeside Dental, Tue, May 11", checked: true }),
  ).toBeOnTheScreen();
});

test("a past visit can be moved from the list of undecided visits", async () => {
  await openContractsTab(createTestContract);
  await pressControl("Review past visits");
  await pressControl("More for Lakeside Dental, Tue, May 4");
  await pressControl(/Move to another day/);
  expect(await screen.findByRole("button", { name: "Save visit" })).toBeOnTheScreen();
});

test("the billing banner leads to the raised invoices", async () => {
  const terms = { billing: "monthly", lineItems: buildContractLines(300_00), startDate: "2027-04-01" };
  await openContractsTab((context) => createTestContract(context, { ...terms, firstBillingMonth: "2027-04" }));
  await pressControl("Send invoices");
  expect(await screen.findByText("$300.00")).toBeOnTheScreen();
});

test("next week lists the visits of the following Monday to Sunday", async () => {
  await openContractsTab(createTestContract);
  await pressControl("Next week", "tab");
  expect(await screen.findByRole("checkbox", { name: "Lakeside Dental, Tue, May 18" })).toBeOnTheScreen();
});

test("Undo puts back the visits of a skipped day", async () => {
  await openContractsTab(async (context) => [await createTestContract(context), await createTestContract(context)]);
  await pressControl("All visits on Tue, May 11");
  await pressControl(/Skip all/);
  await screen.findAllByText("Skipped");
  await pressControl("Undo");
  await waitFor(() => expect(screen.getAllByText("Not ticked")).toHaveLength(2));
});

test("an estimate from which a contract was started links to that contract", async () => {
  async function createAcceptedMowing(context) {
    const lineItems = [{ section: "maintenance", unitPriceCents: 50_00 }];
    await acceptTestEstimate(context, await createTestEstimate(context, { lineItems }));
  }
  await renderApp({ prepare: createAcceptedMowing });
  await pressControl("Accepted", "tab");
  await pressControl(/Lakeside Dental/);
  await pressControl("Start a contract");
  await pressControl("Save contract");
  await screen.findByText("Every Wed");
  await pressControl("Back");
  expect(await screen.findByRole("button", { name: "Open contract" })).toBeOnTheScreen();
});
