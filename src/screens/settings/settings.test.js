import { screen } from "@testing-library/react-native";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, openMainTab, pressControl } from "../../../dev/testing/userActions";
import { getBusinessProfile } from "../../services/business/getBusinessProfile";

async function openSettingsPage(title) {
  const app = await renderApp();
  await openMainTab("More");
  await pressControl("Settings");
  await pressControl(new RegExp(title));
  return app;
}

test("a saved tax shows in the list", async () => {
  await openSettingsPage("Taxes");
  await fillField("Tax rate", "8");
  await pressControl("Save");
  expect(await screen.findByText("Tax 8%")).toBeOnTheScreen();
});

test("leaving with changes asks first", async () => {
  await openSettingsPage("Business details");
  await fillField("Business name", "Fern & Flagstone");
  await pressControl("Back");
  await pressControl("Keep editing");
  expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Fern & Flagstone");
});

test("the next quote number moves forward", async () => {
  await openSettingsPage("Numbering");
  await fillField("Next quote number", "250");
  await pressControl("Save");
  expect(await screen.findByText("Next Q-0250 and INV-0001")).toBeOnTheScreen();
});

test("a bag size is saved for the current units", async () => {
  const { context } = await openSettingsPage("Material sizes");
  await fillField("Bag size", "3");
  await pressControl("Save");
  await screen.findByText("Material sizes saved");
  expect((await getBusinessProfile(context)).materialDefaults.imperial.bagVolume).toBe("3");
});
