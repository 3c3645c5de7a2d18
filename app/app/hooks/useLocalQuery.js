import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useData } from './useData';
import { useSession } from './useSession';

/** Reads the device's database, and reads again after each commit that touches one of `topics`. */
export const useLocalQuery = (key, read, topics = [], options = {}) => {
  const data = useData();
  const storeId = useSession((session) => session.store?.id);
  const client = useQueryClient();
  const queryKey = ['local', storeId, ...[key].flat()];
  const query = useQuery({
    queryKey,
    queryFn: async () => (await read(data)) ?? null,
    // Nothing listens for an unmounted query, so its answer must not be kept.
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    throwOnError: true,
    ...options,
  });

  const hash = hashKey(queryKey);
  const topicList = topics.join();
  useEffect(() => {
    const filter = { predicate: ({ queryHash }) => queryHash === hash };
    return data.db.subscribe(topicList.split(','), async () => {
      // A first read still under way would be joined, not restarted, and it may predate the commit.
      await client.cancelQueries(filter);
      await client.invalidateQueries(filter);
    });
  }, [client, data, hash, topicList]);

  return query;
};
