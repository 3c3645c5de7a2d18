import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { dateWarning } from '../../../../../rules/index.js';
import StatusBadge from '../../../components/StatusBadge';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';

const TONES = { expired: 'bad', short: 'warn' };

/** A line's lots and dates, in its row. With `warns`, a date that is past or short as of `at` (now by default) says so. */
const LotNotes = ({ lots = [], unit, warns = false, at }) => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();

  return lots.map(({ lot, expiry, qty }) => {
    const warning = warns && dateWarning(data.store(), expiry, at ?? data.clock.now());
    const facts = [
      lot && t('lots.named', { lot }),
      expiry && t('lots.until', { date: format.date(expiry) }),
      lots.length > 1 && format.qty(qty, unit),
    ];
    return (
      <View key={`${lot} ${expiry}`} className="flex-row flex-wrap items-center gap-x-2">
        <Text className="shrink text-sm text-ink">{facts.filter(Boolean).join(' · ')}</Text>
        {warning && <StatusBadge tone={TONES[warning]} label={t(`lots.dates.${warning}`)} />}
      </View>
    );
  });
};

export default LotNotes;
