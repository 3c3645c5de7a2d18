import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useData, useSession, useSync } from './useData';

/**
 * The current store's `rows` from a paged route of the server, which is asked only while it can be reached, and
 * again every `refreshMs` while the screen is in front.
 */
export const useServerPages = (url, rowsKey, params, refreshMs) => {
  const focused = useIsFocused();
  const data = useData();
  const storeId = useSession((session) => session.store?.id);
  const online = useSync((sync) => sync.online);
  const query = useInfiniteQuery({
    queryKey: ['server', url, storeId, params],
    queryFn: ({ pageParam: cursor, signal }) =>
      data.api({ url, params: { ...params, storeId, cursor }, signal }),
    initialPageParam: undefined,
    getNextPageParam: ({ hasMore, cursor }) => (hasMore ? cursor : undefined),
    enabled: online,
    refetchInterval: focused && refreshMs,
  });
  const pages = query.data?.pages;

  return {
    online,
    rows: useMemo(() => pages?.flatMap((page) => page[rowsKey]) ?? [], [pages, rowsKey]),
    firstPage: pages?.[0],
    loading: query.isLoading,
    error: query.error,
    hasMore: query.hasNextPage,
    refetch: () => query.refetch(),
    loadMore: () => online && query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
};
