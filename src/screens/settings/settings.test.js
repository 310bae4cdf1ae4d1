import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { renderApp } from "../../../dev/testing/renderApp";
import { getBusinessProfile } from "../../services/business/getBusinessProfile";

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));
const typeInto = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function openSettingsPage(title) {
  const app = await renderApp();
  await userEvent.press(await screen.findByLabelText("More"));
  await pressButton("Settings");
  await pressButton(new RegExp(title));
  return app;
}

test("a saved tax shows in the list", async () => {
  await openSettingsPage("Taxes");
  await typeInto("Tax rate", "8");
  await pressButton("Save");
  expect(await screen.findByText("Tax 8%")).toBeOnTheScreen();
});

test("leaving with changes asks first", async () => {
  await openSettingsPage("Business details");
  await typeInto("Business name", "Fern & Flagstone");
  await pressButton("Back");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Fern & Flagstone");
});

test("the next quote number moves forward", async () => {
  await openSettingsPage("Numbering");
  await typeInto("Next quote number", "250");
  await pressButton("Save");
  expect(await screen.findByText("Next Q-0250 and INV-0001")).toBeOnTheScreen();
});

test("a bag size is saved for the current units", async () => {
  const { context } = await openSettingsPage("Material sizes");
  await typeInto("Bag size", "3");
  await pressButton("Save");
  await screen.findByText("Material sizes saved");
  expect((await getBusinessProfile(context)).materialDefaults.imperial.bagVolume).toBe("3");
});
