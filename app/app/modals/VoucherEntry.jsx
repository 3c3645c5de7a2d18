import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Decimal, LIMITS, parseTyped } from '../../../rules/index.js';
import ActionButton from '../components/ActionButton';
import Dialog from '../components/Dialog';
import FormField from '../components/FormField';
import Notice from '../components/Notice';
import { amountRule } from '../components/till/amountRule';
import { useFormat } from '../hooks/useFormat';
import { useSession } from '../hooks/useSession';

const schemaFor = (currency) =>
  Joi.object({
    reference: Joi.string()
      .trim()
      .max(LIMITS.codeLength)
      .required()
      .messages({ '*': 'errors.voucher_reference_missing' }),
    amount: amountRule(currency),
  });

const VoucherEntry = ({ initial, remaining, onSubmit, onCancel }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useSession((session) => session.store.currency);
  const { control, handleSubmit, setValue } = useForm({
    resolver: joiResolver(schemaFor(currency)),
    defaultValues: { reference: '', amount: format.typed(initial) },
  });
  const excess = new Decimal(parseTyped(useWatch({ control, name: 'amount' })) ?? 0).minus(remaining);
  const submit = handleSubmit(({ amount, reference }) => onSubmit(amount, reference));

  return (
    <Dialog
      title={t('till.voucher.title')}
      footer={<ActionButton label={t('till.voucher.take')} onPress={submit} />}
      onScan={(text) => setValue('reference', text, { shouldValidate: true })}
      onClose={onCancel}
    >
      <FormField
        control={control}
        name="reference"
        label={t('till.voucher.reference')}
        hint={t('till.voucher.hint')}
        maxLength={LIMITS.codeLength}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="amount"
        label={t('till.voucher.value')}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      {excess.gt(0) && (
        <Notice tone="warn" message={t('till.voucher.excess', { amount: format.money(excess) })} />
      )}
    </Dialog>
  );
};

export default VoucherEntry;
