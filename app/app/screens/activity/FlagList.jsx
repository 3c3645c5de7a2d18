import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useServerPages } from '../../hooks/useServerPages';
import ClosingFlag from './ClosingFlag';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LongList from '../../components/LongList';
import ServerNotice from '../../components/ServerNotice';

const FlagList = ({ date, onClear }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const flags = useServerPages('/flags', 'flags', { date });

  const renderFlag = ({ item: flag }) => {
    const { code, entityType, number, saleId, at, details } = flag;
    const doubt = (
      <Text className="text-base text-warn">
        {t([`flags.${code}`, 'activity.otherFlag'], { replace: details })}
      </Text>
    );
    if (['cash_difference', 'closing_mismatch'].includes(code))
      return <ClosingFlag flag={flag}>{doubt}</ClosingFlag>;
    return (
      <ListRow
        title={[t([`sync.kinds.${entityType}`, 'sync.kinds.other']), number].filter(Boolean).join(' ')}
        subtitle={format.dateTime(at)}
        mark={saleId && 'chevron-right'}
        onPress={saleId ? () => navigation.navigate('SaleDetail', { saleId }) : undefined}
      >
        {doubt}
      </ListRow>
    );
  };

  return (
    <LongList
      data={flags.rows}
      loading={flags.loading}
      renderItem={renderFlag}
      onEndReached={flags.loadMore}
      ListHeaderComponent={<ServerNotice source={flags} offlineMessage={t('activity.flagsOffline')} />}
      empty={
        flags.online && !flags.error ? (
          <EmptyState
            icon="flag"
            message={t('activity.noFlags')}
            actionLabel={t('activity.clear')}
            onAction={onClear}
          />
        ) : null
      }
    />
  );
};

export default FlagList;
