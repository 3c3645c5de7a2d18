import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

const accessOf = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
};

/** Asks for the camera: 'granted', 'denied', or 'blocked' when only the system's settings can grant it. */
export const requestCamera = async () => accessOf(await Camera.requestCameraPermissionsAsync());

export const hasCameraAccess = async () => (await Camera.getCameraPermissionsAsync()).granted;

export const openCameraSettings = () => Linking.openSettings();
