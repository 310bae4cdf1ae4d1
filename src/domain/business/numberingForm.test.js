import { createNumberingSchema } from "./numberingForm";

test("a document number cannot move backward", () => {
  const { error } = createNumberingSchema({ quote: 42, invoice: 7 }).safeParse({ quote: "41", invoice: "7" });
  expect(error.issues).toMatchObject([{ path: ["quote"], message: "Numbers only move forward. Enter 42 or more" }]);
});
