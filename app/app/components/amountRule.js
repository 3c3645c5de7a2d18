import Joi from 'joi';
import { Decimal, minorPlaces, parseTyped } from '../../../rules/index.js';

/** A form field for an amount, typed with a comma or a point. The form gets it as a decimal string. */
export const amountRule = (currency, { allowZero = false } = {}) =>
  Joi.string()
    .required()
    .custom((text, { error }) => {
      const amount = parseTyped(text, minorPlaces(currency));
      return amount && (allowZero || new Decimal(amount).gt(0)) ? amount : error('any.invalid');
    })
    .messages({ '*': 'till.enterAmount' });
