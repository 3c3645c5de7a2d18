import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { refreshSale } from '../../data/history/merge.js';
import { readSaleDetail } from '../../data/history/saleDetail.js';
import { useData, useSync } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';

const REFRESH_MS = 5000;
const TOPICS = ['ledger', 'outbox', 'audit', 'refunds'];

/** A sale as the device has it at once, then with what other tills do to it. Undefined while it loads, null if unknown. */
export const useSaleDetail = (saleId) => {
  const data = useData();
  const online = useSync((sync) => sync.online);
  const focused = useIsFocused();
  useQuery({
    queryKey: ['otherTills', 'sale', saleId],
    queryFn: () => refreshSale(data, { saleId }),
    enabled: online && focused,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  return useLocalQuery(['sale', saleId], () => readSaleDetail(data, saleId), TOPICS).data;
};
