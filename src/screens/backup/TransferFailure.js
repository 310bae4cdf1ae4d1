import { Button, EmptyState, Notice, Screen } from "../../components";

const DEFAULT_MESSAGE = "A file couldn’t be read or written. Check that there is free storage, then try again.";

export function TransferFailure({ screenTitle, title, error, retryTitle, onRetry }) {
  return (
    <Screen title={screenTitle} bottomBar={<Button title={retryTitle} icon="refresh" onPress={onRetry} />}>
      <EmptyState illustration="error" title={title} message={error.userMessage ?? DEFAULT_MESSAGE}>
        <Notice tone="green" icon="shield-checkmark" message="Nothing on this phone was changed." />
      </EmptyState>
    </Screen>
  );
}
