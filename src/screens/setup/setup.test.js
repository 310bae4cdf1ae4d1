import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../dev/testing/renderApp";
import { INITIAL_SETUP_VALUES } from "../../domain/business/profileForm";
import { getBusinessProfile } from "../../services/business/getBusinessProfile";
import { saveSetupDraft } from "../../services/business/setup";

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function openSetupAt(stepIndex) {
  const values = { ...INITIAL_SETUP_VALUES, name: "Fern & Flagstone", trades: stepIndex > 1 ? ["planting"] : [] };
  const app = await renderApp({
    scenario: "firstRun",
    prepare: (context) => saveSetupDraft(context, { stepIndex, values }),
  });
  await press("button", "Continue setup");
  return app;
}

test("a name and a trade are enough to finish", async () => {
  await renderApp({ scenario: "firstRun" });
  await press("button", "Get started");
  await fireEvent.changeText(await screen.findByLabelText("Business name"), "Fern & Flagstone");
  await press("button", "Continue");
  await press("checkbox", /Planting/);
  await press("button", "Continue");
  await press("button", "Skip the rest");
  expect(await screen.findByLabelText("More")).toBeOnTheScreen();
});

test("Continue asks for a trade", async () => {
  await openSetupAt(1);
  await press("button", "Continue");
  expect(await screen.findByText("Choose at least one trade")).toBeOnTheScreen();
});

test("choosing a trade removes the message", async () => {
  await openSetupAt(1);
  await press("button", "Continue");
  await screen.findByText("Choose at least one trade");
  await press("checkbox", /Planting/);
  await waitFor(() => expect(screen.queryByText("Choose at least one trade")).toBeNull());
});

test("Back returns to the previous step", async () => {
  await openSetupAt(1);
  await screen.findByText("What do you do?");
  await press("button", "Back");
  expect(await screen.findByLabelText("Business name")).toHaveDisplayValue("Fern & Flagstone");
});

test("AUD brings the Australian invoice defaults", async () => {
  const { context } = await openSetupAt(2);
  await press("radio", "AUD");
  await press("button", "Continue");
  await screen.findByLabelText("ABN");
  await press("button", "Continue");
  await press("button", "Finish setup");
  await screen.findByLabelText("More");
  expect(await getBusinessProfile(context)).toMatchObject({ invoiceTitle: "Tax Invoice", paperSize: "a4" });
});
