import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { getProducts } from '../../data/catalog/index.js';
import { tillCodeOf } from '../../data/ids.js';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import Dialog from '../../components/Dialog';
import FigureRow from '../../components/FigureRow';
import OldValues from './OldValues';
import { detailsOf, useEntryWords } from './useEntryWords';

const LINES_SHOWN = 200;

const Pane = ({ title, children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerClassName="gap-3 p-6">
    <Text role="heading" aria-level={2} className="text-xl font-bold text-ink">
      {title}
    </Text>
    {children}
  </ScrollView>
);

const EntryDetail = ({ entry, inPane, onClose }) => {
  const Frame = inPane ? Pane : Dialog;
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEntryWords();
  // A resolved outbox item keeps its figures in `payload`.
  const details = { ...entry.details?.payload, ...detailsOf(entry) };
  const lines = Array.isArray(details.lines) ? details.lines.slice(0, LINES_SHOWN).filter(Boolean) : [];
  const productIds = [details, ...lines].map(({ productId }) => productId).filter(Boolean);
  const products = useLocalQuery(['entry', entry.id], (data) => getProducts(data, productIds)).data;
  const named = (figures) => ({ name: products?.get(figures.productId)?.name, ...figures });

  return (
    <Frame title={words.what(entry)} onClose={onClose}>
      <FigureRow label={t('activity.user')} value={words.who(entry)} />
      <FigureRow label={t('activity.date')} value={format.dateTime(entry.at)} />
      {entry.deviceId !== 'server' && !details.tillCode && (
        <FigureRow label={t('settings.tillCode')} value={tillCodeOf(entry.deviceId)} />
      )}
      {words.facts(named(details)).map(({ key, label, value }) => (
        <FigureRow key={key} label={label} value={value} />
      ))}
      <OldValues entry={entry} />
      {lines.map((line, index) => (
        <View key={index} className="border-t border-line pt-2">
          <Text className="text-sm text-ink">
            {words
              .facts(named(line))
              .map(({ key, label, value }) => (key === 'name' ? value : t('activity.fact', { label, value })))
              .join(' · ')}
          </Text>
        </View>
      ))}
    </Frame>
  );
};

export default EntryDetail;
