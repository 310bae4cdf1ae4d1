import { Screen } from "../screen/Screen";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

const hasData = (query) => query.data !== undefined && query.data !== null;

const NOT_FOUND_STATE = (
  <EmptyState illustration="search" title="This is no longer here" message="It may have been deleted." />
);

/** What shows instead of the content of a `query` that has none: its error, a loading state, or `empty`. */
export function QueryPlaceholder({ query, empty = NOT_FOUND_STATE }) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return query.isPending ? <LoadingState /> : empty;
}

/** Calls `children` with the data of `query`. A failed refetch keeps the earlier data, and any form built on it. */
export function QueryView({ query, children }) {
  return hasData(query) ? children(query.data) : <QueryPlaceholder query={query} />;
}

/** QueryView for a whole route: `children` returns the Screen, and the placeholder gets one of its own. */
export function QueryScreen({ query, children, ...screenProps }) {
  if (hasData(query)) return children(query.data);
  return (
    <Screen {...screenProps}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
