import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { listEntries } from '../../data/history/list.js';
import { useData } from '../../hooks/useData';

const LISTS = { queryKey: ['historyEntries'] };

/** The entries of a filter, a page at a time, read again whenever the ledger or the outbox changes. */
export const useEntries = (filter) => {
  const data = useData();
  const client = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [...LISTS.queryKey, data.storeId(), filter],
    queryFn: async ({ pageParam, signal }) => ({
      ...(await listEntries(data, filter, pageParam, signal)),
      isOneDay: Boolean(filter.from) && filter.from === filter.to,
    }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchOnWindowFocus: false,
    throwOnError: true,
  });

  useEffect(
    () =>
      data.db.subscribe(['ledger', 'outbox'], async () => {
        await client.cancelQueries(LISTS);
        await client.invalidateQueries(LISTS);
      }),
    [client, data],
  );

  const pages = query.data?.pages;
  return {
    entries: useMemo(() => pages?.flatMap(({ entries }) => entries), [pages]),
    // Of the entries shown, which are the last filter's until this one's have been read.
    isOneDay: pages?.[0].isOneDay,
    isCurrent: query.isSuccess && !query.isPlaceholderData,
    loadMore: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
};
