import { isZero, toAmount } from '../../../../rules/index.js';
import { refused } from '../../errors.js';
import { tagOf, toFloat, toPrice } from './names.js';
import { ordersByTag } from './postOrders.js';
import { closeSession, openSession, sessionName, sessionsOfTill } from './sessions.js';
import { findMethod, readMethods } from './tillSetUp.js';

/** What Odoo's orders say otherwise than the Z report, in words, or nothing. */
const findDifference = async (warehouse, sessions, { store, document: { closing, entryReferences } }) => {
  const { odoo } = warehouse;
  const inSessions = [['session_id', 'in', sessions.map(({ id }) => id)]];
  const held = await ordersByTag(warehouse, inSessions);
  const lacking = entryReferences.find((reference) => !held.has(tagOf({ store, reference })));
  if (lacking) return `it lacks ${lacking}`;

  const methods = held.size > 0 ? await readMethods(warehouse) : [];
  const paid = await odoo.total('pos.payment', inSessions, ['payment_method_id'], ['amount:sum']);
  const paidBy = (tender) =>
    paid.find((row) => row.payment_method_id[0] === findMethod(methods, tender)?.id)?.['amount:sum'] ?? 0;
  // The taxes are each entry's own. A sale that was refunded twice is reversed once, so they may differ from the report.
  for (const [tender, amount] of Object.entries(closing.tenders)) {
    const theirs = toAmount(toPrice(paidBy(tender)), closing.currency);
    if (theirs !== toAmount(amount, closing.currency)) return `its ${tender} is ${theirs}, not ${amount}`;
  }
};

/** Closes the sessions of a Z report, once they agree with it. That of its own day books what the drawer lacks. */
export const postClosing = async (warehouse, posting) => {
  const { store, document } = posting;
  const { closing, businessDay } = document;
  const read = () => sessionsOfTill(warehouse, store, closing.id);
  const name = `${closing.tillCode} Z ${closing.number}`;
  const difference = await findDifference(warehouse, await read(), posting);
  if (difference)
    throw refused(`Odoo disagrees with ${name}: ${difference}.`, { code: 'closing_differs', name });

  const note = `${name} ${tagOf(posting)}`;
  const isCounted = (await read()).some(
    (session) => session.state === 'closed' && session.closing_notes === note,
  );
  if (!isCounted && !isZero(closing.difference)) {
    await openSession(warehouse, sessionName(store, businessDay, closing.id), closing.createdAt);
  }
  const sessions = (await read()).sort((a, b) => a.name.localeCompare(b.name));
  const last = !isCounted && sessions.findLast(({ state }) => state !== 'closed');
  const drawer = { counted: toFloat(closing.countedCash), expected: toFloat(closing.expectedCash), note };
  for (const session of sessions)
    await closeSession(warehouse, store, session, session === last ? drawer : undefined);
};
