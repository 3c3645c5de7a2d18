import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { stockKey } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import FigureRow from '../../../components/FigureRow';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import DocumentGone from '../DocumentGone';
import { signedQty } from '../signedQty';
import { NotAccepted, WorkStatus } from '../status';
import { COUNT_TOPICS, getCountReview, getStoreCount } from '../../../data/warehouse/counts.js';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

const CountReviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { countId, ofStore = false } = route.params;
  const {
    data: review,
    isPending,
    error,
    refetch,
  } = useLocalQuery(
    ['countReview', countId, ofStore],
    (data) => (ofStore ? getStoreCount : getCountReview)(data, countId),
    ofStore ? [] : COUNT_TOPICS,
    { throwOnError: !ofStore },
  );
  const title = t('warehouse.counting.review');
  if (error)
    return (
      <Screen title={title}>
        <ErrorNotice className="m-4" error={error} onRetry={refetch} />
      </Screen>
    );
  if (!review) return <DocumentGone title={title} loading={isPending} />;

  const header = (
    <View className="gap-3 border-b border-line p-4">
      <View testID="count-status" className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="text-xl font-bold text-ink">
          {t('warehouse.counting.discrepancies', { count: review.discrepancies.length })}
        </Text>
        <WorkStatus status={review.refused ? 'error' : review.status} />
      </View>
      {ofStore && (
        <View>
          <FigureRow label={t('warehouse.counting.lostValue')} value={format.money(review.lostValue)} />
          <FigureRow strong label={t('warehouse.counting.value')} value={format.money(review.value)} />
        </View>
      )}
      {review.refused && <NotAccepted />}
      <ActionButton variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
    </View>
  );

  const renderLine = ({ item }) => {
    const qty = (value) => format.qty(value, item.unit);
    const figures = t('warehouse.counting.figures', {
      expected: qty(item.expectedQty),
      counted: qty(item.countedQty),
    });
    return (
      <ListRow
        testID="count-discrepancy"
        title={item.name ?? t('warehouse.unknownItem')}
        subtitle={[item.locationCode, figures, item.value && format.money(item.value)]
          .filter(Boolean)
          .join(' · ')}
        value={item.mark === 'overtaken' ? undefined : signedQty(format, item.variance, item.unit)}
        trailing={<WorkStatus status={item.mark ?? 'discrepancy'} />}
      >
        {item.mark && (
          <Text className="text-sm text-muted">{t(`warehouse.counting.marks.${item.mark}`)}</Text>
        )}
      </ListRow>
    );
  };

  return (
    <Screen title={title} subtitle={t('warehouse.lines', { count: review.lineCount })}>
      <LongList
        data={review.lines}
        keyExtractor={stockKey}
        ListHeaderComponent={header}
        renderItem={renderLine}
        empty={
          <EmptyState
            icon="check"
            title={t('warehouse.counting.noDiscrepancy')}
            message={t('warehouse.counting.noDiscrepancyHint')}
          />
        }
      />
    </Screen>
  );
};

export default CountReviewScreen;
