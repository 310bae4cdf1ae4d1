import * as fc from "fast-check";

import { createTestContract } from "../../dev/testing/contractFixtures";
import { createTestContext } from "../../dev/testing/createTestContext";
import { createTestCustomer, createTestEstimate } from "../../dev/testing/fixtures";
import { listAllPages } from "../../dev/testing/listAllPages";
import { MAX_CANDIDATE_COUNT } from "../database/searchIndex";
import { getSeedItem } from "../domain/library/seeds/seedItems";
import { normalizeSearchText } from "../utils/searchText";
import { listContracts } from "./contracts/readContracts";
import { deleteCustomer, restoreCustomer, updateCustomer } from "./customers/editCustomer";
import { listCustomers } from "./customers/listCustomers";
import { updateEstimateDetails } from "./editor/estimateDetails";
import { createEstimate } from "./estimates/createEstimate";
import { listEstimates } from "./estimates/listEstimates";
import { deleteLibraryItem, listLibraryItems, saveLibraryItem } from "./library/libraryItems";

// Few letters, so that short searches match most rows and long ones few; the rest are syntax in FTS5 or multibyte.
const CHARACTERS = [..."aaaabbbb", ...`É"*:(-^%' `, "王", "🌱"];
const buildTextArbitrary = (minLength, maxLength) =>
  fc
    .string({ unit: fc.constantFrom(...CHARACTERS), minLength, maxLength })
    .filter((text) => normalizeSearchText(text) !== "");

let context;

const search = (service, searchText) => listAllPages(context, service, { searchText, limit: 100 });

beforeEach(async () => {
  context = await createTestContext();
});

test.each([
  ["customers", listCustomers, "name"],
  ["estimates", listEstimates, "customerName"],
])("a search of %s finds exactly the names that contain the text", async (_name, service, nameKey) => {
  const names = await fc.sample(buildTextArbitrary(6, 12), { seed: 2027, numRuns: MAX_CANDIDATE_COUNT * 2 });
  for (const name of names) {
    const customerId = await createTestCustomer(context, { name });
    await createEstimate(context, { customerId });
  }

  const property = fc.asyncProperty(buildTextArbitrary(1, 5), async (searchText) => {
    const expectedNames = names.filter((name) => normalizeSearchText(name).includes(normalizeSearchText(searchText)));
    const rows = await search(service, searchText);
    expect(rows.map((row) => row[nameKey]).sort()).toEqual(expectedNames.sort());
  });
  await fc.assert(property, { seed: 2027, numRuns: 300 });
});

describe.each([
  ["customers", listCustomers],
  ["estimates", listEstimates],
  ["contracts", listContracts],
])("after a customer is renamed, a search of %s", (_name, service) => {
  beforeEach(async () => {
    await createTestContract(context);
    const [{ id: customerId }] = await listCustomers(context, { limit: 1 });
    await createTestEstimate(context, { customerId });
    await updateCustomer(context, { customerId, values: { name: "Rosa Quiroz" } });
  });

  test.each(["quiroz", "oz"])("finds the new name by %j", async (searchText) => {
    expect(await search(service, searchText)).toHaveLength(1);
  });

  test("does not find the previous name", async () => {
    expect(await search(service, "lakeside")).toEqual([]);
  });
});

test("an estimate is not found by its previous title", async () => {
  const estimateId = await createTestEstimate(context);
  for (const title of ["Patio", "Hedge"]) await updateEstimateDetails(context, { estimateId, changes: { title } });
  expect(await search(listEstimates, "patio")).toEqual([]);
});

test("a customer is found after Undo, although another was added since the deletion", async () => {
  const customer = await deleteCustomer(context, { customerId: await createTestCustomer(context, { name: "Rosa" }) });
  await createTestCustomer(context);
  await restoreCustomer(context, { customer });
  expect(await search(listCustomers, "rosa")).toMatchObject([{ name: "Rosa" }]);
});

describe("the library", () => {
  const saveItem = (fields) => saveLibraryItem(context, { ...getSeedItem("hardwood-mulch", "imperial"), ...fields });

  test("finds an item by its new name", async () => {
    await saveItem({ name: "Bark" });
    await saveItem({ name: "Pine straw" });
    expect(await search(listLibraryItems, "straw")).toMatchObject([{ name: "Pine straw" }]);
  });

  test("finds an item that was added after the newest one was deleted", async () => {
    await deleteLibraryItem(context, { libraryItemId: (await saveItem({ name: "Bark" })).id });
    await saveItem({ name: "Pine straw" });
    expect(await search(listLibraryItems, "straw")).toMatchObject([{ name: "Pine straw" }]);
  });

  test("requires every word, short ones too, in any order", async () => {
    await saveItem({ id: "small", name: "Boxwood", potSize: "#3" });
    await saveItem({ id: "large", name: "Boxwood", potSize: "#7" });
    expect(await search(listLibraryItems, "3 box")).toMatchObject([{ id: "small" }]);
  });
});
