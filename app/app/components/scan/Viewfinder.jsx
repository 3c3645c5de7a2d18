import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { createRepeatFilter } from '../../data/scanning/repeatFilter.js';
import { scanStream } from '../../devices/scanStream';

const SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39', 'datamatrix', 'qr'],
};
const FILL = { flex: 1 };
// Dims all but the frame, which would otherwise vanish against a white label.
const DIMMED_AROUND = { boxShadow: '0 0 0 1000px rgba(28, 25, 23, 0.45)' };

const Viewfinder = ({ torch, onFail }) => {
  const repeats = useRef(null);

  useEffect(() => {
    const filter = createRepeatFilter();
    repeats.current = filter;
    return () => {
      repeats.current = null;
      filter.stop();
    };
  }, []);

  // On the web the camera keeps the first handler that it is given, so this one closes over no state.
  const handleBarcode = ({ type, data, raw }) => {
    // Android's `data` is made for display, and only `raw` keeps GS1's separators.
    const text = raw || data;
    // Part of an ITF symbol reads as a shorter code that looks sound.
    if (!text || (type === 'itf14' && !/^\d{14}$/.test(text))) return;
    if (repeats.current?.isNew(text)) scanStream.scan(text, 'camera');
  };

  return (
    <View className="absolute inset-0" aria-hidden>
      <CameraView
        testID="camera"
        style={FILL}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={SETTINGS}
        onBarcodeScanned={handleBarcode}
        onMountError={onFail}
      />
      <View className="absolute inset-0 items-center justify-center px-16 py-4">
        <View
          style={DIMMED_AROUND}
          className="h-full w-full max-w-xs justify-center rounded-dialog border-2 border-surface px-3"
        >
          <View className="h-0.5 bg-brand" />
        </View>
      </View>
    </View>
  );
};

export default Viewfinder;
