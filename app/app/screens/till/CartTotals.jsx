import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { Decimal, isDeposit, isMeasured, isZero, sum } from '../../../../rules/index.js';
import { dueAfterEmpties } from '../../data/till/empties.js';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLayout';
import { useSession } from '../../hooks/useData';
import FigureRow from '../../components/FigureRow';

// A weighing counts as one item, whatever it weighs.
const countItems = (lines) =>
  lines.reduce((count, { unit, qty }) => count + (isMeasured(unit) ? 1 : Number(qty)), 0);

const CartTotals = ({ cart, onDiscount }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const format = useFormat();
  const exclusive = useSession((session) => session.store.taxMode === 'exclusive');
  const { cart: contents, priced, empties, settlement } = useStore(cart.state);
  const { discount, lines } = contents;
  const share = discount?.kind === 'percent' ? ` ${format.percent(discount.value)}` : '';

  const deposits = sum(priced.lines.filter(isDeposit).map(({ lineTotal }) => lineTotal));
  const areDepositsTaxed = priced.lines.some(({ kind }) => kind === 'taxedDeposit');
  const depositRow = !isZero(deposits) && !largeText && (
    <FigureRow label={t('goods.deposits')} value={format.money(deposits)} />
  );
  const due = dueAfterEmpties({ priced, empties });

  return (
    <View>
      {contents.formerTotal && (
        <Text role="alert" className="pb-1 text-sm font-semibold text-warn">
          {t('promotions.pricedAgain', { total: format.money(contents.formerTotal) })}
        </Text>
      )}
      {discount && !largeText && (
        <FigureRow label={t('till.subtotal')} value={format.money(deposits.neg().plus(priced.subtotal))} />
      )}
      {!isZero(priced.rounding) && (
        <FigureRow label={t('till.rounding')} value={format.money(priced.rounding)} />
      )}
      {discount && (
        <FigureRow
          label={t('till.cartDiscounted', { share })}
          value={format.money(new Decimal(priced.cartDiscount).neg())}
        />
      )}
      {areDepositsTaxed && depositRow}
      {exclusive && <FigureRow label={t('till.beforeTax')} value={format.money(priced.net)} />}
      {exclusive && <FigureRow label={t('till.tax')} value={format.money(priced.tax)} />}
      {!areDepositsTaxed && depositRow}
      {empties && (discount || exclusive) && (
        <FigureRow label={t('goods.empties.title')} value={format.money(`-${empties.total}`)} />
      )}
      {!isZero(settlement.tendered) && (
        <FigureRow label={t('till.payment.paid')} value={format.money(settlement.tendered)} />
      )}
      {settlement.cashDue !== settlement.remaining && (
        <FigureRow label={t('till.inCash')} value={format.money(settlement.cashDue)} />
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View>
          <Text className="text-row font-bold text-ink">
            {t(due.lt(0) ? 'goods.empties.owed' : 'till.total')}
          </Text>
          {!largeText && (
            <Text className="text-sm text-muted">
              {t('till.items', { count: countItems(priced.lines.filter((line) => !isDeposit(line))) })}
            </Text>
          )}
        </View>
        {lines.length > 0 && !largeText && (
          <Pressable
            role="button"
            aria-label={t('till.cartDiscount')}
            onPress={onDiscount}
            className="min-h-12 justify-center rounded px-2 active:bg-brand-soft"
          >
            <Text className="text-sm font-bold uppercase text-brand">{t('till.discount.short')}</Text>
          </Pressable>
        )}
        <Text
          testID="cart-total"
          aria-live="polite"
          className={`shrink grow text-right font-bold tabular-nums text-ink ${largeText ? 'text-xl leading-6' : 'text-total md:text-hero'}`}
        >
          {format.money(due.lt(0) ? settlement.change : due)}
        </Text>
      </View>
    </View>
  );
};

export default CartTotals;
