import { toMinor } from '../decimal.js';
import { DAY_MS } from '../limits.js';

export const MAX_DAYS_TO_PAY = 365;

export const DEFAULT_OFFLINE_CARD_LIMIT = '50';

/** How much of one card a till may take without the server, in minor units. */
export const offlineCardLimit = ({ offlineCardLimit: limit, currency }) =>
  toMinor(limit ?? DEFAULT_OFFLINE_CARD_LIMIT, currency);

/** A card is blocked by a manager, or for as long as it is overspent. An account has its limit instead. */
export const isBlocked = ({ kind, minor, blocked }) => kind !== 'account' && (Boolean(blocked) || minor < 0);

/** What a balance can still pay, in minor units. Only an account has a `customer`, whose limit adds to it. */
export const availableMinor = ({ minor, heldMinor, currency }, customer) =>
  Math.max(0, minor - heldMinor + toMinor(customer?.creditLimit ?? 0, currency));

/** What a manager's PIN signs to let one payment go past what the till may take by itself. */
export const balanceSubject = ({ saleId, balanceId, amount }) => ({
  action: 'balance.exceed',
  entityId: saleId,
  balanceId,
  amount,
});

export const dueDateOf = (date, daysToPay) =>
  new Date(Date.parse(date) + daysToPay * DAY_MS).toISOString().slice(0, 10);
