import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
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

/**
 * Opens the camera and gives a shrunk JPEG in base64, or null when the person backs out. Android may end this app to
 * make room for its camera app, so there `saveWork` is awaited first.
 */
export const takePhoto = async (saveWork) => {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Refusal('photo_denied');
  // A photo that nobody came back for must not be recovered in place of this one.
  if (Platform.OS === 'android') await Promise.all([getPendingResultAsync(), saveWork()]);
  const { canceled, assets } = await launchCameraAsync({ mediaTypes: ['images'] }).catch(explain);
  if (canceled) return null;
  return shrink(assets[0]).catch(() => {
    throw new Refusal('photo_unreadable');
  });
};

/** The photo that was taken while Android ended the app, or null if none can be read. It is given once. */
export const recoverPhoto = () =>
  getPendingResultAsync()
    .then((result) => (result?.assets ? shrink(result.assets[0]) : null))
    .catch(() => null);
