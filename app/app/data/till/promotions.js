// A cart keeps a copy of each promotion that covered its goods while it was open. So one that ends or is changed
// meanwhile takes nothing away, and a restart or a sync in the middle of a payment moves no total.
import {
  businessDay,
  DAY_MS,
  isShopWide,
  Refusal,
  runsOn,
  takesDiscounts,
  takesPromotions,
} from '../../../../rules/index.js';
import { readPromotions } from '../promotions/promotions.js';
import { checkGoods } from './figures.js';
import { findLine, replaceLine } from './lines.js';

const markdownOf = ({ id, revision, name, percent }) => ({
  kind: 'markdown',
  value: percent,
  id,
  revision,
  name,
});

const coverageOf = (lines) => {
  const goods = lines.filter(takesPromotions);
  const [ids, categories] = ['productId', 'category'].map(
    (field) => new Set(goods.map((line) => line[field])),
  );
  const [hasProduct, hasCategory] = [(id) => ids.has(id), (name) => categories.has(name)];
  return (promotion) =>
    promotion.productIds?.some(hasProduct) ||
    promotion.categories?.some(hasCategory) ||
    (isShopWide(promotion) && goods.length > 0);
};

/** What a till knows of its store's promotions and markdown keys, kept in memory so that a scan reads nothing. */
export const openPromotions = (data, { store }) => {
  let known = { promotions: [], markdownKeys: [] };
  const now = () => new Date(data.clock.now()).toISOString();

  /** The cart with the promotions that cover `lines`, some of its own. Its first line starts its clock. */
  const hold = (cart, lines) => {
    const startedAt = cart.startedAt ?? now();
    const [day, covers, held] = [businessDay(store(), startedAt), coverageOf(lines), cart.promotions ?? []];
    const isHeld = ({ id, revision }) => held.some((each) => each.id === id && each.revision === revision);
    const added = known.promotions.filter((each) => covers(each) && runsOn(each, day) && !isHeld(each));
    if (added.length === 0 && cart.startedAt) return cart;
    return { ...cart, startedAt, promotions: [...held, ...added] };
  };

  const markdownKey = (id) => known.markdownKeys.find((key) => key.id === id);

  const withTodaysKey = (line) => {
    if (line.discount?.kind !== 'markdown') return line;
    const key = markdownKey(line.discount.id);
    return { ...line, discount: key ? markdownOf(key) : null };
  };

  return {
    hold,
    markdownKey,
    markdownKeys: () => known.markdownKeys,
    // A cart may have begun yesterday.
    load: async () => {
      known = await readPromotions(data.db, store().id, businessDay(store(), data.clock.now() - DAY_MS));
    },
    /** The cart as if it began now. */
    beginAgain: (cart) =>
      hold({ ...cart, lines: cart.lines.map(withTodaysKey), startedAt: null, promotions: [] }, cart.lines),
  };
};

/** The cart's actions on markdown keys. A key takes the place of the line's discount, and needs no PIN. */
export const markdownActions = ({ inTurn, commit, price, promotions }) => ({
  markdownKeys: promotions.markdownKeys,

  markDown: (lineId, keyId) =>
    inTurn(async ({ cart }) => {
      const [line, key] = [findLine(cart, lineId), promotions.markdownKey(keyId)];
      if (!key || !takesDiscounts(line)) throw new Refusal('markdown_gone', 'That markdown is not available');
      const next = replaceLine(cart, { ...line, discount: markdownOf(key) });
      checkGoods(next, price(next));
      await commit((op) => {
        op.audit('cart.marked_down', 'sale', cart.id, {
          name: line.name,
          reason: key.name,
          percent: key.percent,
        });
        return { cart: next };
      });
    }),
});
