// Reads the public data in ../shared/data, beside the repository, and skips where that folder is absent.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { Decimal, hasCheckDigit, readBarcode, withCheckDigit } from '../../../../rules/index.js';
import { openScanCatalog } from '../../../../testing/scanCatalog.js';
import { resolveScan } from './resolveScan.js';

const FOLDER = new URL('../../../../../shared/data/', import.meta.url);
const skip = !existsSync(FOLDER) && 'needs the public data in ../shared/data';

const read = (name) => readFileSync(new URL(name, FOLDER), 'utf8');
const barcodesIn = (name) =>
  Papa.parse(read(name), { header: true, skipEmptyLines: true }).data.map((row) => row.barcode);
const productsFor = (codes) =>
  [...new Set(codes)].map((code) => ({ id: code, barcodes: [code], unit: 'kg' }));

test('all 19,560 real barcodes find their product, also as a GTIN-14', { skip }, async () => {
  const codes = barcodesIn('catalog-off.csv');
  const data = await openScanCatalog({ products: productsFor(codes) });
  assert.equal(codes.length, 19_560);
  for (const code of codes) {
    assert.equal((await resolveScan(data, code)).product?.id, code);
    const { product, choices = [{ product }] } = await resolveScan(data, readBarcode(code).gtin);
    assert.ok(
      choices.some((choice) => choice.product?.id === code),
      code,
    );
  }
});

test('each valid GS1 vector gives its keys, and none with a bad key gives one', { skip }, () => {
  const { vectors } = JSON.parse(read('gs1-vectors.json'));
  const badKey = /^(Primary |The AI data is empty|No known AI|Failed to parse|AI \(0[012]\))/;
  for (const { input, valid, ais, engineError } of vectors) {
    const { gtin, sscc } = readBarcode(input);
    if (valid) {
      const fields = Object.fromEntries(ais);
      const plain = input.startsWith(']E0') ? `0${input.slice(3)}` : undefined;
      assert.deepEqual([gtin, sscc], [fields['01'] ?? fields['02'] ?? plain, fields['00']], input);
    } else if (badKey.test(engineError)) assert.deepEqual([gtin, sscc], [undefined, undefined], input);
    else assert.ok(gtin, `an odd detail hides the GTIN of ${input}`);
  }
});

test(
  '500 real scale labels find their product by the store’s rules, and none without',
  { skip },
  async () => {
    const labels = barcodesIn('instore-codes-off.csv').filter(hasCheckDigit);
    const baseOf = (label) => withCheckDigit(`${label.slice(0, 7)}00000`);
    const products = productsFor(labels.map(baseOf));
    const scaleRules = ['02', '2'].map((prefix) => ({ prefix, value: 'francCentimes' }));
    const [ruled, bare] = [
      await openScanCatalog({ products, scaleRules }),
      await openScanCatalog({ products }),
    ];
    assert.equal(labels.length, 500);
    for (const label of labels.filter((each) => each !== baseOf(each))) {
      const { product, price } = await resolveScan(ruled, label);
      assert.equal(product.id, baseOf(label));
      assert.ok(new Decimal(price).times('655.957').minus(label.slice(7, 12)).abs().lte('3.28'), label);
      assert.equal((await resolveScan(bare, label)).kind, 'notFound');
    }
  },
);
