import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { printing } from "./printing";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const JOB = { html: "<html><head></head></html>", widthPt: 595, heightPt: 842, marginPt: 40 };

beforeEach(() => printToFileAsync.mockReset().mockResolvedValue({ uri: "file:///print.pdf" }));

test("passes the page size, and the margins in the one form that the platform reads", async () => {
  await printing.printToFile(JOB);
  const marginOptions = Platform.select({
    ios: { html: JOB.html, margins: { top: 40, right: 40, bottom: 40, left: 40 } },
    android: { html: "<html><head><style>@page { margin: 40pt; }</style></head></html>" },
  });
  expect(printToFileAsync).toHaveBeenCalledWith({ ...marginOptions, width: 595, height: 842, textZoom: 100 });
});

test("rejects a job that hangs, and only then starts the next", async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([printing.printToFile(JOB), printing.printToFile(JOB)]);
  await jest.advanceTimersByTimeAsync(59_000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await results).toMatchObject([{ status: "rejected" }, { value: "file:///print.pdf" }]);
});

test("rejects with the module's error", async () => {
  printToFileAsync.mockRejectedValue(new Error("Render failed"));
  await expect(printing.printToFile(JOB)).rejects.toThrow("Render failed");
});
