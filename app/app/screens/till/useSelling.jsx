import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';
import { needsWeight } from '../../data/scanning/measure.js';
import { asksPrice, needsAgeCheck } from '../../data/till/lines.js';
import { sameUnknownItem } from '../../data/till/unknownItem.js';
import { scanFeedback } from '../../devices/scanFeedback';
import { useQuestion } from '../../hooks/useQuestion';
import ItemQuestion from './ItemQuestion';

/**
 * `[sell, dialog]`: render the dialog. `sell(hit)` asks what the catalog and the label leave open, then puts the
 * item in the cart. A hit with no product is an unknown `code`. It answers false when the cashier gives up.
 */
export const useSelling = (cart) => {
  const [question, askNow] = useQuestion();
  const [turns] = useState(() => new Mutex());
  const asked = useRef(0);

  // A scan and a tap may each have a question, and neither must replace the other's.
  const ask = (about, hit) => turns.runExclusive(() => askNow({ number: (asked.current += 1), about, hit }));

  const sellUnknown = async (hit) => {
    const item = sameUnknownItem(cart.state.getState().cart, hit.code) ?? (await ask('unknown', hit));
    if (item) await cart.add(item);
    return Boolean(item);
  };

  const sell = async (hit) => {
    if (!hit.product) return sellUnknown(hit);
    const { product, price, stockQty, packQty, lot, expiry } = hit;
    if (hit.expired) scanFeedback('refused');
    if (hit.expired && !(await ask('expiry', hit))) return false;
    const isAgeChecked = product.active && needsAgeCheck(cart.state.getState().cart, product);
    if (isAgeChecked) scanFeedback('refused');
    if (isAgeChecked && !(await ask('age', hit))) return false;
    // A price label says all that the sale needs, and the cart refuses a retired product.
    const mayAsk = product.active && !price;
    const unitPrice = mayAsk && asksPrice(product) ? await ask('price', hit) : price;
    if (unitPrice === null) return false;
    const qty = mayAsk && needsWeight(hit) ? await ask('measure', hit) : hit.qty;
    if (qty === null) return false;
    await cart.add({ product, qty, unitPrice, stockQty, packQty, lot, expiry, isAgeChecked });
    return true;
  };

  return [sell, question && <ItemQuestion key={question.number} {...question} />];
};
