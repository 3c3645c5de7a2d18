import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import colors from '../colors.json';

const Spinner = () => {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} />
    </View>
  );
};

export default Spinner;
