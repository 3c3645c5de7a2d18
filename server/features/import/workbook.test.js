import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { toWorkbook } from '../../../testing/imports.js';
import { textOf } from './cells.js';
import { readWorkbook } from './workbook.js';

const TABLE = [
  ['bl', 'sku'],
  ['BL-1', 'A'],
  [null, 'B'],
];

const readSmall = async (bytes, limits) => {
  const rows = await readWorkbook(bytes, 'deliveries', { columns: {}, limits: { memoryMiB: 96, ...limits } });
  return rows.map(({ cells }) => cells.map(textOf).join());
};

const merged = (row, column) => (workbook) =>
  (workbook.Sheets.A['!merges'] = [{ s: { r: 1, c: 0 }, e: { r: row, c: column } }]);

test('a name for a whole sheet costs no memory', async () => {
  const change = (workbook) => (workbook.Workbook = { Names: [{ Name: 'All', Ref: 'A!$A$1:$IV$65536' }] });
  assert.deepEqual(await readSmall(toWorkbook({ A: TABLE }, { change })), ['bl,sku', 'BL-1,A', ',B']);
});

test('a cell merged down a column belongs to each row, however far it reaches', async () => {
  for (const [row, column] of [
    [2, 0],
    [2 ** 20 - 1, 2 ** 14 - 1],
  ]) {
    const bytes = toWorkbook({ A: TABLE }, { change: merged(row, column) });
    assert.deepEqual(await readSmall(bytes), ['bl,sku', 'BL-1,A', 'BL-1,B']);
  }
});

test('a hidden sheet is passed over', async () => {
  const change = (workbook) => (workbook.Workbook = { Sheets: [{ Hidden: 1 }, {}] });
  const bytes = toWorkbook({ Old: [TABLE[0], ['OLD', 'Z']], A: TABLE.slice(0, 2) }, { change });
  assert.deepEqual(await readSmall(bytes), ['bl,sku', 'BL-1,A']);
});

test('a small file that describes too many cells is refused at the limit of memory or of time', async () => {
  const files = unzipSync(toWorkbook({ A: TABLE }, { bookType: 'ods' }));
  files['content.xml'] = strToU8(
    strFromU8(files['content.xml'])
      .replace('<table:table-row', '$& table:number-rows-repeated="1000000"')
      .replace('<table:table-cell', '$& table:number-columns-repeated="1000"'),
  );
  const bytes = Buffer.from(zipSync(files));
  await assert.rejects(readSmall(bytes), { code: 'too_large', message: /more than 96 MiB/ });
  await assert.rejects(readSmall(bytes, { memoryMiB: 768, seconds: 0.05 }), { code: 'too_large' });
});
