import { tenderOf, tendersOf } from '../../../../rules/index.js';
import { tenderFits } from '../../data/till/customerCart.js';
import BalanceEntry from './BalanceEntry';
import ReferenceEntry from './ReferenceEntry';

/**
 * How each tender shows on the payment sheet. An `Entry` is its own dialog, which gets `{ method, cart, initial,
 * remaining, onTender(take), onCancel }`.
 */
const LOOKS = {
  cash: { icon: 'payments' },
  card: { icon: 'credit-card' },
  voucher: { icon: 'confirmation-number' },
  mealVoucher: { icon: 'restaurant', Entry: ReferenceEntry },
  cheque: { icon: 'edit-note' },
  transfer: { icon: 'account-balance' },
  giftCard: { icon: 'card-giftcard', Entry: BalanceEntry },
  storeCredit: { icon: 'replay', Entry: BalanceEntry },
  account: { icon: 'person', Entry: BalanceEntry },
};

export const iconOf = (method) => LOOKS[method]?.icon ?? 'wallet';

/** The dialog that a tender opens. Without one, it takes the amount at once. */
export const entryOf = (method) =>
  LOOKS[method]?.Entry ?? (tenderOf(method).needsReference && ReferenceEntry);

export const offeredTenders = (store, contents) =>
  tendersOf(store).filter((method) => tenderFits(contents, method));
