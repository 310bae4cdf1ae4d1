export const DEFAULT_DATE = "2027-05-12";

function toTimeMs(date) {
  const timeMs = typeof date === "string" ? new Date(`${date}T10:00:00`).getTime() : date.getTime();
  if (Number.isNaN(timeMs)) throw new Error(`date must be a Date or a yyyy-MM-dd string, received ${date}`);
  return timeMs;
}

/** A clock set to `date`. It stands still unless `isRunning`. */
export function createFakeClock({ date = DEFAULT_DATE, isRunning = false } = {}) {
  const getElapsedMs = () => (isRunning ? Date.now() : 0);
  let offsetMs = toTimeMs(date) - getElapsedMs();

  return {
    adapter: { now: () => new Date(offsetMs + getElapsedMs()) },
    controls: {
      setDate(nextDate) {
        offsetMs = toTimeMs(nextDate) - getElapsedMs();
      },
      advanceTime(durationMs) {
        offsetMs += durationMs;
      },
    },
  };
}
