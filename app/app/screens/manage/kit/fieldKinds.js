import Joi from 'joi';
import { LIMITS, parseTyped } from '../../../../../rules/index.js';

/**
 * @typedef {object} Field One input of a `RecordForm`. Its label is `<words>.fields.<name>`; `<words>.hints.<name>` and
 * `<words>.wrong.<name>`, what to say of a bad value, are used where they exist.
 * @property {string} name
 * @property {string} [kind] A key of `KINDS`; `text` by default
 * @property {boolean} [required] Otherwise, what is left empty is saved as null
 * @property {(values: object) => boolean} [shown] By the form's values as typed. A hidden field is not saved
 * @property {(rule: object) => object} [rule] Narrows the kind's joi rule
 * @property {(stored: *) => *} [from] Turns the stored value into one of its kind
 * @property {string} [words] Where its own words lie, if not with the form's
 * @property {string} [section] Starts a section, headed `<words>.sections.<section>`
 * @property {boolean} [readOnly]
 * @property {number} [places] Of a `decimal`; 2 by default
 * @property {{ value: *, label: string }[]} [options] Of a `choice`, or of `choices`
 * @property {Field[]} [fields] Of each of the `rows`. Their button is `<words>.add.<name>`
 * @property {Function} [Input] Replaces the kind's input, as a `custom` field must. It gets `{ label, value, onChange }`
 * @property {(value: *) => string} [spell] The text of a `custom` field
 * @property {object} [input] More props for a text input
 */

const orNull = (rule, { required }) => (required ? rule.required() : rule.empty('').default(null));

const atLeastOne = (rule, { required }) => (required ? rule.min(1) : rule);

const labelOf = ({ options }, value) => options.find((option) => option.value === value)?.label ?? value;

const asTyped = (value, field, words) => (value == null ? '' : words.typed(String(value)));

/** For each kind: what the form holds for a stored value, the rule that turns it back, and its text to read. */
const KINDS = {
  text: {
    toForm: (value) => value ?? '',
    rule: (field) => orNull(Joi.string().trim().max(LIMITS.nameLength), field),
  },
  secret: {
    toForm: () => '',
    rule: (field) => orNull(Joi.string().max(LIMITS.nameLength), field),
    spell: () => '',
  },
  // Typed with a comma or a point, and saved as a decimal string.
  decimal: {
    toForm: asTyped,
    rule: ({ places = 2, ...field }) =>
      orNull(
        Joi.string().custom((text, { error }) => parseTyped(text, places) ?? error('number.base')),
        field,
      ),
    spell: asTyped,
  },
  whole: { toForm: asTyped, rule: (field) => orNull(Joi.number().integer().min(0), field) },
  day: {
    toForm: (value) => value ?? '',
    rule: (field) => orNull(Joi.string(), field),
    spell: (value, field, words) => value && words.date(value),
  },
  // One text a line, saved as an array.
  lines: {
    toForm: (value) => (value ?? []).join('\n'),
    rule: ({ required }) =>
      Joi.any().custom((text, { error }) => {
        const lines = [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);
        return required && lines.length === 0 ? error('any.required') : lines;
      }),
    spell: (value) => (value ?? []).join(', '),
  },
  switch: {
    toForm: Boolean,
    rule: () => Joi.boolean(),
    spell: (value, field, { t }) => t(value ? 'manage.yes' : 'manage.no'),
  },
  choice: {
    toForm: (value) => value ?? null,
    rule: ({ required }) => (required ? Joi.any().empty(null).required() : Joi.any()),
    spell: (value, field) => labelOf(field, value ?? null),
  },
  choices: {
    toForm: (value) => value ?? [],
    rule: (field) => atLeastOne(Joi.array(), field),
    spell: (value, field) => (value ?? []).map((each) => labelOf(field, each)).join(', '),
  },
  rows: {
    toForm: (rows, { fields }, words) => (rows ?? []).map((row) => toForm(fields, row, words)),
    rule: (field, values) => atLeastOne(Joi.array().items(schemaOf(field.fields, values)), field),
    spell: (rows, { fields }, words) =>
      (rows ?? [])
        .map((row) => fields.map((field) => spell(field, row[field.name], words)).filter(Boolean))
        .map((parts) => parts.join(' · '))
        .join('\n'),
  },
  custom: {
    toForm: (value) => value ?? null,
    rule: ({ required }) => (required ? Joi.any().empty(null).required() : Joi.any()),
    spell: (value, field) => field.spell?.(value),
  },
};

const kindOf = ({ kind = 'text' }) => KINDS[kind];

const valueOf = ({ from }, stored) => (from ? from(stored) : stored);

export const shownAmong = (fields, values) => fields.filter(({ shown }) => shown?.(values) ?? true);

export const toForm = (fields, record, words) =>
  Object.fromEntries(
    fields.map((field) => [
      field.name,
      kindOf(field).toForm(valueOf(field, record[field.name]), field, words),
    ]),
  );

export const spell = (field, value, words) => {
  const { spell: toText = (same) => same } = kindOf(field);
  return String(toText(valueOf(field, value), field, words) ?? '');
};

const MESSAGES = {
  '*': 'common.invalid',
  'any.required': 'common.required',
  'string.empty': 'common.required',
  'array.min': 'common.required',
  'number.base': 'common.enterNumber',
};

/** The joi schema of the fields that can be typed in while the form holds `values`. */
export const schemaOf = (fields, values) =>
  Joi.object(
    Object.fromEntries(
      shownAmong(fields, values)
        .filter(({ readOnly }) => !readOnly)
        .map(({ rule = (same) => same, ...field }) => [field.name, rule(kindOf(field).rule(field, values))]),
    ),
  ).prefs({ messages: MESSAGES, stripUnknown: true });
