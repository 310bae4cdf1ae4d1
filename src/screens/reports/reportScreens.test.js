import { fireEvent, screen } from "@testing-library/react-native";

import { createJobInvoice } from "../../../dev/testing/invoiceFixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { openMainTab, pressControl } from "../../../dev/testing/userActions";

async function openReports(prepare) {
  await renderApp({ prepare });
  await openMainTab("Invoices");
  await pressControl("Reports");
}

test("shows an empty state before any job is decided", async () => {
  await openReports();
  expect(await screen.findByText("Nothing to report for these dates")).toBeOnTheScreen();
});

test("shows the win rate of a won job", async () => {
  await openReports((context) => createJobInvoice(context, 2000_00));
  expect(await screen.findByText("100%")).toBeOnTheScreen();
});

test("pages the monthly chart back by twelve months", async () => {
  await openReports(async (context) => {
    for (const date of ["2026-03-10", "2027-05-12"]) {
      context.device.controls.setDate(date);
      await createJobInvoice(context, 2000_00);
    }
  });
  await pressControl("All time", "radio");
  const chart = await screen.findByLabelText("Invoiced and collected, Jun 2026 to May 2027");
  await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
  await pressControl("Earlier months");
  expect(await screen.findByLabelText("Invoiced and collected, Mar 2026 to May 2026")).toBeOnTheScreen();
});
