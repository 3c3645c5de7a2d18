import { cancelSale, quoteCancellation, quoteReturn, returnGoods } from '../app/app/data/history/takeBack.js';
import { approveAsManager } from './cardShop.js';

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

/** An outbox item as another system would send it: one pen for cash, with only the fields of the contract. */
export const foreignSale = (id, fields) => ({
  id: `item-${id}`,
  entityType: 'sale',
  entityId: id,
  payload: {
    id,
    storeId: 'store-1',
    cashierId: 'cashier',
    createdAt: '2026-07-14T10:00:00Z',
    status: 'paid',
    lines: [{ productId: 'mai-101', qty: '1', unitPrice: '2.00' }],
    total: '2.00',
    payments: [{ id: `pay-${id}`, method: 'cash', amount: '5.00', status: 'approved' }],
    ...fields,
  },
});
