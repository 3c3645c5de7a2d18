import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Refusal } from '../../../rules/index.js';

// Shows a crushed carton well, and stays far below `LIMITS.photoBytes` on a slow link.
const LONGEST_SIDE = 1280;
const JPEG_QUALITY = 0.6;

const shrink = async ({ uri, width, height }) => {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  return base64;
};

// Android 9 and older also ask for storage at this point, and a rugged handheld may have no camera app.
const explain = (error) => {
  if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') throw new Refusal('photo_denied');
  throw error.code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' ? new Refusal('photo_no_camera') : error;
};

/** Opens the camera and gives a shrunk JPEG in base64, or null when the person backs out. */
export const takePhoto = async () => {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Refusal('photo_denied');
  const { canceled, assets } = await launchCameraAsync({ mediaTypes: ['images'] }).catch(explain);
  if (canceled) return null;
  return shrink(assets[0]).catch(() => {
    throw new Refusal('photo_unreadable');
  });
};
