import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildContractLines, createTestContract } from "../../../dev/testing/contractFixtures";
import { createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { acceptTestEstimate } from "../../../dev/testing/invoiceFixtures";
import { renderApp } from "../../../dev/testing/renderApp";

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function openContractsTab(prepare) {
  await renderApp({ date: "2027-05-12", prepare });
  await userEvent.press(await screen.findByText("Contracts"));
}

test("the form saves a contract and opens it", async () => {
  await openContractsTab(createTestCustomer);
  await pressControl("button", "New contract");
  await pressControl("button", /Lakeside Dental/);
  await userEvent.paste(await screen.findByLabelText("Service"), "Mowing");
  await userEvent.paste(screen.getByLabelText("Service price"), "50");
  await pressControl("button", "Save contract");
  expect(await screen.findByText("Every Wed")).toBeOnTheScreen();
});

test("one tap ticks a visit of this week", async () => {
  await openContractsTab(createTestContract);
  await pressControl("checkbox", "Lakeside Dental, Tue, May 11");
  expect(
    await screen.findByRole("checkbox", { name: "Lakeside Dental, Tue, May 11", checked: true }),
  ).toBeOnTheScreen();
});

test("a past visit can be moved from the list of undecided visits", async () => {
  await openContractsTab(createTestContract);
  await pressControl("button", "Review past visits");
  await pressControl("button", "More for Lakeside Dental, Tue, May 4");
  await pressControl("button", /Move to another day/);
  expect(await screen.findByRole("button", { name: "Save visit" })).toBeOnTheScreen();
});

test("the billing banner leads to the raised invoices", async () => {
  const terms = { billing: "monthly", lineItems: buildContractLines(300_00), startDate: "2027-04-01" };
  await openContractsTab((context) => createTestContract(context, { ...terms, firstBillingMonth: "2027-04" }));
  await pressControl("button", "Send invoices");
  expect(await screen.findByText("$300.00")).toBeOnTheScreen();
});

test("next week lists the visits of the following Monday to Sunday", async () => {
  await openContractsTab(createTestContract);
  await pressControl("tab", "Next week");
  expect(await screen.findByRole("checkbox", { name: "Lakeside Dental, Tue, May 18" })).toBeOnTheScreen();
});

test("Undo puts back the visits of a skipped day", async () => {
  await openContractsTab(async (context) => [await createTestContract(context), await createTestContract(context)]);
  await pressControl("button", "All visits on Tue, May 11");
  await pressControl("button", /Skip all/);
  await screen.findAllByText("Skipped");
  await pressControl("button", "Undo");
  await waitFor(() => expect(screen.getAllByText("Not ticked")).toHaveLength(2));
});

test("an estimate from which a contract was started links to that contract", async () => {
  async function createAcceptedMowing(context) {
    const lineItems = [{ section: "maintenance", unitPriceCents: 50_00 }];
    await acceptTestEstimate(context, await createTestEstimate(context, { lineItems }));
  }
  await renderApp({ prepare: createAcceptedMowing });
  await pressControl("tab", "Accepted");
  await pressControl("button", /Lakeside Dental/);
  await pressControl("button", "Start a contract");
  await pressControl("button", "Save contract");
  await screen.findByText("Every Wed");
  await pressControl("button", "Back");
  expect(await screen.findByRole("button", { name: "Open contract" })).toBeOnTheScreen();
});
