import {
  availableMinor,
  balanceSubject,
  DAY_MS,
  fromMinor,
  isBlocked,
  refundHoldId,
  Refusal,
  toAmount,
  toMinor,
} from '../../../rules/index.js';
import { findCustomer } from '../../company/customers/customers.js';
import { checkApproval } from '../../company/staff/approvals.js';
import { insertRows } from '../../core/db/bulk.js';
import { inCompany, writeCompany } from '../../core/feed/writeCompany.js';
import { findBalance, newBalance, saveBalance } from './balances.js';

// A till that was lost in mid-sale must not keep a customer's money out of reach for longer.
const HOLD_MS = DAY_MS;

const findRow = (db, table, id) => db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

const hold = async (company, balance, { id, minor, deviceId }) => {
  const row = { id, balance_id: balance.id, currency: balance.currency, amount_minor: minor };
  await insertRows(company.trx, 'balance_holds', [{ ...row, device_id: deviceId, at: company.now }], {
    replaceOn: ['id'],
  });
  await saveBalance(company, balance);
};

const usableCard = async ({ trx, store }, balanceId) => {
  const card = await findBalance(trx, balanceId, store.currency);
  if (!card || card.kind === 'account') throw new Refusal('gift_card_unknown', 'No such card was issued');
  if (isBlocked(card)) throw new Refusal('gift_card_blocked', 'This card is blocked');
  return card;
};

const usableAccount = async ({ trx, store: { currency }, now }, id) => {
  const customer = await findCustomer(trx, id);
  if (!customer?.active) throw new Refusal('customer_not_found', 'There is no such active customer');
  const balance =
    (await findBalance(trx, id, currency)) ?? newBalance({ id, currency, kind: 'account' }, now);
  return { balance, customer };
};

/** Sets an amount aside for one payment. Asking again changes nothing. A manager's `approval` passes an account's limit. */
export const reserve = (write, { id, saleId, method, balanceId, amount, approval }, deviceId) =>
  inCompany(write, async (company) => {
    const { trx, store } = write;
    const minor = toMinor(amount, store.currency);
    const earlier = (await findRow(trx, 'balance_holds', id)) ?? (await findRow(trx, 'balance_entries', id));
    if (earlier?.balance_id === balanceId && Math.abs(earlier.amount_minor) === minor) return {};
    if (earlier)
      throw new Refusal('id_reused', 'This id was used for another payment, or released', { field: 'id' });

    const { balance, customer } =
      method === 'account'
        ? await usableAccount(write, balanceId)
        : { balance: await usableCard(write, balanceId) };
    const available = availableMinor(balance, customer);
    const subject = balanceSubject({ saleId, balanceId, amount: toAmount(amount, store.currency) });
    if (minor > available && !(customer && (await checkApproval(write, approval, subject)).valid)) {
      throw new Refusal('balance_exceeded', 'The balance does not cover this amount', {
        field: 'amount',
        available: fromMinor(available, store.currency),
      });
    }
    await hold(company, balance, { id, minor, deviceId });
    return { left: fromMinor(Math.max(0, available - minor), store.currency) };
  });

/** Sets a whole gift card aside for its refund, unless any of it was spent or reserved. */
export const reserveForRefund = (write, balanceId, deviceId) =>
  inCompany(write, async (company) => {
    const id = refundHoldId(balanceId);
    if ((await findRow(write.trx, 'balance_holds', id))?.device_id === deviceId) return;
    const card = await usableCard(write, balanceId);
    const entries = write.trx.selectFrom('balance_entries').select('id').where('balance_id', '=', balanceId);
    if (card.heldMinor > 0 || (await entries.limit(2).execute()).length > 1)
      throw new Refusal('gift_card_used', 'Only an untouched gift card can be refunded');
    await hold(company, card, { id, minor: card.minor, deviceId });
  });

const announce = async (company, holds) => {
  for (const { balance_id: id, currency } of holds)
    if (id) await saveBalance(company, await findBalance(company.trx, id, currency));
};

/** Gives back what a device had reserved for payments that it did not make. */
export const release = (write, { payload, deviceId }) =>
  inCompany(write, async (company) => {
    const { trx, now } = write;
    const ofDevice = trx.deleteFrom('balance_holds').where('device_id', '=', deviceId);
    await announce(company, await ofDevice.where('id', 'in', payload.paymentIds).returningAll().execute());
    const released = payload.paymentIds.map((id) => ({ id, amount_minor: 0, device_id: deviceId, at: now }));
    await insertRows(trx, 'balance_holds', released, { skipDuplicates: true });
  });

export const expireHolds = async (services) => {
  const before = new Date(services.clock.now() - HOLD_MS).toISOString();
  const old = services.db.selectFrom('balance_holds').select('id').where('at', '<', before);
  if (!(await old.limit(1).executeTakeFirst())) return;
  await writeCompany(services, async (company) =>
    announce(
      company,
      await company.trx.deleteFrom('balance_holds').where('at', '<', before).returningAll().execute(),
    ),
  );
};
