import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Platform, TextInput } from "react-native";
import { pressControl } from "../../../dev/testing/userActions";
import { NumberField, Stepper } from "..";

function ControlledField({ as: Field, initialValue, ...props }) {
  const [value, setValue] = useState(initialValue);
  return <Field value={value} onChange={setValue} {...props} />;
}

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

test("a number field selects its text on focus, which iOS omits for autoFocus", async () => {
  const setSelection = TextInput.prototype.setSelection.mockClear();
  await render(<NumberField label="Amount" value="500.00" autoFocus />);
  await fireEvent(screen.getByLabelText("Amount"), "focus");
  expect(setSelection.mock.calls).toEqual(Platform.select({ ios: [[0, 6]], android: [] }));
});
