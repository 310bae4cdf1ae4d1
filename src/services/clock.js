import { toDateString } from "../utils/dates";

export function getCurrentDate({ device }) {
  return toDateString(device.clock.now());
}

export function getTimestamp({ device }) {
  return device.clock.now().toISOString();
}
