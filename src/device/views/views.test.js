import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import PagerView from "react-native-pager-view";

import { DatePicker } from "./DatePicker";
import { HtmlPreview } from "./HtmlPreview";
import { Pager } from "./Pager";

jest.mock("react-native-pager-view", () => {
  const { Component, createElement } = jest.requireActual("react");
  return class MockPagerView extends Component {
    setPage() {}
    render() {
      return createElement("PagerView", this.props);
    }
  };
});
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

describe("Pager", () => {
  const onPageChange = jest.fn();
  const setPage = jest.spyOn(PagerView.prototype, "setPage").mockImplementation(() => {});
  const createPager = (pageIndex) => (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text key="a">A</Text>
      <Text key="b">B</Text>
    </Pager>
  );
  const selectPage = (position) => fireEvent(screen.root, "pageSelected", { nativeEvent: { position } });

  test("reports a swipe", async () => {
    await render(createPager(0));
    await selectPage(1);
    expect(onPageChange.mock.calls).toEqual([[1]]);
  });

  test("moves the native pager when pageIndex changes", async () => {
    await render(createPager(0));
    await screen.rerender(createPager(1));
    expect(setPage.mock.calls).toEqual([[1]]);
  });

  test("does not report the event that follows a change of pageIndex", async () => {
    await render(createPager(0));
    await screen.rerender(createPager(1));
    await selectPage(1);
    expect(onPageChange).not.toHaveBeenCalled();
  });
});

describe("DatePicker", () => {
  const createPicker = (onChange) => <DatePicker value={new Date(2027, 4, 12)} onChange={onChange} />;

  test("reports the picked date", async () => {
    const onChange = jest.fn();
    const date = new Date(2027, 5, 1);
    await render(createPicker(onChange));
    const nativeProps = Platform.OS === "ios" ? screen.root.props : DateTimePickerAndroid.open.mock.lastCall[0];
    nativeProps.onValueChange({ nativeEvent: {} }, date);
    expect(onChange).toHaveBeenCalledWith(date);
  });

  test("opens the Android dialog once, however often it renders", async () => {
    await render(createPicker(() => {}));
    await screen.rerender(createPicker(() => {}));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });
});

test.each([
  ["about:blank", true],
  ["https://example.com", false],
])("HtmlPreview loads %s: %s", async (url, isLoaded) => {
  await render(<HtmlPreview html="<p>Estimate</p>" />);
  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(isLoaded);
});
