import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readBarcode } from '../../../../../rules/index.js';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import TextField from '../../../components/TextField';
import ScanDialog from '../../scanning/ScanDialog';

const GTIN = /^(\d{8}|\d{12,14})$/;

/** What a product keeps of a scan. A GS1 label also holds a lot or a date, which the next label won't share. */
export const barcodeOf = (text) =>
  GTIN.test(text) ? text : (readBarcode(text).gtin?.replace(/^0/, '') ?? text);

const BarcodesInput = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const [isScanning, setScanning] = useState(false);
  // A shop may number its own labels, so this is a warning.
  const doubtful = value.split(/\s+/).find((code) => GTIN.test(code) && !readBarcode(code).gtin);

  const handleScan = (text) => {
    setScanning(false);
    onChange([value.trim(), barcodeOf(text)].filter(Boolean).join('\n'));
  };

  return (
    <>
      <TextField
        hideLabel
        multiline
        label={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="qr-code-scanner"
            tone="brand"
            label={t('products.scanBarcode')}
            onPress={() => setScanning(true)}
          />
        }
      />
      {doubtful && <Notice tone="warn" message={t('products.checkDigit', { code: doubtful })} />}
      {isScanning && (
        <ScanDialog
          title={t('products.scanBarcode')}
          onScan={handleScan}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
};

export default BarcodesInput;
