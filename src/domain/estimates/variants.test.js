import { describeRevision, suggestVariantLabel } from "./variants";

test.each([
  [[""], "Better"],
  [["Good", "Better"], "Best"],
  [["Good", "Better", "Best"], "Choice 4"],
  [["", "With patio"], "Choice 3"],
])("the variant after %j is labeled %s", (labels, expectedLabel) => {
  expect(suggestVariantLabel(labels.map((variantLabel) => ({ variantLabel })))).toBe(expectedLabel);
});

test.each([
  [900_00, "It is $100.00 less."],
  [1000_00, "The price is the same."],
])("a revision of $1,000.00 to %i cents ends with %s", (totalCents, expectedText) => {
  const accepted = { quoteNumber: 7, totalCents: 1000_00, status: "accepted", replacedByEstimateId: null };
  expect(describeRevision({ status: "draft", totalCents }, [accepted])).toBe(
    `This replaces Q-0007, accepted at $1,000.00. ${expectedText}`,
  );
});
