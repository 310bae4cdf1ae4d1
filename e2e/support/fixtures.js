import AxeBuilder from "@axe-core/playwright";
import { test as baseTest, expect } from "@playwright/test";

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
const MAX_ANIMATION_MS = 350;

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
  captureScreen: async ({ page }, provide, testInfo) => {
    const size = testInfo.project.name.replace("screenshots-", "");
    await provide(async (name) => {
      await page.waitForTimeout(MAX_ANIMATION_MS);
      await page.screenshot({ path: `screenshots/${size}/${name}.png` });
      if (size === "phone") expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    });
  },
});

export { expect };
