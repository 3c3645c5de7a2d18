import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Decimal,
  isZero,
  minorPlaces,
  parseTyped,
  readMealVoucher,
  settle,
  tenderOf,
} from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import NumberPad from '../../components/NumberPad';
import { toast } from '../../components/toast';
import { pendingCard } from '../../data/till/cardFollowing.js';
import { roomFor } from '../../data/till/tenderLimits.js';
import { tenderObstacle } from '../../data/till/tenders.js';
import { salePaidByVoucher } from '../../data/till/vouchers.js';
import { dueAfterEmpties } from '../../data/till/empties.js';
import { dueAfterExchange } from '../../data/till/exchange.js';
import { useAction } from '../../hooks/useAction';
import { useData, useSession, useSync } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText, useSideways, useWide } from '../../hooks/useLayout';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useFigureCheck } from '../useFigureCheck';
import Balance from './Balance';
import CardProgress from './CardProgress';
import CashKeys from './CashKeys';
import StandaloneSlip from './StandaloneSlip';
import TakenTenders from './TakenTenders';
import { entryOf, offeredTenders } from './tenderLooks';
import TenderTiles from './TenderTiles';
import { useLateAnswerText } from './useCardFollowing';

const TypedAmount = ({ typed }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const [words, figure] = largeText ? ['text-xs', 'text-base'] : ['text-base', 'text-2xl'];
  return (
    <View role="status" className="min-h-10 flex-row items-center gap-2 rounded border border-edge px-3">
      <Text className={`text-muted ${words}`}>{t('till.payment.amount')}</Text>
      <Text
        className={`flex-1 text-right tabular-nums ${typed ? `font-bold text-ink ${figure}` : `text-muted ${words}`}`}
      >
        {typed ? format.typed(typed) : t('till.payment.allThatRemains')}
      </Text>
    </View>
  );
};

/** The payment sheet. A tender takes the typed amount, or all that remains when nothing is typed. */
const Payment = ({ cart, onPaid, onScan, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useData();
  const lateText = useLateAnswerText();
  const largeText = useLargeText();
  const sideways = useSideways();
  const wide = useWide() && !sideways;
  const store = useSession((session) => session.store);
  const online = useSync((sync) => sync.online);
  const now = useStore(cart.state);
  const { cart: contents, settlement } = now;
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  const [entering, setEntering] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [isMeant, figureCheck] = useFigureCheck();
  const [guard, rest, unlessResting] = useTapGuard(true);

  const { currency, cashRounding: cashStep } = store;
  const { payments } = contents;
  const methods = offeredTenders(store, contents);
  const pending = pendingCard(contents);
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
      setEntering(null);
      const { sale, late } = await take();
      if (late) toast(lateText(late), { tone: 'bad' });
      if (sale) return onPaid(sale);
      setTyped('');
      return rest();
    },
    { onError: (_error, message) => setProblem(message) },
  );

  const payIfMeant = async (method, value, reference) => {
    if (await isMeant({ kind: 'tender', value, expected: settlement.cashDue }))
      tender.run(() => cart.pay(method, value, reference));
  };
  const handleCash = (given) => payIfMeant('cash', given ?? settlement.cashDue);
  const payAtOnce = unlessResting((method) => {
    const { givesChange, losesExcess } = tenderOf(method);
    const value = amount ?? (givesChange ? settlement.cashDue : settlement.remaining);
    // Any other tender refuses too large a figure outright, so there is nothing to ask.
    return givesChange || losesExcess ? payIfMeant(method, value) : tender.run(() => cart.pay(method, value));
  });
  const handlePick = (method) => {
    if (!entryOf(method)) return payAtOnce(method);
    const room = roomFor(method, store, now);
    if (method === 'mealVoucher' && isZero(room)) return setProblem(t('errors.mealVoucher_no_room'));
    return setEntering({ method, initial: amount ?? room });
  };
  const handleSettled = (state) =>
    tender.run(async () => {
      const settled = await cart.settleCard(state);
      if (state.status === 'declined')
        setProblem(t([`cards.reasons.${state.reason}`, 'till.payment.declined']));
      return settled;
    });

  const setAside = useAction(async () => {
    await cart.park();
    onClose();
  });

  // The terminal's answer could not be saved. Asking for it again charges nothing.
  const handleAskAgain = () => {
    setProblem(null);
    setAttempt(attempt + 1);
  };

  // A meal voucher pays at once, unless the cashier must first hear of its excess or of an earlier use.
  const takePaper = useAction(async ({ reference, amount: value }) => {
    const room = roomFor('mealVoucher', store, cart.state.getState());
    const isRefused = isZero(room) || payments.some((payment) => payment.reference === reference);
    const mustTell =
      !isRefused && (new Decimal(value).gt(room) || (await salePaidByVoucher(data, reference)));
    if (mustTell) return setEntering({ method: 'mealVoucher', scanned: reference, initial: value });
    return tender.run(() => cart.pay('mealVoucher', value, reference));
  });

  // A late item goes back to the cart. The camera, though, sees whatever lies on the counter.
  const handleScan = (text, source) => {
    if (source === 'camera') return undefined;
    const paper = methods.includes('mealVoucher') && readMealVoucher(text);
    return paper ? takePaper.run(paper) : onScan(text, source);
  };

  const CardOutcome = pending?.cardMode === 'standalone' ? StandaloneSlip : CardProgress;
  const obstacleOf = (method) => tenderObstacle(method, store, online);
  const obstacle = methods.map(obstacleOf).find(Boolean);
  const Entry = entering && entryOf(entering.method);
  const keypad = !pending && (
    <View style={guard} className="gap-2">
      <TypedAmount typed={typed} />
      <NumberPad
        value={typed}
        places={minorPlaces(currency)}
        onChange={setTyped}
        onSubmit={(text) => text && handleCash(parseTyped(text))}
      />
    </View>
  );
  const outcome = pending && (
    <CardOutcome key={`${pending.id}/${attempt}`} payment={pending} onSettled={handleSettled} />
  );
  const footer = pending ? (
    <View style={guard}>
      <ActionButton
        variant="secondary"
        icon="pause"
        label={t('cards.setAside.action')}
        onPress={unlessResting(setAside.run)}
      />
    </View>
  ) : (
    <View style={guard}>
      <TenderTiles methods={methods} wide={wide} obstacleOf={obstacleOf} onPick={handlePick} />
    </View>
  );

  // The keys keep their place from one tender to the next, and as the network comes and goes.
  const layout = wide ? { wide } : { tall: true, keypad };
  return (
    <Dialog
      {...layout}
      title={t('till.payment.title')}
      subtitle={
        !largeText &&
        t(isPartlyPaid ? 'till.payment.totalAndPaid' : 'till.payment.total', {
          total: format.money(dueAfterExchange(contents, dueAfterEmpties(now))),
          paid: format.money(settlement.tendered),
        })
      }
      footer={footer}
      onScan={pending ? undefined : handleScan}
      onClose={onClose}
    >
      <View style={guard} className="flex-row gap-6">
        <View className={`flex-1 ${wide ? 'gap-4' : 'gap-2'}`}>
          <Balance remaining={settlement.remaining} change={change} />
          {problem && (
            <Notice
              tone="bad"
              message={problem}
              actionLabel={t('common.retry')}
              onAction={pending?.cardMode === 'linked' ? handleAskAgain : undefined}
            />
          )}
          {!pending && (
            <CashKeys
              wrap={wide}
              due={settlement.cashDue}
              currency={currency}
              onCash={unlessResting(handleCash)}
            />
          )}
          {!wide && outcome}
          {payments.length > 0 && <TakenTenders payments={payments} onRemove={cart.removePayment} />}
          {obstacle && !pending && (
            <Text role="status" className="text-sm leading-4 text-warn">
              {t(`errors.${obstacle}`)}
            </Text>
          )}
        </View>
        {wide && (
          <View className="w-80 gap-2">
            {outcome}
            {keypad}
          </View>
        )}
      </View>
      {Entry && (
        <Entry
          {...entering}
          cart={cart}
          remaining={roomFor(entering.method, store, now)}
          onSubmit={(value, reference) => payIfMeant(entering.method, value, reference)}
          onTender={tender.run}
          onCancel={() => setEntering(null)}
        />
      )}
      {figureCheck}
    </Dialog>
  );
};

export default Payment;
