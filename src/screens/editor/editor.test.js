import { fireEvent, screen } from "@testing-library/react-native";

import { createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, findEditorTotal, pressControl } from "../../../dev/testing/userActions";
import * as chipModule from "../../components/choices/Chip";
import * as listRowModule from "../../components/lists/ListRow";
import { addLineItems } from "../../services/estimates/addLineItems";

const TWO_LINES = [{ description: "Mulch", unitCostCents: 60_00 }, { description: "Edging" }];

const listHandleLabels = () =>
  screen.getAllByRole("button", { name: /^Move or change/ }).map((handle) => handle.props.accessibilityLabel);

async function openEditor(lineItems = TWO_LINES, optionLines = null) {
  await renderApp({
    async prepare(context) {
      const estimateId = await createTestEstimate(context, { lineItems });
      if (optionLines) await addLineItems(context, { estimateId, lineItems: optionLines, optionGroupName: "Patio" });
    },
  });
  await pressControl(/Lakeside Dental/);
  await screen.findByRole("tab", { name: "Lines" });
}

afterEach(() => jest.restoreAllMocks());

test("a changed quantity changes the total", async () => {
  await openEditor();
  await pressControl(/^Mulch/);
  await fillField("Quantity", "2.5");
  await pressControl("Save line");
  expect(await findEditorTotal("$350.00")).toBeOnTheScreen();
});

test("typing a price renders none of the form's chips again", async () => {
  await openEditor();
  await pressControl(/^Mulch/);
  // The first key marks the whole form as changed.
  await fillField("Price", "1");
  const renderChip = jest.spyOn(chipModule, "Chip");
  await fillField("Price", "12");
  expect(renderChip).not.toHaveBeenCalled();
});

test("a screen reader can move a line", async () => {
  await openEditor();
  const row = screen.getByRole("button", { name: /^Edging/ });
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "moveUp" } });
  expect(listHandleLabels()).toEqual(["Move or change Edging", "Move or change Mulch"]);
});

describe("with 200 lines", () => {
  const lineItems = Array.from({ length: 200 }, (_, index) => ({ description: `Line ${index + 1}` }));

  test("only the first rows are mounted", async () => {
    await openEditor(lineItems);
    expect(listHandleLabels().length).toBeLessThan(50);
  });

  test("a change renders only its own row again", async () => {
    const listRowSpy = jest.spyOn(listRowModule, "ListRow");
    await openEditor(lineItems);
    await pressControl(/^Line 3 /);
    await fillField("Price", "150");
    listRowSpy.mockClear();
    await pressControl("Save line");
    await findEditorTotal("$20,050.00");
    const lineTitles = listRowSpy.mock.calls.map(([{ title }]) => title).filter((title) => title.startsWith("Line "));
    expect(lineTitles).toEqual(["Line 3"]);
  });
});

test("an option is unticked on its own screen", async () => {
  await openEditor(TWO_LINES, [{ section: "hardscape", description: "Pavers", unitPriceCents: 5000_00 }]);
  await pressControl(/^Patio/);
  await pressControl(/Starts ticked/, "switch");
  await pressControl("Back");
  expect(await findEditorTotal("$200.00")).toBeOnTheScreen();
});

test("a fee is added to the total", async () => {
  await openEditor();
  await pressControl("Extras", "tab");
  await pressControl("Add delivery");
  await fillField("Amount", "75");
  await pressControl("Save fee");
  expect(await findEditorTotal("$275.00")).toBeOnTheScreen();
});

test("a tax is set for this estimate", async () => {
  await openEditor();
  await pressControl("Extras", "tab");
  await pressControl("Edit tax");
  await fillField("Tax rate", "8");
  await pressControl("Save tax");
  expect(await screen.findByRole("button", { name: /^Total with tax, \$216\.00/ })).toBeOnTheScreen();
});

test("one tap writes the scope of work", async () => {
  await openEditor([{ description: "Remove old fence" }]);
  await pressControl("Details", "tab");
  await pressControl("Write scope from lines");
  expect(await screen.findByDisplayValue("We will remove the old fence.")).toBeOnTheScreen();
});

test("the breakdown lists the lines that have no cost", async () => {
  await openEditor();
  await pressControl(/Show breakdown/);
  await screen.findByText("No cost yet");
  expect(screen.getByRole("button", { name: /^Edging/ })).toBeOnTheScreen();
});
