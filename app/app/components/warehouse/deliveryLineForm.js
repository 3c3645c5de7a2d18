import Joi from 'joi';
import { Decimal, deliveryLineFault, parseTyped, toPlain } from '../../../../rules/index.js';

const INVALID = 'errors.quantity_invalid';

const quantity = Joi.string()
  .empty('')
  .default('0')
  .custom((text, helpers) => parseTyped(text) ?? helpers.message({ custom: INVALID }));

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
  return fault?.field === field ? helpers.message({ custom: `errors.${fault.code}` }) : value;
};

export const deliveryLineSchema = Joi.object({
  scannedQty: quantity,
  acceptedQty: quantity.custom(obeysLineRules('acceptedQty')),
  rejectedQty: quantity,
  reason: Joi.any().custom(obeysLineRules('reason')),
  photo: Joi.any(),
});

/** What is left to accept of the typed total, or null while the figures make no sense. */
export const restToAccept = ({ scannedQty, rejectedQty }) => {
  const figures = figuresOf({ scannedQty, rejectedQty });
  const rest = figures && new Decimal(figures.scannedQty).minus(figures.rejectedQty);
  return rest?.gte(0) ? toPlain(rest) : null;
};
