import { describeSchedule, getWeekRange, listVisitDates } from "./schedule";

function buildContract(schedule, overrides = {}) {
  return { schedule, startDate: "2027-05-01", endDate: null, ...overrides };
}

test("a weekly schedule lists each weekday in date order", () => {
  const contract = buildContract({ kind: "weekly", weekdays: [4, 1], intervalWeeks: 1 });
  expect(listVisitDates(contract, "2027-05-01", "2027-05-10")).toEqual(["2027-05-03", "2027-05-06", "2027-05-10"]);
});

test("a two-week interval keeps its phase in a later range", () => {
  const contract = buildContract({ kind: "weekly", weekdays: [2], intervalWeeks: 2 });
  expect(listVisitDates(contract, "2027-06-02", "2027-06-30")).toEqual(["2027-06-15", "2027-06-29"]);
});

test("a monthly visit on the 31st falls on the last day of a shorter month", () => {
  const contract = buildContract({ kind: "monthly", dayOfMonth: 31 });
  expect(listVisitDates(contract, "2027-05-01", "2027-06-30")).toEqual(["2027-05-31", "2027-06-30"]);
});

test("no visit falls outside the contract's dates", () => {
  const contract = buildContract(
    { kind: "monthly", dayOfMonth: 15 },
    { startDate: "2027-05-16", endDate: "2027-07-14" },
  );
  expect(listVisitDates(contract, "2027-01-01", "2027-12-31")).toEqual(["2027-06-15"]);
});

test("a Sunday belongs to the week that began on Monday", () => {
  expect(getWeekRange("2027-05-16")).toEqual({ firstDate: "2027-05-10", lastDate: "2027-05-16" });
});

test("a schedule's description names its interval and weekdays", () => {
  expect(describeSchedule({ kind: "weekly", weekdays: [0, 3], intervalWeeks: 2 })).toBe("Every 2 weeks, Wed and Sun");
});
