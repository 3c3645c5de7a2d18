import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { forgetForm, keepForm } from '../../../data/warehouse/keptForm.js';
import { takePhoto } from '../../../devices/photo';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import ActionButton from '../../../components/ActionButton';
import DeliveryPhoto from './DeliveryPhoto';

/** `getForm` gives the `{ line, values }` to come back to, should the camera end the app. */
const PhotoField = ({ deliveryId, getForm, photo, onChange }) => {
  const { t } = useTranslation();
  const data = useData();
  const take = useAction(async () => {
    const jpegBase64 = await takePhoto(() => keepForm(data, deliveryId, getForm())).finally(() =>
      forgetForm(data),
    );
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
