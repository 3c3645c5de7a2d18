import { countUnsettledRefunds, REFUND_TOPICS } from '../data/cards/refundList';
import { useLocalQuery } from './useLocalQuery';

/** How many refund requests of the store still need someone. */
export const useOpenRefunds = () =>
  useLocalQuery('openRefunds', countUnsettledRefunds, REFUND_TOPICS).data ?? 0;
