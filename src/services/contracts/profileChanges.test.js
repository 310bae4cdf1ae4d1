import { createTestContract } from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { updateTestProfile } from "../../../dev/testing/fixtures";
import { getBusinessProfile } from "../business/getBusinessProfile";
import { countOutdatedContracts, updateOutdatedContracts } from "./profileChanges";
import { getContractRecord } from "./readContracts";

const GST = { name: "GST", ratePercent: "5", taxOn: "both", includesFees: false };

let context, previousProfile;

beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12" });
  previousProfile = await getBusinessProfile(context);
});

test.each([
  ["currency", "CAD"],
  ["taxes", [GST]],
])("a contract takes the profile's new %s", async (field, value) => {
  const contractId = await createTestContract(context);
  await updateTestProfile(context, { [field]: value });
  await updateOutdatedContracts(context, { field, previousProfile });
  expect((await getContractRecord(context, { contractId })).contract[field]).toEqual(value);
});

test.each([
  ["has taxes of its own", { taxes: [{ ...GST, ratePercent: "13" }] }],
  ["has ended", { endDate: "2027-05-11" }],
])("a contract that %s is not outdated", async (_, terms) => {
  await createTestContract(context, terms);
  await updateTestProfile(context, { taxes: [GST] });
  expect(await countOutdatedContracts(context, { field: "taxes", previousProfile })).toBe(0);
});

test("no contract is outdated while the profile is unchanged", async () => {
  await createTestContract(context);
  expect(await countOutdatedContracts(context, { field: "currency", previousProfile })).toBe(0);
});
