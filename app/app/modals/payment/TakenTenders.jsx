import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import Confirm from '../Confirm';
import IconButton from '../../components/IconButton';
import StatusBadge from '../../components/StatusBadge';

const TONES = { approved: 'ok', pending: 'warn', declined: 'bad' };

const TakenTenders = ({ payments, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [removing, setRemoving] = useState(null);
  const isPending = payments.some(({ status }) => status === 'pending');
  const nameOf = ({ method, amount }) => `${t(`till.tenders.${method}`)} ${format.money(amount)}`;

  const handleRemove = async () => {
    await onRemove(removing.id);
    setRemoving(null);
  };

  return (
    <View>
      {payments.map((payment) => (
        <View
          key={payment.id}
          testID="tender"
          className="min-h-12 flex-row items-center gap-2 border-t border-line"
        >
          <Text className="flex-1 text-base font-bold tabular-nums text-ink">{nameOf(payment)}</Text>
          <StatusBadge tone={TONES[payment.status]} label={t(`till.payment.status.${payment.status}`)} />
          {payment.status === 'approved' && !isPending && (
            <IconButton
              icon="undo"
              tone="muted"
              label={t('till.payment.giveBack', { tender: nameOf(payment) })}
              onPress={() => setRemoving(payment)}
            />
          )}
        </View>
      ))}
      {removing && (
        <Confirm
          danger
          title={t('till.payment.giveBack', { tender: nameOf(removing) })}
          message={t(`till.payment.givingBack.${removing.method}`)}
          onConfirm={handleRemove}
          onCancel={() => setRemoving(null)}
        />
      )}
    </View>
  );
};

export default TakenTenders;
