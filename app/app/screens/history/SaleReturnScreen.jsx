import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  Decimal,
  exchangeCredit,
  refundsApart,
  followsGoods,
  isMeasured,
  isPriceLabel,
  isZero,
  paidShares,
  priceReturn,
  QUANTITY_PLACES,
  scannedLines,
  toPlain,
  unitOf,
  whyNotReturn,
  withDeposits,
} from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import FigureRow from '../../components/FigureRow';
import ListRow from '../../components/ListRow';
import LongList from '../../components/LongList';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { quoteReturn, returnGoods } from '../../data/refunds/cancelOrReturn.js';
import { openCart } from '../../data/till/cart.js';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useQuestion } from '../../hooks/useQuestion';
import NumberEntry from '../../modals/NumberEntry';
import { useProductScan } from '../scanning/useProductScan';
import CancelOrReturn from '../../modals/CancelOrReturn';
import ReturnLine from './ReturnLine';
import SaleGone from './SaleGone';
import { useSaleDetail } from './useSaleDetail';

const NOTHING = { qty: '0', restock: true };

/** Gives `paidText(place)`: what a line of the sale held and what was paid for it, which tells twin lines apart. */
const usePaidText = (sale) => {
  const { t } = useTranslation();
  const format = useFormat();
  const shares = useMemo(() => paidShares(sale), [sale]);

  return (place) => {
    const line = sale.lines[place];
    const isWeighedLabel = isPriceLabel(line) && isMeasured(line.unit) && !isZero(line.stockQty);
    return t(isZero(line.lineDiscount) ? 'till.return.paid' : 'till.return.paidDiscounted', {
      qty: isWeighedLabel ? format.qty(line.stockQty, line.unit) : format.qty(line.qty, unitOf(line)),
      amount: format.money(shares[place].paid, sale.currency),
    });
  };
};

/** Asks which line a scanned item is, where the sale has it at several prices or weights. */
const TwinLines = ({ name, twins, paidText, onAnswer }) => {
  const { t } = useTranslation();
  return (
    <Dialog rows title={t('till.return.which')} subtitle={name} onClose={() => onAnswer(null)}>
      {twins.map((twin) => (
        <ListRow key={twin.saleLine} title={paidText(twin.saleLine)} onPress={() => onAnswer(twin)} />
      ))}
    </Dialog>
  );
};

const ReturnForm = ({ detail: { sale, linked, held, whyNotReturn: closed } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const format = useFormat();
  const store = useSession((session) => session.store);
  const [choices, setChoices] = useState({});
  const [typing, setTyping] = useState(null);
  const [quote, setQuote] = useState(null);
  const [question, ask] = useQuestion();
  const paidText = usePaidText(sale);

  const choiceAt = (place) => choices[place] ?? NOTHING;
  const choose = (place, changes) =>
    setChoices((all) => ({ ...all, [place]: { ...(all[place] ?? NOTHING), ...changes } }));
  const chosen = sale.lines
    .map((_, saleLine) => ({ saleLine, ...choiceAt(saleLine) }))
    .filter(({ qty }) => qty !== '0');
  const lines = withDeposits({ sale, linked, lines: chosen });
  const why = whyNotReturn({ sale, linked, lines });
  const total = why ? '0' : priceReturn({ store, sale, linked, lines }).total;

  const start = useAction(async (kind) =>
    setQuote({ kind, lines, ...(await quoteReturn(data, { saleId: sale.id, lines })) }),
  );

  const outcome = useProductScan({
    allowInactive: true,
    onProduct: async (scan) => {
      const left = held.map((qty, place) => toPlain(new Decimal(qty).minus(choiceAt(place).qty)));
      const twins = scannedLines(sale, left, scan);
      const found = twins.length > 1 ? await ask({ name: scan.product.name, twins }) : twins[0];
      if (!found) return false;
      choose(found.saleLine, { qty: toPlain(new Decimal(choiceAt(found.saleLine).qty).plus(found.qty)) });
      return true;
    },
  });

  const handleExchange = async (decision) => {
    await (await openCart(data)).startExchange({ quote, ...decision });
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Till' }] });
  };

  const handleTyped = (qty) => {
    choose(typing, { qty: toPlain(qty) });
    setTyping(null);
  };

  const heading = closed ? (
    <Notice className="m-4" message={t(`errors.${closed}`)} />
  ) : (
    <View className="flex-row flex-wrap items-center justify-end border-b border-line py-1 pl-4 pr-2">
      <Text className="min-w-36 flex-1 text-sm text-muted">{t('history.return.prompt')}</Text>
      <ActionButton
        variant="quiet"
        label={t('history.return.everything')}
        onPress={() => held.forEach((qty, place) => choose(place, { qty }))}
      />
    </View>
  );

  const footer = (
    <>
      {why === 'return_exceeds_sale' && !quote && <Notice tone="warn" message={t(`errors.${why}`)} />}
      <FigureRow strong testID="return-total" label={t('history.return.total')} value={format.money(total)} />
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          className="grow"
          icon="swap-horiz"
          label={t('exchange.action')}
          disabled={Boolean(why)}
          onPress={() => start.run('exchange')}
        />
        <ActionButton
          large
          className="grow-[3]"
          label={t('history.return.continue')}
          disabled={Boolean(why)}
          busy={start.busy}
          onPress={() => start.run('return')}
        />
      </View>
    </>
  );

  return (
    <Screen title={t('history.return.title')} subtitle={sale.number} footer={footer}>
      <LongList
        data={sale.lines}
        extraData={[choices, held]}
        keyExtractor={(_, place) => String(place)}
        ListHeaderComponent={heading}
        renderItem={({ item, index }) =>
          !followsGoods(item) && (
            <ReturnLine
              line={item}
              paid={paidText(index)}
              held={held[index]}
              choice={choiceAt(index)}
              onChange={(choice) => choose(index, choice)}
              onType={() => setTyping(index)}
            />
          )
        }
      />
      {typing !== null && (
        <NumberEntry
          title={sale.lines[typing].name}
          subtitle={t('history.return.upTo', { qty: format.qty(held[typing], unitOf(sale.lines[typing])) })}
          initial={choiceAt(typing).qty}
          places={isMeasured(unitOf(sale.lines[typing])) || held[typing].includes('.') ? QUANTITY_PLACES : 0}
          validate={(qty) => (new Decimal(qty).gt(held[typing]) ? t('errors.return_exceeds_sale') : null)}
          onSubmit={handleTyped}
          onCancel={() => setTyping(null)}
        />
      )}
      {quote?.kind === 'exchange' && (
        <CancelOrReturn kind="exchange" quote={quote} onBook={handleExchange} onClose={() => setQuote(null)}>
          <FigureRow
            strong
            label={t('exchange.credit')}
            value={format.money(exchangeCredit(quote.figures))}
          />
          {refundsApart(quote.figures).map(({ paymentId, method, amount }) => (
            <FigureRow key={paymentId} label={t(`exchange.apart.${method}`)} value={format.money(amount)} />
          ))}
          <Text className="text-sm text-muted">{t('exchange.next')}</Text>
        </CancelOrReturn>
      )}
      {quote?.kind === 'return' && (
        <CancelOrReturn
          kind="return"
          quote={quote}
          onBook={(decision) => returnGoods(data, { saleId: sale.id, lines: quote.lines, ...decision })}
          onClose={(booked) => (booked ? navigation.goBack() : setQuote(null))}
        />
      )}
      {question && <TwinLines {...question} paidText={paidText} />}
      {outcome}
    </Screen>
  );
};

const SaleReturnScreen = ({ route }) => {
  const { t } = useTranslation();
  const detail = useSaleDetail(route.params.saleId);
  if (detail) return <ReturnForm detail={detail} />;
  return (
    <Screen title={t('history.return.title')}>
      <SaleGone loading={detail === undefined} />
    </Screen>
  );
};

export default SaleReturnScreen;
