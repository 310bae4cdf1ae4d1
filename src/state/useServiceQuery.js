import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useId } from "react";

import { RECORDS_KEY, useServiceContext } from "./ServiceProvider";

const PAGE_SIZE = 30;

const isOutdated = ({ state }) => state.isInvalidated || state.data === undefined;

function useQueryOptions(params, isEnabled) {
  // The key is private to one hook instance, so a new screen never starts from a covered screen's outdated result.
  const instanceId = useId();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  // Focus is not held in state, so that covering or uncovering a screen renders it only if its data changed.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: [RECORDS_KEY, instanceId], predicate: isOutdated };
      queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, instanceId]),
  );

  return {
    queryKey: [RECORDS_KEY, instanceId, params],
    enabled: isEnabled && (() => navigation.isFocused()),
    placeholderData: keepPreviousData,
  };
}

/** Runs a read-only service, and again after each commit while the screen is focused. */
export function useServiceQuery(service, params = {}, { isEnabled = true } = {}) {
  const context = useServiceContext();
  return useQuery({ ...useQueryOptions(params, isEnabled), queryFn: () => service(context, params) });
}

function getLastRowOfFullPage(page) {
  return page.length < PAGE_SIZE ? undefined : page.at(-1);
}

function flattenPages({ pages }) {
  return pages.flat();
}

/**
 * Like `useServiceQuery`, for a service that returns at most `limit` rows. `afterRow` is the last row of the previous
 * page, or null for the first page.
 */
export function usePagedServiceQuery(service, params = {}, { isEnabled = true } = {}) {
  const context = useServiceContext();
  const { data, isPending, isPlaceholderData, error, refetch, fetchNextPage } = useInfiniteQuery({
    ...useQueryOptions(params, isEnabled),
    queryFn: ({ pageParam }) => service(context, { ...params, afterRow: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: getLastRowOfFullPage,
    select: flattenPages,
  });
  const loadNextPage = useCallback(() => fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { items: data ?? [], isPending, isPlaceholderData, error, refetch, loadNextPage };
}
