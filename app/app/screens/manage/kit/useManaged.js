import { useQuery } from '@tanstack/react-query';
import { useData, useSession, useSync } from '../../../hooks/useData';

export const MANAGED = 'managed';

/** The address of the current store on the server, to which a route's path is added. */
export const useStoreUrl = () => `/stores/${encodeURIComponent(useSession((session) => session.store?.id))}`;

/** What the server answers at `url`, read again after each save of a `RecordForm`. `options` go to React Query. */
export const useManaged = (url, params, options) => {
  const data = useData();
  const online = useSync((sync) => sync.online);
  const query = useQuery({
    queryKey: [MANAGED, url, params],
    queryFn: ({ signal }) => data.api({ url, params, signal }),
    enabled: online && Boolean(url),
    // A form starts from what it is given, so an answer of an earlier visit would only end in a conflict.
    gcTime: 0,
    ...options,
  });
  return {
    online,
    data: query.data,
    loading: query.isLoading,
    error: query.error,
    refetch: () => query.refetch(),
  };
};
