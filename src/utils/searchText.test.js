import { normalizeSearchText } from "./searchText";

test("normalizeSearchText folds case, accents and apostrophes", () => {
  expect(normalizeSearchText(" Núñez’s ")).toBe("nunez's");
});
