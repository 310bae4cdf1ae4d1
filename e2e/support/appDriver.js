import { expect } from "@playwright/test";

import { renderPdf } from "./pdf";

const LAUNCH_TIMEOUT_MS = 90_000;
// These describe the phone and not the running app, so they are applied again at each launch.
const PERSISTENT_CONTROLS = ["setDate", "setPermission", "setLocationServicesEnabled", "setMailAvailable"];

/** Launches the dev entry in `page`, and operates its fake device. */
export function createAppDriver(page, testInfo) {
  const { baseURL } = testInfo.project.use;
  const launchControls = [];
  const readCallCounts = new Map();
  let scenario;

  async function launch() {
    readCallCounts.clear();
    await page.addInitScript((settings) => (globalThis.testSettings = settings), { scenario, launchControls });
    await page.goto("/");
    const launchResult = await page.waitForFunction(() => globalThis.testLaunch, null, { timeout: LAUNCH_TIMEOUT_MS });
    expect(await launchResult.evaluate(({ error }) => error?.stack)).toBeUndefined();
  }

  function callControl(name, ...args) {
    if (PERSISTENT_CONTROLS.includes(name)) launchControls.push([name, ...args]);
    // Playwright passes a Buffer as its JSON form; structuredClone turns it into a Uint8Array, which arrives intact.
    const call = structuredClone({ name, args });
    return page.evaluate(({ name, args }) => globalThis.testLaunch.device.controls[name](...args), call);
  }

  function waitForIdle() {
    return expect.poll(() => callControl("getActiveCallCount"), "the number of active device calls").toBe(0);
  }

  /** Waits for a call to `methodName` that no earlier wait has returned, and returns its first argument. */
  async function waitForCall(methodName) {
    const callIndex = readCallCounts.get(methodName) ?? 0;
    const listCalls = () => callControl("getCalls", methodName);
    await expect.poll(async () => (await listCalls()).length, `calls to ${methodName}`).toBeGreaterThan(callIndex);
    readCallCounts.set(methodName, callIndex + 1);
    return (await listCalls())[callIndex][0];
  }

  async function readFile(uri) {
    return Buffer.from(await page.evaluate((uri) => globalThis.testLaunch.device.files.readBase64(uri), uri), "base64");
  }

  return {
    /** `scenario` is a key of SCENARIOS. `controls` are [name, ...args], applied before the app starts. */
    async open({ scenario: scenarioName = "business", date, controls = [] } = {}) {
      scenario = scenarioName;
      launchControls.push(...(date ? [["setDate", date]] : []), ...controls);
      await launch();
    },
    /** Closes the app once its writes have finished, and opens it again on the same data. */
    async relaunch() {
      await waitForIdle();
      await launch();
    },
    /**
     * Airplane mode. The app's own files, which a phone has in its bundle, are served from the disk. Call it before
     * `open`, since a request that is already in flight would fail.
     */
    async goOffline() {
      await page.context().route(`${baseURL}/**`, (route) => {
        const { pathname } = new URL(route.request().url());
        return route.fulfill({ path: `dev/dist${pathname === "/" ? "/index.html" : decodeURIComponent(pathname)}` });
      });
      await page.context().setOffline(true);
    },
    /** Erases the app's storage, and opens it at first run. */
    async reinstall() {
      await page.goto("about:blank");
      const session = await page.context().newCDPSession(page);
      await session.send("Storage.clearDataForOrigin", { origin: baseURL, storageTypes: "all" });
      scenario = "firstRun";
      await launch();
    },
    /** Each of `device.controls`, as an asynchronous function. */
    controls: new Proxy({}, { get: (_target, name) => callControl.bind(null, name) }),
    /** Sends the app to the background and brings it back on `date`. */
    async resumeOn(date) {
      await waitForIdle();
      await callControl("setForeground", false);
      await callControl("setDate", date);
      await callControl("setForeground", true);
    },
    waitForCall,
    waitForIdle,
    async waitForSharedFile() {
      const { uri, mimeType } = await waitForCall("sharing.shareFile");
      return { name: decodeURIComponent(uri.split("/").at(-1)), mimeType, bytes: await readFile(uri) };
    },
    async waitForPdf(path = testInfo.outputPath("document.pdf")) {
      return renderPdf(page.context().browser(), await waitForCall("printing.printToFile"), path);
    },
  };
}
