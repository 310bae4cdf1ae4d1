import AxeBuilder from "@axe-core/playwright";
import { test as baseTest, expect } from "@playwright/test";
import { mkdirSync, writeFileSync } from "node:fs";

import { createAppDriver } from "./appDriver";

const LOCAL_URL_PATTERN = /^(data:|about:|(blob:)?http:\/\/127\.0\.0\.1[:/])/;
const ACCESSIBILITY_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "image-alt",
  "label",
];
// Longer than the search field's debounce, so that two equal frames mean that nothing is still to come.
const FRAME_INTERVAL_MS = 250;

const appsByPage = new WeakMap();

/** The `app` fixture, for steps that receive only the page. */
export function getApp(page) {
  return appsByPage.get(page);
}

/** Collects console errors, uncaught exceptions and requests that leave the machine. */
function collectErrors(page) {
  const errors = [];
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("request", (request) => LOCAL_URL_PATTERN.test(request.url()) || errors.push(`Request: ${request.url()}`));
  return errors;
}

async function listAccessibilityViolations(page) {
  const axe = new AxeBuilder({ page }).withRules(ACCESSIBILITY_RULES).exclude("iframe").setLegacyMode();
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Returns a PNG of the page, once two successive frames are equal. */
async function captureStableFrame(page) {
  let previousFrame;
  async function isFrameUnchanged() {
    const frame = await page.screenshot({ animations: "disabled" });
    const isUnchanged = previousFrame?.equals(frame);
    previousFrame = frame;
    return isUnchanged;
  }
  await expect.poll(isFrameUnchanged, { intervals: [FRAME_INTERVAL_MS] }).toBe(true);
  return previousFrame;
}

export const test = baseTest.extend({
  /** Text of an error that the test causes on purpose. Any other error fails the test. */
  expectedError: [null, { option: true }],

  app: async ({ page, expectedError }, provide, testInfo) => {
    const errors = collectErrors(page);
    appsByPage.set(page, createAppDriver(page, testInfo));
    await provide(getApp(page));
    expect(errors.filter((error) => !expectedError || !error.includes(expectedError))).toEqual([]);
  },

  /** Writes screenshots/<size>/<name>.png, and checks labels and contrast at the phone size. */
  captureScreen: async ({ page, app }, provide, testInfo) => {
    const size = testInfo.project.name.replace("screenshots-", "");
    const outputDirectory = `screenshots/${size}`;
    mkdirSync(outputDirectory, { recursive: true });
    await provide(async (name) => {
      await app.waitForIdle();
      writeFileSync(`${outputDirectory}/${name}.png`, await captureStableFrame(page));
      if (size === "phone") expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    });
  },
});

export { expect };
