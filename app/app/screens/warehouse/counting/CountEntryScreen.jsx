import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { stockKey } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import Dialog from '../../../components/Dialog';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import { abandonCount, findUncounted, submitCount } from '../../../data/warehouse/counting.js';
import { goToLocation, locateCountItem, scanCountItem } from '../../../data/warehouse/countLines.js';
import { getCountSheet, listCountLocations } from '../../../data/warehouse/counts.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import ChoiceDialog from '../ChoiceDialog';
import DiscardDraft from '../DiscardDraft';
import DocumentGone from '../DocumentGone';
import ItemScanner from '../ItemScanner';
import { WorkStatus } from '../status';
import { useLastScanned } from '../useLastScanned';
import { zoneText } from '../zoneText';
import CountEntry from './CountEntry';

const CountLocationPicker = ({ countId, onChoose, onClose }) => {
  const { t } = useTranslation();
  const locations = useLocalQuery(['countLocations', countId], (data) => listCountLocations(data, countId), [
    'counts',
  ]);

  return (
    <Dialog title={t('warehouse.counting.location')} scroll={false} onClose={onClose}>
      <View className="h-96 shrink pb-2">
        <LongList
          data={locations.data}
          loading={locations.isPending}
          renderItem={({ item }) => (
            <ListRow
              title={item.code}
              subtitle={[zoneText(t, item.zone, item.code), t('warehouse.counting.progress', item)]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => onChoose(item)}
            />
          )}
        />
      </View>
    </Dialog>
  );
};

/** `uncounted` is `{ total, first }`: how many items nobody counted, and the first few by name. */
const UncountedQuestion = ({ uncounted: { total, first }, onChoose, onClose }) => {
  const { t } = useTranslation();
  return (
    <ChoiceDialog
      title={t('warehouse.counting.uncountedTitle', { count: total })}
      choices={[
        { value: 'skip', label: t('warehouse.counting.skipUncounted') },
        { value: 'zero', label: t('warehouse.counting.zeroUncounted') },
      ]}
      closeLabel={t('warehouse.counting.keepCounting')}
      onChoose={onChoose}
      onClose={onClose}
    >
      {first.map((line) => (
        <Text key={stockKey(line)} className="text-base text-ink">
          {`${line.locationCode} · ${line.name ?? t('warehouse.unknownItem')}`}
        </Text>
      ))}
      {total > first.length && (
        <Text className="text-base text-muted">
          {t('warehouse.counting.andMore', { count: total - first.length })}
        </Text>
      )}
    </ChoiceDialog>
  );
};

const statusOf = ({ countedQty, mark }) => (countedQty === null ? 'not_counted' : mark);

const CountSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const format = useFormat();
  const [typing, setTyping] = useState(null);
  const [placing, setPlacing] = useState(null);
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
  const countAt = async (locationId, { product, qty, searched, unweighed }) => {
    const item = { productId: product.id, locationId };
    if (sheet.scanMode && !searched && !unweighed) await scanCountItem(data, { countId, ...item, qty });
    else setTyping({ ...item, name: product.name, unit: product.unit });
    setLastId(product.id);
  };
  const handleItem = async (scanned) => {
    try {
      await countAt(await locateCountItem(data, { countId, productId: scanned.product.id }), scanned);
    } catch (error) {
      if (error.code !== 'item_kept_elsewhere') throw error;
      setPlacing({ scanned, locations: error.details.locations });
    }
  };
  const handlePlace = async (place) => {
    await goToLocation(data, { countId, location: place });
    await countAt(place.id, placing.scanned);
    setPlacing(null);
  };
  const listed =
    typing?.locationId === location.id && lines.find(({ productId }) => productId === typing.productId);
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
      trailing={statusOf(item) && <WorkStatus status={statusOf(item)} />}
      onPress={() => setTyping({ productId: item.productId, locationId: location.id })}
    />
  );

  return (
    <Screen
      title={t(`warehouse.counting.kinds.${sheet.kind}`)}
      subtitle={t('warehouse.counting.progress', sheet)}
      footer={
        <ActionButton large label={t('warehouse.counting.submit')} busy={submit.busy} onPress={submit.run} />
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
        <CountEntry countId={countId} line={{ ...typing, ...listed }} onClose={() => setTyping(null)} />
      )}
      {placing && (
        <ChoiceDialog
          title={t('warehouse.counting.whereTitle', { name: placing.scanned.product.name })}
          choices={placing.locations.map((place) => ({ value: place, label: place.code }))}
          closeLabel={t('common.back')}
          onChoose={handlePlace}
          onClose={() => setPlacing(null)}
        >
          <Text className="text-base text-ink">
            {t('warehouse.counting.whereMessage', { location: location.code })}
          </Text>
        </ChoiceDialog>
      )}
      {uncounted && (
        <UncountedQuestion uncounted={uncounted} onChoose={handleSubmit} onClose={() => setUncounted(null)} />
      )}
    </Screen>
  );
};

const CountEntryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { countId } = route.params;
  const { data: sheet, isPending } = useLocalQuery(
    ['countSheet', countId],
    (data) => getCountSheet(data, countId),
    ['counts'],
  );

  return sheet ? (
    <CountSheet sheet={sheet} />
  ) : (
    <DocumentGone title={t('warehouse.counting.title')} loading={isPending} />
  );
};

export default CountEntryScreen;
