import { memoize } from "./memoize";

test("a repeated call is calculated once", () => {
  const add = jest.fn((first, second) => first + second);
  const memoizedAdd = memoize(add);
  memoizedAdd(1, 2);
  memoizedAdd(1, 2);
  expect(add).toHaveBeenCalledTimes(1);
});

test("arguments that differ only in where they are split have their own results", () => {
  const add = memoize((first, second) => first + second);
  expect([add(1, 23), add(12, 3)]).toEqual([24, 15]);
});
