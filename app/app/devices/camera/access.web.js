import { Camera, CameraView } from 'expo-camera';
import { loadDecoder } from './decoder.web';

/** Asks for the camera: 'granted', 'blockedInBrowser', or 'unavailable', as on a page that is not HTTPS. */
export const requestCamera = async () => {
  if (!(await CameraView.isAvailableAsync())) return 'unavailable';
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'blockedInBrowser';
  await loadDecoder();
  return 'granted';
};

export const hasCameraAccess = async () => (await Camera.getCameraPermissionsAsync()).granted;

/** A page can't open the browser's settings. */
export const openCameraSettings = undefined;
