import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import CameraPermission from './CameraPermission';
import IconButton from '../../components/IconButton';
import Viewfinder from './Viewfinder';

/** The camera, open until it is closed, feeding the scan stream. Its children, such as a total, go under it. */
const CameraPane = ({ onClose, children }) => {
  const { t } = useTranslation();
  const { access, ask, fail } = useCameraAccess();
  const [torch, setTorch] = useState(false);
  const focused = useIsFocused();
  // A small phone must still show the line that was just added.
  const height = useWindowDimensions().height < 720 ? 'h-40' : 'h-56';

  if (access !== 'asking' && access !== 'granted') {
    return <CameraPermission reason={access} onRetry={ask} onCancel={onClose} />;
  }

  return (
    <View role="group" aria-label={t('scan.camera.name')} className="border-b border-line">
      <View className={`${height} items-center justify-center overflow-hidden bg-ink`}>
        {access === 'asking' && <Text className="text-base text-surface">{t('scan.camera.starting')}</Text>}
        {access === 'granted' && focused && <Viewfinder torch={torch} onFail={fail} />}
        <IconButton
          icon={torch ? 'flashlight-off' : 'flashlight-on'}
          label={t(torch ? 'scan.camera.torchOff' : 'scan.camera.torchOn')}
          tone={torch ? 'brand' : 'ink'}
          className="absolute left-2 top-2 bg-surface"
          onPress={() => setTorch(!torch)}
        />
        <IconButton
          icon="close"
          label={t('scan.camera.close')}
          className="absolute right-2 top-2 bg-surface"
          onPress={onClose}
        />
      </View>
      {children ? <View className="bg-ground px-4 py-1">{children}</View> : null}
    </View>
  );
};

export default CameraPane;
