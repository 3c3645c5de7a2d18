import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';
import { useStore } from 'zustand';
import { Decimal } from '../../../../rules/index.js';
import Icon from '../../components/Icon';
import { useBalance } from '../../hooks/useBalance';
import { useFormat } from '../../hooks/useFormat';

const Chosen = ({ customer, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = useBalance('account', customer.id);
  const amount = new Decimal(balance?.amount ?? 0);
  const standing = (amount.lt(0) && 'owes') || (amount.gt(0) ? 'inCredit' : 'clear');
  return (
    <Pressable
      role="button"
      testID="cart-customer"
      onPress={() => onPress()}
      className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 border-b border-line bg-ground px-4 py-1 active:bg-line"
    >
      <Icon name="person" size={20} tone="brand" />
      <Text numberOfLines={1} className="min-w-24 flex-1 text-base font-bold text-ink">
        {customer.name}
      </Text>
      {balance && (
        <Text className="text-sm tabular-nums text-muted">
          {t(`balances.customer.${standing}`, { amount: format.money(amount.abs()) })}
        </Text>
      )}
    </Pressable>
  );
};

/** The cart's customer and what they owe. A consumer's cart shows nothing. */
const CustomerBar = ({ cart, onPress }) => {
  const customer = useStore(cart.state, (state) => state.cart.customer);
  return customer ? <Chosen customer={customer} onPress={onPress} /> : null;
};

export default CustomerBar;
