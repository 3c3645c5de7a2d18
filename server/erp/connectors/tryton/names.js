import { Decimal, toPlain } from '../../../../rules/index.js';
import { refused } from '../../errors.js';

export const idOf = (kind, trytonId) => `${kind}-${trytonId}`;

/** Tryton's id behind one of ours, or null where that came from elsewhere. */
export const findTrytonId = (kind, id) => Number(new RegExp(`^${kind}-(\\d+)$`).exec(id)?.[1]) || null;

export const trytonId = (kind, id) => {
  const found = findTrytonId(kind, id);
  if (!found) throw refused(`Tryton has no ${kind} "${id}".`, { code: 'missing', name: String(id) });
  return found;
};

/** What a posting's records carry in Tryton's reference field, and are found by. */
export const tagOf = ({ store, reference }) => `POS:${store.id}:${reference}`;

export const isTagged = ({ reference }) => /POS:warehouse-\d+:/.test(reference ?? '');

/** Tryton's quantities are binary floats, whose noise lies far below a thousandth. */
export const toQuantity = (float) => toPlain(new Decimal(float).round(3));
export const toFloat = (quantity) => new Decimal(quantity).toNumber();

export const PRICE_PLACES = 4;

export const WITH_INACTIVE = { active_test: false };
