import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressControl } from "../../../dev/testing/userActions";
import { INITIAL_SETUP_VALUES } from "../../domain/business/profileForm";
import { getBusinessProfile } from "../../services/business/getBusinessProfile";
import { saveSetupDraft } from "../../services/business/setup";

async function openSetupAt(stepIndex) {
  const values = { ...INITIAL_SETUP_VALUES, name: "Fern & Flagstone", trades: stepIndex > 1 ? ["planting"] : [] };
  const app = await renderApp({
    scenario: "firstRun",
    prepare: (context) => saveSetupDraft(context, { stepIndex, values }),
  });
  await pressControl("Continue setup");
  return app;
}

test("a name and a trade are enough to finish", async () => {
  await renderApp({ scenario: "firstRun" });
  await pressControl("Get started");
  await fillField("Business name", "Fern & Flagstone");
  await pressControl("Continue");
  await pressControl(/Planting/, "checkbox");
  await pressControl("Continue");
  await pressControl("Skip the rest");
  expect(await screen.findByLabelText("More")).toBeOnTheScreen();
});

test("Continue asks for a trade", async () => {
  await openSetupAt(1);
  await pressControl("Continue");
  expect(await screen.findByText("Choose at least one trade")).toBeOnTheScreen();
});

test("choosing a trade removes the message", async () => {
  await openSetupAt(1);
  await pressControl("Continue");
  await screen.findByText("Choose at least one trade");
  await pressControl(/Planting/, "checkbox");
  await waitFor(() => expect(screen.queryByText("Choose at least one trade")).toBeNull());
});

test("Back returns to the previous step", async () => {
  await openSetupAt(1);
  await screen.findByText("What do you do?");
  await pressControl("Back");
  expect(await screen.findByLabelText("Business name")).toHaveDisplayValue("Fern & Flagstone");
});

test("AUD brings the Australian invoice defaults", async () => {
  const { context } = await openSetupAt(2);
  await pressControl("AUD", "radio");
  await pressControl("Continue");
  await screen.findByLabelText("ABN");
  await pressControl("Continue");
  await pressControl("Finish setup");
  await screen.findByLabelText("More");
  expect(await getBusinessProfile(context)).toMatchObject({ invoiceTitle: "Tax Invoice", paperSize: "a4" });
});
