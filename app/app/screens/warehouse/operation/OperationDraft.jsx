import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openLots, stockKey } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import { toast } from '../../../components/toast';
import {
  discardOperation,
  scanOperationItem,
  scanOperationLocation,
  setOperationFields,
  setOperationLine,
} from '../../../data/warehouse/operations.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFormat } from '../../../hooks/useFormat';
import DiscardDraft from '../DiscardDraft';
import ItemScanner from '../ItemScanner';
import LotNotes from '../lots/LotNotes';
import QuantityAndLots from '../lots/QuantityAndLots';
import OperationFields from './OperationFields';
import RecentOperations from './RecentOperations';

/** A product's line where the draft takes goods from now, or a blank one. */
const lineOf = ({ lines, fromLocationId: locationId }, { id: productId, name, unit }) =>
  lines.find((line) => stockKey(line) === stockKey({ productId, locationId })) ?? {
    productId,
    locationId,
    name,
    unit,
    lots: [],
  };

/** With a `product`, it begins by asking for that one's quantity. */
const OperationDraft = ({ draft, stores, product: first }) => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const errorText = useErrorText();
  const listRef = useRef(null);
  const [editing, setEditing] = useState(first ? lineOf(draft, first) : null);
  const { kind, lines } = draft;

  const handleItem = async ({ product, qty, searched, unweighed, label }) => {
    if (searched || unweighed) setEditing({ ...lineOf(draft, product), label });
    else await scanOperationItem(data, { kind, productId: product.id, qty, ...label });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const handleTyped = async (figures) => {
    await setOperationLine(data, {
      kind,
      productId: editing.productId,
      locationId: editing.locationId,
      ...figures,
    });
    setEditing(null);
  };
  const remove = useAction(() => handleTyped({ qty: '0' }));
  const handleFields = (fields) =>
    setOperationFields(data, { kind, ...fields }).catch((error) => toast(errorText(error), { tone: 'bad' }));

  return (
    <>
      <OperationFields draft={draft} stores={stores} onChange={handleFields} />
      <ItemScanner
        label={t('moves.field')}
        onItem={handleItem}
        onLocation={(location) => scanOperationLocation(data, { kind, location })}
      />
      <LongList
        ref={listRef}
        data={lines}
        keyExtractor={stockKey}
        empty={<RecentOperations kind={kind} />}
        renderItem={({ item, index }) => (
          <ListRow
            testID="operation-line"
            title={item.name ?? t('warehouse.unknownItem')}
            subtitle={item.locationCode ? t('moves.from', { place: item.locationCode }) : item.sku}
            value={format.qty(item.qty, item.unit)}
            selected={index === 0}
            onPress={() => setEditing(item)}
          >
            <LotNotes warns={kind === 'receive'} lots={item.lots} unit={item.unit} />
          </ListRow>
        )}
        ListFooterComponent={
          lines.length > 0 ? <DiscardDraft onDiscard={() => discardOperation(data, { kind })} /> : null
        }
      />
      {editing && (
        <QuantityAndLots
          title={t('moves.quantity')}
          subtitle={editing.name}
          initial={editing.qty}
          unit={editing.unit}
          rows={openLots(editing.lots, editing.qty ?? 0, editing.label)}
          figure={{ kind: 'stock', expected: editing.qty, unit: editing.unit }}
          onSubmit={handleTyped}
          onCancel={() => setEditing(null)}
        >
          {editing.qty && (
            <ActionButton variant="quiet" label={t('warehouse.receiving.removeLine')} onPress={remove.run} />
          )}
        </QuantityAndLots>
      )}
    </>
  );
};

export default OperationDraft;
