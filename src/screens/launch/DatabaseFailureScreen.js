import { FailureScreen } from "./FailureScreen";

const DEFAULT_MESSAGE =
  "Nothing has been erased. Free up some storage or restart the phone, then try again. Your estimates are stored inside the app, so reinstall it only if you have a recent backup to restore.";

/** Offers only a retry. The database file is never replaced or reset from here. */
export function DatabaseFailureScreen({ error, onRetry }) {
  return (
    <FailureScreen
      title="Spadework can’t open your data"
      message={error.userMessage ?? DEFAULT_MESSAGE}
      retryTitle="Try again"
      onRetry={onRetry}
    />
  );
}
