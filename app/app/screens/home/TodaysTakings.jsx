import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import BigFigure from '../../components/BigFigure';
import { takingsHere, takingsOfStore } from '../../data/history/todaysTakings.js';
import { useData, useSession, useSync } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';

const REFRESH_MS = 30_000;

/** The whole store's figures from the server, or else this device's, with a `caveat` on what they leave out. */
const useTakings = () => {
  const data = useData();
  const focused = useIsFocused();
  const storeId = useSession((session) => session.store?.id);
  const online = useSync((sync) => sync.online);
  const hasUnsent = useSync(({ pending, failed }) => pending + failed > 0);
  const ofStore = useQuery({
    // Asked again as soon as the server has the rest.
    queryKey: ['server', 'takings', storeId, hasUnsent],
    queryFn: () => takingsOfStore(data),
    enabled: online && focused,
    refetchInterval: REFRESH_MS,
    placeholderData: (before, query) => (query?.queryKey[2] === storeId ? before : undefined),
    gcTime: 0,
  });
  const isLocal = !online || ofStore.isError;
  const here = useLocalQuery('takings', takingsHere, ['ledger', 'refunds'], {
    enabled: isLocal && focused,
    refetchInterval: REFRESH_MS,
  });
  if (isLocal) return { ...here.data, caveat: 'home.takings.local' };
  return { ...ofStore.data, caveat: hasUnsent && 'home.takings.unsent' };
};

const TodaysTakings = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { takings, saleCount, caveat } = useTakings();

  // It has its height before the figure comes, so that the tiles don't move under a thumb.
  return (
    <Pressable
      testID="todays-takings"
      role="button"
      onPress={() => navigation.navigate('SalesHistory')}
      className="min-h-12 justify-center rounded active:bg-line"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text className="text-sm font-bold uppercase text-muted">{t('home.takings.title')}</Text>
          <Text className="text-sm text-muted">
            {takings ? t('history.saleCount', { count: saleCount, figure: format.qty(saleCount) }) : ' '}
          </Text>
        </View>
        <BigFigure muted={!takings} className="shrink grow text-right">
          {takings ? format.money(takings) : '…'}
        </BigFigure>
      </View>
      {caveat && <Text className="text-sm text-muted">{t(caveat)}</Text>}
    </Pressable>
  );
};

export default TodaysTakings;
