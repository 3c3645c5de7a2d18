import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import {
  Decimal,
  isMeasured,
  latestBirthDate,
  minorPlaces,
  QUANTITY_PLACES,
  toPrice,
  UNITS,
} from '../../../../rules/index.js';
import { useData, useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import Confirm from '../../modals/Confirm';
import NumberEntry from '../../modals/NumberEntry';
import UnknownItem from './UnknownItem';

const ExpiryQuestion = ({ hit: { product, expiry }, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Confirm
      danger
      title={t('till.expired.title')}
      message={t('till.expired.message', { name: product.name, date: format.date(expiry) })}
      confirmLabel={t('till.expired.sell')}
      cancelLabel={t('till.expired.refuse')}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(null)}
    />
  );
};

const AgeQuestion = ({ hit: { product }, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useData();
  const store = useSession((session) => session.store);
  const born = latestBirthDate(store, clock.now(), product.ageLimit);
  return (
    <Confirm
      title={t('goods.age.title', { years: product.ageLimit })}
      confirmLabel={t('goods.age.confirm')}
      cancelLabel={t('goods.age.refuse')}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(null)}
    >
      <Text className="text-xl font-bold tabular-nums text-ink">
        {t('goods.age.born', { date: format.date(born) })}
      </Text>
      <Text className="text-base text-ink">{t('goods.age.ask', { name: product.name })}</Text>
    </Confirm>
  );
};

const PriceQuestion = ({ hit: { product }, onAnswer }) => {
  const { t } = useTranslation();
  const currency = useSession((session) => session.store.currency);
  const { name, unit, price, openPrice } = product;
  const measured = isMeasured(unit);
  return (
    <NumberEntry
      title={t('till.price')}
      subtitle={name}
      initial={new Decimal(price).gt(0) ? price : openPrice ? '' : '0'}
      // A litre or a metre is often priced finer than the smallest coin.
      places={Math.max(minorPlaces(currency) + (measured ? 1 : 0), price.split('.')[1]?.length ?? 0)}
      unit={measured ? t('goods.perUnit', { price: currency, unit: UNITS[unit].symbol }) : currency}
      figure={{ kind: 'price' }}
      confirmLabel={t('till.add')}
      onSubmit={(typed) => onAnswer(toPrice(typed, currency))}
      onCancel={() => onAnswer(null)}
    >
      {!openPrice && <Text className="text-sm text-muted">{t('till.noPrice')}</Text>}
    </NumberEntry>
  );
};

const MeasureQuestion = ({ hit: { product }, onAnswer }) => {
  const { t } = useTranslation();
  const { name, unit } = product;
  return (
    <NumberEntry
      title={t(`goods.measure.${unit}`)}
      subtitle={name}
      places={QUANTITY_PLACES}
      unit={UNITS[unit].symbol}
      figure={{ kind: unit === 'kg' ? 'weight' : 'pieces', unit }}
      validate={(qty) => (new Decimal(qty).gt(0) ? null : t('errors.quantity_empty'))}
      confirmLabel={t('till.add')}
      onSubmit={onAnswer}
      onCancel={() => onAnswer(null)}
    />
  );
};

const QUESTIONS = {
  expiry: ExpiryQuestion,
  age: AgeQuestion,
  price: PriceQuestion,
  measure: MeasureQuestion,
  unknown: UnknownItem,
};

/** Asks `about` what a scan left open. The answer is null when the cashier gives up. */
const ItemQuestion = ({ about, hit, onAnswer }) => {
  const Question = QUESTIONS[about];
  return <Question hit={hit} onAnswer={onAnswer} />;
};

export default ItemQuestion;
