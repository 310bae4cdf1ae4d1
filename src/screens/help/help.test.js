import { render, screen } from "@testing-library/react-native";
import { pressControl } from "../../../dev/testing/userActions";
import { HelpScreen } from "./HelpScreen";

test("a topic opens to its steps", async () => {
  await render(<HelpScreen />);
  await pressControl("Back up");
  expect(screen.getByText("On More, tap Backup and then Back up now.")).toBeOnTheScreen();
});

test("opening a topic closes the previous one", async () => {
  await render(<HelpScreen />);
  await pressControl("Back up");
  await pressControl("Send a PDF");
  expect(screen.getByRole("button", { expanded: true })).toHaveAccessibleName("Send a PDF");
});
