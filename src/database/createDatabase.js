import { createTaskQueue } from "../utils/createTaskQueue";

const TYPING_PAUSE_MS = 400;

export function createHandle(connection) {
  return {
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: (sql, params = []) => connection.getFirstAsync(sql, params),
    run: (sql, params = []) => connection.runAsync(sql, params),
    exec: (sql) => connection.execAsync(sql),
  };
}

/** Runs `callback()` between BEGIN and COMMIT, and rolls back if either fails. */
export async function runInTransaction(handle, callback) {
  await handle.exec("BEGIN IMMEDIATE");
  try {
    const result = await callback();
    await handle.exec("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails; `error` is the cause to report.
    await handle.exec("ROLLBACK").catch(() => {});
    throw error;
  }
}

/** Puts one connection behind one queue. A callback must use its `handle`; queueing from inside it deadlocks. */
export function createDatabase(connection) {
  const enqueueTask = createTaskQueue();
  const handle = createHandle(connection);
  const listeners = new Set();
  let pauseTimeoutId = null;

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  /** Notifies for the first of a series of calls, and again when the series pauses. */
  function notifyListenersDebounced() {
    if (pauseTimeoutId === null) notifyListeners();
    clearTimeout(pauseTimeoutId);
    pauseTimeoutId = setTimeout(() => {
      pauseTimeoutId = null;
      notifyListeners();
    }, TYPING_PAUSE_MS);
  }

  /**
   * `notification` is "immediate", "debounced" for a write at each typed key, or "none" for one that no query reads.
   */
  async function runTransaction(callback, { notification = "immediate" } = {}) {
    let changeCount = 0;
    async function runStatement(sql, params) {
      const statementResult = await handle.run(sql, params);
      changeCount += statementResult.changes;
      return statementResult;
    }
    const result = await enqueueTask(() => runInTransaction(handle, () => callback({ ...handle, run: runStatement })));
    if (changeCount > 0 && notification === "immediate") notifyListeners();
    if (changeCount > 0 && notification === "debounced") notifyListenersDebounced();
    return result;
  }

  return {
    runTransaction,
    runQuery: (callback) => enqueueTask(() => callback(handle)),
    /** Gives `callback(connection, handle)` the connection outside any transaction, to export or import it. */
    runOnConnection: (callback) => enqueueTask(() => callback(connection, handle)),
    notifyListeners,
    /** Calls `listener` after each transaction that changed a row. Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
