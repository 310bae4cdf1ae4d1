import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { createSentEstimate, getTestEstimate, signTestEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem, createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/userActions";
import { addLineItems } from "../../services/estimates/addLineItems";

async function createSignedEstimate(context, options) {
  const estimateId = await createTestEstimate(context, options);
  await signTestEstimate(context, estimateId);
  return estimateId;
}

async function openFirstEstimate(tabName, prepare) {
  const app = await renderApp({ prepare });
  await pressControl(tabName, "tab");
  await pressControl(/Q-0001/);
  return app;
}

test("an empty list invites the first estimate", async () => {
  await renderApp();
  expect(await screen.findByText("No estimates yet")).toBeOnTheScreen();
});

test("a search finds a customer under another status", async () => {
  await renderApp({
    async prepare(context) {
      await createTestEstimate(context);
      await createSentEstimate(context, { customerId: await createTestCustomer(context, { name: "Maple Court" }) });
    },
  });
  await userEvent.type(await screen.findByLabelText("Search customers"), "map");
  expect(await screen.findByText("Maple Court")).toBeOnTheScreen();
  expect(screen.queryByText("Lakeside Dental")).toBeNull();
});

test("an estimate is accepted by phone with a note", async () => {
  await openFirstEstimate("Sent", createSentEstimate);
  await pressControl("Mark accepted");
  await pressControl("Accept");
  expect(await screen.findByText(/Accepted May 12: “Said yes by phone”/)).toBeOnTheScreen();
});

test("a sent estimate whose total has changed says so until it is shared again", async () => {
  await openFirstEstimate("Sent", async (context) => {
    await addLineItems(context, { estimateId: await createSentEstimate(context), lineItems: [buildLineItem()] });
  });
  await screen.findByText(/has a copy for \$100\.00/);
  await pressControl("Share");
  await screen.findByText("Did it go to Lakeside Dental?");
  await pressControl("Mark sent");
  await waitFor(() => expect(screen.queryByText(/has a copy for/)).toBeNull());
});

test("a declined estimate can be reopened", async () => {
  await openFirstEstimate("Sent", createSentEstimate);
  await pressControl("Mark declined");
  await screen.findByText("Declined May 12");
  await pressControl("Reopen");
  expect(await screen.findByText("Until Jun 11")).toBeOnTheScreen();
});

test("an estimate that expired while the app was closed can be extended", async () => {
  await openFirstEstimate("Expired", async (context) => {
    await createSentEstimate(context);
    context.device.controls.setDate("2027-07-01");
  });
  await pressControl("Extend");
  await pressControl("14 days, to Jul 15");
  expect(await screen.findByText("Until Jul 15")).toBeOnTheScreen();
});

test("Edit on a signed estimate opens a new variant", async () => {
  await openFirstEstimate("Accepted", createSignedEstimate);
  await pressControl("Edit");
  await screen.findByText("Q-0001 is locked");
  await pressControl("Create variant");
  expect(await screen.findByRole("tab", { name: "Measure" })).toBeOnTheScreen();
  expect(screen.getByText("Q-0002")).toBeOnTheScreen();
});

test("an accepted job is cancelled after a confirmation", async () => {
  const { context, prepared: estimateId } = await openFirstEstimate("Accepted", createSignedEstimate);
  await pressControl("More actions");
  await pressControl(/Cancel job/);
  await screen.findByText("Cancel this job?");
  await pressControl("Cancel job");
  await screen.findByText("Cancelled May 12");
  expect((await getTestEstimate(context, estimateId)).status).toBe("declined");
});

test("deleting a draft returns to the list without it", async () => {
  await openFirstEstimate("Draft", createTestEstimate);
  await pressControl("More actions");
  await pressControl(/Delete draft/);
  await screen.findByText("Delete Q-0001?");
  await pressControl("Delete draft");
  expect(await screen.findByText("No estimates yet")).toBeOnTheScreen();
});

test("the order list is shared as text", async () => {
  const { device } = await openFirstEstimate("Accepted", createSignedEstimate);
  await pressControl("Order list");
  await pressControl("Share list");
  expect(device.controls.getCalls("sharing.shareText")[0][0].text).toContain("• Hardwood mulch: 1");
});

test("an accepted job with maintenance lines starts a contract from them", async () => {
  const lineItems = [{ section: "maintenance", description: "Weekly mowing" }];
  await openFirstEstimate("Accepted", (context) => createSignedEstimate(context, { lineItems }));
  await pressControl("Start a contract");
  expect(await screen.findByDisplayValue("Weekly mowing")).toBeOnTheScreen();
});
