import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUANTITY_PLACES } from '../../../../rules/index.js';
import {
  abandonCount,
  findUncounted,
  goToLocation,
  scanCountItem,
  setCountedQty,
  submitCount,
} from '../../data/warehouse/counting.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import NumberEntry from '../../modals/NumberEntry';
import EmptyState from '../EmptyState';
import FinalButton from '../FinalButton';
import ListRow from '../ListRow';
import LongList from '../LongList';
import Screen from '../Screen';
import StatusBadge from '../StatusBadge';
import CountLocationPicker from './CountLocationPicker';
import DiscardDraft from './DiscardDraft';
import ItemScanner from './ItemScanner';
import UncountedQuestion from './UncountedQuestion';
import { useLastScanned } from './useLastScanned';

const CountSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const format = useFormat();
  const [typing, setTyping] = useState(null);
  const [moving, setMoving] = useState(false);
  const [uncounted, setUncounted] = useState(null);
  const { listRef, lines, lastId, setLastId } = useLastScanned(sheet.lines);
  const { id: countId, location } = sheet;

  const handleSubmit = async (decision) => {
    await submitCount(data, { countId, uncounted: decision });
    navigation.replace('CountReview', { countId });
  };
  const submit = useAction(async () => {
    const found = await findUncounted(data, { countId });
    return found.total > 0 ? setUncounted(found) : handleSubmit();
  });
  const handleLocation = async (next) => {
    await goToLocation(data, { countId, location: next });
    setLastId(null);
    setMoving(false);
  };
  const move = useAction(handleLocation);

  // Without scanning, a code or a search only finds the item, and its quantity is typed.
  const handleItem = async ({ product, qty, searched, unweighed }) => {
    if (sheet.scanMode && !searched && !unweighed)
      await scanCountItem(data, { countId, productId: product.id, qty });
    else
      setTyping(
        lines.find(({ productId }) => productId === product.id) ?? { ...product, productId: product.id },
      );
    setLastId(product.id);
  };
  const handleTyped = async (qty) => {
    await setCountedQty(data, { countId, productId: typing.productId, locationId: location.id, qty });
    setTyping(null);
  };
  const handleAbandon = async () => {
    await abandonCount(data, { countId });
    navigation.goBack();
  };

  const renderLine = ({ item }) => (
    <ListRow
      testID="count-line"
      title={item.name ?? t('warehouse.unknownItem')}
      subtitle={item.sku}
      selected={item.productId === lastId}
      value={item.countedQty && format.qty(item.countedQty, item.unit)}
      trailing={item.countedQty === null && <StatusBadge label={t('warehouse.counting.notCounted')} />}
      onPress={() => setTyping(item)}
    />
  );

  return (
    <Screen
      title={t(`warehouse.counting.kinds.${sheet.kind}`)}
      subtitle={t('warehouse.counting.progress', sheet)}
      footer={
        <FinalButton large label={t('warehouse.counting.submit')} busy={submit.busy} onPress={submit.run} />
      }
    >
      <ItemScanner
        label={t('warehouse.counting.scopeField')}
        onItem={handleItem}
        onLocation={handleLocation}
      />
      <ListRow
        icon="place"
        title={location.code}
        subtitle={t('warehouse.counting.changeLocation')}
        mark="unfold-more"
        onPress={() => setMoving(true)}
      />
      <LongList
        ref={listRef}
        data={lines}
        extraData={lastId}
        keyExtractor={({ productId }) => productId}
        renderItem={renderLine}
        empty={<EmptyState message={t('warehouse.counting.emptyLocation')} />}
        ListFooterComponent={
          <DiscardDraft
            label={t('warehouse.counting.abandon')}
            message={t('warehouse.counting.abandonMessage')}
            onDiscard={handleAbandon}
          />
        }
      />
      {moving && (
        <CountLocationPicker countId={countId} onChoose={move.run} onClose={() => setMoving(false)} />
      )}
      {typing && (
        <NumberEntry
          title={t('warehouse.counting.countedQty')}
          subtitle={typing.name}
          initial={typing.countedQty ?? ''}
          places={QUANTITY_PLACES}
          unit={typing.unit}
          confirmLabel={t('common.save')}
          onSubmit={handleTyped}
          onCancel={() => setTyping(null)}
        />
      )}
      {uncounted && (
        <UncountedQuestion uncounted={uncounted} onChoose={handleSubmit} onClose={() => setUncounted(null)} />
      )}
    </Screen>
  );
};

export default CountSheet;
