import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import PagerView from "react-native-pager-view";

import { DatePicker } from "./DatePicker";
import { HtmlPreview } from "./HtmlPreview";
import { Pager } from "./Pager";

jest.mock("react-native-pager-view", () => {
  const { Component, createElement } = jest.requireActual("react");
  return class MockPagerView extends Component {
    setPageWithoutAnimation() {}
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
  const setPage = jest.spyOn(PagerView.prototype, "setPageWithoutAnimation").mockImplementation(() => {});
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

const MAY_12 = new Date(2027, 4, 12);
const JUNE_1 = new Date(2027, 5, 1);

if (Platform.OS === "ios") {
  describe("DatePicker", () => {
    const onChange = jest.fn();
    const renderPicker = (props) =>
      render(<DatePicker accessibilityLabel="Starts" value={MAY_12} onChange={onChange} {...props} />);
    const selectDate = (date) => act(() => screen.getByLabelText("Starts").props.onValueChange({}, date));
    const pressDone = () => userEvent.press(screen.getByRole("button", { name: "Done" }));

    test("reports nothing before Done", async () => {
      await renderPicker();
      await selectDate(JUNE_1);
      expect(onChange).not.toHaveBeenCalled();
    });

    test("reports the selected date on Done", async () => {
      await renderPicker();
      await selectDate(JUNE_1);
      await pressDone();
      expect(onChange.mock.calls).toEqual([[JUNE_1]]);
    });

    test("reports the initial date when the calendar emits no event", async () => {
      await renderPicker();
      await pressDone();
      expect(onChange.mock.calls).toEqual([[MAY_12]]);
    });

    test("starts at minimumDate when value is before it", async () => {
      await renderPicker({ minimumDate: JUNE_1 });
      await pressDone();
      expect(onChange.mock.calls).toEqual([[JUNE_1]]);
    });
  });
} else {
  describe("DatePicker", () => {
    test("reports the picked date", async () => {
      const onChange = jest.fn();
      await render(<DatePicker value={MAY_12} onChange={onChange} />);
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, JUNE_1);
      expect(onChange).toHaveBeenCalledWith(JUNE_1);
    });

    test("opens the dialog once, however often it renders", async () => {
      await render(<DatePicker value={MAY_12} onChange={() => {}} />);
      await screen.rerender(<DatePicker value={MAY_12} onChange={() => {}} />);
      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
  });
}

test.each([
  ["about:blank", true],
  ["https://example.com", false],
])("HtmlPreview loads %s: %s", async (url, isLoaded) => {
  await render(<HtmlPreview html="<p>Estimate</p>" />);
  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(isLoaded);
});

test.each(["contentProcessDidTerminate", "renderProcessGone"])("HtmlPreview mounts a new view on %s", async (event) => {
  await render(<HtmlPreview html="<p>Estimate</p>" />);
  const terminatedView = screen.root;
  await fireEvent(terminatedView, event);
  expect(terminatedView).not.toBeOnTheScreen();
  expect(screen.root.props.source).toEqual({ html: "<p>Estimate</p>" });
});
