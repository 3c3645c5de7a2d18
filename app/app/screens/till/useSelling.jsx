import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';
import { needsWeight } from '../../data/scanning/measure.js';
import { hasPrice } from '../../data/till/lines.js';
import { scanFeedback } from '../../devices/scanFeedback';
import ItemQuestion from './ItemQuestion';

/**
 * `[sell, dialog]`: render the dialog. `sell(hit)` asks what the catalog and the label leave open, then puts the
 * item in the cart. It answers false when the cashier gives up.
 */
export const useSelling = (cart) => {
  const [question, setQuestion] = useState(null);
  const [turns] = useState(() => new Mutex());
  const asked = useRef(0);

  // A scan and a tap may each have a question, and neither must replace the other's.
  const ask = (about, hit) =>
    turns.runExclusive(async () => {
      const number = (asked.current += 1);
      const answer = await new Promise((onAnswer) => setQuestion({ number, about, hit, onAnswer }));
      setQuestion(null);
      return answer;
    });

  const sell = async (hit) => {
    const { product, price, stockQty, lot, expiry } = hit;
    if (hit.expired) scanFeedback('refused');
    if (hit.expired && !(await ask('expiry', hit))) return false;
    // A price label says all that the sale needs, and the cart refuses a retired product.
    const mayAsk = product.active && !price;
    const unitPrice = mayAsk && !hasPrice(product) ? await ask('price', hit) : price;
    if (unitPrice === null) return false;
    const qty = mayAsk && needsWeight(hit) ? await ask('weight', hit) : hit.qty;
    if (qty === null) return false;
    await cart.add({ product, qty, unitPrice, stockQty, lot, expiry });
    return true;
  };

  return [sell, question && <ItemQuestion key={question.number} {...question} />];
};
