import { ACCESS, cardRefundsOf, cartRefundsOf, toMinor, toUtc } from '../../../rules/index.js';
import { flag } from '../../core/audit/record.js';
import { correctedTime } from '../../core/stock/moveStock.js';
import { claimCharge } from './claims.js';
import { findRequest, requestsOfSale } from './requestRows.js';
import { awaitsReplays, predatesRestore } from './restores.js';

const open = async (write, request, { paidMinor, vouched, held, saleNumber, createdAt }) => {
  const { trx, store } = write;
  const earlier = await requestsOfSale(trx, store.id, request.saleId);
  const takenMinor = earlier
    .filter((row) => row.payment_id === request.paymentId && row.status !== 'waived')
    .reduce((total, row) => total + row.amount_minor, 0);
  const askedMinor = toMinor(request.amount, store.currency);
  const dueMinor = Math.max(0, Math.min(askedMinor, paidMinor - takenMinor));
  if (dueMinor < askedMinor) {
    const details = { paymentId: request.paymentId, amount: request.amount };
    await flag(write, { code: 'refund_capped', entityType: 'sale', entityId: request.saleId, details });
  }
  // A standalone terminal tells the server nothing, and its refunds all pass through a manager anyway.
  const unproven = store.cardMode === 'linked' && !vouched;
  const needsManager = held || unproven || (await predatesRestore(write, createdAt));
  const status = needsManager ? 'held' : 'open';

  // A request with nothing left to refund is stored too, so that the till that queued it hears back.
  await trx
    .insertInto('refund_requests')
    .values({
      store_id: store.id,
      id: request.id,
      seq: write.nextSeq(),
      sale_id: request.saleId,
      sale_number: saleNumber,
      payment_id: request.paymentId,
      cause: request.cause,
      amount_minor: dueMinor,
      currency: store.currency,
      status: dueMinor > 0 ? status : 'waived',
      created_at: toUtc(createdAt),
    })
    .execute();
};

const isNew = async (write, { id }) => !(await findRequest(write.trx, write.store.id, id));

/**
 * Opens the card refunds of a stored cancellation or return: each once, and never beyond what its card paid.
 * `at` is its corrected time, and `held` keeps them for a manager.
 * No terminal hears of a request until a cashier sends it with the customer there.
 */
export const openRefundRequest = async (write, { kind, sale, record, at, held }) => {
  for (const request of cardRefundsOf(kind, record)) {
    if (!(await isNew(write, request))) continue;
    const payment = sale.payments.find(
      ({ id, method, status }) => id === request.paymentId && method === 'card' && status === 'approved',
    );
    await open(write, request, {
      paidMinor: toMinor(payment?.amount ?? 0, write.store.currency),
      vouched:
        payment &&
        (await claimCharge(
          write,
          { ...request, amount: payment.amount, terminalRef: payment.terminalRef },
          sale.id,
        )),
      held: held || (await awaitsReplays(write, sale)),
      saleNumber: sale.number,
      createdAt: at,
    });
  }
};

/** Opens the refunds of card payments that no sale will ever hold, each once. */
export const openCartRefunds = async (write, cart, { held, saleNumber, createdAt }) => {
  for (const request of cartRefundsOf(cart)) {
    if (!(await isNew(write, request))) continue;
    await open(write, request, {
      paidMinor: toMinor(request.amount, write.store.currency),
      // No manager approved this request, so it may only refund a charge that belongs to no sale.
      vouched: await claimCharge(write, request, request.id),
      held,
      saleNumber,
      createdAt,
    });
  }
};

export const cartRefund = {
  roles: ACCESS.till,
  apply: (write, item) =>
    openCartRefunds(write, item.payload, {
      held: item.replay,
      createdAt: correctedTime(write, item, item.payload.createdAt),
    }),
};
