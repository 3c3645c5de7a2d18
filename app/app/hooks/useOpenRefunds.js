import { countUnsettledRefunds } from '../data/cards/refundList';
import { useLocalQuery } from './useLocalQuery';

/** How many refund requests of the store still need someone. */
export const useOpenRefunds = () =>
  useLocalQuery('openRefunds', countUnsettledRefunds, ['refunds']).data ?? 0;
