import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { readBarcode } from '../../../../rules/index.js';
import EmptyState from '../../components/EmptyState';
import CameraPane from '../scanning/CameraPane';
import ReaderStatus from '../scanning/ReaderStatus';
import ScanField from '../scanning/ScanField';
import TestedScan from './TestedScan';
import Screen from '../../components/Screen';
import { resolveScan } from '../../data/scanning/resolveScan.js';
import { scanFeedback } from '../../devices/scanFeedback';
import { useData } from '../../hooks/useData';
import { useScan } from '../../hooks/useScan';

const KEPT = 20;
const REFUSED = ['misread', 'notFound', 'inactive'];

const ReaderTestScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const [typed, setTyped] = useState('');
  const [camera, setCamera] = useState(false);
  const [scans, setScans] = useState([]);

  useScan(async (text, source) => {
    const result = await resolveScan(data, text, { typed: source === 'typed' });
    const scan = { id: data.newId(), text, source, result, reading: readBarcode(text) };
    setScans((earlier) => [scan, ...earlier].slice(0, KEPT));
    scanFeedback(REFUSED.includes(result.kind) ? 'refused' : 'accepted');
  });

  return (
    <Screen title={t('scan.test.title')} badge={false}>
      <View className="gap-2 px-4 py-3">
        <ScanField
          label={t('scan.test.field')}
          value={typed}
          onChangeText={setTyped}
          onCamera={() => setCamera(!camera)}
        />
        <ReaderStatus />
      </View>
      {camera && <CameraPane onClose={() => setCamera(false)} />}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-4">
        {scans.length === 0 ? (
          <EmptyState icon="qr-code-scanner" message={t('scan.test.empty')} />
        ) : (
          <View role="list">
            {scans.map((scan) => (
              <TestedScan key={scan.id} scan={scan} />
            ))}
          </View>
        )}
      </ScrollView>
    </Screen>
  );
};

export default ReaderTestScreen;
