import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { testPageDocument } from '../../../../rules/index.js';
import { bluetooth } from '../../devices/bluetooth/link';
import { PAPER_COLUMNS } from '../../devices/printer/escPos';
import { usePrinter } from '../../hooks/usePrinter';
import { useSession } from '../../hooks/useData';
import BluetoothPairing from '../../modals/bluetooth/BluetoothPairing';
import { usePreferences } from '../../preferences';
import ActionButton from '../../components/ActionButton';
import Chips from '../../components/Chips';
import Section from '../../components/Section';

const PrinterSettings = () => {
  const { t, i18n } = useTranslation();
  const store = useSession((session) => session.store);
  const { printer, printDocument, busy } = usePrinter();
  const [pairing, setPairing] = useState(false);
  const { device } = printer;

  const change = (changes) => usePreferences.setState({ printer: { ...printer, ...changes } });
  const handleDevice = (next) => {
    if (device && device.address !== next?.address) bluetooth.disconnect(device.address);
    change({ device: next });
    setPairing(false);
  };

  return (
    <Section title={t('receipts.printer.title')}>
      {device ? (
        <>
          <Text className="text-row font-bold text-ink">{device.name}</Text>
          <Chips
            label={t('receipts.printer.paper')}
            options={Object.keys(PAPER_COLUMNS).map((mm) => ({
              value: Number(mm),
              label: t('receipts.printer.width', { mm }),
            }))}
            value={printer.paper}
            onChange={(paper) => change({ paper })}
          />
          <Chips
            label={t('receipts.printer.drawer')}
            options={[
              { value: false, label: t('receipts.printer.noDrawer') },
              { value: true, label: t('receipts.printer.withDrawer') },
            ]}
            value={printer.drawer}
            onChange={(drawer) => change({ drawer })}
          />
        </>
      ) : (
        <Text className="text-base text-muted">
          {t(bluetooth.supported ? 'receipts.printer.system' : 'receipts.printer.browser')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {bluetooth.supported && (
          <ActionButton
            label={t(device ? 'receipts.printer.change' : 'receipts.printer.pair')}
            icon="bluetooth"
            variant="secondary"
            className="grow"
            onPress={() => setPairing(true)}
          />
        )}
        <ActionButton
          label={t('receipts.printer.testPage')}
          icon="print"
          variant="secondary"
          className="grow"
          busy={busy}
          onPress={() => printDocument(testPageDocument(store, i18n.language), { drawer: true })}
        />
      </View>
      {device && (
        <ActionButton
          label={t('receipts.printer.forget')}
          variant="quiet"
          onPress={() => handleDevice(null)}
        />
      )}
      {pairing && (
        <BluetoothPairing
          title={t('receipts.printer.pair')}
          onPaired={handleDevice}
          onCancel={() => setPairing(false)}
        />
      )}
    </Section>
  );
};

export default PrinterSettings;
