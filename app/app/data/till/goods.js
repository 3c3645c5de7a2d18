import { caseCountOf, Decimal, isPriceLabel, Refusal } from '../../../../rules/index.js';
import { checkGoods, emptyCart } from './figures.js';
import { describeLine, findLine, needsAgeCheck, replaceLine, withItem, withQuantity } from './lines.js';

/** The cart's actions on what is being bought. */
export const goodsActions = ({ state, inTurn, show, commit, price, today, newId, promotions }) => {
  const showGoods = (cart, markedId) => {
    const figures = price(cart);
    checkGoods(cart, figures);
    show({ cart, ...figures, markedId });
  };

  const commitGoods = (cart, markedId, action, details) => {
    checkGoods(cart, price(cart));
    return commit((op) => {
      op.audit(action, 'sale', cart.id, details);
      // The next customer must not inherit an emptied cart's discount, approval or declined cards.
      return {
        cart:
          cart.lines.length > 0
            ? cart
            : { ...emptyCart(newId()), ...(cart.exchange && { exchange: cart.exchange }) },
        markedId,
      };
    });
  };

  const remove = async (cart, line) => {
    const rest = { ...cart, lines: cart.lines.filter((each) => each !== line) };
    await commitGoods(rest, null, 'cart.line_removed', describeLine(line));
    return { line, before: cart, cartId: state.getState().cart.id };
  };

  const changeQuantity = async (cart, line, qty) => {
    if (isPriceLabel(line)) throw new Refusal('quantity_fixed', 'A price label has no quantity to change');
    const changed = withQuantity(line, qty);
    const next = replaceLine(cart, changed);
    if (new Decimal(changed.qty).gte(line.qty)) return showGoods(next, line.id);
    return commitGoods(next, line.id, 'cart.quantity_lowered', { ...describeLine(changed), from: line.qty });
  };

  return {
    /** `item` is `{ product, qty?, unitPrice?, stockQty?, packQty?, lot?, expiry?, isAgeChecked? }`. */
    add: (item) =>
      inTurn(({ cart }) => {
        const scanned = withItem({ ...cart, formerTotal: undefined }, item, newId());
        const next = promotions.hold(scanned, scanned.lines.slice(-1));
        const [added, markedId] = [{ ...next, pricedOn: cart.pricedOn ?? today() }, next.lines.at(-1).id];
        if (!needsAgeCheck(cart, item.product)) return showGoods(added, markedId);
        const { name, ageLimit } = item.product;
        if (!item.isAgeChecked) throw new Refusal('age_unchecked', 'Check the customer’s age', { name });
        return commitGoods({ ...added, checkedAge: ageLimit }, markedId, 'cart.age_checked', {
          name,
          ageLimit,
        });
      }),

    mark: (lineId) => state.setState({ markedId: lineId }),

    setQuantity: (lineId, qty) => inTurn(({ cart }) => changeQuantity(cart, findLine(cart, lineId), qty)),

    /** Whole cases step by a case. Stepping down to nothing removes the line, and then answers as `removeLine` does. */
    stepQuantity: (lineId, step) =>
      inTurn(({ cart }) => {
        const line = findLine(cart, lineId);
        const qty = new Decimal(caseCountOf(line) ? line.packQty : 1).times(step).plus(line.qty);
        return qty.gt(0) ? changeQuantity(cart, line, qty) : remove(cart, line);
      }),

    /** Answers what `restoreLine` needs to undo it. */
    removeLine: (lineId) => inTurn(({ cart }) => remove(cart, findLine(cart, lineId))),

    restoreLine: ({ line, before, cartId }) =>
      inTurn(async ({ cart }) => {
        if (cart.lines.some(({ id }) => id === line.id)) return;
        if (cart.id !== cartId) throw new Refusal('line_gone', 'That line belongs to another cart');
        const index = before.lines.indexOf(line);
        const lines = [...cart.lines.slice(0, index), line, ...cart.lines.slice(index)];
        const next = cart.lines.length === 0 ? { ...before, exchange: cart.exchange } : { ...cart, lines };
        await commitGoods(next, line.id, 'cart.line_restored', describeLine(line));
      }),
  };
};
