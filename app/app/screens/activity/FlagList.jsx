import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Decimal } from '../../../../rules/index.js';
import Difference from '../../components/Difference';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LongList from '../../components/LongList';
import ServerNotice from '../../components/ServerNotice';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useServerPages } from '../../hooks/useServerPages';
import TillReport from '../../modals/receipt/TillReport';

/** A flag on a closing: which till, by how much, and its Z report one tap away. */
const ClosingFlag = ({ flag: { storeId, entityId, at, details }, children }) => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const [report, setReport] = useState(null);
  const { tillCode, number, countedCash, expectedCash } = details;

  const open = useAction(async () => {
    const { closings } = await data.api({
      url: `/stores/${storeId}/closings`,
      params: { closingId: entityId },
    });
    setReport(closings[0]);
  });

  return (
    <>
      <ListRow
        title={[tillCode && t('cashUp.tillNamed', { tillCode }), t('cashUp.zReport', { number })]
          .filter(Boolean)
          .join(' · ')}
        subtitle={format.dateTime(at)}
        trailing={countedCash && <Difference amount={new Decimal(countedCash).minus(expectedCash)} />}
        mark="chevron-right"
        onPress={() => open.run()}
      >
        {children}
      </ListRow>
      {report && <TillReport duplicate report={report} onClose={() => setReport(null)} />}
    </>
  );
};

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
