import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { createRepeatFilter } from '../../data/scanning/repeatFilter.js';
import { scanStream } from '../../devices/scanStream';

const SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39', 'datamatrix', 'qr'],
};
// Part of a symbol can read as a shorter code that looks sound.
const FRAGMENTS = {
  itf14: (text) => text.length !== 14,
  // The left half of an EAN-13 has the bars of a UPC-E in number system 1, which no product uses.
  upc_e: (text) => /^(1\d{7}|0?1\d{11})$/.test(text),
};
const FILL = { flex: 1 };
// Dims all but the frame, which would otherwise vanish against a white label.
const DIMMED_AROUND = { boxShadow: '0 0 0 1000px rgba(28, 25, 23, 0.45)' };

const middleOf = (points, axis) => points.reduce((total, point) => total + point[axis], 0) / points.length;

// The camera reads its whole picture, which is larger than the pane. A phone gives a label's corners in the pane's
// own points. A browser's are scaled wrongly by expo-camera, and some of iOS's decoders give none.
const isOutside = (frame, corners) => {
  if (Platform.OS === 'web' || !frame || !corners?.length) return false;
  const [x, y] = [middleOf(corners, 'x') - frame.x, middleOf(corners, 'y') - frame.y];
  return x < 0 || y < 0 || x > frame.width || y > frame.height;
};

const Viewfinder = ({ torch, onFail }) => {
  const frame = useRef(null);
  const repeats = useRef(null);

  useEffect(() => {
    const filter = createRepeatFilter({ onePerPicture: Platform.OS === 'android' });
    repeats.current = filter;
    return () => {
      repeats.current = null;
      filter.stop();
    };
  }, []);

  // On the web the camera keeps the first handler that it is given, so this one closes over no state.
  const handleBarcode = ({ type, data, raw, cornerPoints }) => {
    // Android's `data` is made for display, and only `raw` keeps GS1's separators.
    const text = raw || data;
    if (!text || FRAGMENTS[type]?.(text)) return;
    if (isOutside(frame.current, cornerPoints)) repeats.current?.sawOutside(text);
    else if (repeats.current?.isNew(text)) scanStream.scan(text, 'camera');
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
          testID="viewfinder"
          onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}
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
