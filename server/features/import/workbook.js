import { fork } from 'node:child_process';
import { Refusal } from '../../../rules/index.js';
import { fold, quote } from './cells.js';
import { findHeadings } from './headings.js';

const LIMITS = { memoryMiB: 768, seconds: 60 };

// A few kilobytes can describe a billion cells, so the reader runs in a process that may be ended.
const readSheets = (bytes, { memoryMiB, seconds }) =>
  new Promise((resolve, reject) => {
    const reader = fork(new URL('./workbookReader.js', import.meta.url), {
      execArgv: [`--max-old-space-size=${memoryMiB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: seconds * 1000,
      killSignal: 'SIGKILL',
    });
    const tooLarge = () =>
      new Refusal(
        'too_large',
        `The workbook takes more than ${memoryMiB} MiB or ${seconds} seconds to read. Save its table as CSV.`,
      );
    reader.on('message', ({ sheets, code, message }) =>
      sheets ? resolve(sheets) : reject(new Refusal(code, message)),
    );
    reader.on('error', reject);
    reader.on('close', (code, signal) =>
      reject(signal ? tooLarge() : new Error(`The workbook reader ended with code ${code}`)),
    );
    // A reader that has ended can't be written to, and its `close` says why.
    reader.send(bytes, () => {});
  });

/** The rows of the sheet that `sheet` names, or else of the one visible sheet that has the headings. */
export const readWorkbook = async (bytes, kind, { sheet: wanted, columns, limits }) => {
  const all = await readSheets(bytes, { ...LIMITS, ...limits });
  const namesOf = (sheets) => sheets.map(({ name }) => quote(name)).join(', ');
  const sheets = all.filter(({ name, isHidden }) => (wanted ? fold(name) === fold(wanted) : !isHidden));
  if (wanted && sheets.length === 0) {
    throw new Refusal('invalid', `There is no sheet ${quote(wanted)}, only ${namesOf(all)}.`);
  }
  const tables = sheets.filter(({ rows }) => findHeadings(kind, rows, columns));
  if (tables.length > 1) {
    throw new Refusal(
      'invalid',
      `The sheets ${namesOf(tables)} each have headings. Choose one with --sheet.`,
      { ask: 'sheet', choices: tables.map(({ name }) => name) },
    );
  }
  return (tables[0] ?? sheets[0])?.rows ?? [];
};
