import { createTestContract } from "../../../dev/testing/contractFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { setVisitStatus } from "./editVisit";
import { countWeekVisits, listWeekVisits } from "./listVisits";

const THURSDAY_INDEX = 3;

let context;
let visitId;

beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-13" });
  await createTestContract(context, { schedule: { kind: "weekly", weekdays: [4], intervalWeeks: 1 } });
  [{ id: visitId }] = await listWeekVisits(context, { limit: 1 });
});

test("the week has a visit count for each day, Monday first", async () => {
  const days = await countWeekVisits(context);
  expect(days.map((day) => day.visitCount)).toEqual([0, 0, 0, 1, 0, 0, 0]);
});

test("a ticked visit is counted as done", async () => {
  await setVisitStatus(context, { visitId, status: "done" });
  expect((await countWeekVisits(context))[THURSDAY_INDEX]).toMatchObject({ visitCount: 1, doneCount: 1 });
});

test("a skipped visit is not counted", async () => {
  await setVisitStatus(context, { visitId, status: "skipped" });
  expect((await countWeekVisits(context))[THURSDAY_INDEX]).toMatchObject({ visitCount: 0, doneCount: 0 });
});
