import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { cardObstacle } from '../../data/till/tenders.js';
import { useSession } from '../../hooks/useSession';
import { useSync } from '../../hooks/useSync';
import ActionButton from '../ActionButton';

const TenderButtons = ({ onCash, onCard, onVoucher }) => {
  const { t } = useTranslation();
  const store = useSession((session) => session.store);
  const online = useSync((sync) => sync.online);
  const obstacle = cardObstacle(store, online);

  return (
    <>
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
          disabled={Boolean(obstacle)}
          onPress={onCard}
        />
        <ActionButton large className="grow" label={t('till.tenders.cash')} onPress={onCash} />
      </View>
      {obstacle && (
        <Text role="status" className="text-sm text-warn">
          {t(`errors.${obstacle}`)}
        </Text>
      )}
    </>
  );
};

export default TenderButtons;
