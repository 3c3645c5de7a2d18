import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Text, useWindowDimensions, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import { hasCameraAccess, openCameraSettings, requestCamera } from '../../devices/camera/access';
import Viewfinder from './Viewfinder';

/** Asks for the camera on mount. `access` is 'asking', 'granted', or the reason why there is no picture. */
const useCameraAccess = () => {
  const [access, setAccess] = useState('asking');

  const ask = useCallback(() => requestCamera().then(setAccess, () => setAccess('unavailable')), []);
  const fail = useCallback(() => setAccess('unavailable'), []);

  useEffect(() => {
    ask();
  }, [ask]);

  // Coming back from the system's settings.
  useEffect(() => {
    if (access !== 'blocked') return undefined;
    const returning = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await hasCameraAccess())) setAccess('granted');
    });
    return () => returning.remove();
  }, [access]);

  return { access, ask, fail };
};

/** Says why the camera shows nothing and what to do. A reader goes on working behind it. */
const CameraPermission = ({ reason, onRetry, onCancel }) => {
  const { t } = useTranslation();

  return (
    <Dialog
      title={t(reason === 'unavailable' ? 'scan.camera.unavailableTitle' : 'scan.camera.deniedTitle')}
      passScans
      onClose={onCancel}
      footer={
        <>
          <ActionButton label={t('scan.camera.goOnWithout')} onPress={onCancel} />
          {reason === 'blocked' ? (
            <ActionButton variant="secondary" label={t('scan.openSettings')} onPress={openCameraSettings} />
          ) : (
            <ActionButton variant="secondary" label={t('common.retry')} onPress={onRetry} />
          )}
        </>
      }
    >
      <Text className="text-base text-ink">{t(`scan.camera.${reason}`)}</Text>
      <Text className="text-base text-muted">{t('scan.camera.otherWays')}</Text>
    </Dialog>
  );
};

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
