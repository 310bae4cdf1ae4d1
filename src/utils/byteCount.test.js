import { formatByteCount } from "./byteCount";

test.each([
  [0, "1 KB"],
  [412_300, "412 KB"],
  [999_700, "1 MB"],
  [2_450_000, "2.5 MB"],
  [184_000_000, "184 MB"],
  [2_140_000_000, "2.1 GB"],
])("formats %i bytes as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
