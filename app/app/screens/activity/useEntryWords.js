import { useTranslation } from 'react-i18next';
import { WRITE_OFF_REASONS } from '../../../../rules/index.js';
import { tillCodeOf } from '../../data/ids.js';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { useNameOf } from '../../hooks/useNameOf';
import { refusalText } from '../../components/refusalText';

const SERVER = 'server';
const DECIMAL = /^-?\d+(\.\d+)?$/;

// The details that mean something to a manager, in the order shown. The rest are ids, for machines.
const DETAILS = {
  tillCode: 'text',
  number: 'text',
  saleNumber: 'text',
  noteRef: 'text',
  reference: 'text',
  name: 'text',
  qty: 'qty',
  acceptedQty: 'qty',
  rejectedQty: 'qty',
  pickedQty: 'qty',
  countedQty: 'qty',
  oldPrice: 'price',
  newPrice: 'price',
  total: 'money',
  method: 'tender',
  amount: 'money',
  value: 'discount',
  percent: 'percent',
  expectedCash: 'money',
  countedCash: 'money',
  difference: 'money',
  lineCount: 'qty',
  discrepancies: 'qty',
  paper: 'qty',
  language: 'language',
  reason: 'reason',
  writeOffReason: 'writeOffReason',
  flag: 'flag',
  note: 'text',
  error: 'error',
  authorId: 'user',
  senderId: 'user',
  approverId: 'user',
};

/** An entry's details, with the device that it is about and whoever sent it in its author's place. */
export const detailsOf = ({ action, entityId, userId, senderId, details }) => ({
  ...details,
  tillCode: action.startsWith('device.') ? tillCodeOf(entityId) : undefined,
  senderId: senderId === userId ? undefined : senderId,
});

/** Puts an audit entry into words. Another system may have written it, so no detail is trusted to be well formed. */
export const useEntryWords = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const errorText = useErrorText();

  const spell = {
    text: (value) => value,
    qty: (value) => DECIMAL.test(value) && format.qty(value),
    money: (value) => DECIMAL.test(value) && format.money(value),
    price: (value) => DECIMAL.test(value) && format.price(value),
    percent: (value) => DECIMAL.test(value) && format.percent(value),
    discount: (value, { kind }) => (kind === 'percent' ? spell.percent(value) : spell.money(value)),
    tender: (method) => t(`till.tenders.${method}`, ''),
    // Receiving gives a code and the ERP a cause; anywhere else it is what a person typed.
    reason: (reason, { noteRef, cause }) => {
      if (noteRef) return t(`warehouse.receiving.reasons.${reason}`, '');
      return cause ? refusalText(t, cause) : reason;
    },
    writeOffReason: (reason) => (WRITE_OFF_REASONS.includes(reason) ? t(`moves.reasons.${reason}`) : reason),
    language: (lng) => t('shell.languageName', { lng }),
    // A flag's sentence may have blanks, which its details filled.
    flag: (code, { flagDetails }) => t([`flags.${code}`, 'activity.otherFlag'], { replace: flagDetails }),
    user: nameOf,
    error: (code) => errorText({ code }),
  };

  return {
    what: ({ action }) => t([`audit.${action.replace('.', '_')}`, 'activity.otherAction']),
    who: ({ userId, userName }) => (userId === SERVER ? t('activity.server') : (userName ?? nameOf(userId))),
    facts: (details) =>
      Object.entries(DETAILS)
        .filter(([key]) => ['string', 'number'].includes(typeof details?.[key]))
        .map(([key, kind]) => ({
          key,
          label: t(`activity.details.${key}`),
          value: spell[kind](String(details[key]), details),
        }))
        .filter(({ value }) => value),
  };
};
