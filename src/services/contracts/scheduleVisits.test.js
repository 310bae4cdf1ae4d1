import { billContractsOn, createTestContract, listAllVisits } from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { SCHEDULING_BATCH_SIZE } from "./scheduleVisits";

const CONTRACT_COUNT = SCHEDULING_BATCH_SIZE + 2;

let context;

const countVisitsOn = async (date) => (await listAllVisits(context)).filter((visit) => visit.date === date).length;

// Each contract has its Tuesday visits through 12 August.
beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12" });
  for (let index = 0; index < CONTRACT_COUNT; index += 1) await createTestContract(context);
});

test("a run generates visits 92 days ahead", async () => {
  await billContractsOn(context, "2027-05-24");
  expect((await listAllVisits(context)).at(-1).date).toBe("2027-08-24");
});

test("a run extends one batch of the schedules that reach 60 days ahead", async () => {
  await billContractsOn(context, "2027-05-24");
  expect(await countVisitsOn("2027-08-17")).toBe(SCHEDULING_BATCH_SIZE);
});

test("the next run extends the schedules that the previous one left", async () => {
  await billContractsOn(context, "2027-05-24");
  await billContractsOn(context, "2027-05-25");
  expect(await countVisitsOn("2027-08-17")).toBe(CONTRACT_COUNT);
});

test("a run extends every schedule that does not reach 60 days ahead", async () => {
  await billContractsOn(context, "2027-06-14");
  expect(await countVisitsOn("2027-08-17")).toBe(CONTRACT_COUNT);
});
