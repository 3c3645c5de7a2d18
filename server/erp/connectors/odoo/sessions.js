// Odoo writes its accounts when a session closes. Each till session has one there for each of its business days.
import { businessDay } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused } from '../../errors.js';
import { unlessOvertaken } from './held.js';
import { distinct, TAG_START, tagOf, toOdooTime } from './names.js';
import { tillOf } from './tillSetUp.js';

const MODEL = 'pos.session';
const IDLE_MS = 60 * 60_000;

// Sessions are marked once they are closed, their entries dated and their invoiced orders locked.
const FINISHED = 'Booked';
const FIELDS = ['name', 'state', 'opening_notes', 'closing_notes', 'config_id'];

export const INVOICED = 'Invoiced by the till';

export const sessionName = (store, day, tillSessionId) =>
  tagOf({ store, reference: `${day}:${tillSessionId ?? ''}` });

const dayIn = ({ name }) => name.split(':')[2];

/** The id of the open session of that name. A late entry opens another after the first was closed. */
export const openSession = async (warehouse, name, startedAt) => {
  const { odoo } = warehouse;
  const [found] = await odoo.find(
    MODEL,
    [
      ['name', '=', name],
      ['state', '=', 'opened'],
    ],
    ['update_stock_at_closing'],
  );
  // Only recovery sessions may be open side by side on one point of sale, and they leave Odoo's own till free.
  const values = {
    name,
    config_id: tillOf(warehouse).id,
    rescue: true,
    state: 'opened',
    start_at: toOdooTime(startedAt),
  };
  const id = found?.id ?? (await odoo.create(MODEL, [values]))[0];
  // The goods have moved already, whatever the company's setting says.
  if (!found || found.update_stock_at_closing)
    await odoo.write(MODEL, [id], { update_stock_at_closing: false });
  return id;
};

export const sessionsOfTill = async ({ odoo }, store, tillSessionId) => {
  const pattern = sessionName(store, '____-__-__', tillSessionId).replaceAll('%', '\\%');
  const sessions = await odoo.find(MODEL, [['name', '=like', pattern]], FIELDS);
  return sessions.filter((session) => session.name === sessionName(store, dayIn(session), tillSessionId));
};

/** Odoo dates a closing's entries today. An accountant mends that in the same three steps, each safe to repeat. */
const redate = async ({ odoo }, session) => {
  const day = dayIn(session);
  const [{ move_id: sales }] = await odoo.find(MODEL, [['id', '=', session.id]], ['move_id']);
  const own = [['pos_session_id', '=', session.id]];
  const cash = await odoo.find('account.bank.statement.line', own, ['move_id']);
  const payments = await odoo.find('account.payment', own, ['move_id', 'date']);
  const misdated = payments.filter(({ date }) => date !== day).map(({ id }) => id);
  if (misdated.length > 0) await odoo.write('account.payment', misdated, { date: day });
  const ids = distinct([sales, ...[...cash, ...payments].map((row) => row.move_id)]);
  const moves = await odoo.find(
    'account.move',
    [['id', 'in', ids], '|', ['date', '!=', day], ['state', '=', 'draft']],
    ['date', 'state'],
  );
  if (moves.length === 0) return;
  const posted = moves.filter(({ state }) => state === 'posted').map(({ id }) => id);
  if (posted.length > 0) await odoo.call('account.move', 'button_draft', { ids: posted });
  // An entry's number may hold its month.
  for (const [isSameMonth, some] of groupBy(moves, ({ date }) => date.startsWith(day.slice(0, 7)))) {
    await odoo.write(
      'account.move',
      some.map(({ id }) => id),
      { date: day, ...(!isSameMonth && { name: '/' }) },
    );
  }
  await odoo.call('account.move', 'action_post', { ids: moves.map(({ id }) => id) });
};

/** Odoo offers to invoice an order until it has an entry of its own. Those that the till invoiced get the session's. */
export const lockInvoiced = async ({ odoo }, sessionId) => {
  const domain = [
    ['session_id', '=', sessionId],
    ['general_customer_note', '=', INVOICED],
    ['account_move', '=', false],
    ['state', '=', 'done'],
  ];
  const orders = await odoo.find('pos.order', domain, ['session_move_id']);
  if (orders.length > 0)
    await odoo.write(
      'pos.order',
      orders.map(({ id }) => id),
      { account_move: orders[0].session_move_id },
    );
};

const cashTakenIn = async ({ odoo }, { id }) => {
  const domain = [
    ['session_id', '=', id],
    ['payment_method_id.is_cash_count', '=', true],
  ];
  return (await odoo.total('pos.payment', domain, [], ['amount:sum']))[0]['amount:sum'] || 0;
};

/** `drawer` is what a Z report says of the cash: `{ counted, expected, note }`. Odoo books their difference. */
export const closeSession = async (warehouse, store, session, drawer) => {
  if (session.opening_notes === FINISHED) return;
  const odoo = warehouse.odoo.with({
    tz: store.timeZone,

    tracking_disable: true,
  });
  const ids = [session.id];
  const isClosed = async () =>
    (
      await odoo.search(MODEL, [
        ['id', 'in', ids],
        ['state', '=', 'closed'],
      ])
    ).length > 0;
  if (session.state !== 'closed') {
    const taken = await cashTakenIn(warehouse, session);
    await odoo.write(MODEL, ids, {
      update_stock_at_closing: false,
      stop_at: toOdooTime(odoo.now()),
      cash_register_balance_start: drawer ? drawer.expected - taken : 0,
      cash_register_balance_end_real: drawer ? drawer.counted : taken,
      closing_notes: drawer?.note ?? false,
    });
    await unlessOvertaken(() => odoo.call(MODEL, 'action_pos_session_validate', { ids }), isClosed);
    // Where its entry doesn't balance, Odoo answers with a dialog and closes nothing.
    if (!(await isClosed())) {
      throw refused(`Odoo did not close "${session.name}".`, { code: 'wrong_state', name: session.name });
    }
  }
  await redate(warehouse, session);
  await lockInvoiced(warehouse, session.id);
  await odoo.write(MODEL, ids, { opening_notes: FINISHED });
};

/** Closes the sessions of days that are over and whose Z report did not come: another system's, or a till left open. */
export const closePastSessions = async ({ odoo, warehouses }, stores, now) => {
  const unfinished = [
    ['name', '=like', `${TAG_START}%`],
    ['opening_notes', '!=', FINISHED],
  ];
  const failures = [];
  for (const session of await odoo.find(MODEL, unfinished, FIELDS)) {
    const store = stores.find(({ id }) => session.name.startsWith(`POS:${id}:`));
    if (!store || dayIn(session) >= businessDay(store, new Date(now).toISOString())) continue;
    // A backlog of that day may still be coming in.
    const recent = [
      ['session_id', '=', session.id],
      ['create_date', '>', toOdooTime(now - IDLE_MS)],
    ];
    if ((await odoo.call('pos.order', 'search_count', { domain: recent, limit: 1 })) > 0) continue;
    const warehouse = warehouses.find(({ storeId }) => storeId === store.id);
    await closeSession(warehouse, store, session).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
};
