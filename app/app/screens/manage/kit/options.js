import { Decimal } from '../../../../../rules/index.js';

/** The `options` of a choice, labelled `<words>.<value>`. Null is `<words>.none`. */
export const optionsOf = (t, words, values) =>
  values.map((value) => ({ value, label: t([words, value ?? 'none'].join('.')) }));

/** Spread into a field that holds a percentage from 0 to 100. */
export const percentage = {
  kind: 'decimal',
  places: 4,
  rule: (rule) =>
    rule.custom((value, { error }) => (new Decimal(value).gt(100) ? error('any.invalid') : value)),
};
