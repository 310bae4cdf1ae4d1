import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useCallback, useEffect, useState } from "react";

const ServiceContext = createContext(null);

// Queries read local SQLite: they need no network, and a result is current until the next commit.
const QUERY_DEFAULTS = {
  networkMode: "always",
  retry: false,
  staleTime: Infinity,
  gcTime: 0,
  refetchOnWindowFocus: false,
};

/** The first key of every query that reads the database. A commit leaves the others, such as image URIs, alone. */
export const RECORDS_KEY = "records";

/** Provides the service context, and refetches the queries on screen after each commit. */
export function ServiceProvider({ context, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  useEffect(
    () =>
      context.database.subscribe(() => {
        // A first fetch that is in flight may have read before the commit, and invalidation alone would keep it.
        queryClient.cancelQueries({ queryKey: [RECORDS_KEY] });
        queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
      }),
    [context, queryClient],
  );

  return (
    <ServiceContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServiceContext>
  );
}

export function useServiceContext() {
  return use(ServiceContext);
}

/** Returns `runService(service, params)`. */
export function useServiceRunner() {
  const context = useServiceContext();
  return useCallback((service, params) => service(context, params), [context]);
}
