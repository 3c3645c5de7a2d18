import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Decimal, isZero, priceSale } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import { useNameOf } from '../../hooks/useNameOf';
import FigureRow from '../../components/FigureRow';
import Section from '../../components/Section';

/** How the lines make the total, and how it was paid. */
const SaleFigures = ({ sale }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { rounding, cartDiscount } = priceSale(sale);
  const taxAdded = sale.taxMode === 'exclusive';

  const unlessZero = (key, amount) =>
    !isZero(amount) && <FigureRow label={t(`history.${key}`)} value={format.money(amount)} />;
  const taxRows = sale.taxes.map(({ rate, tax }) => (
    <FigureRow
      key={rate}
      label={t(taxAdded ? 'history.taxAdded' : 'history.taxIncluded', { rate: format.percent(rate) })}
      value={format.money(tax)}
    />
  ));
  const paymentLabel = ({ method, status, reference, terminalRef, payoutId }) =>
    [
      payoutId ? t('goods.empties.title') : t(`history.tenders.${method}`),
      status !== 'approved' && t(`history.payments.${status}`),
      reference ?? terminalRef,
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <View className="gap-1 border-t border-line pt-2">
        {unlessZero('rounding', rounding)}
        {unlessZero('cartDiscount', new Decimal(cartDiscount).neg())}
        {sale.approval && (
          <Text className="text-sm text-muted">
            {t('history.discountApprovedBy', { name: nameOf(sale.approval.approverId) })}
          </Text>
        )}
        {taxAdded && taxRows}
        <FigureRow strong label={t('history.total')} value={format.money(sale.total)} />
        {!taxAdded && taxRows}
      </View>
      {sale.payments.length > 0 && (
        <Section title={t('history.payment')}>
          <View className="gap-1">
            {sale.payments.map((payment) => (
              <FigureRow
                key={payment.id}
                label={paymentLabel(payment)}
                value={format.money(payment.amount)}
              />
            ))}
            {unlessZero('cashRounding', sale.cashRounding)}
            {unlessZero('change', sale.change)}
          </View>
        </Section>
      )}
    </>
  );
};

export default SaleFigures;
