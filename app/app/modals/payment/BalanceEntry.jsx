import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Decimal,
  isZero,
  least,
  minorPlaces,
  readCardCode,
  Refusal,
  toAmount,
} from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useBalance } from '../../hooks/useBalance';
import { useSession, useSync } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import Approval from '../Approval';
import NumberEntry from '../NumberEntry';

const CodeEntry = ({ method, onRead, onCancel }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isWrong, setWrong] = useState(false);
  const read = (code) => {
    const card = readCardCode(code);
    return card ? onRead(card) : setWrong(true);
  };

  return (
    <Dialog
      title={t(`till.tenders.${method}`)}
      footer={<ActionButton label={t('balances.pay.next')} onPress={() => read(text)} />}
      onScan={read}
      onClose={onCancel}
    >
      <TextField
        label={t('balances.pay.code')}
        hint={t('balances.pay.hint')}
        error={isWrong && t('errors.gift_card_code_wrong')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => read(text)}
        inputMode="numeric"
        autoComplete="off"
        maxLength={40}
      />
    </Dialog>
  );
};

const AmountEntry = ({ cart, method, source, initial: wanted, onTender, onCancel }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useSession((session) => session.store.currency);
  const online = useSync((sync) => sync.online);
  const live = useBalance(method, source.balanceId);
  // While a payment is on its way, the balance already lacks it.
  const [frozen, setFrozen] = useState(null);
  const [asked, setAsked] = useState(null);
  const balance = frozen ?? live;

  const take = async (amount, approval) => {
    setFrozen(balance);
    try {
      const taken = await cart.payFromBalance({ ...source, method, amount, approval });
      onTender(() => taken);
    } catch (error) {
      setFrozen(null);
      if (error.code === 'balance_needs_pin' && !approval) return setAsked(error.details);
      if (error.code !== 'balance_exceeded') throw error;
      throw new Refusal('balance_exceeded', error.message, {
        available: format.money(error.details.available),
      });
    }
    return undefined;
  };
  const approved = useAction((approval) => {
    setAsked(null);
    return take(approval.subject.amount, approval);
  });

  if (!balance) return null;
  const ceiling = online ? balance.available : balance.offline;
  const offered = isZero(ceiling)
    ? wanted
    : toAmount(least(new Decimal(ceiling), new Decimal(wanted)), currency);
  const warning =
    (balance.isBlocked && t('errors.gift_card_blocked')) ||
    (!balance.isKnown && t('balances.pay.unknown')) ||
    (ceiling !== balance.available && t('balances.pay.offline', { amount: format.money(ceiling) }));

  return (
    <NumberEntry
      title={t(`till.tenders.${method}`)}
      subtitle={balance.customer?.name ?? source.reference}
      initial={offered}
      places={minorPlaces(currency)}
      unit={currency}
      confirmLabel={t('balances.pay.take')}
      onSubmit={take}
      onCancel={onCancel}
    >
      {balance.isKnown && !balance.isBlocked && (
        <Notice title={t('balances.pay.available', { amount: format.money(balance.available) })} />
      )}
      {warning && <Notice tone="warn" message={warning} />}
      {asked && (
        <Approval
          subject={asked.subject}
          message={t(`balances.pay.approve.${asked.why}`, { amount: format.money(asked.subject.amount) })}
          onApproved={approved.run}
          onCancel={() => setAsked(null)}
        />
      )}
    </NumberEntry>
  );
};

/**
 * Takes a gift card, a store credit or the cart's customer's account, offering up to `initial`. A card's own code says which of
 * the two it is; `card` is one that was read already. A refusal shows here, so `onTender` hears only of what was taken.
 */
const BalanceEntry = ({ cart, method, card: given, ...entry }) => {
  const customerId = useStore(cart.state, (state) => state.cart.customer?.id);
  const [card, setCard] = useState(given);
  // The cart loses its customer as it is paid, a moment before this dialog closes.
  const [account] = useState({ balanceId: customerId });

  if (method === 'account') return <AmountEntry cart={cart} method={method} source={account} {...entry} />;
  if (!card) return <CodeEntry method={method} onRead={setCard} onCancel={entry.onCancel} />;
  return <AmountEntry cart={cart} method={card.kind} source={card} {...entry} />;
};

export default BalanceEntry;
