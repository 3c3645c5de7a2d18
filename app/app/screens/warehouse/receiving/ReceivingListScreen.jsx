import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import Dialog from '../../../components/Dialog';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import StatusBadge from '../../../components/StatusBadge';
import { DELIVERY_TOPICS, findDeliveries, listDeliveries } from '../../../data/warehouse/deliveries.js';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import CodeScanner from '../CodeScanner';
import { StartedBy, WorkStatus } from '../status';

const DeliveryRow = ({ delivery, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    delivery.noteRef,
    t('warehouse.lines', { count: delivery.lineCount }),
    delivery.expectedOn && format.date(delivery.expectedOn),
  ];
  return (
    <ListRow
      title={delivery.supplierName || delivery.noteRef}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        <>
          {delivery.problemCount > 0 && (
            <StatusBadge
              tone="warn"
              label={t('warehouse.counting.discrepancies', { count: delivery.problemCount })}
            />
          )}
          <WorkStatus status={delivery.refused ? 'error' : delivery.status} />
        </>
      }
      onPress={onPress}
    >
      <StartedBy userIds={delivery.startedBy} />
    </ListRow>
  );
};

const ReceivingListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const data = useData();
  const deliveries = useLocalQuery(['deliveries'], listDeliveries, DELIVERY_TOPICS);
  const [camera, setCamera] = useState(false);
  const [matches, setMatches] = useState(null);

  const handleOpen = ({ id }) => {
    setCamera(false);
    setMatches(null);
    navigation.navigate('ReceivingDetail', { deliveryId: id });
  };
  const handleCode = async (text) => {
    const found = await findDeliveries(data, text);
    if (found.length === 1) handleOpen(found[0]);
    else setMatches(found);
  };

  return (
    <Screen
      title={t('warehouse.receiving.title')}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <ActionButton
            variant="secondary"
            className="grow"
            label={t('moves.receiveWithoutNote')}
            onPress={() => navigation.navigate('StockOperation', { kind: 'receive' })}
          />
          <ActionButton
            large
            className="grow"
            icon="qr-code-scanner"
            label={t('warehouse.receiving.scanNote')}
            onPress={() => setCamera(true)}
          />
        </View>
      }
    >
      <CodeScanner
        label={t('warehouse.receiving.noteField')}
        camera={camera}
        onCamera={setCamera}
        onCode={handleCode}
      />
      <LongList
        data={deliveries.data}
        loading={deliveries.isPending}
        renderItem={({ item }) => <DeliveryRow delivery={item} onPress={() => handleOpen(item)} />}
        empty={<EmptyState icon="local-shipping" message={t('warehouse.receiving.empty')} />}
      />
      {matches && (
        <Dialog rows title={t('warehouse.receiving.whichDelivery')} onClose={() => setMatches(null)}>
          {matches.map((match) => (
            <DeliveryRow key={match.id} delivery={match} onPress={() => handleOpen(match)} />
          ))}
        </Dialog>
      )}
    </Screen>
  );
};

export default ReceivingListScreen;
