import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useData, useSession, useSync } from './useData';

/** The server's queue towards the ERP, read again every `refreshMs`. `send` retries or dismisses a posting. */
export const useErpStatus = (refreshMs) => {
  const data = useData();
  const client = useQueryClient();
  const storeId = useSession((session) => session.store?.id);
  const online = useSync((sync) => sync.online);

  const url = `/stores/${encodeURIComponent(storeId)}/erp`;
  const { data: status, isError } = useQuery({
    queryKey: [url],
    queryFn: () => data.api({ method: 'GET', url }),
    enabled: online,
    // The built-in ERP has no name, and no queue to watch.
    refetchInterval: ({ state }) => state.data?.name !== null && refreshMs,
  });

  const send = async (action, reference) =>
    client.setQueryData(
      [url],
      await data.api({ method: 'POST', url: `${url}/${action}`, data: { reference } }),
    );

  return { status, isStale: !online || isError, send };
};
