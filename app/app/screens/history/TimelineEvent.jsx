import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { useFormat } from '../../hooks/useFormat';
import { useNameOf } from '../../hooks/useNameOf';

const DOTS = { sale: 'bg-ok', cancellation: 'bg-bad', return: 'bg-warn' };

/** Who did what and when. A cancellation or a return also says why and what really went back, and offers its slip. */
const TimelineEvent = ({ event, onSlip }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { type, action, record, reason, approverId, givenBack, stillDue, correction } = event;
  const tookBack = type === 'cancellation' || type === 'return';

  const title = action
    ? t([`audit.${action.replaceAll('.', '_')}`, 'history.events.other'])
    : t(correction ? 'refunds.correction.title' : `history.events.${type}`);
  const describeLine = ({ name, productId, qty, unit, restock }) =>
    `${format.qty(qty, unit)} × ${name ?? productId}${restock ? '' : ` (${t('history.return.damaged')})`}`;
  const describeRefund = ({ method, amount }) => `${t(`history.tenders.${method}`)} ${format.money(amount)}`;
  const details = [
    correction
      ? t(`refunds.correction.${correction.reason}`, {
          amount: format.money(correction.amount),
          number: correction.number ?? t('refunds.one'),
        })
      : [format.dateTime(event.at), nameOf(event.userId, event.userName), tookBack && record.number]
          .filter(Boolean)
          .join(' · '),
    approverId && t('history.approvedBy', { name: nameOf(approverId) }),
    reason && t('history.because', { reason }),
    type === 'return' && record.lines.map(describeLine).join(', '),
    givenBack?.length > 0 && t('history.givenBack', { list: givenBack.map(describeRefund).join(', ') }),
    stillDue?.length > 0 && t('refunds.stillDue', { list: stillDue.map(describeRefund).join(', ') }),
  ].filter(Boolean);

  return (
    <View role="listitem" className="flex-row gap-3">
      <View className={`mt-1.5 h-3 w-3 rounded-full ${DOTS[type] ?? 'bg-edge'}`} />
      <View className="flex-1">
        <Text className="text-base font-semibold text-ink">{title}</Text>
        {details.map((line, place) => (
          <Text key={place} className="text-sm text-muted">
            {line}
          </Text>
        ))}
      </View>
      {tookBack && (
        <IconButton
          icon="print"
          tone="brand"
          label={t('history.slipCopy', { number: record.number })}
          onPress={() => onSlip({ kind: type, record })}
        />
      )}
    </View>
  );
};

export default TimelineEvent;
