import { View } from 'react-native';
import CameraPane from '../scanning/CameraPane';
import ScanField from '../scanning/ScanField';

const ScanBar = ({ label, text, onText, camera, onCamera, fieldRef, children }) => (
  <>
    <View className="flex-row items-center gap-1 px-4 py-2">
      <ScanField
        ref={fieldRef}
        className="flex-1"
        label={label}
        value={text}
        onChangeText={onText}
        onCamera={() => onCamera(!camera)}
      />
      {children}
    </View>
    {camera && <CameraPane onClose={() => onCamera(false)} />}
  </>
);

export default ScanBar;
