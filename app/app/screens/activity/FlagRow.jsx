import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Decimal } from '../../../../rules/index.js';
import Difference from '../../components/Difference';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { tillCodeOf } from '../../data/ids.js';
import { useFormat } from '../../hooks/useFormat';

export const isOnClosing = ({ entityType }) => ['till_session', 'till_closing'].includes(entityType);

/** What the server doubts, on which record, from which till, by whom and for how much. */
const FlagRow = ({ flag, selected, onOpen, onSeen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, entityType, deviceId, userName, at, seenAt, details } = flag;
  const { countedCash, expectedCash, senderDeviceId } = details;
  const tillCode = details.tillCode ?? (deviceId && tillCodeOf(deviceId));
  const till = tillCode && t('cashUp.tillNamed', { tillCode });
  const amount = flag.total ?? details.total ?? details.amount;
  const kind = t([`sync.kinds.${entityType}`, 'sync.kinds.other']);
  const [title, place] =
    entityType === 'till_session'
      ? [[till, t('cashUp.zReport', { number: details.number })].filter(Boolean).join(' · ')]
      : [[kind, flag.number].filter(Boolean).join(' '), till];
  const notes = [
    senderDeviceId && t('activity.sentFrom', { tillCode: tillCodeOf(senderDeviceId) }),
    seenAt && t('activity.seenBy', { name: flag.seenByName, when: format.dateTime(seenAt) }),
  ];

  // The tick is beside the row and not in it, since a button can't hold another.
  return (
    <View testID="flag" className="flex-row">
      <View className="flex-1">
        <ListRow
          title={title}
          subtitle={[place, userName, format.dateTime(at)].filter(Boolean).join(' · ')}
          value={amount && format.money(amount)}
          trailing={countedCash && <Difference amount={new Decimal(countedCash).minus(expectedCash)} />}
          selected={selected}
          onPress={entityType === 'store' ? undefined : () => onOpen(flag)}
        >
          <Text className={`text-base ${seenAt ? 'text-ink' : 'text-warn'}`}>
            {t([`flags.${code}`, 'activity.otherFlag'], { replace: details })}
          </Text>
          {notes.filter(Boolean).map((note) => (
            <Text key={note} className="text-sm text-muted">
              {note}
            </Text>
          ))}
        </ListRow>
      </View>
      {!seenAt && (
        <View className={`justify-center border-b border-line pr-1 ${selected ? 'bg-brand-soft' : ''}`}>
          <IconButton icon="done" tone="brand" label={t('activity.markSeen')} onPress={() => onSeen(flag)} />
        </View>
      )}
    </View>
  );
};

export default FlagRow;
