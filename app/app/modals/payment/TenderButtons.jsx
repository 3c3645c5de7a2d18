import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tenderOf, TENDERS } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';

/** The commonest tender comes last, under the thumb. One that asks for a reference first is the quieter. */
const TenderButtons = ({ obstacleOf, onPick }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...TENDERS].reverse().map((method) => (
        <ActionButton
          key={method}
          {...(tenderOf(method).needsReference ? { variant: 'secondary' } : { large: true })}
          className="grow"
          label={t(`till.tenders.${method}`)}
          disabled={Boolean(obstacleOf(method))}
          onPress={() => onPick(method)}
        />
      ))}
    </View>
  );
};

export default TenderButtons;
