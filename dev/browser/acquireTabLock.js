const LOCK_NAME = "spadework-dev";

/** Resolves when no other tab runs the app, since only one can open the database. The lock lasts until the tab closes. */
export function acquireTabLock() {
  return new Promise((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}
