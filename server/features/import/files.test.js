import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { after, test } from 'node:test';
import { zipSync } from 'fflate';
import { LIMITS } from '../../../rules/index.js';
import { startImports, toWorkbook } from '../../../testing/imports.js';
import { importFile } from './importFile.js';

const { server, write, openShop, stop } = await startImports();
after(stop);

const PRODUCTS = {
  'A-1': { barcodes: ['3017620422003'], name: 'Œufs, gros', price: '3.49', taxRate: '5.5', active: true },
  '0012': { barcodes: ['0008077102146'], name: 'Écran 24"', price: '1234.50', taxRate: '20', active: true },
};
const HEADINGS = 'sku,barcode,name,price,tax rate';
const CLEAN = `${HEADINGS}\nA-1,3017620422003,"Œufs, gros",3.49,5.5\n0012,0008077102146,"Écran 24""",1234.50,20\n`;
const FRENCH = `Réf.;CODE-BARRES;Désignation;Prix HT;Prix TTC en €;TVA (%)
A-1;3 017620 422003;Œufs, gros;3,31 €;3,49 €;5,50 %
0012;8077102146;Écran 24";1 028,75 €;1\u00a0234,50 €;20%
`;
const toWindows = (text) => Buffer.from(text.replaceAll('Œ', '\x8c').replaceAll('€', '\x80'), 'latin1');
const EUROS = '#,##0.00\\ "€"';
const WORKBOOK = {
  Notes: [['Prices for the winter']],
  Catalog: [
    ['Winter catalog'],
    [],
    ['SKU', 'EAN13', 'Name', 'Price (EUR)', 'VAT'],
    [
      'A-1',
      3017620422003,
      'Œufs, gros',
      { t: 'n', f: '3.31*1.055', v: 3.49205, z: EUROS },
      { t: 'n', v: 0.055, z: '0.0%' },
    ],
    [{ t: 'n', v: 12, z: '0000' }, 8077102146, 'Écran 24"', 1234.5, { t: 'n', v: 0.2, z: '0%' }],
    [{ t: 's', f: 'IF(B6="","",B6)', v: '' }],
    ['Prices may change without notice'],
  ],
};
const mergeRemark = ({ Sheets }) => (Sheets.Catalog['!merges'] = [{ s: { r: 6, c: 0 }, e: { r: 6, c: 4 } }]);
const workbookAs = (bookType) => [
  toWorkbook(WORKBOOK, { bookType, change: mergeRemark }),
  { extension: bookType.toUpperCase() },
];

const FORMS = {
  'plain English': [CLEAN],
  'French, with semicolons, signs and lost zeros': [FRENCH],
  'a BOM and Windows line ends': [`\ufeff${FRENCH.replaceAll('\n', '\r\n')}`],
  'Windows-1252': [toWindows(FRENCH), { encoding: 'windows-1252' }],
  "Excel's Unicode text": [
    Buffer.from(`\ufeff${FRENCH.replaceAll(';', '\t')}`, 'utf16le'),
    { extension: 'txt' },
  ],
  'separate accents': [FRENCH.normalize('NFD')],
  'a sep line, a title and empty rows': [
    `sep=;\nTarif, janvier;;\n\n${FRENCH.replaceAll('\n', '\n;;;;;\n')}`,
  ],
  'totals and remarks': [`${CLEAN}${HEADINGS}\nTotal,,,1237.99,\n\nExported on 6 January\n`],
  'other columns, spaces and guarded codes': [
    `Tax Rate, Description, shelf, Name, Price, SKU, Barcode,\n5.5, Free range, 2, "Œufs, gros", €3.49, A-1, '3017620422003,\n20.0, , 9, Écran 24", "1,234.50", ="0012", 8077102146.0,`,
  ],
  'xlsx with formulas and formats': workbookAs('xlsx'),
  xls: workbookAs('xls'),
  ods: workbookAs('ods'),
};

for (const [name, [content, flags]] of Object.entries(FORMS)) {
  test(`a catalog reads the same as ${name}`, async () => {
    const shop = await openShop();
    await shop.load('catalog', content, flags);
    assert.deepEqual(await shop.products(), PRODUCTS);
  });
}

test('the report names the columns and rows that were left out', async () => {
  const shop = await openShop();
  const report = await shop.load('catalog', `${HEADINGS},colour\nA,,Total,1,20,2\nTotal,,,1,,2\n`);
  assert.match(report, /not read: "colour"[^]*Row 3 is not data[^]*Products: 1 added/);
});

test('every bad row is named with its value and cause, and nothing changes', async () => {
  const shop = await openShop();
  const before = await shop.version();
  const rows = [
    ['A;;Good;1,00;20', null],
    ['B;3,01762E+12;x;1;20', /barcode "3,01762E\+12" lost digits.*Format the column as Text/],
    ['C;3017620422004;x;1;20', /wrong check digit/],
    ['D;;x;1.234;20', /price "1.234" is ambiguous: 1.234 with a decimal point, 1234 with a decimal comma/],
    ['E;;x;1;0,2', /tax rate "0,2" is ambiguous: 20% or 0.2%/],
    ['F;;x;-1;20', /price "-1" is negative/],
    ['G;;x;$1;20', /"\$1" is not a price in EUR/],
    ['H;;x;1,2345;20', /more than 3 decimals/],
    ['I;;#N/A;1;20', /name "#N\/A" is a formula without a result/],
    ['J;;x;;20', /"J" has no price/],
    [';;x;1;20', /sku is empty/],
    ['a;;Good;2,00;20', /price "2,00" differs from row 3/],
    ['K;;x;y;1;20', /has 6 values under 5 headings/],
    [`L;;${'x'.repeat(251)};1;20`, /longer than 250/],
    ['M;;x;1;120', /more than 100%/],
    ['N;;x;1 23;20', /"1 23" is not a price/],
  ];
  const lines = await shop.refusal(
    'catalog',
    `${HEADINGS.replaceAll(',', ';')}\n\n${rows.map(([row]) => row).join('\n')}`,
  );
  assert.equal(lines.length, rows.length);
  rows.slice(1).forEach(([, cause], index) => {
    assert.ok(lines[index].startsWith(`Row ${index + 4}: `), lines[index]);
    assert.match(lines[index], cause);
  });
  assert.equal(await shop.version(), before);
});

test('1.234 is read only where the file or --decimal settles it', async () => {
  const stockOf = async (price, stock, flags) => {
    const shop = await openShop();
    await shop.load('catalog', `sku;name;price;vat;stock\nA;x;${price};20;${stock}`, flags);
    return (await shop.stock())['A MAGASIN'];
  };
  assert.equal(await stockOf('2.50', '1.234'), '1.234');
  assert.equal(await stockOf('2,50', '1,234'), '1.234');
  assert.equal(await stockOf('1.000,50', '1.234'), '1234');
  assert.equal(await stockOf('2', '1.234', { decimal: 'comma' }), '1234');
  assert.equal(await stockOf('2', '1.234', { decimal: 'point' }), '1.234');
  await assert.rejects(stockOf('2', '1.234'), /ambiguous/);
  await assert.rejects(stockOf('2,50', '1.234'), /ambiguous/);
  await assert.rejects(stockOf('2.50', '1', { decimal: 'comma' }), /with the decimal comma of --decimal/);
});

const xlsx = { extension: 'xlsx' };
const TABLE = [HEADINGS.split(','), ['A', null, 'x', 1, 20]];
const UNREADABLE = {
  'Windows text read as UTF-8': [toWindows(FRENCH), /Row 1: .*--encoding windows-1252/],
  'an open quotation mark': [`${HEADINGS}\nA,,"x,1,20\nB,,y,1,20`, /Row 2: a quotation mark/],
  'an unquoted decimal comma': [`${HEADINGS},stock\nA,,x,3,49,20,\nB,,y,1,20,`, /Row 2: .* 7 values under 6/],
  'no headings': ['A,,x,1,20', /Add a row of headings from these: sku, barcode, name/],
  'no rows': [HEADINGS, /headings and no rows/],
  nothing: ['', /empty/],
  'no tax column': ['sku,name,price\nA,x,1\nB,y,2', /Row 1: a column "tax rate" is needed/],
  'two price columns': [`${HEADINGS},Prix\nA,,x,1,20,2`, /"price" and "Prix" could each be/],
  'another format': ['', /\.numbers files are not read/, { extension: 'numbers' }],
  'text named xlsx': [CLEAN, /can't be read as a workbook/, xlsx],
  'two tables': [toWorkbook({ Old: TABLE, New: TABLE }), /"Old", "New" each have headings.*--sheet/, xlsx],
  'a formula never worked out': [
    toWorkbook({ A: [TABLE[0], ['A', null, 'x', { t: 'n', f: '1+1' }, 20]] }),
    /Row 2: .*without a result/,
    xlsx,
  ],
  'a tax cell with no format': [
    toWorkbook({ A: [TABLE[0], ['A', null, 'x', 1, 0.2]] }),
    /Row 2: .*ambiguous/,
    xlsx,
  ],
  'a sku turned into a date': [
    toWorkbook({ A: [TABLE[0], [new Date(0), null, 'x', 1, 20]] }),
    /Row 2: .*into a date/,
    xlsx,
  ],
  'too many rows': [`sku,name\n${'A,x\n'.repeat(LIMITS.importRows + 1)}`, /more than 250000 rows/],
  'a workbook too large inside': [
    zipSync({ 'sheet.xml': new Uint8Array(LIMITS.importUnpackedBytes + 1) }, { level: 1 }),
    /unpacks to 97 MiB/,
    xlsx,
  ],
};

for (const [name, [content, cause, flags]] of Object.entries(UNREADABLE)) {
  test(`a file with ${name} is refused with its cause`, async () => {
    assert.match((await (await openShop()).refusal('catalog', content, flags))[0], cause);
  });
}

test('--sheet chooses a table, and --check saves nothing', async () => {
  const shop = await openShop();
  const workbook = toWorkbook({ Old: TABLE, New: [TABLE[0], ['B', null, 'y', 1, 20]] });
  assert.match(await shop.load('catalog', workbook, { ...xlsx, sheet: 'old', check: true }), /is good/);
  await shop.load('catalog', workbook, { ...xlsx, sheet: 'new' });
  assert.deepEqual(Object.keys(await shop.products()), ['B']);
});

test('a file over the size limit, a missing file and an unknown store are refused', async () => {
  const { id } = await openShop();
  const file = write(CLEAN);
  const load = (path, store = id) => importFile(server.services, 'catalog', path, { store });
  await assert.rejects(load(file, 'nowhere'), /no store nowhere. The stores are shop-/);
  await assert.rejects(load(`${file}.gone`), /There is no file/);
  truncateSync(file, LIMITS.importBytes + 1);
  await assert.rejects(load(file), /has 65 MiB, and the limit is 64 MiB/);
});
