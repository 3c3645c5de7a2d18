import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { atLeastZero, Decimal, LIMITS, minorPlaces, toAmount } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import FigureRow from '../../components/FigureRow';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { findByCard, searchCustomers } from '../../data/customers/customers.js';
import { useAction } from '../../hooks/useAction';
import { useBalance } from '../../hooks/useBalance';
import { useData, useSession, useSync } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import NumberEntry from '../../modals/NumberEntry';

const CustomerSearch = ({ cart, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const [query, setQuery] = useState('');
  const { data: found } = useLocalQuery(
    ['customers', query],
    () => searchCustomers(data, query),
    ['customers'],
    { placeholderData: keepPreviousData },
  );
  const pick = useAction(async ({ id }) => {
    await cart.setCustomer(id);
    onClose();
  });
  const handleScan = async (text) => {
    const holder = await findByCard(data, text);
    return holder ? pick.run(holder) : setQuery(text);
  };

  return (
    <Dialog rows tall title={t('balances.customer.choose')} onScan={handleScan} onClose={onClose}>
      <TextField
        className="px-4 py-2"
        label={t('balances.customer.search')}
        value={query}
        onChangeText={setQuery}
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
      />
      {found?.length === 0 && <Text className="p-4 text-base text-muted">{t('balances.customer.none')}</Text>}
      {found?.map((customer) => (
        <ListRow
          key={customer.id}
          testID="customer"
          title={customer.name}
          subtitle={[customer.city, customer.cardNumber].filter(Boolean).join(' · ')}
          onPress={() => pick.run(customer)}
        />
      ))}
    </Dialog>
  );
};

const CustomerAccount = ({ cart, customer, onOther, onPay, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useSession((session) => session.store.currency);
  const online = useSync((sync) => sync.online);
  const { lines, priceList } = useStore(cart.state, (state) => state.cart);
  const balance = useBalance('account', customer.id);
  const [isSettling, setSettling] = useState(false);
  const remove = useAction(async () => {
    await cart.setCustomer(null);
    onClose();
  });
  if (!balance) return null;

  const debt = new Decimal(balance.amount).neg();
  const handleSettle = async (amount) => {
    await cart.addSettlement(amount, t('balances.customer.settlementLine'));
    onPay();
  };
  const footer = (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          className="grow"
          label={t('balances.customer.remove')}
          onPress={remove.run}
        />
        <ActionButton
          variant="secondary"
          className="grow"
          label={t('balances.customer.other')}
          onPress={onOther}
        />
      </View>
      <ActionButton
        icon="payments"
        label={t('balances.customer.settle')}
        disabled={lines.length > 0}
        onPress={() => setSettling(true)}
      />
    </View>
  );

  return (
    <Dialog title={customer.name} footer={footer} onClose={onClose}>
      <FigureRow strong label={t('balances.customer.debt')} value={format.money(debt)} />
      <FigureRow
        label={t('balances.customer.limit')}
        value={format.money((balance.customer ?? customer).creditLimit)}
      />
      <FigureRow label={t('balances.customer.available')} value={format.money(balance.available)} />
      {priceList && <FigureRow label={t('balances.customer.priceList')} value={priceList.name} />}
      {!online && <Notice message={t('balances.customer.lastKnown')} />}
      {lines.length > 0 && <Text className="text-sm text-muted">{t('balances.customer.settleAfter')}</Text>}
      {isSettling && (
        <NumberEntry
          title={t('balances.customer.settle')}
          subtitle={customer.name}
          initial={debt.gt(0) ? toAmount(debt, currency) : ''}
          places={minorPlaces(currency)}
          unit={currency}
          figure={{ kind: 'tender', expected: toAmount(atLeastZero(debt), currency) }}
          onSubmit={handleSettle}
          onCancel={() => setSettling(false)}
        />
      )}
    </Dialog>
  );
};

/** Chooses the cart's customer, or shows the account of the one that it has. */
const CustomerDialog = ({ cart, onPay, onClose }) => {
  const [customer, setCustomer] = useState(() => cart.state.getState().cart.customer);
  if (!customer) return <CustomerSearch cart={cart} onClose={onClose} />;
  return (
    <CustomerAccount
      cart={cart}
      customer={customer}
      onOther={() => setCustomer(null)}
      onPay={onPay}
      onClose={onClose}
    />
  );
};

export default CustomerDialog;
