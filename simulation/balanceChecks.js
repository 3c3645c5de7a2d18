import { readBalance } from '../app/app/data/customers/balances.js';
import { cents } from './model.js';
import { CUSTOMER } from './steps/balances.js';

const BALANCE_TENDERS = ['account', 'giftCard', 'storeCredit'];

const total = (values) => values.reduce((sum, value) => sum + value, 0);

/** What went back to the balance that paid `minor` of a sale. It is refunded first, so all goes there that can. */
const refundedOf = ({ model, exchanges }, records, saleId, minor) => {
  const takeBacks = [...model.takeBacks].filter(([, takeBack]) => takeBack.saleId === saleId);
  const tills = new Set(takeBacks.map(([, { till }]) => till));
  if (tills.size < 2 && !takeBacks.some(([id]) => exchanges.has(id)))
    return Math.min(minor, total(takeBacks.map(([, takeBack]) => takeBack.total)));
  // What each of two tills knew of the other is the network's choice, and an exchange spends its refund. The slips tell.
  const refunds = takeBacks.flatMap(([id]) => records.get(id)?.refunds ?? []);
  return total(
    refunds.filter(({ method }) => BALANCE_TENDERS.includes(method)).map(({ amount }) => cents(amount)),
  );
};

/** The records say which carts were finished and which card was issued. The figures are the model's. */
const expectedBalances = (world, records) => {
  const { model } = world;
  const expected = new Map();
  const add = (id, minor) => expected.set(id, (expected.get(id) ?? 0) + minor);
  for (const [cartId, { kind, balanceId, minor }] of model.balanceMoves) {
    const record = records.get(cartId);
    const card = record?.lines.find((line) => line.kind === 'giftCard');
    if (kind === 'issue' && card) add(card.balanceId, minor);
    if (kind === 'settle' && record?.lines.length === 0) add(balanceId, minor);
    if (kind === 'spend' && record?.payments?.some((payment) => payment.balanceId))
      add(balanceId, refundedOf(world, records, cartId, minor) - minor);
  }
  for (const [id, { saleId, total: minor }] of model.takeBacks) {
    const isWithoutReceipt = saleId.endsWith('-elsewhere');
    if (isWithoutReceipt) add(records.get(id)?.refunds[0].balanceId, minor);
    // What an exchange paid goes back on a new store credit, whose share of the refund the slip tells.
    const isByExchange = (paymentId) =>
      records.get(saleId)?.payments.some((each) => each.id === paymentId && each.method === 'exchange');
    for (const { paymentId, balanceId, amount } of records.get(id)?.refunds ?? [])
      if (balanceId && isByExchange(paymentId)) add(balanceId, cents(amount));
  }
  return expected;
};

/** The server and every till agree with the model on each balance, and nothing stays reserved. */
export async function* checkBalances(world, { ledger }) {
  const { server, tills } = world;
  const expected = expectedBalances(world, new Map(ledger.map(({ id, record }) => [id, JSON.parse(record)])));
  const rows = await server.db.selectFrom('balances').selectAll().execute();
  const stored = new Map(rows.map((row) => [row.id, row.amount_minor]));
  for (const id of new Set([...expected.keys(), ...stored.keys()])) {
    const minor = expected.get(id) ?? 0;
    if ((stored.get(id) ?? 0) !== minor)
      yield `balance: ${id} is ${stored.get(id)} on the server, not ${minor}`;
    for (const till of tills) {
      const { amount } = await readBalance(till.data, id === CUSTOMER ? 'account' : 'giftCard', id);
      if (cents(amount) !== minor) yield `balance: ${id} is ${amount} on ${till.name}, not ${minor}`;
    }
  }
  const holds = server.db.selectFrom('balance_holds').select('id').where('amount_minor', '>', 0);
  for (const { id } of await holds.execute()) yield `balance: payment ${id} is still reserved`;
}
