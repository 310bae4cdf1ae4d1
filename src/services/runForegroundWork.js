/** Brings the records up to the current date. Runs at launch, on each return to the foreground and at midnight. */
export async function runForegroundWork(context) {
  for (const runStep of FOREGROUND_STEPS) await runStep(context);
}

const FOREGROUND_STEPS = [];
