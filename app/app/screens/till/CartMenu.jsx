import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LIMITS } from '../../../../rules/index.js';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { toast } from '../../components/toast';
import { useFormat } from '../../hooks/useFormat';
import Confirm from '../../modals/Confirm';
import { BalanceMenuRows } from './BalanceDialogs';
import Empties, { EmptiesRow } from './Empties';
import LooseReturn, { LooseReturnRow } from './LooseReturn';

const CartMenu = ({ cart, onOpen, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { lines, payments } = useStore(cart.state, (state) => state.cart);
  const [step, setStep] = useState('menu');
  const [label, setLabel] = useState('');
  const [returning, setReturning] = useState(null);

  const handleGo = (screen) => {
    onClose();
    navigation.navigate(screen);
  };
  const handlePark = async () => {
    await cart.park(label);
    onClose();
    toast(t('till.parked.done'));
  };
  const handleAbandon = async () => {
    await cart.abandon();
    onClose();
  };

  if (step === 'empties') return <Empties cart={cart} onClose={onClose} />;

  if (step === 'park') {
    return (
      <Confirm
        title={t('till.parked.park')}
        confirmLabel={t('till.parked.confirm')}
        onConfirm={handlePark}
        onCancel={onClose}
      >
        <TextField
          label={t('till.parked.label')}
          hint={t('till.parked.hint')}
          value={label}
          onChangeText={setLabel}
          maxLength={LIMITS.nameLength}
        />
      </Confirm>
    );
  }

  if (step === 'abandon') {
    return (
      <Confirm
        danger
        title={t('till.abandon.title')}
        message={t('till.abandon.message')}
        confirmLabel={t('till.abandon.confirm')}
        onConfirm={handleAbandon}
        onCancel={onClose}
      >
        {payments
          .filter(({ status }) => status === 'approved')
          .map(({ id, method, amount }) => (
            <Notice
              key={id}
              tone="warn"
              title={`${t(`till.tenders.${method}`)} ${format.money(amount)}`}
              message={t(`till.payment.givingBack.${method}`)}
            />
          ))}
      </Confirm>
    );
  }

  if (returning) return <LooseReturn cart={cart} quote={returning} onClose={onClose} />;

  const hasLines = lines.length > 0;
  return (
    <Dialog rows title={t('till.menu')} onClose={onClose}>
      {hasLines && <ListRow icon="pause" title={t('till.parked.park')} onPress={() => setStep('park')} />}
      <ListRow icon="play-arrow" title={t('till.parked.title')} onPress={() => onOpen('parked')} />
      {hasLines && (
        <ListRow
          icon="remove-shopping-cart"
          title={t('till.abandon.title')}
          onPress={() => setStep('abandon')}
        />
      )}
      <BalanceMenuRows onOpen={onOpen} />
      <EmptiesRow onPress={() => setStep('empties')} />
      <LooseReturnRow cart={cart} hasLines={hasLines} onQuote={setReturning} />
      <ListRow
        icon="receipt-long"
        title={t('home.modules.SalesHistory')}
        onPress={() => handleGo('SalesHistory')}
      />
      <ListRow icon="payments" title={t('cashUp.title')} onPress={() => handleGo('CashUp')} />
      <ListRow icon="switch-account" title={t('cashiers.change')} onPress={() => onOpen('cashier')} />
    </Dialog>
  );
};

export default CartMenu;
