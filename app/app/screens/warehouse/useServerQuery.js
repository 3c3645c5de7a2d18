import { useSync } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** `useLocalQuery` for what only the server knows. It asks while the server can be reached, and suits `ServerNotice`. */
export const useServerQuery = (key, read, topics, options) => {
  const online = useSync((sync) => sync.online);
  const { data, error, isLoading, refetch } = useLocalQuery(key, read, topics, {
    ...options,
    enabled: online,
    throwOnError: false,
  });
  return { online, data, error, loading: isLoading, refetch: () => refetch() };
};
