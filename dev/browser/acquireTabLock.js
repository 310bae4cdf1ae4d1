const LOCK_NAME = "spadework-dev";

/**
 * Resolves when no other tab runs the app, since only one can open the database. The lock lasts until the calling worker
 * ends, as its file handles do.
 */
export function acquireTabLock() {
  return new Promise((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}
