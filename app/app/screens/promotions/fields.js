import { LIMITS } from '../../../../rules/index.js';
import { foldWords } from '../../data/catalog/index.js';

const folded = (text) => foldWords(text).join(' ');

/** Whether a name holds what was typed in a search field, whatever the accents and capitals. */
export const holdsText = (name, typed) => folded(name).includes(folded(typed));

export const NAME = { name: 'name', required: true, rule: (rule) => rule.max(LIMITS.promotionNameLength) };

export const PERCENT = {
  name: 'percent',
  kind: 'decimal',
  required: true,
  rule: (rule) =>
    rule.custom((text, { error }) => (Number(text) > 0 && Number(text) <= 100 ? text : error('any.invalid'))),
};
