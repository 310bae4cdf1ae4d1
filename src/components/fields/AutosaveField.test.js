import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { fillField } from "../../../dev/testing/userActions";
import { createMoneyField } from "../../domain/fields";
import { AutosaveField } from "..";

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
  const firstSave = Promise.withResolvers();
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
