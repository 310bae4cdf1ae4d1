import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import { fillField, pressControl } from "../../dev/testing/userActions";
import { createMoneyField } from "../domain/fields";
import { RuleError } from "../utils/RuleError";
import {
  AutosaveField,
  Avatar,
  Button,
  DialogHost,
  NumberField,
  showActionMenu,
  showConfirm,
  showPrompt,
  Stepper,
  Text,
} from ".";

const renderWithDialogs = (element) => render(<DialogHost>{element}</DialogHost>);

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function ControlledField({ as: Field, initialValue, ...props }) {
  const [value, setValue] = useState(initialValue);
  return <Field value={value} onChange={setValue} {...props} />;
}

describe("Button", () => {
  test("ignores a second press while the first is pending", async () => {
    const onPress = jest.fn(() => createDeferred().promise);
    await renderWithDialogs(<Button title="Save" onPress={onPress} />);
    await pressControl("Save");
    await pressControl("Save");
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test("shows the userMessage of a refusal", async () => {
    const error = new RuleError("amountCents 5 exceeds balanceCents 4", { userMessage: "That is more than is owed." });
    await renderWithDialogs(<Button title="Save" onPress={() => Promise.reject(error)} />);
    await pressControl("Save");
    expect(screen.getByText("That is more than is owed.")).toBeOnTheScreen();
  });

  test("hides the technical message of a failure", async () => {
    await renderWithDialogs(<Button title="Save" onPress={() => Promise.reject(new Error("SQLITE_FULL"))} />);
    await pressControl("Save");
    expect(screen.getByText(/Everything you saved before is safe/)).toBeOnTheScreen();
    expect(screen.queryByText(/SQLITE_FULL/)).toBeNull();
  });
});

describe("dialogs", () => {
  async function openDialog(showAnyDialog) {
    const onResult = jest.fn();
    await renderWithDialogs(<Button title="Open" onPress={() => showAnyDialog().then(onResult)} />);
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
});

describe("AutosaveField", () => {
  const createField = (props) => <AutosaveField label="Price" value="1.00" schema={createMoneyField()} {...props} />;
  const typePrice = (text) => fillField("Price", text);

  test("keeps invalid text and does not save it", async () => {
    const onSave = jest.fn();
    await render(createField({ onSave }));
    await typePrice("12..5");
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("12..5");
    expect(onSave).not.toHaveBeenCalled();
  });

  test("saves the last edit even if it unmounts during an earlier save", async () => {
    const firstSave = createDeferred();
    const onSave = jest.fn().mockReturnValueOnce(firstSave.promise);
    await render(createField({ onSave }));
    for (const text of ["1", "12", "125"]) await typePrice(text);
    await screen.unmount();
    await act(firstSave.resolve);
    expect(onSave.mock.calls).toEqual([[100], [12500]]);
  });

  test("says when a save failed", async () => {
    await render(createField({ onSave: () => Promise.reject(new Error("SQLITE_FULL")) }));
    await typePrice("12");
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });

  test("follows the saved value while unfocused", async () => {
    await render(createField());
    await screen.rerender(createField({ value: "7.00" }));
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("7.00");
  });

  test("does not reformat the text while it has focus", async () => {
    await render(createField({ onSave: jest.fn() }));
    await fireEvent(screen.getByLabelText("Price"), "focus");
    await typePrice("7");
    await screen.rerender(createField({ value: "7.00" }));
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("7");
  });
});

describe("number inputs", () => {
  test("a stepper adds without floating-point error", async () => {
    await render(<ControlledField as={Stepper} label="Depth" initialValue="0.2" step={0.1} />);
    await pressControl("Increase Depth");
    expect(screen.getByLabelText("Depth")).toHaveDisplayValue("0.3");
  });

  test("a stepper stops at its minimum", async () => {
    await render(<ControlledField as={Stepper} label="Depth" initialValue="1" min={0.5} />);
    await pressControl("Decrease Depth");
    expect(screen.getByLabelText("Depth")).toHaveDisplayValue("0.5");
  });

  test("the feet key appends its mark", async () => {
    await render(<ControlledField as={NumberField} label="Length" initialValue="12" hasFeetAndInchKeys />);
    await fireEvent(screen.getByLabelText("Length"), "focus");
    await pressControl("Feet mark");
    expect(screen.getByLabelText("Length").props.value).toBe("12' ");
  });
});

test("an avatar keeps a whole emoji as an initial", async () => {
  await render(<Avatar name="🌿 & Stone" />);
  expect(screen.getByText("🌿S", { includeHiddenElements: true })).toBeTruthy();
});

test("a number field selects its text on focus, which iOS omits for autoFocus", async () => {
  const setSelection = TextInput.prototype.setSelection.mockClear();
  await render(<NumberField label="Amount" value="500.00" autoFocus />);
  await fireEvent(screen.getByLabelText("Amount"), "focus");
  expect(setSelection.mock.calls).toEqual(Platform.select({ ios: [[0, 6]], android: [] }));
});

test("nested text sets no line height", async () => {
  await render(<Text isNested>cu yd</Text>);
  expect(StyleSheet.flatten(screen.getByText("cu yd").props.style).lineHeight).toBeUndefined();
});
