import { File } from 'expo-file-system';

// Android may name a file by a bare number, and the server knows a workbook by its extension.
const EXTENSIONS = {
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': '.xlsx',
  'application/vnd.oasis.opendocument.spreadsheet': '.ods',
  'application/vnd.ms-excel': '.xls',
};

const nameOf = ({ name, type }) => (/\.\w+$/.test(name) ? name : name + (EXTENSIONS[type] ?? ''));

/** Lets the user choose a file: `{ name, size, base64() }`, or null. Any type, since Android mislabels CSV files. */
export const pickFile = async () => {
  const { canceled, result: file } = await File.pickFileAsync({});
  return canceled ? null : { name: nameOf(file), size: file.size, base64: () => file.base64() };
};
