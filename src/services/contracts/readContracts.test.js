import { buildContractTerms } from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestCustomer } from "../../../dev/testing/fixtures";
import { updateCustomer } from "../customers/editCustomer";
import { listContracts } from "./readContracts";
import { createContract } from "./saveContract";
import { setContractActive } from "./setContractActive";

let context;

async function addContract(name, endDate = null) {
  const customerId = await createTestCustomer(context, { name });
  return {
    customerId,
    contractId: await createContract(context, { customerId, terms: buildContractTerms({ endDate }) }),
  };
}

const listNames = async () => (await listContracts(context, { limit: 10 })).map((row) => row.customerName);

beforeEach(async () => {
  context = await createTestContext();
});

test("a contract that is switched off is listed last", async () => {
  const { contractId } = await addContract("Ada");
  await addContract("Ben", "2027-06-30");
  await setContractActive(context, { contractId, isActive: false });
  expect(await listNames()).toEqual(["Ben", "Ada"]);
});

test("the contract that ends latest is listed first", async () => {
  await addContract("Ada", "2027-06-30");
  await addContract("Ben", "2028-01-31");
  await addContract("Cy");
  expect(await listNames()).toEqual(["Cy", "Ben", "Ada"]);
});

test("contracts that end together follow their customers' current names", async () => {
  const { customerId } = await addContract("Ada");
  await addContract("Ben");
  await updateCustomer(context, { customerId, values: { name: "Zoë" } });
  expect(await listNames()).toEqual(["Ben", "Zoë"]);
});
