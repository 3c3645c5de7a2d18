import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { mergeOtherTills, refreshSale } from '../../data/history/merge.js';
import { useData } from '../../hooks/useData';
import { useSync } from '../../hooks/useSync';

const REFRESH_MS = 10_000;
const WHOLE_NUMBER = /^\w+-\d{6,}$/;

/** Keeps the filter's days up to date with the other tills. `alone` says that the list may lack their sales. */
export const useOtherTills = ({ from, to, search }) => {
  const data = useData();
  const online = useSync((sync) => sync.online);
  const focused = useIsFocused();
  const number = WHOLE_NUMBER.test(search) ? search.toUpperCase() : null;
  const { isError, refetch } = useQuery({
    queryKey: ['otherTills', data.storeId(), from, to, number],
    queryFn: async ({ signal }) => {
      // A receipt may be older than the days that are fetched unasked.
      if (number) await refreshSale(data, { number });
      await mergeOtherTills(data, { from, to }, signal);
      return true;
    },
    enabled: online && focused,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  return { alone: !online || isError, retry: online ? refetch : undefined };
};
