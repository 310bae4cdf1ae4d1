import { normalizeSearchText } from "./searchText";

test("normalizeSearchText folds case, accents and apostrophes", () => {
  expect(normalizeSearchText(" Núñez’s ")).toBe("nunez's");
});

test("normalizeSearchText turns each run of spaces, line breaks and NUL characters into one space", () => {
  expect(normalizeSearchText("12  Oak\nUnit\u00a04\0B")).toBe("12 oak unit 4 b");
});
