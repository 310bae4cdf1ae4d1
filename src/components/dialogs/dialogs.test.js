import { render, screen, userEvent } from "@testing-library/react-native";
import { fillField, pressControl } from "../../../dev/testing/userActions";
import { createMoneyField } from "../../domain/fields";
import { Button, DialogHost, showActionMenu, showConfirm, showPrompt } from "..";

async function openDialog(showAnyDialog) {
  const onResult = jest.fn();
  await render(
    <DialogHost>
      <Button title="Open" onPress={() => showAnyDialog().then(onResult)} />
    </DialogHost>,
  );
  await pressControl("Open");
  return onResult;
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves a confirmation with %p", async (buttonName, expectedResult) => {
  const onResult = await openDialog(() => showConfirm({ title: "Delete it?", confirmTitle: "Delete" }));
  await pressControl(buttonName);
  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test("a dialog hides the screen from assistive technology", async () => {
  await openDialog(() => showConfirm({ title: "Delete it?", confirmTitle: "Delete" }));
  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
});

test("a prompt stays open, with a message, for invalid text", async () => {
  await openDialog(() => showPrompt({ title: "Set a price", label: "Price", schema: createMoneyField() }));
  await fillField("Price", "12..5");
  await pressControl("Save");
  expect(screen.getByText("Enter dollars and cents, like 1,250.50")).toBeOnTheScreen();
});

test("a prompt resolves with the parsed value", async () => {
  const onResult = await openDialog(() =>
    showPrompt({ title: "Set a price", label: "Price", schema: createMoneyField() }),
  );
  await fillField("Price", "12.5");
  await pressControl("Save");
  expect(onResult).toHaveBeenCalledWith(1250);
});

test("a menu resolves with the result of the chosen action", async () => {
  const actions = [false, { title: "Rename", onPress: () => "renamed" }];
  const onResult = await openDialog(() => showActionMenu({ title: "Front bed", actions }));
  await pressControl("Rename");
  expect(onResult).toHaveBeenCalledWith("renamed");
});

test("a menu tells apart two actions with one title", async () => {
  const actions = ["first", "second"].map((result) => ({ title: "Cedar mulch", onPress: () => result }));
  const onResult = await openDialog(() => showActionMenu({ title: "Instead of bark", actions }));
  await userEvent.press(screen.getAllByRole("button", { name: "Cedar mulch" })[1]);
  expect(onResult).toHaveBeenCalledWith("second");
});
