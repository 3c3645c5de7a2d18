import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../rules/index.js';
import { amountRule } from '../../components/amountRule';
import Chips from '../../components/Chips';
import FormField from '../../components/FormField';
import { useData, useSession } from '../../hooks/useData';
import Confirm from '../../modals/Confirm';

const schemaFor = (currency) =>
  Joi.object({
    amount: amountRule(currency),
    reason: Joi.string().trim().max(LIMITS.reasonLength).messages({ '*': 'common.required' }),
  });

/** A manager's own entry on a balance, for what no till saw: a cheque that bounced, or a debt from before. */
const Adjustment = ({ url, onSaved, onCancel }) => {
  const { t } = useTranslation();
  const data = useData();
  const currency = useSession((session) => session.store.currency);
  // One id for every try, so that a lost answer books nothing twice.
  const [id] = useState(data.newId);
  const [sign, setSign] = useState('-');
  const { control, handleSubmit } = useForm({
    resolver: joiResolver(schemaFor(currency)),
    defaultValues: { amount: '', reason: '' },
  });
  const save = handleSubmit(async ({ amount, reason }) => {
    await data.api({
      method: 'POST',
      url: `${url}/adjustments`,
      data: { id, amount: sign + amount, reason },
    });
    await onSaved();
  });

  return (
    <Confirm
      title={t('adjustment.title')}
      message={t('adjustment.message')}
      onConfirm={save}
      onCancel={onCancel}
    >
      <Chips
        label={t('adjustment.way')}
        options={[
          { value: '-', label: t('adjustment.debit') },
          { value: '', label: t('adjustment.credit') },
        ]}
        value={sign}
        onChange={setSign}
      />
      <FormField control={control} name="amount" label={t('till.payment.amount')} inputMode="decimal" />
      <FormField
        control={control}
        name="reason"
        label={t('history.reason')}
        maxLength={LIMITS.reasonLength}
      />
    </Confirm>
  );
};

export default Adjustment;
