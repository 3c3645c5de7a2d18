import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import ServerNotice from '../../../components/ServerNotice';
import { askStore } from '../../../data/warehouse/lookup.js';
import { useFormat } from '../../../hooks/useFormat';
import { signedQty } from '../signedQty';
import { useServerQuery } from '../useServerQuery';

/** What only the server knows of a product. It is asked again when the product's own `stock` changes. */
const StockElsewhere = ({ product: { id: productId, unit }, stock }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const source = useServerQuery(
    ['stockElsewhere', productId, stock],
    (data) => askStore(data, 'stock', { productId }),
    [],
    {
      placeholderData: keepPreviousData,
    },
  );
  const { otherStores = [], movements = [] } = source.data ?? {};
  const codeOf = (id) => stock.levels.find(({ locationId }) => locationId === id)?.locationCode;

  return (
    <>
      <ServerNotice source={source} offlineMessage={t('warehouse.stock.offline')} />
      {otherStores.length > 0 && <Section title={t('warehouse.stock.otherStores')} className="px-4 pt-5" />}
      {otherStores.map(({ storeId, name, quantity }) => (
        <ListRow key={storeId} testID="stock-elsewhere" title={name} value={format.qty(quantity, unit)} />
      ))}
      {movements.length > 0 && <Section title={t('warehouse.stock.movements')} className="px-4 pt-5" />}
      {movements.map(({ kind, locationId, qty, at }, index) => (
        <ListRow
          key={index}
          testID="stock-movement"
          title={t([`moves.movements.${kind}`, 'moves.movements.other'])}
          subtitle={[codeOf(locationId), format.dateTime(at)].filter(Boolean).join(' · ')}
          value={signedQty(format, qty, unit)}
        />
      ))}
    </>
  );
};

export default StockElsewhere;
