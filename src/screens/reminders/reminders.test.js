import { act, screen, waitFor } from "@testing-library/react-native";

import { createSentEstimate } from "../../../dev/testing/estimateFixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { openMainTab, pressControl } from "../../../dev/testing/userActions";

const listScheduledKinds = (device) => device.controls.getScheduledNotifications().map(({ data }) => data.kind);

function renderWithExpiringEstimateAndNoPermission() {
  return renderApp({
    async prepare(context) {
      await createSentEstimate(context);
      context.device.controls.setPermission("notifications", "denied");
      context.device.controls.setDate("2027-06-09");
    },
  });
}

test("the list asks for the permission and the reminders are then scheduled", async () => {
  const { device } = await renderApp({ prepare: createSentEstimate });
  await waitFor(() => expect(new Set(listScheduledKinds(device))).toEqual(new Set(["quiet", "expiring", "backup"])));
  await screen.findByText("No drafts");
});

test("a switch cancels its reminder", async () => {
  const { device } = await renderApp({ prepare: createSentEstimate });
  await waitFor(() => expect(listScheduledKinds(device)).toContain("quiet"));
  await openMainTab("More");
  await pressControl(/Reminders/);
  await pressControl(/Quiet quote/, "switch");
  await screen.findByRole("switch", { name: /Quiet quote/, checked: false });
  await waitFor(() => expect(listScheduledKinds(device)).not.toContain("quiet"));
});

test("a banner opens its estimate when notifications are denied", async () => {
  await renderWithExpiringEstimateAndNoPermission();
  await screen.findByText("Lakeside Dental’s quote is about to expire");
  await pressControl("Open estimate");
  expect(await screen.findByText("Expires in 2 days")).toBeOnTheScreen();
});

test("dismissing a banner shows the next", async () => {
  await renderWithExpiringEstimateAndNoPermission();
  await pressControl("Dismiss reminder");
  expect(await screen.findByText("Time to back up")).toBeOnTheScreen();
});

test("a tapped notification opens its estimate", async () => {
  const { device, prepared: estimateId } = await renderApp({ prepare: createSentEstimate });
  await screen.findByText("No drafts");
  await act(() => device.controls.tapNotification({ kind: "quiet", estimateId }));
  expect(await screen.findByRole("button", { name: "Mark declined" })).toBeOnTheScreen();
});

test("the notification that launched the app opens its estimate", async () => {
  await renderApp({
    async prepare(context) {
      context.device.controls.tapNotification({ kind: "expiring", estimateId: await createSentEstimate(context) });
    },
  });
  expect(await screen.findByRole("button", { name: "Mark declined" })).toBeOnTheScreen();
});
