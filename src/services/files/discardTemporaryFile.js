/** Removes a temporary file or directory. A failure is not reported, because the cleanup at launch tries again. */
export function discardTemporaryFile({ device }, uri) {
  return device.files.remove(uri).catch(() => {});
}
