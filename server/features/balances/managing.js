import { CARD_KINDS, fromMinor, Refusal, toMinor } from '../../../rules/index.js';
import { findCustomer } from '../../company/customers/customers.js';
import { recordAudit } from '../../core/audit/record.js';
import { inCompany } from '../../core/feed/writeCompany.js';
import { describeCard, findBalance, newBalance, saveBalance } from './balances.js';

const unknownCard = () => new Refusal('gift_card_unknown', 'No such card was issued');

export const setBlocked = (write, id, blocked, by) =>
  inCompany(write, async (company) => {
    const card = await findBalance(write.trx, id, write.store.currency);
    if (!CARD_KINDS.includes(card?.kind)) throw unknownCard();
    if (card.blocked !== blocked) {
      await saveBalance(company, { ...card, blocked });
      await recordAudit(write, {
        ...by,
        action: blocked ? 'giftCard.blocked' : 'giftCard.unblocked',
        entityType: 'balance',
        entityId: id,
        details: {
          method: card.kind,
          reference: card.reference,
          amount: fromMinor(card.minor, card.currency),
        },
      });
    }
    return describeCard({ ...card, blocked });
  });

/** Adds a manager's own entry to a balance. No money moves, so the ledger has none. The same id again changes nothing. */
export const adjustBalance = (write, balanceId, { id: given, amount, reason }, by) =>
  inCompany(write, async (company) => {
    const { trx, store, now } = write;
    const { currency } = store;
    const [id, minor] = [`adjustment/${given}`, toMinor(amount, currency)];
    if (minor === 0) throw new Refusal('invalid', 'amount must not be zero', { field: 'amount' });
    const earlier = await trx
      .selectFrom('balance_entries')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier?.balance_id === balanceId && earlier.amount_minor === minor) return;
    if (earlier)
      throw new Refusal('id_reused', 'This id was already used for another amount', { field: 'id' });

    const customer = await findCustomer(trx, balanceId);
    const balance =
      (await findBalance(trx, balanceId, currency)) ??
      (customer && newBalance({ id: balanceId, currency, kind: 'account' }, now));
    if (!balance) throw unknownCard();
    const entry = { id, balance_id: balanceId, currency, amount_minor: minor, store_id: store.id, at: now };
    await trx
      .insertInto('balance_entries')
      .values({ ...entry, record_kind: 'adjustment', record_id: given })
      .execute();
    await saveBalance(company, { ...balance, minor: balance.minor + minor });
    await recordAudit(write, {
      ...by,
      action: `${customer ? 'customer' : 'giftCard'}.adjusted`,
      entityType: 'balance',
      entityId: balanceId,
      details: {
        name: customer?.name ?? balance.reference,
        amount: fromMinor(minor, currency),
        reason,
        before: { balance: fromMinor(balance.minor, currency) },
        after: { balance: fromMinor(balance.minor + minor, currency) },
      },
    });
  });
