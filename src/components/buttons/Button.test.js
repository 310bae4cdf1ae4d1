import { render, screen } from "@testing-library/react-native";
import { pressControl } from "../../../dev/testing/userActions";
import { RuleError } from "../../utils/RuleError";
import { Button, DialogHost } from "..";

const renderWithDialogs = (element) => render(<DialogHost>{element}</DialogHost>);

test("ignores a second press while the first is pending", async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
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
