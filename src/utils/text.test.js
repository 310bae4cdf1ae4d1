import { toSafeFileName } from "./text";

test("toSafeFileName removes path separators and leading dots", () => {
  expect(toSafeFileName("../Smith/Jones: #2?")).toBe("Smith Jones 2");
});

test("toSafeFileName keeps non-Latin text", () => {
  expect(toSafeFileName("Jardín 庭園")).toBe("Jardín 庭園");
});
