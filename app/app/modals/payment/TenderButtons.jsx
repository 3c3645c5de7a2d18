import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';

const TenderButtons = ({ onCash, onCard, onVoucher }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        variant="secondary"
        className="grow"
        label={t('till.tenders.voucher')}
        onPress={onVoucher}
      />
      <ActionButton
        large
        className="grow"
        label={t('till.tenders.card')}
        disabled={!onCard}
        onPress={onCard}
      />
      <ActionButton large className="grow" label={t('till.tenders.cash')} onPress={onCash} />
    </View>
  );
};

export default TenderButtons;
