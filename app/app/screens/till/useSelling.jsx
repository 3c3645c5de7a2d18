import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Decimal, minorPlaces, QUANTITY_PLACES, toAmount } from '../../../../rules/index.js';
import { needsWeight } from '../../data/scanning/measure.js';
import { hasPrice } from '../../data/till/lines.js';
import { scanFeedback } from '../../devices/scanFeedback';
import { useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useQuestion } from '../../hooks/useQuestion';
import Confirm from '../../modals/Confirm';
import NumberEntry from '../../modals/NumberEntry';

/** Asks `about` an item's `expiry`, `price` or `weight`. The answer is null when the cashier gives up. */
const ItemQuestion = ({ about, hit: { product, expiry }, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useSession((session) => session.store.currency);
  const handleCancel = () => onAnswer(null);

  if (about === 'expiry') {
    return (
      <Confirm
        danger
        title={t('till.expired.title')}
        message={t('till.expired.message', { name: product.name, date: format.date(expiry) })}
        confirmLabel={t('till.expired.sell')}
        cancelLabel={t('till.expired.refuse')}
        onConfirm={() => onAnswer(true)}
        onCancel={handleCancel}
      />
    );
  }

  const entry = { subtitle: product.name, confirmLabel: t('till.add'), onCancel: handleCancel };
  return about === 'price' ? (
    <NumberEntry
      {...entry}
      title={t('till.price')}
      initial="0"
      places={minorPlaces(currency)}
      unit={product.unit === 'kg' ? t('till.perKg', { price: currency }) : currency}
      figure={{ kind: 'price' }}
      onSubmit={(price) => onAnswer(toAmount(price, currency))}
    >
      <Text className="text-sm text-muted">{t('till.noPrice')}</Text>
    </NumberEntry>
  ) : (
    <NumberEntry
      {...entry}
      title={t('till.weight')}
      places={QUANTITY_PLACES}
      unit={t('till.kg')}
      figure={{ kind: 'weight', unit: 'kg' }}
      validate={(qty) => (new Decimal(qty).gt(0) ? null : t('errors.quantity_empty'))}
      onSubmit={onAnswer}
    />
  );
};

/**
 * `[sell, dialog]`: render the dialog. `sell(hit)` asks what the catalog and the label leave open, then puts the
 * item in the cart. It answers false when the cashier gives up.
 */
export const useSelling = (cart) => {
  const [question, askNow] = useQuestion();
  const [turns] = useState(() => new Mutex());
  const asked = useRef(0);

  // A scan and a tap may each have a question, and neither must replace the other's.
  const ask = (about, hit) => turns.runExclusive(() => askNow({ number: (asked.current += 1), about, hit }));

  const sell = async (hit) => {
    const { product, price, stockQty, lot, expiry } = hit;
    if (hit.expired) scanFeedback('refused');
    if (hit.expired && !(await ask('expiry', hit))) return false;
    // A price label says all that the sale needs, and the cart refuses a retired product.
    const mayAsk = product.active && !price;
    const unitPrice = mayAsk && !hasPrice(product) ? await ask('price', hit) : price;
    if (unitPrice === null) return false;
    const qty = mayAsk && needsWeight(hit) ? await ask('weight', hit) : hit.qty;
    if (qty === null) return false;
    await cart.add({ product, qty, unitPrice, stockQty, lot, expiry });
    return true;
  };

  return [sell, question && <ItemQuestion key={question.number} {...question} />];
};
