const { defineConfig } = require("@playwright/test");
const { existsSync } = require("node:fs");
const path = require("node:path");

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const PORT = Number(process.env.E2E_PORT ?? 4173);

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; set CHROMIUM_PATH to its executable");
  return executablePath;
}

function createScreenshotProject(size, viewport, options) {
  return { name: `screenshots-${size}`, testDir: "e2e/screenshots", use: { viewport }, ...options };
}

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Chicago",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-gpu",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    createScreenshotProject("phone", { width: 390, height: 844 }),
    createScreenshotProject("small", { width: 360, height: 640 }),
    createScreenshotProject("tablet", { width: 820, height: 1180 }, { grep: /@tablet/ }),
    { name: "bench", testDir: "bench/screens", timeout: 600_000 },
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${PORT} --no-clipboard --no-compression --no-request-logging`,
    url: `http://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: "1" },
  },
});
