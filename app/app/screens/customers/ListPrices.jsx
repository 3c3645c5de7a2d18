import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Decimal, isZero, LIMITS, QUANTITY_PLACES } from '../../../../rules/index.js';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import TextField from '../../components/TextField';
import { getProducts, searchProducts } from '../../data/catalog/index.js';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import NumberEntry from '../../modals/NumberEntry';

const MOST_SHOWN = 30;
const MOST_FOUND = 8;
const PRICE_PLACES = 4;

const isSameRow = (a, b) => a.productId === b.productId && new Decimal(a.minQty ?? 0).eq(b.minQty ?? 0);

/** Asks for a product's price, and then from which quantity it holds. */
const PriceEntry = ({ product, onSubmit, onCancel }) => {
  const { t } = useTranslation();
  const [price, setPrice] = useState(null);
  const entry = { subtitle: product.name, onCancel };
  return price === null ? (
    <NumberEntry
      key="price"
      {...entry}
      title={t('priceLists.price')}
      places={PRICE_PLACES}
      onSubmit={setPrice}
    />
  ) : (
    <NumberEntry
      key="minQty"
      {...entry}
      title={t('priceLists.minQty')}
      initial="0"
      places={QUANTITY_PLACES}
      onSubmit={(minQty) => onSubmit({ productId: product.id, price, minQty })}
    >
      <Text className="text-sm text-muted">{t('priceLists.minQtyHint')}</Text>
    </NumberEntry>
  );
};

/** The prices of a list, which may have thousands: a search shows its products' rows, and adds to them. */
const ListPrices = ({ value: prices, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [pricing, setPricing] = useState(null);
  const kept = { placeholderData: keepPreviousData };
  const { data: found } = useLocalQuery(
    ['listSearch', query],
    async (data) => (query.trim() ? (await searchProducts(data, query)).slice(0, MOST_FOUND) : null),
    ['catalog'],
    kept,
  );
  const matching = found
    ? prices.filter(({ productId }) => found.some(({ id }) => id === productId))
    : prices;
  const shown = matching.slice(0, MOST_SHOWN);
  const ids = shown.map(({ productId }) => productId);
  const { data: products } = useLocalQuery(
    ['listProducts', ids],
    (data) => getProducts(data, ids),
    ['catalog'],
    kept,
  );

  const handlePrice = (row) => {
    onChange([row, ...prices.filter((each) => !isSameRow(each, row))]);
    setPricing(null);
    setQuery('');
  };

  return (
    <View>
      <TextField
        label={t('priceLists.search')}
        value={query}
        onChangeText={setQuery}
        autoComplete="off"
        maxLength={LIMITS.nameLength}
      />
      {found?.map((product) => (
        <ListRow
          key={product.id}
          icon="add"
          title={product.name}
          subtitle={t('priceLists.shelfPrice', { price: format.price(product.price) })}
          onPress={() => setPricing(product)}
        />
      ))}
      {shown.map((row) => {
        const name = products?.get(row.productId)?.name ?? row.productId;
        const from = !isZero(row.minQty) && t('priceLists.from', { qty: format.qty(row.minQty) });
        return (
          <ListRow
            key={`${row.minQty} ${row.productId}`}
            testID="list-price"
            title={name}
            subtitle={[format.price(row.price), from].filter(Boolean).join(' ')}
            trailing={
              <IconButton
                icon="delete"
                tone="muted"
                label={t('priceLists.removePrice', { name })}
                onPress={() => onChange(prices.filter((each) => each !== row))}
              />
            }
          />
        );
      })}
      {matching.length > shown.length && (
        <Text className="pt-2 text-sm text-muted">
          {t('priceLists.more', { number: matching.length - shown.length })}
        </Text>
      )}
      {pricing && <PriceEntry product={pricing} onSubmit={handlePrice} onCancel={() => setPricing(null)} />}
    </View>
  );
};

export default ListPrices;
