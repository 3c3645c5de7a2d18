import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { minorPlaces, readCardCode } from '../../../../rules/index.js';
import Dialog from '../../components/Dialog';
import FigureRow from '../../components/FigureRow';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { findByCard, hasCustomers } from '../../data/customers/customers.js';
import { cardsToHandOver } from '../../data/ledger/balances.js';
import { useAction } from '../../hooks/useAction';
import { useBalance } from '../../hooks/useBalance';
import { useData, useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import NumberEntry from '../../modals/NumberEntry';
import BalanceEntry from '../../modals/payment/BalanceEntry';
import { NewCards } from '../../modals/receipt/CardHandOver';
import CustomerDialog from './CustomerDialog';

/** The cart menu's rows for customers and gift cards, in a shop that has them. */
export const BalanceMenuRows = ({ onOpen }) => {
  const { t } = useTranslation();
  const sellsCards = useSession(({ store }) => store.tenders?.includes('giftCard'));
  const { data: hasAny } = useLocalQuery(['hasCustomers'], hasCustomers, ['customers']);
  return (
    <>
      {hasAny && (
        <ListRow icon="person" title={t('balances.customer.title')} onPress={() => onOpen('customer')} />
      )}
      {sellsCards && (
        <ListRow icon="card-giftcard" title={t('balances.sell.title')} onPress={() => onOpen('giftCard')} />
      )}
    </>
  );
};

/** Deals with a code that is no product's, if it is a customer's card, a gift card or a store credit. */
export const takeBalanceCode = async (data, cart, code, onOpen) => {
  const card = readCardCode(code);
  if (card) onOpen({ card });
  const holder = !card && (await findByCard(data, code));
  if (holder) await cart.setCustomer(holder.id);
  return card || holder ? true : undefined;
};

const GiftCardSale = ({ cart, onClose }) => {
  const { t } = useTranslation();
  const currency = useSession((session) => session.store.currency);
  const handleSubmit = async (amount) => {
    await cart.addGiftCard(amount, t('till.tenders.giftCard'));
    onClose();
  };
  return (
    <NumberEntry
      title={t('balances.sell.title')}
      places={minorPlaces(currency)}
      unit={currency}
      confirmLabel={t('till.add')}
      figure={{ kind: 'price' }}
      onSubmit={handleSubmit}
      onCancel={onClose}
    />
  );
};

const CardBalance = ({ card, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = useBalance(card.kind, card.balanceId);
  return (
    <Dialog passScans title={t(`till.tenders.${card.kind}`)} subtitle={card.reference} onClose={onClose}>
      {balance?.isKnown && (
        <FigureRow strong label={t('balances.balance')} value={format.money(balance.amount)} />
      )}
      {balance?.isKnown === false && <Notice tone="warn" message={t('balances.pay.unknown')} />}
      {balance?.isBlocked && <Notice tone="bad" message={t('errors.gift_card_blocked')} />}
    </Dialog>
  );
};

/** A scanned card pays a cart that holds goods. With none, it tells its balance. */
const ScannedCard = ({ cart, card, onPay, onPaid, onClose }) => {
  const [{ cart: contents, settlement }] = useState(cart.state.getState);
  if (contents.lines.length === 0) return <CardBalance card={card} onClose={onClose} />;
  return (
    <BalanceEntry
      cart={cart}
      card={card}
      initial={settlement.remaining}
      onTender={(take) => (take().sale ? onPaid(take().sale) : onPay())}
      onCancel={onClose}
    />
  );
};

/** The till's dialogs for customers and cards. `dialog` is `customer`, `giftCard` or a scanned `{ card }`. */
const BalanceDialogs = ({ dialog, ...props }) => {
  const data = useData();
  // The app may have closed between a card's sale and its hand-over.
  const [forgotten, setForgotten] = useState([]);
  const { run: findForgotten } = useAction(async () => setForgotten(await cardsToHandOver(data)));
  useEffect(() => void findForgotten(), [findForgotten]);

  return (
    <>
      {forgotten.length > 0 && <NewCards balanceIds={forgotten.map(({ balanceId }) => balanceId)} />}
      {dialog === 'customer' && <CustomerDialog {...props} />}
      {dialog === 'giftCard' && <GiftCardSale {...props} />}
      {dialog?.card && <ScannedCard key={dialog.card.balanceId} card={dialog.card} {...props} />}
    </>
  );
};

export default BalanceDialogs;
