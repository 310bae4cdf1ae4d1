import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { toCustomerFormValues } from "../../domain/customers/customerForm";
import { deleteCustomer, restoreCustomer, setCustomerArchived, updateCustomer } from "./editCustomer";
import { getCustomerRecord } from "./getCustomerRecord";
import { getCustomerSummary, listCustomers, suggestCustomers } from "./listCustomers";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => context.device.controls.dispose());

async function createCustomers(names) {
  for (const name of names) await createTestCustomer(context, { name });
}

async function listNames(params) {
  const customers = await listCustomers(context, { limit: 30, ...params });
  return customers.map((customer) => customer.name);
}

test("lists customers alphabetically, ignoring case and accents", async () => {
  await createCustomers(["Zed", "Élan", "birch"]);
  expect(await listNames()).toEqual(["birch", "Élan", "Zed"]);
});

test("finds a customer by street", async () => {
  await createCustomers(["Birch Lane"]);
  await createTestCustomer(context, { siteAddress: "12 Shore Drive" });
  expect(await listNames({ searchText: "shore" })).toEqual(["Lakeside Dental"]);
});

test("matches a percent sign literally", async () => {
  await createCustomers(["100% Lawns", "Birch Lane"]);
  expect(await listNames({ searchText: "%" })).toEqual(["100% Lawns"]);
});

test("finds a renamed customer by the new name", async () => {
  const customerId = await createTestCustomer(context);
  await updateCustomer(context, { customerId, values: toCustomerFormValues({ name: "Harbor Dental" }) });
  expect(await listNames({ searchText: "harbor" })).toEqual(["Harbor Dental"]);
});

test("suggests the newest customers before anything is typed", async () => {
  await createCustomers(["Ash", "Birch", "Cedar"]);
  expect(await suggestCustomers(context, { searchText: "", limit: 2 })).toMatchObject([
    { name: "Cedar" },
    { name: "Birch" },
  ]);
});

describe("an archived customer", () => {
  beforeEach(async () => {
    await setCustomerArchived(context, { customerId: await createTestCustomer(context), isArchived: true });
  });

  test("is listed in the archive", async () => {
    expect(await listNames({ isArchived: true })).toEqual(["Lakeside Dental"]);
  });

  test("is counted apart", async () => {
    expect(await getCustomerSummary(context)).toEqual({ hasActive: false, hasArchived: true });
  });

  test.each(["", "lake"])("is not suggested for %p", async (searchText) => {
    expect(await suggestCustomers(context, { searchText, limit: 5 })).toEqual([]);
  });
});

test("a customer's record lists only their own estimates", async () => {
  const customerId = await createTestCustomer(context);
  const estimateId = await createTestEstimate(context, { customerId });
  await createTestEstimate(context);
  expect((await getCustomerRecord(context, { customerId })).estimates).toMatchObject([{ id: estimateId }]);
});

test("refuses to delete a customer who has an estimate", async () => {
  const customerId = await createTestCustomer(context);
  await createTestEstimate(context, { customerId });
  await expect(deleteCustomer(context, { customerId })).rejects.toMatchObject({
    userMessage: expect.stringContaining("Archive them instead"),
  });
});

test("restoring a deleted customer reproduces the row", async () => {
  const customerId = await createTestCustomer(context, { notes: "Gate code 4417" });
  const expectedRecord = await getCustomerRecord(context, { customerId });
  await restoreCustomer(context, { customer: await deleteCustomer(context, { customerId }) });
  expect(await getCustomerRecord(context, { customerId })).toEqual(expectedRecord);
});
