import { toLatin } from '../../data/catalog/words.js';

export const PAPER_COLUMNS = Object.freeze({ 58: 32, 80: 48 });

const DETAIL_INDENT = 2;

// Code page 858 has the French accents and the euro sign, and is the one that cheap printers share. It lacks these.
const SPELLINGS = {
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '…': '...',
};

// What has no Latin spelling becomes a question mark: the code page keeps symbols on bytes that are also commands.
const respell = (character) => SPELLINGS[character] ?? toLatin(character).replace(/[^ -~]+/g, '?');

const printable = (text) => text.normalize('NFC').replace(/[^ -~¡-¦¨-µ·-ÿ€]/gu, respell);

const drawRow = (encoder, { label, value, detail }, columns) => {
  const figure = printable(value);
  const width = Math.max(1, Math.min(figure.length, columns / 2));
  const marginLeft = detail ? DETAIL_INDENT : 0;
  encoder.table(
    [
      { width: columns - marginLeft - width - 1, marginLeft, marginRight: 1 },
      { width, align: 'right' },
    ],
    [[printable(label), figure]],
  );
};

const drawColumns = (encoder, { cells }, columns) => {
  const width = Math.floor(columns / cells.length);
  const texts = cells.map(printable);
  // A figure that is broken over two lines reads as two figures, so one that can't fit gets a line of its own.
  if (texts.slice(1).some((text) => text.length >= width)) {
    texts.forEach((text, index) => encoder.align(index === 0 ? 'left' : 'right').line(text));
    return;
  }
  const first = { width: columns - width * (cells.length - 1) };
  encoder.table([first, ...texts.slice(1).map(() => ({ width, align: 'right' }))], [texts]);
};

const DRAW = {
  text: (encoder, { text, center, detail }, columns) => {
    const marginLeft = detail ? DETAIL_INDENT : 0;
    encoder.table(
      [{ width: columns - marginLeft, marginLeft, align: center ? 'center' : 'left' }],
      [[printable(text)]],
    );
  },
  row: drawRow,
  columns: drawColumns,
  rule: (encoder, _block, columns) => encoder.line('-'.repeat(columns)),
  qr: (encoder, { value }) => encoder.newline().align('center').qrcode(value),
};

const start = (Encoder, columns) =>
  new Encoder({ language: 'esc-pos', columns, feedBeforeCut: 4 }).initialize().codepage('cp858');

/** The bytes that print `document` on paper of 58 or 80 mm and cut it. */
export const encodeDocument = (Encoder, document, paper) => {
  const columns = PAPER_COLUMNS[paper];
  const encoder = start(Encoder, columns);
  for (const block of document.blocks) {
    encoder
      .align('left')
      .bold(Boolean(block.bold))
      .height(block.large ? 2 : 1);
    DRAW[block.type](encoder, block, columns);
  }
  return encoder.align('left').bold(false).height(1).cut().encode();
};

/** The bytes that open the cash drawer wired to the printer. */
export const encodeDrawerKick = (Encoder) => new Encoder({ language: 'esc-pos' }).pulse().encode();
