import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { bluetooth } from '../../devices/bluetooth/link';
import BluetoothPairing from '../../modals/bluetooth/BluetoothPairing';
import { usePreferences } from '../../preferences';
import ActionButton from '../../components/ActionButton';
import ReaderStatus from '../scanning/ReaderStatus';
import Section from '../../components/Section';

const rememberReader = (reader) => usePreferences.setState({ reader });

const ReaderSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = usePreferences(({ reader }) => reader);
  const [pairing, setPairing] = useState(false);

  const handlePaired = (paired) => {
    setPairing(false);
    rememberReader(paired);
  };

  return (
    <Section title={t('scan.reader.section')}>
      <Text className="text-base text-muted">
        {t(bluetooth.supported ? 'scan.reader.helpPhone' : 'scan.reader.helpBrowser')}
      </Text>
      {device && <Text className="text-row font-bold text-ink">{device.name}</Text>}
      <ReaderStatus />
      {bluetooth.supported && (
        <ActionButton
          variant="secondary"
          icon="bluetooth"
          label={t(device ? 'scan.reader.change' : 'scan.reader.pair')}
          onPress={() => setPairing(true)}
        />
      )}
      {device && (
        <ActionButton variant="quiet" label={t('scan.reader.forget')} onPress={() => rememberReader(null)} />
      )}
      <ActionButton
        variant="secondary"
        icon="qr-code-scanner"
        label={t('scan.test.title')}
        onPress={() => navigation.navigate('ReaderTest')}
      />
      {pairing && (
        <BluetoothPairing
          title={t('scan.reader.pair')}
          onPaired={handlePaired}
          onCancel={() => setPairing(false)}
        />
      )}
    </Section>
  );
};

export default ReaderSettings;
