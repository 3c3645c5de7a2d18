import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useData, useSession } from './useData';

/**
 * Reads the device's database, and reads again after each commit that touches one of `topics`.
 * With `abortable`, `read` is also given a signal that says when its answer is no longer wanted.
 */
export const useLocalQuery = (key, read, topics = [], { abortable, ...options } = {}) => {
  const data = useData();
  const storeId = useSession((session) => session.store?.id);
  const client = useQueryClient();
  const queryKey = ['local', storeId, ...[key].flat()];
  const query = useQuery({
    queryKey,
    queryFn: async (context) => (await read(data, abortable && context.signal)) ?? null,
    // Nothing listens for an unmounted query, so its answer must not be kept.
    gcTime: 0,
    refetchOnWindowFocus: false,
    throwOnError: true,
    ...options,
  });

  const hash = hashKey(queryKey);
  const topicList = topics.join();
  useEffect(() => {
    const filter = { predicate: ({ queryHash }) => queryHash === hash };
    // Cancelling a read that is under way would show nothing for as long as a sync keeps committing.
    const startOrJoinRead = () => client.invalidateQueries(filter, { cancelRefetch: false });
    return data.db.subscribe(topicList.split(','), async () => {
      // That read may predate the commit, so another follows it.
      if (client.isFetching(filter)) await startOrJoinRead();
      await startOrJoinRead();
    });
  }, [client, data, hash, topicList]);

  return query;
};
