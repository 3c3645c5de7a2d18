import {
  cancelSale,
  quoteCancellation,
  quoteReturn,
  returnGoods,
} from '../app/app/data/refunds/cancelOrReturn.js';
import { approveAsManager } from './cardShop.js';
import { bareSale, toItem } from './sales.js';

/** Cancels a sale as the screen does: a quote, the manager's PIN, then the operation. */
export const cancelWithPin = async (data, saleId, reason = 'Rung up wrongly') => {
  const { subject } = await quoteCancellation(data, { saleId });
  return cancelSale(data, { saleId, reason, approval: await approveAsManager(data, subject) });
};

export const oneUnit = (saleLine = 0, restock = true) => [{ saleLine, qty: '1', restock }];

export const returnWithPin = async (data, saleId, lines = oneUnit()) => {
  const { subject } = await quoteReturn(data, { saleId, lines });
  return returnGoods(data, {
    saleId,
    lines,
    reason: 'Faulty',
    approval: await approveAsManager(data, subject),
  });
};

/** The outbox item of a `bareSale` with this id, on 14 July 2026, paid with a note of 5.00. */
export const foreignSale = (id, fields) =>
  toItem(
    'sale',
    bareSale({
      id,
      createdAt: '2026-07-14T10:00:00Z',
      payments: [{ id: `pay-${id}`, method: 'cash', amount: '5.00', status: 'approved' }],
      ...fields,
    }),
  );
