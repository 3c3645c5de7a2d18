import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { cardSlipSubject } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import { recordSlip } from '../../data/cards/payments';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import Approval from '../Approval';
import SlipReference from './SlipReference';

const CardSlip = ({ payment, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const amount = useFormat().money(payment.amount);
  const [terminalRef, setTerminalRef] = useState('');
  const [status, setStatus] = useState(null);

  const { run: handleApproved } = useAction(async (approval) => {
    setStatus(null);
    await recordSlip(data, { ...payment, status, terminalRef: terminalRef.trim(), approval });
    onClose();
  });

  const footer = (
    <>
      <ActionButton label={t('cards.slip.approved')} onPress={() => setStatus('approved')} />
      <ActionButton
        label={t('cards.slip.declined')}
        variant="secondary"
        onPress={() => setStatus('declined')}
      />
    </>
  );

  return (
    <>
      <Dialog title={t('cards.slip.title')} onClose={onClose} footer={footer}>
        <Text className="text-base text-ink">{t('cards.slip.question', { amount })}</Text>
        <SlipReference value={terminalRef} onChange={setTerminalRef} />
      </Dialog>
      {status && (
        <Approval
          subject={cardSlipSubject({ ...payment, status })}
          message={t(`cards.slip.confirm.${status}`, { amount })}
          onApproved={handleApproved}
          onCancel={() => setStatus(null)}
        />
      )}
    </>
  );
};

export default CardSlip;
