import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS, settlementsFrom, settlementSubject } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Chips from '../../components/Chips';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import { settleRefund } from '../../data/cards/refunds';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import Approval from '../../modals/Approval';

const resolver = joiResolver(
  Joi.object({
    note: Joi.string().trim().max(LIMITS.reasonLength).required().messages({ '*': 'common.required' }),
  }),
);

const SettleRefund = ({ request, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const amount = useFormat().money(request.amount);
  const [status, setStatus] = useState('refunded');
  const [note, setNote] = useState(null);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { note: '' } });
  const settlement = { requestId: request.id, status, attemptId: request.attemptId };

  const handleConfirm = handleSubmit((values) => setNote(values.note));
  const { run: handleApproved } = useAction(async (approval) => {
    setNote(null);
    await settleRefund(data, { ...settlement, note, approval });
    onClose();
  });

  return (
    <>
      <Dialog
        title={t('refunds.settle.title')}
        subtitle={amount}
        onClose={onClose}
        footer={<ActionButton label={t('common.confirm')} onPress={handleConfirm} />}
      >
        <Chips
          label={t('refunds.settle.outcome')}
          options={settlementsFrom(request.status).map((value) => ({
            value,
            label: t(`refunds.settle.as.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
        <FormField
          control={control}
          name="note"
          label={t('refunds.settle.note')}
          hint={t('refunds.settle.noteHint')}
          maxLength={LIMITS.reasonLength}
          onSubmitEditing={handleConfirm}
        />
      </Dialog>
      {note && (
        <Approval
          subject={settlementSubject(settlement)}
          message={t('refunds.settle.approve', { amount, outcome: t(`refunds.settle.as.${status}`) })}
          onApproved={handleApproved}
          onCancel={() => setNote(null)}
        />
      )}
    </>
  );
};

export default SettleRefund;
