import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { readPhoto } from '../../../data/warehouse/photos.js';
import { useErrorText } from '../../../hooks/useErrorText';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import Notice from '../../../components/Notice';
import Spinner from '../../../components/Spinner';

const SIZE = { width: '100%', height: 200 };

/** `photo` is `{ id }` once saved, and `{ jpegBase64 }` before. */
const DeliveryPhoto = ({ photo }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const saved = useLocalQuery(['photo', photo.id], (data) => readPhoto(data, photo.id), [], {
    enabled: Boolean(photo.id),
    throwOnError: false,
  });
  const jpegBase64 = photo.jpegBase64 ?? saved.data;

  if (saved.error) {
    return (
      <Notice
        tone="warn"
        message={errorText(saved.error)}
        actionLabel={t('common.retry')}
        onAction={saved.refetch}
      />
    );
  }
  if (!jpegBase64) return <Spinner />;
  return (
    <Image
      accessibilityLabel={t('warehouse.receiving.photo')}
      resizeMode="contain"
      style={SIZE}
      source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
    />
  );
};

export default DeliveryPhoto;
