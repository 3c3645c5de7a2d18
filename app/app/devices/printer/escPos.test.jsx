import { block, makeDocument } from '../../../../rules/index.js';
import { encodeDocument } from './escPos';
import { loadEncoder } from './loadEncoder';

// Metro may pick the library's browser build, which is the one that needs more than Hermes has.
jest.mock('@point-of-sale/receipt-printer-encoder', () =>
  jest.requireActual(
    require.resolve('@point-of-sale/receipt-printer-encoder').replace(/(\.umd\.js|\.cjs)$/, '.umd.js'),
  ),
);

const encode = (blocks, paper = 58) =>
  Buffer.from(encodeDocument(loadEncoder(), makeDocument('Test', 'fr', blocks), paper));

/* eslint-disable no-control-regex -- ESC/POS commands are control bytes */
// Initialise, leave kanji mode, font, code page, bold, alignment, size and cut.
const COMMANDS = /\x1b@|\x1c\.|\x1b[MtEa][^]|\x1d[!V][^]/g;
const CONTROL = /[\x00-\x1f\x7f]/;
/* eslint-enable no-control-regex */

const linesOf = (bytes) => bytes.toString('latin1').replace(COMMANDS, '').split('\n\r').filter(Boolean);

test('accents and the euro sign are in code page 858, and the paper is cut', () => {
  const hex = encode([block.text('Crème 2,50 €')]).toString('hex');
  expect(hex).toMatch(/1b7413.*43728a6d6520322c353020d5.*1d5600/);
});

test('what the code page lacks is spelt out', () => {
  expect(linesOf(encode([block.text('Œufs l’été 1\u202f234 e\u0301')]))[0].trim()).toBe(
    "OEufs l'\x82t\x82 1 234 \x82",
  );
});

test.each([
  ['Żubrówka Biała', 'Zubr\xa2wka Biala'],
  ['Çikolatalı ş ğ İ', '\x80ikolatali s g I'],
  ['Phở Đà Țară Ÿ', 'Pho D\x85 Tara Y'],
  ['Квас 茶', 'Kvas ?'],
])('%s prints in the nearest letters of the code page', (name, printed) => {
  expect(linesOf(encode([block.text(name)]))[0].trim()).toBe(printed);
});

test.each([
  [58, 32],
  [80, 48],
])('on %i mm paper a long name wraps in %i columns, beside its whole price', (paper, columns) => {
  const lines = linesOf(
    encode([block.row('Confiture extra de fraises des bois '.repeat(2), '1 234,50 €')], paper),
  );
  expect(lines.length).toBeGreaterThan(1);
  expect(lines[0]).toHaveLength(columns);
  expect(lines[0]).toMatch(/^Confiture.* 1 234,50 \xd5$/);
  expect(Math.max(...lines.map(({ length }) => length))).toBe(columns);
});

test('a large figure in a table is never broken over two lines', () => {
  const lines = linesOf(encode([block.columns(['20 %', '10 000,00', '2 000,00', '12 000,00'])]));
  expect(lines.map((line) => line.trim())).toEqual(['20 %', '10 000,00', '2 000,00', '12 000,00']);
});

test('no character of a name becomes a printer command', () => {
  const everyCharacter = Array.from({ length: 0x2700 }, (_, code) => String.fromCharCode(code)).join('');
  const names = ['\x1bp\x00\x19\x19', '\x1dV\x00', '←p☺', ...everyCharacter.match(/[^]{1,250}/g)];
  const bytes = encode(names.flatMap((name) => [block.text(name), block.row(name, '1,00 €')]));
  expect(linesOf(bytes).filter((line) => CONTROL.test(line))).toEqual([]);
  expect(bytes.toString('latin1').split('\x1dV')).toHaveLength(2);
});
