import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { sum } from '../../../../rules/index.js';
import Icon from '../../components/Icon';
import { TONES } from '../../components/tones';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';
import Confirm from '../Confirm';

const TONE_OF = { approved: 'ok', pending: 'warn', declined: 'bad' };

// A small phone has room for one row. Beyond it, payments that are alike share a place.
const IN_A_ROW = 4;

const groupsOf = (payments) => {
  const keyOf = ({ id, method, status }) => (payments.length > IN_A_ROW ? `${method}/${status}` : id);
  return [...new Set(payments.map(keyOf))].map((key) => payments.filter((each) => keyOf(each) === key));
};

const Taken = ({ payments, label, hasRoom, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const [{ method, status }] = payments;
  const { ground, text } = TONES[TONE_OF[status]];
  const name = status === 'approved' ? t(`till.tenders.${method}`) : t(`till.payment.status.${status}`);
  const layout = `min-h-12 grow flex-row items-center justify-center gap-2 rounded px-0.5 ${ground}`;
  const content = (
    <>
      <View className="shrink items-center">
        <Text numberOfLines={2} className={`text-center text-xs ${text}`}>
          {payments.length > 1 ? `${payments.length} × ${name}` : name}
        </Text>
        <Text className={`text-sm font-bold tabular-nums ${text}`}>
          {format.money(sum(payments.map(({ amount }) => amount)))}
        </Text>
      </View>
      {onPress && hasRoom && <Icon name="undo" size={20} tone="ok" />}
    </>
  );
  return (
    <View testID="tender" className={largeText ? 'grow' : 'min-w-14 flex-1'}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={onPress}
          className={`${layout} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
    </View>
  );
};

/** What the customer has handed over so far. A tap on one offers to give it back. */
const TakenTenders = ({ payments, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [removing, setRemoving] = useState(null);
  const isPending = payments.some(({ status }) => status === 'pending');
  const groups = groupsOf(payments);
  const offerOf = ({ method, amount, faceValue }) =>
    t('till.payment.giveBack', {
      tender: `${t(`till.tenders.${method}`)} ${format.money(faceValue ?? amount)}`,
    });

  const handleRemove = async () => {
    await onRemove(removing.id);
    setRemoving(null);
  };

  return (
    <View className="flex-row flex-wrap gap-1">
      {groups.map((group) => {
        const last = group.at(-1);
        const canGoBack = last.status === 'approved' && !isPending;
        return (
          <Taken
            key={group[0].id}
            payments={group}
            label={offerOf(last)}
            hasRoom={groups.length < IN_A_ROW}
            onPress={canGoBack ? () => setRemoving(last) : undefined}
          />
        );
      })}
      {removing && (
        <Confirm
          danger
          title={offerOf(removing)}
          message={t(`till.payment.givingBack.${removing.method}`)}
          onConfirm={handleRemove}
          onCancel={() => setRemoving(null)}
        />
      )}
    </View>
  );
};

export default TakenTenders;
