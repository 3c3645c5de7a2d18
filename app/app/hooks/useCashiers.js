import { useLocalQuery } from './useLocalQuery';

/** The users whose short code opens this till. */
export const useCashiers = () =>
  useLocalQuery(['cashiers'], (data) => data.session.cashiers(), ['cashiers']).data ?? [];
