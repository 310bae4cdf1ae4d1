import { screen, waitFor } from "@testing-library/react-native";

import { getSeededItem } from "../../../dev/testing/libraryFixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, openMainTab, pressControl } from "../../../dev/testing/userActions";
import * as fieldRowModule from "../../components/fields/FieldRow";
import { saveLibraryItem } from "../../services/library/libraryItems";

async function renderLibrary(prepare) {
  const result = await renderApp({ prepare });
  await openMainTab("Library");
  return result;
}

async function pickCsv(device, bytes) {
  device.controls.queuePickedDocument({ name: "prices.csv", bytes });
  await pressControl("Import or export CSV");
  await pressControl(/Import CSV/);
}

test("the list shows an edited price", async () => {
  await renderLibrary();
  await pressControl(/^Aluminum edging/);
  await fillField("Price", "5.10");
  await pressControl("Save item");
  expect(await screen.findByRole("button", { name: "Aluminum edging, $5.10 per ft" })).toBeOnTheScreen();
});

test("a new item needs a name", async () => {
  await renderLibrary();
  await pressControl("New item");
  await pressControl("Save item");
  expect(await screen.findByText("Enter what this is")).toBeOnTheScreen();
});

test("a price typed down the unpriced list is saved at once", async () => {
  const { context } = await renderLibrary(async (context) =>
    saveLibraryItem(context, { id: (await getSeededItem(context, "compost")).id, priceCents: null }),
  );
  await pressControl("Type prices");
  await fillField("Price of Compost", "61");
  await waitFor(async () => expect((await getSeededItem(context, "compost")).priceCents).toBe(6100));
});

test("a typed price renders only its own row again", async () => {
  await renderLibrary(async (context) => {
    for (const key of ["compost", "hardwood-mulch"]) {
      await saveLibraryItem(context, { id: (await getSeededItem(context, key)).id, priceCents: null });
    }
  });
  await pressControl("Type prices");
  await screen.findByLabelText("Price of Compost");
  const renderRow = jest.spyOn(fieldRowModule, "FieldRow");

  await fillField("Price of Compost", "61");

  await waitFor(() => expect(renderRow).toHaveBeenCalled());
  expect(renderRow.mock.calls.map(([{ title }]) => title)).toEqual(["Compost"]);
});

test("an adjustment is previewed before it applies", async () => {
  await renderLibrary();
  await pressControl("Adjust all");
  await fillField("Percentage", "10");
  expect(await screen.findByText("$52.80")).toBeOnTheScreen();
});

test("an import shows the old and new price", async () => {
  const { device } = await renderLibrary();
  await pickCsv(device, new TextEncoder().encode("name,price\nCompost,55"));
  expect(await screen.findByText("Price: $52.00 → $55.00")).toBeOnTheScreen();
});

test("a file in another encoding is refused with the way to fix it", async () => {
  const { device } = await renderLibrary();
  await pickCsv(device, Buffer.from("name,price\nCésped,1", "latin1"));
  expect(await screen.findByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

test("trades already in the library are marked as added", async () => {
  await renderLibrary();
  await pressControl("Add a trade");
  expect(await screen.findAllByText("Added")).toHaveLength(6);
});
