import { WALK_SCRIPTS } from "../../dev/fakeLocation";
import { createTestDevice } from "../../dev/testing/createTestDevice";
import { MAX_FIX_COUNT } from "../domain/measurement/measureWalk";
import { createWalkSession } from "./createWalkSession";

const FIXES = WALK_SCRIPTS.good.createFixes(0);

let device;
let session;
let closeSession;

const getState = () => session.getState();

async function openSession() {
  closeSession = getState().openSession();
  await jest.advanceTimersByTimeAsync(10);
}

async function recordFixes(fixes) {
  await openSession();
  getState().startRecording();
  device.controls.emitFixes(fixes);
}

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice();
  session = createWalkSession(device);
});

afterEach(() => {
  closeSession();
  jest.useRealTimers();
});

describe("access", () => {
  test.each(["denied", "approximate"])("is %s when the permission is", async (permission) => {
    device.controls.setPermission("location", permission);
    await openSession();
    expect(getState().access).toBe(permission);
  });

  test("reports location services that are off", async () => {
    device.controls.setLocationServicesEnabled(false);
    await openSession();
    expect(getState().access).toBe("servicesOff");
  });

  test("reports a watch that fails to start", async () => {
    device.controls.failNext("location.watchFixes");
    await openSession();
    expect(getState().access).toBe("failed");
  });

  test("is checked again on return from Settings", async () => {
    device.controls.setPermission("location", "denied");
    await openSession();
    await getState().openSettings();
    device.controls.setForeground(false);
    device.controls.setPermission("location", "granted");
    device.controls.setForeground(true);
    await jest.advanceTimersByTimeAsync(10);
    expect(getState().access).toBe("granted");
  });
});

test("a watch that ended with an error restarts on return to the foreground", async () => {
  await recordFixes(FIXES.slice(0, 3));
  device.controls.setLocationServicesEnabled(false);
  device.controls.setForeground(false);
  device.controls.setLocationServicesEnabled(true);
  device.controls.setForeground(true);
  await jest.advanceTimersByTimeAsync(10);
  getState().startRecording();
  device.controls.emitFixes(FIXES.slice(3, 5));
  expect(getState().fixes).toEqual(FIXES.slice(0, 5));
});

test("fixes before Start are not recorded", async () => {
  await openSession();
  device.controls.emitFixes(FIXES.slice(0, 3));
  expect(getState()).toMatchObject({ signal: "usable", fixes: [] });
});

test("a poor fix is dropped and reported", async () => {
  await recordFixes([{ ...FIXES[0], accuracyM: 16 }]);
  expect(getState()).toMatchObject({ signal: "poor", fixes: [] });
});

test("the signal is lost after 15 seconds with no fix", async () => {
  await recordFixes(FIXES.slice(0, 1));
  await jest.advanceTimersByTimeAsync(15_000);
  expect(getState().signal).toBe("lost");
});

test("leaving the foreground interrupts the walk and keeps its fixes", async () => {
  await recordFixes(FIXES.slice(0, 5));
  device.controls.setForeground(false);
  device.controls.setForeground(true);
  device.controls.emitFixes(FIXES.slice(5));
  expect(getState()).toMatchObject({ phase: "interrupted", fixes: FIXES.slice(0, 5) });
});

test("undo pauses the walk", async () => {
  await recordFixes(FIXES);
  getState().undoSegment();
  expect(getState().phase).toBe("paused");
});

test("the walk stops at the fix limit", async () => {
  await recordFixes([]);
  session.setState({ fixes: Array(MAX_FIX_COUNT - 1).fill(FIXES[0]) });
  device.controls.emitFixes(FIXES.slice(0, 2));
  expect([getState().phase, getState().fixes.length]).toEqual(["stopped", MAX_FIX_COUNT]);
});

test("a subscription that arrives after closing is removed", async () => {
  const unsubscribe = jest.fn();
  async function watchFixes() {
    closeSession();
    return unsubscribe;
  }
  session = createWalkSession({ ...device, location: { ...device.location, watchFixes } });
  await openSession();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test("a request that fails after a retry has succeeded does not revoke access", async () => {
  const firstRequest = Promise.withResolvers();
  jest.spyOn(device.location, "requestPermission").mockReturnValueOnce(firstRequest.promise);
  await openSession();
  getState().retryAccess();
  await jest.advanceTimersByTimeAsync(10);

  firstRequest.reject(new Error("Request superseded"));
  await jest.advanceTimersByTimeAsync(10);
  expect(getState().access).toBe("granted");
});
