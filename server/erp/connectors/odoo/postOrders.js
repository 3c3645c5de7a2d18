// Ledger entries as till orders. They are made paid, in one call, and move no stock by themselves.
import { isZero, sum } from '../../../../rules/index.js';
import { refused, unavailable } from '../../errors.js';
import { mergeEntries } from '../../merge.js';
import { isRefusal } from './api.js';
import { labelsFor, listedIn, listOf, mergedLabel } from './held.js';
import {
  added,
  distinct,
  findOdooId,
  linked,
  missing,
  tagOf,
  toFloat,
  toOdooTime,
  WITH_ARCHIVED,
} from './names.js';
import { createLineMaker, linesOf } from './orderLines.js';
import { openSession, sessionName } from './sessions.js';
import { methodsFor } from './tillSetUp.js';
import { findTransfers } from './transfers.js';

const MODEL = 'pos.order';

/** The orders in `domain`, as a Map by the tag of each posting that they hold. */
export const ordersByTag = async ({ odoo }, domain) => {
  const orders = await odoo.find(MODEL, domain, [
    'uuid',
    'internal_note',
    'session_id',
    'account_move',
    'session_move_id',
  ]);
  return new Map(
    orders.flatMap((order) => [order.uuid, ...listedIn(order.internal_note)].map((tag) => [tag, order])),
  );
};

const findOrders = (warehouse, postings) =>
  ordersByTag(warehouse, [
    '|',
    ['uuid', 'in', postings.map(tagOf)],
    ['pos_reference', 'in', labelsFor(postings)],
  ]);

const paymentsOf = ({ tenders }) => Object.entries(tenders).filter(([, amount]) => !isZero(amount));
const totalOf = (entry) => sum(linesOf(entry).flatMap(({ net, tax }) => [net, tax]));

const check = (warehouse, entry) => {
  if (entry.currency !== warehouse.currency) {
    const name = warehouse.currency;
    throw refused(`The till took ${entry.currency}, and Odoo's takes ${name}.`, {
      code: 'other_currency',
      name,
    });
  }
  if (!totalOf(entry).eq(sum(Object.values(entry.tenders)))) {
    throw refused('The payments do not add up to the total.', { code: 'unbalanced' });
  }
};

/** Gives each entry's customer in Odoo. A debt can't be booked without one. */
const readCustomers = async ({ odoo }, entries) => {
  const idOfEntry = (entry) => findOdooId('customer', entry.customerId);
  const ids = distinct(entries.map(idOfEntry));
  const known =
    ids.length > 0 ? await odoo.with(WITH_ARCHIVED).search('res.partner', [['id', 'in', ids]]) : [];
  return (entry) => {
    if (known.includes(idOfEntry(entry))) return idOfEntry(entry);
    if (isZero(entry.tenders.account)) return false;
    throw missing(entry.customerId ?? 'customer');
  };
};

/** Gives the line of the sale that a refund's line takes back, so that Odoo's own till won't refund it again. */
const readRefundedLines = async ({ odoo }, entries) => {
  const saleTag = ({ store, postings: [{ kind, document }] }) =>
    ['cancellation', 'return'].includes(kind) &&
    tagOf({ store, reference: `sale:${document.record.saleId}` });
  const lines = new Map();
  for (const tag of distinct(entries.map(saleTag))) {
    lines.set(tag, await odoo.find('pos.order.line', [['order_id.uuid', '=', tag]], ['product_id']));
  }
  return (entry, { product_id: product }) =>
    lines.get(saleTag(entry))?.find((line) => line.product_id === product)?.id ?? false;
};

const sessionOf = (entry) => sessionName(entry.store, entry.businessDay, entry.tillSessionId);

const toOrder = (entry, { makeLine, methods, customerOf, refundedLine, sessions, transfers }) => {
  const { postings } = entry;
  const [tag, record, total] = [tagOf(postings[0]), postings[0].document.record, totalOf(entry)];
  const name = postings.length > 1 ? mergedLabel(postings) : (record.number ?? tag);
  const at = toOdooTime(postings.at(-1).document.at);
  const own = new Set(postings.map(tagOf));
  const toLine = (line) => {
    const values = makeLine(line, total.lt(0) ? -1 : 1);
    return added({ ...values, name, refunded_orderline_id: refundedLine(entry, values) });
  };
  const toPayment = ([tender, amount]) =>
    added({ payment_method_id: methods.get(tender), amount: toFloat(amount), payment_date: at });
  return {
    uuid: tag,
    name,
    pos_reference: name,
    internal_note: postings.length > 1 && listOf(postings),
    session_id: sessions.get(sessionOf(entry)),
    state: 'paid',
    date_order: at,
    partner_id: customerOf(entry),
    pricelist_id: false,
    fiscal_position_id: false,
    is_refund: total.lt(0),
    amount_total: toFloat(total),
    amount_paid: toFloat(total),
    amount_tax: toFloat(sum(entry.lines.map(({ tax }) => tax))),
    amount_return: 0,
    lines: linesOf(entry).map(toLine),
    payment_ids: paymentsOf(entry).map(toPayment),
    // A company that values its stock as it moves books the cost of these when the session closes.
    picking_ids: transfers.filter(({ tags }) => own.has(tags[0])).map(({ id }) => linked(id)),
  };
};

export const postOrders = async (warehouse, postings) => {
  const held = await findOrders(warehouse, postings);
  const fresh = postings.filter((posting) => !held.has(tagOf(posting)));
  if (fresh.length === 0) return;
  const entries = mergeEntries(fresh);
  for (const entry of entries) check(warehouse, entry);

  const facts = {
    methods: await methodsFor(warehouse, distinct(entries.flatMap(paymentsOf).map(([tender]) => tender))),
    makeLine: await createLineMaker(warehouse, entries.flatMap(linesOf)),
    customerOf: await readCustomers(warehouse, entries),
    refundedLine: await readRefundedLines(warehouse, entries),
    transfers: (await findTransfers(warehouse, fresh)).filter((transfer) => !transfer.pos_order_id),
    sessions: new Map(),
  };
  for (const entry of entries) {
    const name = sessionOf(entry);
    if (!facts.sessions.has(name))
      facts.sessions.set(name, await openSession(warehouse, name, entry.postings[0].document.at));
  }
  const orders = entries.map((entry) => toOrder(entry, facts));
  await warehouse.odoo
    .with({ tracking_disable: true })
    .create(MODEL, orders)
    .catch(async (error) => {
      // A request that timed out has since stored some of them. The next try leaves those out.
      const since = isRefusal(error) && (await findOrders(warehouse, fresh));
      throw since && fresh.some((posting) => since.has(tagOf(posting)))
        ? unavailable('an earlier request ended late')
        : error;
    });
};
