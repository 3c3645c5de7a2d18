import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { takePhoto } from '../../devices/photo';
import { useAction } from '../../hooks/useAction';
import ActionButton from '../ActionButton';
import DeliveryPhoto from './DeliveryPhoto';

const PhotoField = ({ photo, onChange }) => {
  const { t } = useTranslation();
  const take = useAction(async () => {
    const jpegBase64 = await takePhoto();
    if (jpegBase64) onChange({ jpegBase64 });
  });

  return (
    <View className="gap-2">
      {photo && <DeliveryPhoto photo={photo} />}
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          icon="photo-camera"
          className="grow"
          label={t(photo ? 'warehouse.receiving.retakePhoto' : 'warehouse.receiving.takePhoto')}
          busy={take.busy}
          onPress={take.run}
        />
        {photo && (
          <ActionButton
            variant="quiet"
            label={t('warehouse.receiving.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
};

export default PhotoField;
