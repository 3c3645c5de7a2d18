import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Decimal, LIMITS, parseTyped, paysOnce, readMealVoucher, tenderOf } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { amountRule } from '../../components/amountRule';
import { salePaidByVoucher } from '../../data/till/vouchers.js';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import Confirm from '../Confirm';

const REFERENCE = Joi.string().trim().max(LIMITS.codeLength);

const schemaFor = (method, currency) =>
  Joi.object({
    reference: tenderOf(method).needsReference
      ? REFERENCE.required().messages({ '*': `errors.${method}_reference_missing` })
      : REFERENCE.empty(''),
    amount: amountRule(currency),
  });

/** Asks for a tender's reference and value. `scanned` is a reference that was read already. */
const ReferenceEntry = ({ method, scanned = '', initial, remaining, onSubmit, onCancel }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useData();
  const [spent, setSpent] = useState(null);
  const currency = useSession((session) => session.store.currency);
  const { control, handleSubmit, setValue } = useForm({
    resolver: joiResolver(schemaFor(method, currency)),
    defaultValues: { reference: scanned, amount: format.typed(initial) },
  });
  const excess = new Decimal(parseTyped(useWatch({ control, name: 'amount' })) ?? 0).minus(remaining);
  const check = useAction(async ({ amount, reference }) => {
    const sale = paysOnce(method) && reference && (await salePaidByVoucher(data, reference));
    return sale ? setSpent({ amount, reference, sale }) : onSubmit(amount, reference);
  });
  const submit = handleSubmit((values) => check.run(values));
  const isMealVoucher = method === 'mealVoucher';

  const handleScan = (text) => {
    setValue('reference', text, { shouldValidate: true });
    const paper = isMealVoucher && readMealVoucher(text);
    if (paper) setValue('amount', format.typed(paper.amount), { shouldValidate: true });
  };

  return (
    <Dialog
      title={t(`till.${method}.title`)}
      subtitle={isMealVoucher && t('tenders.mealVoucherRoom', { amount: format.money(remaining) })}
      footer={<ActionButton label={t(`till.${method}.take`)} busy={check.busy} onPress={submit} />}
      onScan={handleScan}
      onClose={check.busy ? undefined : onCancel}
    >
      <FormField
        control={control}
        name="reference"
        label={t(`till.${method}.reference`)}
        hint={t(`till.${method}.hint`)}
        maxLength={LIMITS.codeLength}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="amount"
        label={t(`till.${method}.value`)}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      {tenderOf(method).losesExcess && excess.gt(0) && (
        <Notice tone="warn" message={t(`till.${method}.excess`, { amount: format.money(excess) })} />
      )}
      {spent && (
        <Confirm
          danger
          title={t('vouchers.spent.title')}
          message={t('vouchers.spent.message', {
            reference: spent.reference,
            number: spent.sale.number ?? spent.sale.id,
            when: format.dateTime(spent.sale.createdAt),
          })}
          confirmLabel={t('vouchers.spent.take')}
          onConfirm={() => onSubmit(spent.amount, spent.reference)}
          onCancel={() => setSpent(null)}
        />
      )}
    </Dialog>
  );
};

export default ReferenceEntry;
