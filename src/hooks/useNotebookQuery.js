import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * Loads data for a screen, and again after each notebook change. A hidden screen waits until it is focused.
 * @param {unknown[]} queryKey a name and every input of queryFn
 * @param {object} [options] options of TanStack Query's useQuery
 */
export function useNotebookQuery(queryKey, queryFn, { enabled = true, ...options } = {}) {
  return useQuery({ queryKey, queryFn, enabled: useIsFocused() && enabled, ...options });
}

/**
 * Loads a list page by page, like useNotebookQuery. The previous items stay while a changed queryKey loads.
 * @param {(cursor: unknown) => Promise<{ items: object[], nextCursor: unknown }>} loadPage a cursor is null at both ends
 */
export function useNotebookPages(queryKey, loadPage) {
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadNextPage = () => hasNextPage && !isFetching && fetchNextPage();
  return { items, error, isPending, hasNextPage, loadNextPage, refetch };
}
