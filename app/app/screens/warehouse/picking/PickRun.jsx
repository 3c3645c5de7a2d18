import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Decimal, isZero, openLots, stockKey, toPlain } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import LongList from '../../../components/LongList';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import {
  chooseLine,
  confirmPick,
  discardPick,
  scanPickItem,
  scanPickLocation,
  setPickedQty,
} from '../../../data/warehouse/picking.js';
import { getPickOrder } from '../../../data/warehouse/pickOrders.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import Confirm from '../../../modals/Confirm';
import DiscardDraft from '../DiscardDraft';
import ItemScanner from '../ItemScanner';
import QuantityAndLots from '../lots/QuantityAndLots';
import PickLineRow from './PickLineRow';
import PickStep from './PickStep';
import { usePickSubtitle } from './usePickSubtitle';

const countShort = ({ lines }) => lines.filter(({ leftQty }) => leftQty !== '0').length;

const PickRun = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const format = useFormat();
  const subtitle = usePickSubtitle();
  const listRef = useRef(null);
  const [typing, setTyping] = useState(null);
  const [asking, setAsking] = useState(false);
  const [doubt, setDoubt] = useState(null);
  const { id: orderId, current, atLocationId } = order;
  const arrived = current?.locationId === atLocationId;
  const shortCount = countShort(order);
  const isEmpty = order.lines.every(({ roundQty }) => isZero(roundQty));

  const handleConfirm = () => confirmPick(data, { orderId });
  // Read afresh: the screen may not show the last scan yet.
  const confirm = useAction(async () =>
    countShort(await getPickOrder(data, orderId)) > 0 ? setAsking(true) : handleConfirm(),
  );
  const choose = useAction(async (line) => {
    if (line.locationId === atLocationId) setTyping(line);
    else listRef.current.scrollToOffset({ offset: 0 });
    await chooseLine(data, { orderId, productId: line.productId, locationId: line.locationId });
  });

  const handleLocation = (location) => scanPickLocation(data, { orderId, location });
  const take = async (save, goods, unit) => {
    try {
      await save(data, { orderId, ...goods });
      setDoubt(null);
      setTyping(null);
    } catch (error) {
      if (error.code !== 'more_than_held') throw error;
      const { location, held, qty } = error.details;
      const figures = { location, held: format.qty(held, unit), qty: format.qty(qty, unit) };
      setDoubt({ figures, insist: () => take(save, { ...goods, insists: true }, unit) });
    }
  };
  const handleItem = ({ product: { id: productId, unit }, qty, unweighed, label }) => {
    const line = order.lines.find((each) => each.productId === productId && each.locationId === atLocationId);
    return unweighed && line
      ? setTyping({ ...line, label })
      : take(scanPickItem, { productId, qty, ...label }, unit);
  };
  const handleTyped = (figures) =>
    take(
      setPickedQty,
      { productId: typing.productId, locationId: typing.locationId, ...figures },
      typing.unit,
    );
  const handleDiscard = async () => {
    await discardPick(data, { orderId });
    navigation.goBack();
  };

  const question = doubt && (
    <Confirm
      title={t('warehouse.picking.overTitle')}
      message={t('errors.more_than_held', doubt.figures)}
      confirmLabel={t('warehouse.picking.confirmOver')}
      onConfirm={doubt.insist}
      onCancel={() => setDoubt(null)}
    />
  );
  const earlierQty = typing && toPlain(new Decimal(typing.pickedQty).minus(typing.roundQty));

  const header = (
    <>
      {order.overtaken && (
        <Notice tone="warn" className="mx-4 mb-2" message={t('warehouse.picking.overtaken')} />
      )}
      <PickStep
        line={current}
        arrived={arrived}
        done={order.lines.length - shortCount}
        total={order.lines.length}
        onType={() => setTyping(current)}
      />
    </>
  );

  return (
    <Screen
      title={order.reference}
      subtitle={subtitle(order)}
      footer={
        <ActionButton
          large
          label={t('warehouse.picking.confirm')}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      }
    >
      <ItemScanner
        label={t(arrived ? 'warehouse.picking.itemField' : 'warehouse.picking.locationField')}
        onLocation={handleLocation}
        onUnknown={arrived ? undefined : (code) => handleLocation({ code })}
        onItem={handleItem}
      />
      <LongList
        ref={listRef}
        data={order.lines}
        extraData={order}
        keyExtractor={stockKey}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <PickLineRow
            line={item}
            selected={Boolean(current) && stockKey(item) === stockKey(current)}
            onPress={() => choose.run(item)}
          />
        )}
        ListFooterComponent={
          order.status === 'in_progress' ? <DiscardDraft onDiscard={handleDiscard} /> : null
        }
      />
      {typing ? (
        <QuantityAndLots
          title={t('warehouse.picking.qtyTitle')}
          subtitle={typing.name}
          initial={typing.roundQty}
          rows={openLots(typing.roundLots, typing.roundQty, typing.label)}
          unit={typing.unit}
          onSubmit={handleTyped}
          onCancel={() => setTyping(null)}
        >
          {!isZero(earlierQty) && (
            <Notice
              message={t('warehouse.picking.thisRound', { qty: format.qty(earlierQty, typing.unit) })}
            />
          )}
          {question}
        </QuantityAndLots>
      ) : (
        question
      )}
      {asking && (
        <Confirm
          danger={isEmpty}
          title={t(isEmpty ? 'warehouse.picking.emptyTitle' : 'warehouse.picking.shortTitle')}
          message={
            isEmpty
              ? t('warehouse.picking.emptyMessage')
              : t('warehouse.picking.shortMessage', { count: shortCount })
          }
          confirmLabel={t('warehouse.picking.confirmPartial')}
          onConfirm={handleConfirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};

export default PickRun;
