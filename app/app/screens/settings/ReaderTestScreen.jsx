import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { GS, readBarcode } from '../../../../rules/index.js';
import EmptyState from '../../components/EmptyState';
import FigureRow from '../../components/FigureRow';
import Screen from '../../components/Screen';
import StatusBadge from '../../components/StatusBadge';
import { resolveScan } from '../../data/scanning/resolveScan.js';
import { scanFeedback } from '../../devices/scanFeedback';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useScan } from '../../hooks/useScan';
import CameraPane from '../scanning/CameraPane';
import ReaderStatus from '../scanning/ReaderStatus';
import ScanField from '../scanning/ScanField';

const KEPT = 20;
const REFUSED = ['misread', 'notFound', 'inactive'];

const TONES = { several: 'warn', inactive: 'warn', notFound: 'warn', misread: 'bad' };

const spellOut = (character) => {
  if (character === GS) return '<GS>';
  return character < ' ' ? `<${character.charCodeAt(0)}>` : character;
};

const factsOf = ({ text, reading, result }, format) => ({
  readAs: reading.code !== text && [...reading.code].map(spellOut).join(''),
  gtin: reading.gtin,
  sscc: reading.sscc,
  lot: reading.lot,
  serial: reading.serial,
  expiry: reading.expiry && format.date(reading.expiry),
  bestBefore: reading.bestBefore && format.date(reading.bestBefore),
  orderRef: reading.orderRef,
  item: (result.choices ?? [result]).map(({ product }) => product?.name).join(', '),
  qty: result.product && format.qty(result.stockQty ?? result.qty, result.product.unit),
  price: result.price && format.money(result.price),
  location: result.location?.code,
  sale: result.saleId,
});

/** One scan of the reader test: the characters that came in, and what they were taken to mean. */
const TestedScan = ({ scan }) => {
  const { t } = useTranslation();
  const facts = Object.entries(factsOf(scan, useFormat())).filter(([, value]) => value);
  const { kind } = scan.result;

  return (
    <View role="listitem" className="gap-1 border-b border-line py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusBadge tone={TONES[kind] ?? 'ok'} label={t(`scan.test.kinds.${kind}`)} />
        <Text className="text-sm text-muted">
          {t('scan.test.received', {
            source: t(`scan.test.sources.${scan.source}`),
            count: scan.text.length,
          })}
        </Text>
      </View>
      <Text
        testID="scanned-text"
        selectable
        className="my-1 rounded bg-ground p-2 font-mono text-base text-ink"
      >
        {[...scan.text].map(spellOut).join('')}
      </Text>
      {facts.map(([name, value]) => (
        <FigureRow key={name} label={t(`scan.test.facts.${name}`)} value={value} />
      ))}
    </View>
  );
};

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
