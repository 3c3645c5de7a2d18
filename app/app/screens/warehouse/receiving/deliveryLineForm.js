import Joi from 'joi';
import { Decimal, deliveryLineFault, isZero, parseTyped, toPlain } from '../../../../../rules/index.js';
import { splitsPiece } from '../../../data/warehouse/quantities.js';

const refuse = (helpers, code) => helpers.message({ custom: `errors.${code}` });

const quantity = Joi.string()
  .empty('')
  .default('0')
  .custom((text, helpers) => {
    const qty = parseTyped(text);
    if (qty === null) return refuse(helpers, 'quantity_invalid');
    return splitsPiece(qty, helpers.prefs.context) ? refuse(helpers, 'quantity_not_whole') : qty;
  });

const figuresOf = ({ scannedQty, acceptedQty, rejectedQty, reason }) => {
  const parsed = [scannedQty, acceptedQty, rejectedQty].map((text) => parseTyped(text || '0'));
  return parsed.includes(null)
    ? null
    : { scannedQty: parsed[0], acceptedQty: parsed[1], rejectedQty: parsed[2], reason };
};

// Shows the shared rule's fault beside the field that it names.
const obeysLineRules = (field) => (value, helpers) => {
  const figures = figuresOf(helpers.state.ancestors[0]);
  const fault = figures && deliveryLineFault(figures);
  return fault?.field === field ? refuse(helpers, fault.code) : value;
};

const hasRejection = (reason, helpers) => {
  const figures = figuresOf(helpers.state.ancestors[0]);
  return reason && figures && isZero(figures.rejectedQty)
    ? refuse(helpers, 'reason_needs_rejection')
    : reason;
};

/** Its context is the line's `{ unit, askedQty }`. */
export const deliveryLineSchema = Joi.object({
  scannedQty: quantity,
  acceptedQty: quantity.custom(obeysLineRules('acceptedQty')),
  rejectedQty: quantity,
  reason: Joi.any().custom(obeysLineRules('reason')).custom(hasRejection),
  photo: Joi.any(),
  lots: Joi.any(),
});

/** What is left of the typed total after a typed part of it, or null while the figures make no sense. */
export const restOf = (total, part) => {
  const figures = figuresOf({ scannedQty: total, rejectedQty: part });
  const rest = figures && new Decimal(figures.scannedQty).minus(figures.rejectedQty);
  return rest?.gte(0) ? toPlain(rest) : null;
};
