import { useTranslation } from 'react-i18next';
import { scanStream } from '../../devices/scanStream';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';

/** A code or words to search for, typed by hand. Enter sends the text down the scan stream, like any scan. */
const ScanField = ({ value, onChangeText, onCamera, label, ...field }) => {
  const { t } = useTranslation();
  const name = label ?? t('scan.field');

  const handleSubmit = () => {
    if (!value.trim()) return;
    onChangeText('');
    scanStream.scan(value, 'typed');
  };

  return (
    <TextField
      label={name}
      hideLabel
      placeholder={name}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={handleSubmit}
      // React Native Web knows only the older of these two.
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        <>
          {value ? (
            <IconButton icon="close" tone="muted" label={t('scan.clear')} onPress={() => onChangeText('')} />
          ) : null}
          {onCamera && (
            <IconButton icon="photo-camera" tone="brand" label={t('scan.camera.open')} onPress={onCamera} />
          )}
        </>
      }
      {...field}
    />
  );
};

export default ScanField;
