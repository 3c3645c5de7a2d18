import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import {
  compactId,
  isFrenchVatNumber,
  isSiren,
  isVatNumberOf,
  LIMITS,
  POSTCODE,
} from '../../../../../rules/index.js';

const text = Joi.string().trim().required();

const identifier = (isRight) =>
  Joi.string()
    .trim()
    .custom((value, helpers) =>
      isRight(compactId(value), helpers.state.ancestors[0]) ? value : helpers.error('any.invalid'),
    );

// A wrong SIREN has an error of its own.
const isOwnVatNumber = (value, { siren }) =>
  isFrenchVatNumber(value) && (!isSiren(compactId(siren)) || isVatNumberOf(value, compactId(siren)));

const CODE = { autoCorrect: false, maxLength: LIMITS.codeLength };

/** Each field's `rule`, and the props of its input. */
const FIELDS = {
  name: { rule: text, autoCapitalize: 'words', autoCorrect: false },
  street: { rule: text },
  postcode: { rule: identifier((value) => POSTCODE.test(value)).required(), inputMode: 'numeric', ...CODE },
  city: { rule: text, autoCapitalize: 'words' },
  siren: { rule: identifier(isSiren).required(), inputMode: 'numeric', ...CODE },
  vatNumber: { rule: identifier(isOwnVatNumber).allow(''), autoCapitalize: 'characters', ...CODE },
};

const mapFields = (toValue) =>
  Object.fromEntries(Object.entries(FIELDS).map(([name, field]) => [name, toValue(field, name)]));

export const BUYER_FORM = {
  resolver: joiResolver(
    Joi.object(mapFields(({ rule }, name) => rule.messages({ '*': `invoices.wrong.${name}` }))),
  ),
  defaultValues: mapFields(() => ''),
};

// The details are a customer's, so the browser must not offer them to the next one.
export const BUYER_INPUTS = Object.values(
  mapFields(({ rule: _rule, ...input }, name) => ({
    name,
    autoComplete: 'off',
    maxLength: LIMITS.nameLength,
    ...input,
  })),
);
