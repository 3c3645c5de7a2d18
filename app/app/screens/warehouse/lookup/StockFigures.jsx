import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { UNITS } from '../../../../../rules/index.js';
import { lookUpStock } from '../../../data/warehouse/lookup.js';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useSession, useSync } from '../../../hooks/useData';
import BigFigure from '../../../components/BigFigure';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import Notice from '../../../components/Notice';
import { zoneText } from '../zoneText';
import StockActions from './StockActions';
import StockElsewhere from './StockElsewhere';

const StockFigures = ({ product, mayMove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useSync((sync) => sync.online && !sync.error);
  const lastSyncAt = useSync((sync) => sync.lastSyncAt);
  const stock = useLocalQuery(['stockLookup', product.id], (data) => lookUpStock(data, product.id), [
    'stock',
    'catalog',
  ]);

  const fresh = online && !stock.data?.provisional;

  const addsTax = useSession((session) => session.store?.taxMode === 'exclusive');
  const price = [format.price(product.price), UNITS[product.unit]?.symbol].filter(Boolean).join(' / ');
  const shownPrice = addsTax ? t('paper.beforeTax', { price }) : price;

  const header = (
    <View className="gap-2 border-b border-line px-4 pb-3">
      <Text role="heading" aria-level={2} className="text-xl font-bold text-ink">
        {product.name}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="text-sm text-muted">{product.sku}</Text>
        <Text testID="stock-price" className="text-xl font-bold tabular-nums text-ink">
          {shownPrice}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="text-base text-muted">{t('warehouse.stock.total')}</Text>
        <BigFigure testID="stock-total">
          {stock.data ? format.qty(stock.data.total, product.unit) : ''}
        </BigFigure>
      </View>
      {lastSyncAt && stock.data && (
        <Notice
          tone={fresh ? 'ok' : 'warn'}
          message={t(fresh ? 'warehouse.stock.fresh' : 'warehouse.stock.stale', {
            at: format.dateTime(lastSyncAt),
          })}
        />
      )}
      {mayMove && stock.data && <StockActions product={product} levels={stock.data.levels} />}
    </View>
  );

  const renderLevel = ({ item }) => (
    <ListRow
      testID="stock-level"
      title={item.locationCode}
      subtitle={zoneText(t, item.zone, item.locationCode)}
      value={format.qty(item.quantity, product.unit)}
    >
      {item.updatedAt && (
        <Text className="text-sm text-muted">
          {t('warehouse.stock.lastMovement', { at: format.dateTime(item.updatedAt) })}
        </Text>
      )}
    </ListRow>
  );

  return (
    <LongList
      data={stock.data?.levels}
      loading={stock.isPending}
      keyExtractor={({ locationId }) => locationId}
      ListHeaderComponent={header}
      renderItem={renderLevel}
      ListFooterComponent={stock.data ? <StockElsewhere product={product} stock={stock.data} /> : null}
      empty={<EmptyState message={t('warehouse.stock.none')} />}
    />
  );
};

export default StockFigures;
