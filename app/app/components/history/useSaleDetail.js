import { useEffect } from 'react';
import { refreshSale } from '../../data/history/merge.js';
import { readSaleDetail } from '../../data/history/saleDetail.js';
import { useData } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSync } from '../../hooks/useSync';

/** A sale as the device has it at once, then with what other tills did to it. Undefined while it loads, null if unknown. */
export const useSaleDetail = (saleId) => {
  const data = useData();
  const online = useSync((sync) => sync.online);
  useEffect(() => {
    if (online) refreshSale(data, { saleId });
  }, [data, online, saleId]);
  return useLocalQuery(['sale', saleId], () => readSaleDetail(data, saleId), ['ledger', 'outbox', 'audit'])
    .data;
};
