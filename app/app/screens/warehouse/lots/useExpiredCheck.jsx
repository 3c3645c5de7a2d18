import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { hasExpired } from '../../../../../rules/index.js';
import { useData } from '../../../hooks/useData';
import { useQuestion } from '../../../hooks/useQuestion';
import Confirm from '../../../modals/Confirm';
import LotNotes from './LotNotes';

/** `[mayReceive, dialog]`: render the dialog. `await mayReceive(lines)` asks first if any of their `lots` has expired. */
export const useExpiredCheck = () => {
  const { t } = useTranslation();
  const data = useData();
  const [question, ask] = useQuestion();

  const mayReceive = (lines) => {
    const expired = lines.filter(({ lots }) => hasExpired(data.store(), lots, data.clock.now()));
    return expired.length === 0 || ask({ expired });
  };

  const dialog = question && (
    <Confirm
      danger
      title={t('lots.expiredTitle')}
      confirmLabel={t('lots.acceptExpired')}
      onConfirm={() => question.onAnswer(true)}
      onCancel={() => question.onAnswer(false)}
    >
      {question.expired.map(({ productId, name, unit, lots }) => (
        <View key={productId}>
          <Text className="text-base font-bold text-ink">{name}</Text>
          <LotNotes warns lots={lots} unit={unit} />
        </View>
      ))}
    </Confirm>
  );
  return [mayReceive, dialog];
};
