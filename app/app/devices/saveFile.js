import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const createFile = (name) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
};

const share = (file, { name, mimeType }) => shareAsync(file.uri, { mimeType, dialogTitle: name });

/** Hands a file of `text` or `base64` to the system's share sheet, from where it can be saved or sent. */
export const saveFile = async ({ name, text, base64, mimeType }) => {
  const file = createFile(name);
  file.write(base64 ?? text, { encoding: base64 ? 'base64' : 'utf8' });
  await share(file, { name, mimeType });
};

/** The same for a text too long to hold in memory: `write` each part, then `save`. */
export const startTextFile = ({ name, mimeType }) => {
  const file = createFile(name);
  return {
    write: (text) => file.write(text, { append: true }),
    save: () => share(file, { name, mimeType }),
  };
};
