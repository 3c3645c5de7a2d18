import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import { amountRule } from '../../components/amountRule';
import { useFigureCheck } from '../../modals/useFigureCheck';
import { useAction } from '../../hooks/useAction';
import { usePrinter } from '../../hooks/usePrinter';
import { useSession } from '../../hooks/useData';

const schemaFor = (currency) =>
  Joi.object({
    amount: amountRule(currency),
    reason: Joi.string()
      .trim()
      .max(LIMITS.reasonLength)
      .required()
      .messages({ '*': 'errors.cash_reason_missing' }),
  });

/** `held` is the cash that the drawer should hold. */
const CashMove = ({ kind, held, onSubmit, onCancel }) => {
  const { t } = useTranslation();
  const printer = usePrinter();
  const currency = useSession((session) => session.store.currency);
  const { control, handleSubmit } = useForm({
    resolver: joiResolver(schemaFor(currency)),
    defaultValues: { amount: '', reason: '' },
  });
  const [isMeant, figureCheck] = useFigureCheck();
  const save = useAction(
    handleSubmit(async (move) => {
      const figure = kind === 'out' ? { kind: 'cashOut', expected: held } : { kind: 'drawer' };
      if (!(await isMeant({ ...figure, value: move.amount }))) return;
      await onSubmit({ kind, ...move });
      printer.openDrawer();
    }),
  );

  return (
    <Dialog
      title={t(`cashUp.moves.${kind}`)}
      footer={<ActionButton label={t('common.save')} busy={save.busy} onPress={save.run} />}
      onClose={onCancel}
    >
      <FormField control={control} name="amount" label={t('till.payment.amount')} inputMode="decimal" />
      <FormField
        control={control}
        name="reason"
        label={t('cashUp.reason')}
        hint={t(`cashUp.reasonHints.${kind}`)}
        maxLength={LIMITS.reasonLength}
        onSubmitEditing={() => save.run()}
      />
      {figureCheck}
    </Dialog>
  );
};

export default CashMove;
