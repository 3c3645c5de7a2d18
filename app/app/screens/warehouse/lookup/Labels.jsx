import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isZero, Refusal } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import { listLocationsInOrder } from '../../../data/warehouse/names.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import ItemScanner from '../ItemScanner';
import { labelSheets } from '../paper/labels';
import { usePaper } from '../paper/usePaper';

/** Gathers labels to print, one for each scan. `onChange` takes an updater, as scans come fast. */
const Labels = ({ labels, onChange }) => {
  const { t } = useTranslation();
  const data = useData();
  const print = usePaper(labelSheets);
  const add = (...items) =>
    onChange((before) => [...before, ...items.map((item) => ({ id: data.newId(), ...item }))]);
  const addLocations = useAction(async () =>
    add(...(await listLocationsInOrder(data)).map((location) => ({ location }))),
  );

  const handleItem = ({ product }) => {
    if (product.openPrice || isZero(product.price)) throw new Refusal('label_needs_price');
    add({ product });
  };

  const renderLabel = ({ item: { id, product, location } }) => (
    <ListRow
      testID="label-line"
      title={product?.name ?? location.code}
      subtitle={product?.sku ?? t('warehouse.counting.location')}
      trailing={
        <IconButton
          icon="close"
          label={t('warehouse.counting.removeProduct', { name: product?.name ?? location.code })}
          onPress={() => onChange((before) => before.filter((label) => label.id !== id))}
        />
      }
    />
  );

  return (
    <>
      <ItemScanner
        label={t('moves.field')}
        onItem={handleItem}
        onLocation={(location) => add({ location })}
      />
      <LongList
        data={[...labels].reverse()}
        renderItem={renderLabel}
        empty={
          <EmptyState
            icon="print"
            message={t('paper.labelsHint')}
            actionLabel={t('paper.allLocations')}
            onAction={addLocations.run}
          />
        }
      />
      {labels.length > 0 && (
        <View className="flex-row flex-wrap gap-2 border-t border-line px-4 py-3">
          <ActionButton
            variant="secondary"
            className="grow"
            label={t('paper.clearLabels')}
            onPress={() => onChange(() => [])}
          />
          <ActionButton
            large
            className="grow"
            label={t('paper.printLabels', { count: labels.length })}
            busy={print.busy}
            onPress={() => print.run(labels)}
          />
        </View>
      )}
    </>
  );
};

export default Labels;
