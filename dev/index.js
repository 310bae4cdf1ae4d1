import { registerRootComponent } from "expo";
import { Suspense, use } from "react";

import { App } from "../App";
import { launchDevice } from "./launchDevice";
import { LaunchIndicator } from "./LaunchIndicator";
import { DevPanel } from "./panel/DevPanel";

// End-to-end tests set `testSettings` before this bundle runs, and wait for `testLaunch`.
const { testSettings } = globalThis;
const devicePromise = launchDevice(testSettings);

devicePromise.then(
  (device) => (globalThis.testLaunch = { device }),
  (error) => (globalThis.testLaunch = { error }),
);

function DevApp() {
  const device = use(devicePromise);
  return (
    <>
      <App device={device} />
      {!testSettings && <DevPanel device={device} />}
    </>
  );
}

registerRootComponent(() => (
  <Suspense fallback={<LaunchIndicator />}>
    <DevApp />
  </Suspense>
));
