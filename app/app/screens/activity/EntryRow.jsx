import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import ListRow from '../../components/ListRow';
import { detailsOf, useEntryWords } from './useEntryWords';

const EntryRow = ({ entry, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEntryWords();
  const summary = words
    .facts(detailsOf(entry))
    .map(({ label, value }) => t('activity.fact', { label, value }))
    .join(' · ');

  return (
    <ListRow
      testID="log-entry"
      title={words.what(entry)}
      subtitle={`${words.who(entry)} · ${format.dateTime(entry.at)}`}
      onPress={() => onPress(entry)}
    >
      {summary ? (
        <Text numberOfLines={3} className="text-sm text-ink">
          {summary}
        </Text>
      ) : null}
    </ListRow>
  );
};

export default EntryRow;
