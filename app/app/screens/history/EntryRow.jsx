import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ListRow from '../../components/ListRow';
import StatusBadge from '../../components/StatusBadge';
import { useFormat } from '../../hooks/useFormat';
import { useNameOf } from '../../hooks/useNameOf';
import { STANDING_TONES, SYNC_BADGES } from './standings';

const EntryRow = ({ entry, showDate, selected, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { kind, standing, syncState, firstName, lineCount } = entry;

  const when = showDate ? format.dateTime(entry.createdAt) : format.time(entry.createdAt);
  const tenders = entry.tenders.map((method) => t(`history.tenders.${method}`)).join(' + ');
  const goods = lineCount > 1 ? t('history.andMore', { name: firstName, count: lineCount - 1 }) : firstName;
  const badge =
    kind === 'sale'
      ? { tone: STANDING_TONES[standing], label: t(`history.standings.${standing}`) }
      : { tone: 'neutral', label: t(`history.kinds.${kind}`) };

  return (
    <ListRow
      testID="history-entry"
      title={entry.number ?? t('history.unnumbered')}
      subtitle={[when, nameOf(entry.cashierId, entry.cashierName), tenders].filter(Boolean).join(' · ')}
      value={format.money(entry.total)}
      trailing={<StatusBadge {...badge} />}
      selected={selected}
      onPress={() => onPress(entry.saleId)}
    >
      <Text numberOfLines={1} className="text-sm text-muted">
        {kind !== 'sale' && entry.saleNumber ? t('history.ofSale', { number: entry.saleNumber }) : goods}
      </Text>
      {syncState !== 'synced' && (
        <View className="pt-0.5">
          <StatusBadge {...SYNC_BADGES[syncState]} label={t(`history.sync.${syncState}`)} />
        </View>
      )}
    </ListRow>
  );
};

export default memo(EntryRow);
