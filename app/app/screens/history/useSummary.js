import { keepPreviousData } from '@tanstack/react-query';
import { summarize } from '../../data/history/summary.js';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** What a filter adds up to. A search's totals may take a pass over every sale, so they let its list go first. */
export const useSummary = (filter, isListed) => {
  const read = (data, signal) => summarize(data, filter, signal);
  const query = useLocalQuery(['historySummary', filter], read, ['ledger', 'refunds'], {
    abortable: true,
    placeholderData: keepPreviousData,
    enabled: !filter.search || isListed,
  });
  return { summary: query.data, isAdding: Boolean(filter.search) && query.isPlaceholderData };
};
