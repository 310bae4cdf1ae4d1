import { splitEvenly, splitIntoChunks } from "./splitIntoChunks";

test("the last chunk holds the remainder", () => {
  expect(splitIntoChunks([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});

test("an empty array has no chunks", () => {
  expect(splitIntoChunks([], 2)).toEqual([]);
});

test("splitEvenly avoids a nearly empty last chunk", () => {
  expect(splitEvenly([1, 2, 3, 4], 3)).toEqual([
    [1, 2],
    [3, 4],
  ]);
});
