import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import ChoiceField from '../../../components/ChoiceField';
import LongList from '../../../components/LongList';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { getDelivery, unlistedLine } from '../../../data/warehouse/deliveries.js';
import { forgetForm, readKeptForm } from '../../../data/warehouse/keptForm.js';
import {
  discardDelivery,
  removeDeliveryLine,
  saveDeliveryLine,
  scanDeliveryItem,
  validateDelivery,
} from '../../../data/warehouse/receiving.js';
import { recoverPhoto } from '../../../devices/photo';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import ChoiceDialog from '../ChoiceDialog';
import DiscardDraft from '../DiscardDraft';
import ItemScanner from '../ItemScanner';
import { useExpiredCheck } from '../lots/useExpiredCheck';
import { useLastScanned } from '../useLastScanned';
import DeliveryLineEditor from './DeliveryLineEditor';
import DeliveryLineRow from './DeliveryLineRow';

const FILTERS = ['all', 'unchecked', 'accepted', 'partial', 'rejected', 'not_ordered'];

const statusOf = ({ checked, lineStatus }) => (checked ? lineStatus : 'unchecked');

/** If the app was ended during a photo for this delivery, calls `onResume` with that line and its `keptValues`. */
const useKeptForm = (deliveryId, onResume) => {
  const data = useData();
  useEffect(() => {
    const resume = async () => {
      const form = await readKeptForm(data, deliveryId);
      if (!form) return;
      const jpegBase64 = await recoverPhoto();
      onResume({
        ...form.line,
        keptValues: { ...form.values, ...(jpegBase64 && { photo: { jpegBase64 } }) },
      });
      await forgetForm(data);
    };
    resume().catch(console.error);
  }, [data, deliveryId, onResume]);
};

const DeliveryDraft = ({ delivery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const [editing, setEditing] = useState(null);
  const [asking, setAsking] = useState(false);
  const [filter, setFilter] = useState('all');
  const [mayReceive, expiredCheck] = useExpiredCheck();
  const { listRef, lines, lastId, setLastId } = useLastScanned(delivery.lines);
  const deliveryId = delivery.id;
  useKeptForm(deliveryId, setEditing);
  const uncheckedCount = lines.filter(({ checked }) => !checked).length;

  // A scan always shows, whatever the filter.
  const shown = lines.filter((line) => ['all', statusOf(line)].includes(filter) || line.productId === lastId);

  // Read afresh: the screen may not show the last scan yet.
  const readLines = async () => (await getDelivery(data, deliveryId)).lines;
  const handleValidate = async (unchecked) => {
    const asSent = (line) => ({ ...line, lots: (unchecked === 'accept' && line.sentLots) || [] });
    if (await mayReceive((await readLines()).map((line) => (line.checked ? line : asSent(line))))) {
      await validateDelivery(data, { deliveryId, unchecked });
    }
  };
  const validate = useAction(async () =>
    (await readLines()).every(({ checked }) => checked) ? handleValidate() : setAsking(true),
  );

  const handleItem = async ({ product, qty, searched, unweighed, label }) => {
    const listed = lines.find(({ productId }) => productId === product.id);
    if (listed && (searched || unweighed)) setEditing({ ...listed, label });
    else if (unweighed) setEditing({ ...unlistedLine(product), label });
    else await scanDeliveryItem(data, { deliveryId, productId: product.id, qty, ...label });
    setLastId(product.id);
  };
  const handleSave = async (figures) => {
    await saveDeliveryLine(data, { deliveryId, productId: editing.productId, ...figures });
    setEditing(null);
  };
  const handleRemove = async () => {
    await removeDeliveryLine(data, { deliveryId, productId: editing.productId });
    setEditing(null);
  };
  const handleDiscard = async () => {
    await discardDelivery(data, { deliveryId });
    navigation.goBack();
  };

  return (
    <Screen
      title={delivery.noteRef}
      subtitle={delivery.supplierName}
      footer={
        <ActionButton
          large
          label={t('warehouse.receiving.validate')}
          busy={validate.busy}
          onPress={validate.run}
        />
      }
    >
      <ItemScanner label={t('warehouse.receiving.itemField')} onItem={handleItem} />
      {delivery.overtaken && (
        <Notice tone="warn" className="mx-4 mb-2" message={t('warehouse.receiving.overtaken')} />
      )}
      <View className="flex-row flex-wrap items-center gap-x-3 px-4 pb-2">
        <Text
          testID="delivery-progress"
          className="min-w-32 flex-1 text-base font-bold tabular-nums text-ink"
        >
          {t('warehouse.receiving.progress', { checked: lines.length - uncheckedCount, total: lines.length })}
        </Text>
        <ChoiceField
          className="w-40"
          label={t('warehouse.receiving.filter')}
          options={FILTERS.map((value) => ({
            value,
            label: t(value === 'all' ? 'warehouse.receiving.allLines' : `warehouse.status.${value}`),
          }))}
          value={filter}
          onChange={(chosen) => {
            setFilter(chosen);
            setLastId(null);
          }}
        />
      </View>
      <LongList
        ref={listRef}
        data={shown}
        empty={<Text className="p-4 text-base text-muted">{t('warehouse.receiving.noLine')}</Text>}
        extraData={lastId}
        keyExtractor={({ productId }) => productId}
        renderItem={({ item }) => (
          <DeliveryLineRow
            line={item}
            selected={item.productId === lastId}
            onPress={() => setEditing(item)}
          />
        )}
        ListFooterComponent={
          delivery.status === 'in_progress' ? <DiscardDraft onDiscard={handleDiscard} /> : null
        }
      />
      {editing && (
        <DeliveryLineEditor
          deliveryId={deliveryId}
          line={editing}
          onSave={handleSave}
          onRemove={handleRemove}
          onClose={() => setEditing(null)}
        />
      )}
      {asking && (
        <ChoiceDialog
          title={t('warehouse.receiving.uncheckedTitle', { count: uncheckedCount })}
          choices={[
            { value: 'accept', label: t('warehouse.receiving.acceptUnchecked') },
            { value: 'missing', label: t('warehouse.receiving.missUnchecked') },
          ]}
          closeLabel={t('common.back')}
          onChoose={handleValidate}
          onClose={() => setAsking(false)}
        >
          <Text className="text-base text-ink">{t('warehouse.receiving.uncheckedMessage')}</Text>
        </ChoiceDialog>
      )}
      {expiredCheck}
    </Screen>
  );
};

export default DeliveryDraft;
