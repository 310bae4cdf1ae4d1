import { addDaysToDate, countDaysBetween, formatDate, listMonths, toDateString } from "./dates";

test("addDaysToDate crosses a year boundary", () => {
  expect(addDaysToDate("2027-12-20", 30)).toBe("2028-01-19");
});

test("listMonths includes both ends", () => {
  expect(listMonths("2026-11", "2027-01")).toEqual(["2026-11", "2026-12", "2027-01"]);
});

test.each([
  ["USD", "June 20, 2027"],
  ["AUD", "20 June 2027"],
])("formatDate uses the regional order of %s", (currency, expected) => {
  expect(formatDate("2027-06-20", currency, "long")).toBe(expected);
});

test("toDateString gives the local date of a timestamp", () => {
  expect(toDateString(new Date(2027, 4, 21, 23, 59).toISOString())).toBe("2027-05-21");
});

test("addDaysToDate subtracts across a leap day", () => {
  expect(addDaysToDate("2028-03-01", -2)).toBe("2028-02-28");
});

test("countDaysBetween is a whole number across a change to summer time", () => {
  expect(countDaysBetween("2027-03-01", "2027-04-15")).toBe(45);
});
