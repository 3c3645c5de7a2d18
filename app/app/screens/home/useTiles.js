import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { tilesOf } from '../../features.js';
import { useData, useSync } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';

const REFRESH_MS = 30_000;

/** The user's tiles, each with the `count` of the work that waits behind it. Nothing is counted behind a till. */
export const useTiles = (user, store) => {
  const data = useData();
  const focused = useIsFocused();
  const online = useSync((sync) => sync.online);
  const tiles = tilesOf(user);
  const { data: counts = [] } = useLocalQuery(
    ['waiting', ...tiles.map(({ route }) => route)],
    () => Promise.all(tiles.map(({ waiting }) => waiting?.count?.(data) ?? 0)),
    tiles.flatMap(({ waiting }) => waiting?.topics ?? []),
    { enabled: focused },
  );
  const answers = useQueries({
    queries: tiles.map(({ route, waiting }) => ({
      queryKey: ['server', 'waiting', store.id, route],
      queryFn: () => waiting.ask(data),
      enabled: Boolean(waiting?.ask) && online && focused,
      refetchInterval: REFRESH_MS,
    })),
  });
  return tiles
    .map((tile, index) => ({ ...tile, count: answers[index].data ?? counts[index] ?? 0 }))
    .filter(({ shown, count }) => shown?.(store, count) ?? true);
};
