import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isPriceLabel, isZero, paidShares, unitOf } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';

/** Gives `paidText(place)`: what a line of the sale held and what was paid for it, which tells twin lines apart. */
export const usePaidText = (sale) => {
  const { t } = useTranslation();
  const format = useFormat();
  const shares = useMemo(() => paidShares(sale), [sale]);

  return (place) => {
    const line = sale.lines[place];
    const isWeighedLabel = isPriceLabel(line) && line.unit === 'kg' && !isZero(line.stockQty);
    return t(isZero(line.lineDiscount) ? 'till.return.paid' : 'till.return.paidDiscounted', {
      qty: isWeighedLabel ? format.qty(line.stockQty, line.unit) : format.qty(line.qty, unitOf(line)),
      amount: format.money(shares[place].paid, sale.currency),
    });
  };
};
