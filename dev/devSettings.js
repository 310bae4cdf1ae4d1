import { strFromU8, strToU8 } from "fflate";

const getSettingsUri = ({ files }) => files.getDocumentUri("devSettings.json");

/** Resolves to `{ pendingScenario, date }`, or to null at the first launch. */
export async function readDevSettings(device) {
  const uri = getSettingsUri(device);
  return (await device.files.exists(uri)) ? JSON.parse(strFromU8(await device.files.readBytes(uri))) : null;
}

export function writeDevSettings(device, settings) {
  return device.files.writeBytes(getSettingsUri(device), strToU8(JSON.stringify(settings)));
}
