import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import ActionButton from '../../components/ActionButton';
import SlipReference from './SlipReference';
import Notice from '../../components/Notice';

/** A standalone terminal tells the till nothing, so the cashier says what its slip reads. */
const StandaloneSlip = ({ payment, onSettled }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [terminalRef, setTerminalRef] = useState('');
  const handleSettle = (status) => onSettled({ id: payment.id, status, terminalRef: terminalRef.trim() });

  return (
    <>
      <Notice
        tone="warn"
        title={t('till.slip.key', { amount: format.money(payment.amount) })}
        message={t('till.slip.then')}
      />
      <SlipReference value={terminalRef} onChange={setTerminalRef} />
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          className="grow"
          label={t('till.slip.declined')}
          onPress={() => handleSettle('declined')}
        />
        <ActionButton
          className="grow"
          label={t('till.slip.approved')}
          onPress={() => handleSettle('approved')}
        />
      </View>
    </>
  );
};

export default StandaloneSlip;
