import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import Dialog from '../../components/Dialog';
import CameraPane from './CameraPane';

/** Takes one code from the camera or a reader. Without the camera, it goes on waiting for the reader. */
const ScanDialog = ({ title, onScan, onClose }) => {
  const { t } = useTranslation();
  const [hasCamera, setCamera] = useState(true);
  return (
    <Dialog title={title} onScan={onScan} onClose={onClose}>
      {hasCamera ? (
        <CameraPane onClose={() => setCamera(false)} />
      ) : (
        <Text className="text-base text-ink">{t('manage.useReader')}</Text>
      )}
    </Dialog>
  );
};

export default ScanDialog;
