import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReaderStatus } from '../../devices/bluetooth/keepReaderConnected';
import { usePreferences } from '../../preferences';
import StatusBadge from '../../components/StatusBadge';

const LOOKS = {
  connected: { tone: 'ok', icon: 'bluetooth-connected' },
  connecting: { tone: 'warn', icon: 'bluetooth-searching' },
};
const AWAY = { tone: 'bad', icon: 'bluetooth-disabled' };

/** The state of the serial reader's link. Nothing where no reader is paired. */
const ReaderStatus = ({ className }) => {
  const { t } = useTranslation();
  const reader = usePreferences((preferences) => preferences.reader);
  const status = useReaderStatus();
  if (!reader) return null;

  return (
    <View role="status" className={className}>
      <StatusBadge
        {...(LOOKS[status] ?? AWAY)}
        label={t([`scan.reader.${status}`, 'scan.reader.bluetooth_unreachable'])}
      />
    </View>
  );
};

export default ReaderStatus;
