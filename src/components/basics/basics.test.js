import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { Avatar, Text } from "..";

test("an avatar keeps a whole emoji as an initial", async () => {
  await render(<Avatar name="🌿 & Stone" />);
  expect(screen.getByText("🌿S", { includeHiddenElements: true })).toBeTruthy();
});

test("nested text sets no line height", async () => {
  await render(<Text isNested>cu yd</Text>);
  expect(StyleSheet.flatten(screen.getByText("cu yd").props.style).lineHeight).toBeUndefined();
});
