import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Decimal, minorPlaces, toAmount } from '../../../../rules/index.js';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import { listTaxRates } from '../../data/catalog/shelves.js';
import { unknownItem } from '../../data/till/unknownItem.js';
import { useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import NumberEntry from '../../modals/NumberEntry';

const RATE_PLACES = 3;

/** Asks the price of a barcode that the catalog lacks, then its rate. No rate is chosen for the cashier. */
const UnknownItem = ({ hit: { code }, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useSession((session) => session.store.currency);
  const { data: rates } = useLocalQuery(['taxRates'], listTaxRates);
  const [step, setStep] = useState('price');
  const [price, setPrice] = useState('');
  const name = t('goods.unknown.name', { code });

  const handlePrice = (typed) => {
    setPrice(toAmount(typed, currency));
    setStep('rate');
  };
  const handleRate = (taxRate) => onAnswer(unknownItem({ code, name, price, taxRate }));

  if (step === 'price') {
    return (
      <NumberEntry
        key={step}
        title={t('till.price')}
        subtitle={name}
        initial={price}
        places={minorPlaces(currency)}
        unit={currency}
        figure={{ kind: 'price' }}
        onSubmit={handlePrice}
        onCancel={() => onAnswer(null)}
      >
        <Text className="text-sm text-muted">{t('goods.unknown.hint')}</Text>
      </NumberEntry>
    );
  }

  const subtitle = `${name} · ${format.money(price)}`;
  if (step === 'otherRate') {
    return (
      <NumberEntry
        key={step}
        title={t('goods.unknown.otherRate')}
        subtitle={subtitle}
        places={RATE_PLACES}
        unit="%"
        validate={(rate) => (new Decimal(rate).gt(100) ? t('goods.unknown.rateTooHigh') : null)}
        confirmLabel={t('till.add')}
        onSubmit={handleRate}
        onCancel={() => setStep('rate')}
      />
    );
  }

  return (
    <Dialog rows title={t('goods.unknown.rate')} subtitle={subtitle} onClose={() => setStep('price')}>
      {rates?.map((rate) => (
        <ListRow key={rate} title={format.percent(rate)} onPress={() => handleRate(rate)} />
      ))}
      <ListRow icon="dialpad" title={t('goods.unknown.otherRate')} onPress={() => setStep('otherRate')} />
    </Dialog>
  );
};

export default UnknownItem;
