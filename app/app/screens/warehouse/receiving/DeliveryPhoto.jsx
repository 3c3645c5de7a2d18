import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import ErrorNotice from '../../../components/ErrorNotice';
import Spinner from '../../../components/Spinner';
import { readPhoto } from '../../../data/warehouse/photos.js';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

const SIZE = { width: '100%', height: 200 };

/** `photo` is `{ id }` once saved, and `{ jpegBase64 }` before. */
const DeliveryPhoto = ({ photo }) => {
  const { t } = useTranslation();
  const saved = useLocalQuery(['photo', photo.id], (data) => readPhoto(data, photo.id), [], {
    enabled: Boolean(photo.id),
    throwOnError: false,
  });
  const jpegBase64 = photo.jpegBase64 ?? saved.data;

  if (saved.error) return <ErrorNotice tone="warn" error={saved.error} onRetry={saved.refetch} />;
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
