import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import Dialog from '../../../components/Dialog';
import EmptyState from '../../../components/EmptyState';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import CodeScanner from '../CodeScanner';
import DeliveryRow from './DeliveryRow';
import { DELIVERY_TOPICS, findDeliveries, listDeliveries } from '../../../data/warehouse/deliveries.js';
import { useData } from '../../../hooks/useData';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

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
        <ActionButton
          large
          icon="qr-code-scanner"
          label={t('warehouse.receiving.scanNote')}
          onPress={() => setCamera(true)}
        />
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
