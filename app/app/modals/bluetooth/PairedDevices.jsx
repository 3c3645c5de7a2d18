import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { bluetooth } from '../../devices/bluetooth/link';

// Asked again and again, so that a device paired in the system's settings is there on the way back.
const PAIRED = {
  queryKey: ['bluetooth', 'paired'],
  queryFn: () => bluetooth.listPaired(),
  networkMode: 'always',
  refetchInterval: 2000,
  gcTime: 0,
};

const PairedDevices = ({ title, onChoose, onCancel }) => {
  const { t } = useTranslation();
  const { data: devices, error } = useQuery(PAIRED);

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      footer={
        <ActionButton
          variant="secondary"
          label={t('scan.bluetooth.settings')}
          onPress={bluetooth.openSettings}
        />
      }
    >
      <ErrorNotice error={error} />
      {!devices && !error && <Spinner />}
      {devices?.length === 0 && (
        <EmptyState
          icon="bluetooth"
          title={t('scan.bluetooth.noneTitle')}
          message={t('scan.bluetooth.none')}
        />
      )}
      <View className="-mx-4">
        {devices?.map((device) => (
          <ListRow
            key={device.address}
            icon="bluetooth"
            title={device.name}
            subtitle={device.address}
            onPress={() => onChoose(device)}
          />
        ))}
      </View>
    </Dialog>
  );
};

export default PairedDevices;
