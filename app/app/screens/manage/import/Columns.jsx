import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ChoiceField from '../../../components/ChoiceField';
import Section from '../../../components/Section';
import { fieldName } from './fieldName';

/** What each column was taken for, to be changed. */
const Columns = ({ upload: { preview, assign } }) => {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('imports.notRead') },
    ...preview.fields.map(({ field }) => ({ value: field, label: fieldName(t, field) })),
  ];
  return (
    <Section title={t('imports.columns')}>
      {preview.columns.map(({ number, heading, field, samples }) => (
        <View key={number} testID="column" className="flex-row flex-wrap items-center gap-2">
          <View className="flex-1">
            <Text className="text-base font-bold text-ink">{heading}</Text>
            <Text numberOfLines={1} className="text-sm text-muted">
              {samples.filter(Boolean).join(' · ')}
            </Text>
          </View>
          <ChoiceField
            className="w-1/2"
            label={heading}
            options={options}
            value={field ?? preview.chosen[number] ?? null}
            onChange={(chosen) => assign(number, chosen)}
          />
        </View>
      ))}
    </Section>
  );
};

export default Columns;
