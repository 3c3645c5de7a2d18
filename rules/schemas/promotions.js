import { Type } from '@sinclair/typebox';
import { LIMITS } from '../limits.js';
import { PROMOTION_TERMS } from '../money/index.js';
import { Day, Id, maybe, Name, oneOf, Unsigned } from './common.js';

const name = Type.String({
  maxLength: LIMITS.promotionNameLength,
  pattern: '^(?=\\s*\\S)[^\\u0000]*$',
  description: `a text of ${LIMITS.promotionNameLength} characters at most, and not blank`,
});

const listOf = (item) => maybe(Type.Array(item, { minItems: 1, maxItems: LIMITS.productsPerPromotion }));

const GroupSize = maybe(Type.Integer({ minimum: 2, maximum: 1000 }));

export const Promotion = Type.Object({
  name,
  kind: oneOf(Object.keys(PROMOTION_TERMS)),
  percent: maybe(Unsigned),
  price: maybe(Unsigned),
  minQty: maybe(Unsigned),
  nth: GroupSize,
  qty: GroupSize,
  productIds: listOf(Id),
  categories: listOf(Name),
  from: maybe(Day),
  until: maybe(Day),
});

export const MarkdownKey = Type.Object({ name, percent: Unsigned });
