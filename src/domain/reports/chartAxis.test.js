import { calculateAxisTicks, formatAxisAmount } from "./chartAxis";

test.each([
  ["round steps past the largest amount", [6612_87], ["$0", "$2k", "$4k", "$6k", "$8k"]],
  ["a month of net refunds", [1400_00, -300_00], ["−$500", "$0", "$500", "$1k", "$1.5k"]],
  ["a nonzero span when every amount is zero", [0], ["$0", "$1"]],
  ["millions", [3_000_000_00], ["$0", "$1M", "$2M", "$3M"]],
])("the axis covers %s", (_, amountsCents, expectedLabels) => {
  expect(calculateAxisTicks(amountsCents).map(formatAxisAmount)).toEqual(expectedLabels);
});
