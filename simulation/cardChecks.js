import { cents } from './model.js';
import { STORE_ID } from './till.js';

/**
 * Each charge that the bank saw either paid its sale or has a refund of its own, and never both. Only where a restore
 * has wiped out the terminal's answer may the manager be asked to look it up instead.
 */
async function* checkCharges({ bank, server }, { paidIds, refundRequests }) {
  const flags = await server.db
    .selectFrom('flags')
    .select('details')
    .where('code', '=', 'card_slip_unchecked')
    .execute();
  const toLookUp = new Set(flags.map(({ details }) => JSON.parse(details).paymentId));
  const givenUp = new Map(
    refundRequests.filter(({ cause }) => cause === 'cart').map((row) => [row.payment_id, row.amount_minor]),
  );
  for (const { id, cents: amount } of bank.moves.filter(({ isCredit }) => !isCredit)) {
    if (paidIds.has(id) && givenUp.has(id)) yield `card: ${id} paid a sale and is refunded too`;
    if (!paidIds.has(id) && givenUp.get(id) !== amount && !toLookUp.has(id))
      yield `card: ${id} paid no sale, and is not refunded`;
  }
}

/** The reported card takings are what the bank charged for sales, less what was asked back of each charge, once. */
async function* checkTakings({ bank, server }, { paidIds, records }) {
  const kept = new Map(bank.moves.filter(({ id }) => paidIds.has(id)).map((move) => [move.id, move.cents]));
  for (const { paymentId, method, amount } of records.flatMap(({ refunds }) => refunds ?? [])) {
    // What an exchange spends of a charge is not asked back of the card.
    if (method === 'card' && kept.has(paymentId))
      kept.set(paymentId, Math.max(0, kept.get(paymentId) - cents(amount)));
  }
  const expected = [...kept.values()].reduce((sum, amount) => sum + amount, 0);
  const { totals } = (await (await server.signIn('manager')).get(`/stores/${STORE_ID}/totals`)).data;
  const reported = totals.reduce((sum, { card }) => sum + cents(card), 0);
  if (reported !== expected) yield `card: the takings are reported as ${reported}, not ${expected}`;
}

/** What must hold between the bank and the shop's books, as sentences about what does not. */
export async function* checkBank(world, { ledger, refundRequests }) {
  const records = ledger.map(({ record }) => JSON.parse(record));
  const payments = records.flatMap((record) => record.payments ?? []);
  const paidIds = new Set(payments.filter(({ status }) => status === 'approved').map(({ id }) => id));
  yield* checkCharges(world, { paidIds, refundRequests });
  yield* checkTakings(world, { paidIds, records });
}
