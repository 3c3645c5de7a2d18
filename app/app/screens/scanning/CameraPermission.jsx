import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import { openCameraSettings } from '../../devices/camera/access';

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

export default CameraPermission;
