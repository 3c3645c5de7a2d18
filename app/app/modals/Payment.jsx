import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { minorPlaces, parseTyped, settle } from '../../../rules/index.js';
import CardProgress from '../components/cards/CardProgress';
import Dialog from '../components/Dialog';
import Notice from '../components/Notice';
import NumberPad from '../components/NumberPad';
import Balance from '../components/till/Balance';
import CashKeys from '../components/till/CashKeys';
import StandaloneSlip from '../components/till/StandaloneSlip';
import TakenTenders from '../components/till/TakenTenders';
import TenderButtons from '../components/till/TenderButtons';
import TypedAmount from '../components/till/TypedAmount';
import { useAction } from '../hooks/useAction';
import { useFormat } from '../hooks/useFormat';
import { useSession } from '../hooks/useSession';
import { useSideways } from '../hooks/useSideways';
import { useTapGuard } from '../hooks/useTapGuard';
import { useWide } from '../hooks/useWide';
import VoucherEntry from './VoucherEntry';

/** The payment sheet. A tender takes the typed amount, or all that remains when nothing is typed. */
const Payment = ({ cart, onPaid, onScan, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sideways = useSideways();
  const wide = useWide() && !sideways;
  const { currency, cashRounding: cashStep } = useSession((session) => session.store);
  const { cart: contents, priced, settlement } = useStore(cart.state);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  const [voucher, setVoucher] = useState(false);
  const [guard, rest, unlessResting] = useTapGuard(true);

  const { payments } = contents;
  const pending = payments.find(({ status }) => status === 'pending');
  const isPartlyPaid = payments.some(({ status }) => status === 'approved');
  const amount = parseTyped(typed);
  const { change } = settle({
    total: settlement.remaining,
    currency,
    cashStep,
    payments: amount ? [{ method: 'cash', amount, status: 'approved' }] : [],
  });

  const tender = useAction(
    async (take) => {
      setProblem(null);
      setVoucher(false);
      const { sale } = await take();
      if (sale) return onPaid(sale);
      setTyped('');
      return rest();
    },
    { onError: (_error, message) => setProblem(message) },
  );

  const handleCash = (given) => tender.run(() => cart.payCash(given ?? settlement.cashDue));
  const handleCard = () => tender.run(() => cart.startCard(amount ?? settlement.remaining));
  const handleVoucher = (value, reference) => tender.run(() => cart.payVoucher(value, reference));
  const handleSettled = (state) =>
    tender.run(async () => {
      const outcome = await cart.settleCard(state);
      if (state.status === 'declined')
        setProblem(t([`cards.reasons.${state.reason}`, 'till.payment.declined']));
      return outcome;
    });

  // A late item goes back to the cart. The camera, though, sees whatever lies on the counter.
  const handleScan = (text, source) => source !== 'camera' && onScan(text, source);

  const CardOutcome = pending?.cardMode === 'standalone' ? StandaloneSlip : CardProgress;
  const taken = payments.length > 0 && <TakenTenders payments={payments} onRemove={cart.removePayment} />;
  const summary = (
    <>
      <Balance remaining={settlement.remaining} change={change} />
      {problem && <Notice tone="bad" message={problem} />}
      {!pending && (
        <CashKeys due={settlement.cashDue} currency={currency} onCash={unlessResting(handleCash)} />
      )}
    </>
  );
  const keypad = (
    <NumberPad
      value={typed}
      places={minorPlaces(currency)}
      onChange={setTyped}
      onSubmit={(text) => text && handleCash(parseTyped(text))}
    />
  );
  const entry = pending ? (
    <CardOutcome key={pending.id} payment={pending} onSettled={handleSettled} />
  ) : (
    <>
      <TypedAmount typed={typed} />
      {!sideways && keypad}
    </>
  );
  const footer = !pending && (
    <View style={guard} className="gap-2">
      <TenderButtons
        onCash={unlessResting(() => handleCash(amount))}
        onCard={unlessResting(handleCard)}
        onVoucher={() => setVoucher(true)}
      />
    </View>
  );

  return (
    <Dialog
      wide={wide}
      title={t('till.payment.title')}
      subtitle={t(isPartlyPaid ? 'till.payment.totalAndPaid' : 'till.payment.total', {
        total: format.money(priced.total),
        paid: format.money(settlement.tendered),
      })}
      keypad={sideways && !pending && <View style={guard}>{keypad}</View>}
      footer={footer}
      onScan={pending ? undefined : handleScan}
      onClose={onClose}
    >
      <View style={guard} className={wide ? 'flex-row gap-6' : 'gap-2'}>
        <View className={wide ? 'flex-1 gap-4' : 'gap-2'}>
          {summary}
          {wide && taken}
        </View>
        <View className={wide ? 'w-80 gap-2' : 'gap-2'}>{entry}</View>
        {!wide && taken}
      </View>
      {voucher && (
        <VoucherEntry
          initial={amount ?? settlement.remaining}
          remaining={settlement.remaining}
          onSubmit={handleVoucher}
          onCancel={() => setVoucher(false)}
        />
      )}
    </Dialog>
  );
};

export default Payment;
