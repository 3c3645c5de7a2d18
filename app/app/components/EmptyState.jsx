import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ActionButton from './ActionButton';
import Icon from './Icon';

const EmptyState = ({ icon = 'inbox', title, message, actionLabel, onAction, children }) => {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-brand-soft">
        <Icon name={icon} size={32} tone="brand" />
      </View>
      <Text className="text-center text-xl font-bold text-ink">{title ?? t('common.nothingYet')}</Text>
      {message ? <Text className="max-w-sm text-center text-base text-muted">{message}</Text> : null}
      {onAction && <ActionButton label={actionLabel} onPress={onAction} className="mt-3 min-w-48" />}
      {children}
    </View>
  );
};

export default EmptyState;
