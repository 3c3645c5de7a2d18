import { parseTyped, Refusal, toMilli } from '../../../../rules/index.js';

/** A quantity of zero or more, in thousandths. Anything else is refused before it reaches a draft. */
export const checkedMilli = (qty) => {
  const parsed = parseTyped(String(qty));
  if (parsed === null) throw new Refusal('quantity_invalid');
  return toMilli(parsed);
};
