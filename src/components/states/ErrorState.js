import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      illustration="error"
      title="This didn’t load"
      message={error?.userMessage ?? "Your data is safe. Try again, or close Spadework and open it again."}
      action={onRetry && { title: "Try again", icon: "refresh", onPress: () => onRetry() }}
    />
  );
}
