const SYNCHRONOUS_METHOD_PATTERN = /^(clock|ids|appState|views)\.|\.(getDocumentUri|getCacheUri|subscribeToTaps)$/;
// These calls are frequent and carry file contents, so recording them would grow without bound.
const UNRECORDED_METHOD_PATTERN = /^(files|database)\./;
const WRITE_METHOD_PATTERN = /^(files\.(write|writeBytes|move|copy|copyIntoDirectory)|database\.(run|import|export))/;

// Methods that resolve to an object with methods of its own.
const RESULT_METHOD_NAMES = {
  "database.open": ["execAsync", "runAsync", "getAllAsync", "getFirstAsync"],
  "database.openFile": ["execAsync", "runAsync", "getAllAsync", "getFirstAsync"],
  "files.openReader": ["read"],
  "files.openWriter": ["write"],
};

/** Wraps the asynchronous methods of `adapters` so that calls are recorded and failures can be injected. */
export function instrumentDevice(adapters) {
  const callsByMethod = new Map();
  let failures = [];
  let areWritesFailing = false;
  let pause = null;
  let activeCallCount = 0;

  function throwIfFailing(methodName) {
    if (areWritesFailing && WRITE_METHOD_PATTERN.test(methodName)) throw new Error(`${methodName}: disk is full`);
    for (const failure of failures) {
      const isMatch = failure.pattern === methodName || failure.pattern.test?.(methodName);
      if (!isMatch || (failure.hasFired && !failure.isPersistent) || failure.skipCount-- > 0) continue;
      failure.hasFired = true;
      throw new Error(`${methodName}: injected failure`);
    }
  }

  async function countActiveCall(runCall) {
    activeCallCount += 1;
    try {
      return await runCall();
    } finally {
      activeCallCount -= 1;
    }
  }

  function wrapMethod(adapterName, name, method) {
    const methodName = `${adapterName}.${name}`;
    if (SYNCHRONOUS_METHOD_PATTERN.test(methodName)) return method;
    if (!UNRECORDED_METHOD_PATTERN.test(methodName)) callsByMethod.set(methodName, []);

    return async (...args) => {
      callsByMethod.get(methodName)?.push(args);
      if (pause?.methodName === methodName && pause.skipCount-- === 0) await pause.promise;
      throwIfFailing(methodName);
      const result = await countActiveCall(() => method(...args));
      for (const resultName of RESULT_METHOD_NAMES[methodName] ?? []) {
        result[resultName] = wrapMethod(adapterName, resultName, result[resultName].bind(result));
      }
      return result;
    };
  }

  function wrapAdapter([adapterName, adapter]) {
    const methods = Object.entries(adapter).map(([name, method]) => [name, wrapMethod(adapterName, name, method)]);
    return [adapterName, Object.fromEntries(methods)];
  }

  return {
    adapters: Object.fromEntries(Object.entries(adapters).map(wrapAdapter)),
    controls: {
      /**
       * Rejects the next call that matches `pattern` (a method name or a RegExp) after `skipCount` matching calls.
       * With `isPersistent`, every later matching call is rejected too, as when the process is killed.
       */
      failNext(pattern, { skipCount = 0, isPersistent = false } = {}) {
        const failure = { pattern, skipCount, isPersistent, hasFired: false };
        failures.push(failure);
        return failure;
      },
      /** Holds a call to `methodName` until `resume()`, so that a test can see a state that is otherwise brief. */
      pauseNext(methodName, { skipCount = 0 } = {}) {
        pause = { methodName, skipCount };
        pause.promise = new Promise((resolve) => (pause.resume = resolve));
      },
      resume: () => pause.resume(),
      clearFailures() {
        failures = [];
      },
      setWritesFailing(isFailing) {
        areWritesFailing = isFailing;
      },
      /** The number of calls that have started and not finished. A paused call has not started. */
      getActiveCallCount: () => activeCallCount,
      getCalls(methodName) {
        if (!callsByMethod.has(methodName)) throw new Error(`methodName is not recorded: ${methodName}`);
        return callsByMethod.get(methodName);
      },
    },
  };
}
