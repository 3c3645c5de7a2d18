import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS, Refusal } from '../../../rules/index.js';
import ActionButton from '../components/ActionButton';
import Chips from '../components/Chips';
import Dialog from '../components/Dialog';
import FormField from '../components/FormField';
import { toast } from '../components/toast';
import { useSession } from '../hooks/useData';
import { useErrorText } from '../hooks/useErrorText';
import { useFormat } from '../hooks/useFormat';
import Approval from './Approval';
import HandBack from './receipt/HandBack';
import Receipt from './receipt/Receipt';

const resolver = joiResolver(
  Joi.object({
    reason: Joi.string()
      .trim()
      .max(LIMITS.reasonLength)
      .messages({ 'string.empty': 'errors.refund_reason_missing' }),
  }),
);

const USUAL_REASONS = {
  cancellation: ['mistake', 'changedMind', 'wrongTender'],
  return: ['faulty', 'wrongItem', 'changedMind'],
};

/**
 * A quoted cancellation or return, from its reason through the manager's PIN to its slip.
 * `onBook({ reason, approval, toStoreCredit })` gives the record, and `onClose(booked)` says whether there is one.
 * An `exchange` has no record yet: its `onBook` leads on to the till.
 */
const CancelOrReturn = ({ kind, quote: { figures, asCredit, subject }, onBook, onClose, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { control, handleSubmit, setValue } = useForm({ resolver, defaultValues: { reason: '' } });
  const typed = useWatch({ control, name: 'reason' });
  const [reason, setReason] = useState(null);
  const [record, setRecord] = useState(null);
  const [toStoreCredit, setToStoreCredit] = useState(false);
  const givesCredit = useSession(({ store }) => store.tenders?.includes('storeCredit'));
  const mayChoose =
    kind === 'return' && givesCredit && asCredit && asCredit.some(({ insteadOf }) => insteadOf);

  const handleReason = handleSubmit((values) => setReason(values.reason));

  const handleApproved = async (approval) => {
    try {
      setRecord(await onBook({ reason, approval, toStoreCredit }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The sale changed under the quote, so no PIN can make it pass.
      toast(errorText(error), { tone: 'bad' });
      onClose(false);
    }
  };

  if (record) return <Receipt kind={kind} record={record} onDone={() => onClose(true)} />;
  if (reason) {
    const terms = { number: figures.saleNumber ?? '', amount: format.money(figures.total), reason };
    return (
      <Approval
        subject={subject}
        message={t(`history.${kind}.approve`, terms)}
        onApproved={handleApproved}
        onCancel={() => setReason(null)}
      />
    );
  }

  const reasons = (USUAL_REASONS[kind] ?? USUAL_REASONS.return).map((key) => t(`history.reasons.${key}`));
  return (
    <Dialog
      title={t(`history.${kind}.confirm`)}
      subtitle={figures.saleNumber}
      onClose={() => onClose(false)}
      footer={<ActionButton label={t('history.askManager')} icon="lock" onPress={handleReason} />}
    >
      {mayChoose && (
        <Chips
          label={t('balances.refundTo')}
          options={[
            { value: false, label: t('balances.toTenders') },
            { value: true, label: t('balances.toStoreCredit') },
          ]}
          value={toStoreCredit}
          onChange={setToStoreCredit}
        />
      )}
      {kind !== 'exchange' && <HandBack refunds={toStoreCredit ? asCredit : figures.refunds} />}
      {children}
      <FormField
        control={control}
        name="reason"
        label={t('history.reason')}
        maxLength={LIMITS.reasonLength}
        enterKeyHint="next"
        onSubmitEditing={() => handleReason()}
      />
      <Chips
        label={t('history.usualReasons')}
        options={reasons.map((label) => ({ value: label, label }))}
        value={typed}
        onChange={(chosen) => setValue('reason', chosen, { shouldValidate: true })}
      />
    </Dialog>
  );
};

export default CancelOrReturn;
