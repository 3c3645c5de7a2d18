import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { stockKey } from '../../../../../rules/index.js';
import ChoiceDialog from '../ChoiceDialog';

/** `uncounted` is `{ total, first }`: how many items nobody counted, and the first few by name. */
const UncountedQuestion = ({ uncounted: { total, first }, onChoose, onClose }) => {
  const { t } = useTranslation();
  return (
    <ChoiceDialog
      title={t('warehouse.counting.uncountedTitle', { count: total })}
      choices={[
        { value: 'skip', label: t('warehouse.counting.skipUncounted') },
        { value: 'zero', label: t('warehouse.counting.zeroUncounted') },
      ]}
      closeLabel={t('warehouse.counting.keepCounting')}
      onChoose={onChoose}
      onClose={onClose}
    >
      {first.map((line) => (
        <Text key={stockKey(line)} className="text-base text-ink">
          {`${line.locationCode} · ${line.name ?? t('warehouse.unknownItem')}`}
        </Text>
      ))}
      {total > first.length && (
        <Text className="text-base text-muted">
          {t('warehouse.counting.andMore', { count: total - first.length })}
        </Text>
      )}
    </ChoiceDialog>
  );
};

export default UncountedQuestion;
