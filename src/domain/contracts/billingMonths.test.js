import { listUnbilledMonths } from "./billingMonths";

const CONTRACT = { startDate: "2026-04-15", endDate: null, lastBilledMonth: "2026-10", isActive: true };

test("every ended month since lastBilledMonth is unbilled", () => {
  expect(listUnbilledMonths(CONTRACT, "2027-02-03")).toEqual(["2026-11", "2026-12", "2027-01"]);
});

test("a month is not unbilled on its last day", () => {
  expect(listUnbilledMonths(CONTRACT, "2026-11-30")).toEqual([]);
});

test("the month of endDate is the last one", () => {
  expect(listUnbilledMonths({ ...CONTRACT, endDate: "2026-12-01" }, "2027-06-01")).toEqual(["2026-11", "2026-12"]);
});

test("without lastBilledMonth the start month is the first one", () => {
  expect(listUnbilledMonths({ ...CONTRACT, lastBilledMonth: null }, "2026-05-01")).toEqual(["2026-04"]);
});

test("an inactive contract has no unbilled months", () => {
  expect(listUnbilledMonths({ ...CONTRACT, isActive: false }, "2027-02-03")).toEqual([]);
});
