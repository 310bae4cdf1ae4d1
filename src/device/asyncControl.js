import { createTaskQueue } from "../utils/createTaskQueue";

/** Returns a function that runs `operation` for one call at a time, in call order. */
export function serializeCalls(operation) {
  const enqueueTask = createTaskQueue();
  return (...args) => enqueueTask(() => operation(...args));
}

/** Rejects if `promise` has not settled after `timeoutMs`. */
export function enforceTimeout(promise, { timeoutMs, operationName }) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`${operationName} exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
