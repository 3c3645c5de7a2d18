import { keepPreviousData } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import ServerNotice from '../../../components/ServerNotice';
import { listStoreCounts } from '../../../data/warehouse/counts.js';
import { useFormat } from '../../../hooks/useFormat';
import { useNameOf } from '../../../hooks/useNameOf';
import { useServerQuery } from '../useServerQuery';

/** For a manager: the counts of every device, with what their variances are worth. */
const StoreCounts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useNameOf();
  const [pages, setPages] = useState(1);
  const source = useServerQuery(
    ['storeCounts', pages],
    (data) => listStoreCounts(data, pages),
    ['storeCounts'],
    {
      placeholderData: keepPreviousData,
    },
  );
  const { counts, hasMore } = source.data ?? {};

  return (
    <>
      <Section title={t('warehouse.counting.ofStore')} className="px-4 pt-4" />
      <ServerNotice source={source} offlineMessage={t('lots.offline')} />
      {counts?.length === 0 && <Text className="p-4 text-base text-muted">{t('common.nothingYet')}</Text>}
      {counts?.map(({ id, kind, countedBy, submittedAt, discrepancyCount: count, value }) => (
        <ListRow
          key={id}
          testID="store-count"
          title={`${t(`warehouse.counting.kinds.${kind}`)} · ${nameOf(countedBy)}`}
          subtitle={`${format.dateTime(submittedAt)} · ${t('warehouse.counting.discrepancies', { count })}`}
          value={format.money(value)}
          onPress={() => navigation.navigate('CountReview', { countId: id, ofStore: true })}
        />
      ))}
      {hasMore && (
        <ActionButton
          variant="quiet"
          className="m-4"
          label={t('warehouse.counting.older')}
          onPress={() => setPages(pages + 1)}
        />
      )}
    </>
  );
};

export default StoreCounts;
