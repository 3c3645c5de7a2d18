import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file of `text` or `base64` to the system's share sheet, from where it can be saved or sent. */
export const saveFile = async ({ name, text, base64, mimeType }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(base64 ?? text, { encoding: base64 ? 'base64' : 'utf8' });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
};
