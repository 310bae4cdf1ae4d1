import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

/** Waits for the control with this accessible name and role, and presses it. */
export async function pressControl(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the field with this label, and replaces its text. */
export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the tab bar, and presses the tab with this name. */
export async function openMainTab(name) {
  await userEvent.press(await screen.findByLabelText(name));
}

/** Waits for the drawing canvas with this label, and draws one line on it. */
export async function drawStroke(label) {
  await screen.findByLabelText(label);
  const gesture = createGestureController("drawing");
  await act(() => {
    gesture.begin({ x: 10, y: 10 });
    gesture.activate({ x: 20, y: 20 });
    gesture.update({ x: 200, y: 120 });
    gesture.end({ x: 200, y: 120 });
  });
}

/** Waits for the editor's bottom bar to show `amount`, such as "$250.00", as a total without tax. */
export function findEditorTotal(amount) {
  return screen.findByRole("button", { name: `Total, ${amount}. Show breakdown` });
}
