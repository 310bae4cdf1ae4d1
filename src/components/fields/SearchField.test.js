import { render, screen, userEvent, waitFor } from "@testing-library/react-native";

import { SearchField } from "./SearchField";

jest.useFakeTimers();

async function typeSearch(text) {
  const onChange = jest.fn();
  await render(<SearchField value="" onChange={onChange} placeholder="Search" />);
  await userEvent.type(screen.getByLabelText("Search"), text);
  return onChange;
}

test("reports a typed word once, when typing pauses", async () => {
  const onChange = await typeSearch("mulch");
  await waitFor(() => expect(onChange.mock.calls).toEqual([["mulch"]]));
});

test("shows typed text before it is reported", async () => {
  await typeSearch("mulch");
  expect(screen.getByLabelText("Search")).toHaveDisplayValue("mulch");
});
