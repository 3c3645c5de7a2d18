import { availableMinor, fromMinor, isBlocked, offlineCardLimit, Refusal } from '../../../../rules/index.js';
import { isPassing } from '../api/api.js';
import { UNSENT } from '../outbox/queue.js';
import { findCustomer } from './customers.js';

// A customer is waiting: past this, the till goes by what it knows, as it does offline.
const PATIENCE_MS = 3000;

const OWN_ENTRIES = `
  SELECT count(*) AS count, total(amount_minor) AS minor,
    total(-amount_minor) FILTER (WHERE amount_minor < 0 AND NOT reserved AND ${UNSENT}) AS unreserved
  FROM balance_entries LEFT JOIN outbox ON outbox.id = item_id
  WHERE balance_id = ? AND currency = ? AND state IS NOT 'resolved'`;

const OWN_HOLDS = `
  SELECT total(amount_minor) AS minor, total(amount_minor) FILTER (WHERE NOT reserved) AS unreserved
  FROM balance_holds WHERE balance_id = ?`;

/**
 * What this device knows of a balance: its `amount`, what of it is `available`, and what the till may take of that
 * `offline`. Topics: `balances`, `customers` and `outbox`.
 */
export const readBalance = async (data, kind, id) => {
  const store = data.store();
  const { currency } = store;
  const [known, own, holds, customer] = await data.db.transaction(async (tx) => [
    await tx.get('SELECT * FROM balances WHERE id = ? AND currency = ?', [id, currency]),
    await tx.get(OWN_ENTRIES, [id, currency]),
    await tx.get(OWN_HOLDS, [id]),
    kind === 'account' ? await findCustomer(tx, id) : null,
  ]);
  const minor = (known?.booked_minor ?? 0) + own.minor;
  const balance = { kind, currency, minor, heldMinor: (known?.held_minor ?? 0) + holds.minor };
  const available = availableMinor(balance, customer);
  // An account's own limit bounds what an offline till can lose on it.
  const allowance = customer ? available : offlineCardLimit(store) - own.unreserved - holds.unreserved;
  return {
    customer,
    isKnown: Boolean(known || customer) || own.count > 0,
    isBlocked: isBlocked({ ...balance, blocked: known?.blocked }),
    amount: fromMinor(minor, currency),
    available: fromMinor(available, currency),
    offline: fromMinor(Math.max(0, Math.min(available, allowance)), currency),
  };
};

/**
 * Posts to the server once it has had this device's outbox, which may hold the card's sale or a release. Resolves
 * with its answer, or false where none came in time, and throws its refusal.
 */
export const askServer = async (data, path, body) => {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  const { signal } = patience;
  const ask = async () => {
    const url = `/stores/${encodeURIComponent(data.store().id)}/${path}`;
    await data.sync.push();
    return !signal.aborted && data.api({ method: 'POST', url, data: body, signal });
  };
  const gaveUp = new Promise((resolve) => signal.addEventListener('abort', () => resolve(false)));
  try {
    return await Promise.race([gaveUp, ask()]);
  } catch (error) {
    if (error instanceof Refusal && isPassing(error)) return false;
    throw error;
  } finally {
    clearTimeout(timer);
  }
};

/** Has the server set aside the gift cards among a refund's `lines`. It refuses one that was touched. */
export const reserveCardsForRefund = async (data, lines) => {
  for (const { kind, balanceId } of lines) {
    if (kind !== 'giftCard' || !balanceId) continue;
    if (!(await askServer(data, `gift-cards/${encodeURIComponent(balanceId)}/refund-hold`, {})))
      throw new Refusal('gift_card_refund_offline');
  }
};
