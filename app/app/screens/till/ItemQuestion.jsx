import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Decimal, minorPlaces, QUANTITY_PLACES, toAmount } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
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

export default ItemQuestion;
