import { listQueue } from '../app/app/data/outbox/queue.js';
import { checkBalances } from './balanceChecks.js';
import { checkBank } from './cardChecks.js';
import { expectedPayouts, isEmpties } from './containers.js';
import { checkExchanges, noteFinishedExchanges } from './exchanges.js';
import { cents, expectedStock, levelKey } from './model.js';
import { checkSavings } from './promotions.js';
import { CONFLICTS } from './steps/mishaps.js';
import { checkTransfers } from './steps/moving.js';
import { STORE_ID } from './till.js';

const total = (values) => values.reduce((sum, value) => sum + value, 0);

const rowsOf = ({ db }, table) =>
  db.selectFrom(table).selectAll().where('store_id', '=', STORE_ID).orderBy('seq').execute();

const serverLevels = async (server) =>
  new Map(
    (await rowsOf(server, 'stock_levels')).map((row) => [
      levelKey(row.product_id, row.location_id),
      row.quantity_milli / 1000,
    ]),
  );

function* checkLedger({ model, tills }, { ledger, tenders, saleIds }) {
  const expected = new Map([
    ...saleIds.map((id) => [id, model.carts.get(id).total]),
    ...[...model.takeBacks].map(([id, takeBack]) => [id, -takeBack.total]),
    ...expectedPayouts(model),
  ]);
  const stored = new Map(ledger.map((row) => [row.id, row]));
  for (const id of expected.keys()) if (!stored.has(id)) yield `lost: ${id} is not on the server`;
  for (const row of ledger) {
    if (!expected.has(row.id)) yield `doubled: the server has a ${row.kind} ${row.id} that nobody made`;
    else if (row.total_minor !== expected.get(row.id))
      yield `money: ${row.id} is ${row.total_minor}, not ${expected.get(row.id)}`;
    const paid = tenders.filter(({ entry_id: id }) => id === row.id).map((tender) => tender.amount_minor);
    if (total(paid) !== row.total_minor + row.rounding_minor) {
      yield `money: the tenders of ${row.id} do not add up`;
    }
  }
  for (const till of tills) {
    const closed = total(
      till.disk
        .read('SELECT closing FROM till_sessions')
        .map(({ closing }) => cents(JSON.parse(closing)?.total)),
    );
    const booked = total(
      ledger.filter((row) => row.device_id === till.data.deviceId).map((row) => row.total_minor),
    );
    if (closed !== booked) yield `money: the Z reports of ${till.name} make ${closed}, the server ${booked}`;
  }
}

function* checkCards({ bank }, { ledger }) {
  const charges = new Map();
  const refunded = new Set();
  const balances = new Map();
  for (const { id, requestId, saleId, isCredit, cents: amount } of bank.moves) {
    if (isCredit ? refunded.has(requestId) : charges.has(id))
      yield `card: ${requestId ?? id} moved money twice`;
    if (isCredit) refunded.add(requestId);
    else charges.set(id, amount);
    balances.set(saleId, (balances.get(saleId) ?? 0) + (isCredit ? -amount : amount));
  }
  for (const [saleId, balance] of balances)
    if (balance < 0) yield `card: ${saleId} was refunded more than it paid`;

  for (const payment of ledger.flatMap(({ record }) => JSON.parse(record).payments ?? [])) {
    if (payment.method !== 'card' || payment.status !== 'approved') continue;
    if (charges.get(payment.id) !== cents(payment.amount))
      yield `card: ${payment.id} paid a sale and was not charged so`;
  }
}

function* checkStock({ model, tills, floorId }, { ledger, saleIds, itemIds, levels }) {
  const winners = model.entries.filter(({ itemId }) => itemIds.has(itemId));
  for (const contest of new Set(model.entries.map((entry) => entry.contest))) {
    const wins = winners.filter((entry) => entry.contest === contest).length;
    if (wins > 1) yield `stock: ${contest} was booked ${wins} times`;
  }
  const takeBackIds = ledger.map(({ id }) => id).filter((id) => model.takeBacks.has(id));
  const facts = { floorId, saleIds, takeBackIds, winners };
  for (const [key, qty] of expectedStock(model, facts)) {
    if ((levels.get(key) ?? 0) !== qty) yield `stock: ${key} is ${levels.get(key)} on the server, not ${qty}`;
  }
  for (const till of tills) {
    const rows = till.disk.read(
      'SELECT product_id, location_id, sum(qty_milli) AS milli FROM stock_parts GROUP BY 1, 2',
    );
    const held = new Map(rows.map((row) => [levelKey(row.product_id, row.location_id), row.milli / 1000]));
    for (const key of new Set([...held.keys(), ...levels.keys()])) {
      const [here, there] = [held.get(key) ?? 0, levels.get(key) ?? 0];
      if (here !== there) yield `stock: ${key} is ${here} on ${till.name} and ${there} on the server`;
    }
  }
}

function* checkAudit({ tills }, { ledger, audit }) {
  const ids = new Set(audit.map(({ id }) => id));
  for (const till of tills) {
    for (const { id, action } of till.disk.read('SELECT id, action FROM audit_entries')) {
      if (!ids.has(id)) yield `audit: ${action} ${id} of ${till.name} is not on the server`;
    }
  }
  const numbers = new Set(
    audit
      .filter(({ action }) => /^(sale|account|payout)\./.test(action))
      .map(({ details }) => JSON.parse(details).number),
  );
  for (const { id, number } of ledger) if (!numbers.has(number)) yield `audit: ${id} has no entry`;
}

/** Each item still queued must be a real conflict, or wait behind one: another device did the same work. */
export async function* checkQueues({ tills, model, server }) {
  const itemIds = new Set((await rowsOf(server, 'outbox_items')).map(({ id }) => id));
  const winners = model.entries.filter(({ itemId }) => itemIds.has(itemId));
  for (const till of tills) {
    const blocked = new Set();
    for (const { entityType, entityId, lastError } of await listQueue(till.data)) {
      // After a restore the rival's item may be the one that loses, and this till's later round fails with it.
      const hasRival = model.entries.some((entry) => entry.entityId === entityId && entry.till !== till);
      const isWon = winners.some((entry) => entry.entityId === entityId);
      if (hasRival && isWon && CONFLICTS.includes(lastError?.code)) blocked.add(entityId);
      if (!blocked.has(entityId))
        yield `outbox: ${till.name} still holds a ${entityType} (${lastError?.code})`;
    }
  }
}

/** Everything that must hold once the network has healed, as sentences about what does not. */
export async function* checkWorld(world) {
  const { server, model } = world;
  // A cart whose tender was cut short may end as a return without a receipt, under the same id.
  const inHistory = (id, { till }) =>
    till.disk.read("SELECT 1 FROM ledger WHERE id = ? AND kind <> 'looseReturn'", id).length > 0;
  noteFinishedExchanges(world);
  const facts = {
    saleIds: [...model.carts]
      .filter(([, { lines }]) => !lines.every(isEmpties))
      .filter(([id, cart]) => cart.shownPaid || inHistory(id, cart))
      .map(([id]) => id),
    ledger: await rowsOf(server, 'ledger'),
    tenders: await server.db.selectFrom('ledger_tenders').selectAll().execute(),
    audit: await server.db.selectFrom('audit_entries').selectAll().execute(),
    refundRequests: await rowsOf(server, 'refund_requests'),
    itemIds: new Set((await rowsOf(server, 'outbox_items')).map(({ id }) => id)),
    levels: await serverLevels(server),
  };
  for (const check of [
    checkLedger,
    checkCards,
    checkBank,
    checkSavings,
    checkStock,
    checkTransfers,
    checkBalances,
    checkExchanges,
    checkAudit,
  ])
    yield* check(world, facts);
  for (const { verify } of server.services.registry.features) {
    for (const problem of (await verify?.(server.services)) ?? []) yield `verify: ${problem}`;
  }
}
