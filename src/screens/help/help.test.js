import { render, screen, userEvent } from "@testing-library/react-native";
import { HelpScreen } from "./HelpScreen";

const pressTopic = (name) => userEvent.press(screen.getByRole("button", { name }));

test("a topic opens to its steps", async () => {
  await render(<HelpScreen />);
  await pressTopic("Back up");
  expect(screen.getByText("On More, tap Backup and then Back up now.")).toBeOnTheScreen();
});

test("opening a topic closes the previous one", async () => {
  await render(<HelpScreen />);
  await pressTopic("Back up");
  await pressTopic("Send a PDF");
  expect(screen.getByRole("button", { expanded: true })).toHaveAccessibleName("Send a PDF");
});
