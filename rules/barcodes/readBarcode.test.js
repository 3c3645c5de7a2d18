import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { GS, gtinSpellings, hasCheckDigit, readBarcode, receiptCode, withCheckDigit } from './index.js';

const SEEDED = { seed: 4006381, numRuns: 3000 };
const digits = (length) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));

const meaning = (text) => {
  const { code, ...fields } = readBarcode(text);
  return fields;
};

const reads = (expected, ...texts) =>
  texts.forEach((text) => assert.deepEqual(meaning(text), expected, text));

test('every spelling of one number gives one GTIN', () => {
  reads({ gtin: '00042563008123' }, '042563008123', '0042563008123', '00042563008123', ']E00042563008123');
  reads({ gtin: '00000096385074' }, '96385074', ']E496385074');
  reads({ gtin: '14006381333938' }, '14006381333938', ']I114006381333938', ' 14006381333938\r\n');
  reads({ gtin: '09780201310054' }, ']E3978020131005451995');
});

test('a book or a magazine is read without its add-on', () => {
  reads({ gtin: '09780201379624' }, '978020137962451299', '978020137962403', '9780201379624 51299');
  reads({ misread: true }, '978020137962551299');
});

test('UPC-E expands to its UPC-A, and back', () => {
  const pairs = {
    '04963406': '049000006346',
    '01234531': '012300000451',
    '01234543': '012340000053',
    '01234565': '012345000065',
  };
  for (const [short, long] of Object.entries(pairs)) {
    reads({ gtin: `00${long}` }, short);
    assert.deepEqual(gtinSpellings(`00${long}`), [`00${long}`, `0${long}`, long, short]);
  }
  reads({ gtin: '00000001234565' }, ']E401234565');
});

test('a wrong check digit is a misread, and other lengths are plain codes', () => {
  reads({ misread: true }, '400638133931', '4006381333932', '96385075', '0114006381333939', ']E01234');
  reads({}, '0000', 'A-01-02', ']C010064908', ']A0BL-2026-0042', '', 'https://example.com/01/06/news');
  assert.equal(readBarcode(']A0BL-2026-0042').code, 'BL-2026-0042');
});

test('an SSCC in each of its five forms', () => {
  const forms = (sscc) => [`]C100${sscc}`, `${GS}00${sscc}`, `00${sscc}`, `(00)${sscc}`, sscc];
  reads({ sscc: '123456789012345675' }, ...forms('123456789012345675'));
  reads({ misread: true }, ...forms('123456789012345676'));
});

test('a key may be typed in the groups that its label prints, and other figures stay a search', () => {
  reads({ sscc: '123456789012345675' }, '(00) 1 2345678 901234567 5', '(00) 123456789012345675');
  reads({ gtin: '04006381333931' }, '4 006381 333931', '(01) 0 4006381 33393 1');
  reads({ misread: true }, '(00) 1 2345678 901234567 6');
  reads({}, '4 006381 333932', '6 33');
});

test('lot and expiry, and no expiry is guessed when the separator is lost', () => {
  const label = { gtin: '05000456112253', lot: 'COV0109', expiry: '2022-09-01' };
  reads(
    label,
    `010500045611225310COV0109${GS}17220901`,
    `]D2010500045611225310COV0109${GS}17220901`,
    '17220901010500045611225310COV0109',
    '(01)05000456112253(17)220901(10)COV0109',
    'https://example.com/shop/01/05000456112253/10/COV0109?17=220901&utm=x#top',
  );
  reads({ gtin: label.gtin, lot: 'COV010917220901' }, '010500045611225310COV010917220901');
});

test('count, weight and price are exact decimals', () => {
  const gtin = '09520123456788';
  reads({ gtin, count: '24' }, `]C102${gtin}3724`);
  reads({ gtin, weight: '0.195', price: '2.99' }, `]e001${gtin}310300019539220299`);
  reads({ gtin, weight: '0.907' }, `(01)${gtin}(3202)000200`);
  reads({ gtin, expiry: '2028-02-29' }, `01${gtin}17280200`);
});

test('an odd lot, date or weight never hides a good GTIN', () => {
  const tails = [
    '17270229',
    '17271331',
    '172',
    `10${'A'.repeat(21)}`,
    '10',
    '31030012A0',
    '3103000000',
    '8912',
    '239',
  ];
  reads({ gtin: '09520123456788' }, ...tails.map((tail) => `]C10109520123456788${tail}`));
  reads({ gtin: '09520123456788' }, 'https://example.com/01/09520123456788/10/%E9');
});

test('a bare EAN-13 is never taken for GS1 fields', () => {
  reads({ gtin: '03700000000372' }, '3700000000372');
  reads({ gtin: '03046920029759' }, '3046920029759');
});

test('a reader on the wrong keyboard layout is understood, and words are left alone', () => {
  reads(
    { gtin: '04006381333931' },
    `'àà-"_&"""ç"&`,
    `'àà§"!&"""ç"&`,
    `'ÀÀ-"_&"""Ç"&`,
    '$))^#*!###(#!',
    `$Eà'àà-"_&"""ç"&`,
  );
  reads({ misread: true }, `'àà-"_&"""ç"é`);
  for (const text of ['café', '2026-001', '1234-565', '(10)12345(11)']) {
    assert.equal(readBarcode(text).code, text);
    assert.equal(readBarcode(text).gtin, undefined);
  }
});

test('a receipt code is all digits, and gives its sale back on any layout', () => {
  const onAzerty = (code) => code.replace(/\d/g, (digit) => `à&é"'(-è_ç`[digit]);
  const property = fc.property(fc.string({ minLength: 1, maxLength: 64 }), (saleId) => {
    assert.match(receiptCode(saleId), /^\d+$/);
    reads({ saleId }, receiptCode(saleId), `]Q1${receiptCode(saleId)}`, onAzerty(receiptCode(saleId)));
  });
  fc.assert(property, { ...SEEDED, numRuns: 300 });
});

test('one wrong digit in an EAN-13 never gives a GTIN', () => {
  const slips = [digits(12), fc.nat(12), fc.integer({ min: 1, max: 9 })];
  const property = fc.property(...slips, (body, place, by) => {
    const code = [...withCheckDigit(body)];
    reads({ gtin: `0${code.join('')}` }, code.join(''));
    code[place] = (Number(code[place]) + by) % 10;
    reads({ misread: true }, code.join(''));
  });
  fc.assert(property, { ...SEEDED, numRuns: 500 });
});

test('no string makes it throw or stall, and every key that it gives is sound', { timeout: 60_000 }, () => {
  const pieces = [
    ']C1',
    ']d2',
    ']e0',
    ']E0',
    GS,
    '(',
    ')',
    '(01)',
    '(3102)',
    '0109520123456788',
    '00',
    '10',
    '17',
    '23',
  ];
  const more = ['3103', '3922', '8', 'https://a/01/', '/', '?', '&', '=', '%', '990000000001', 'é', '\u0000'];
  const piece = fc.oneof(fc.constantFrom(...pieces, ...more), digits('1,18'), fc.string({ maxLength: 4 }));
  const label = fc.array(piece, { maxLength: 12 }).map((parts) => parts.join(''));
  const flood = fc
    .tuple(label, piece, fc.constantFrom(30, 200, 50_000))
    .map(([a, b, times]) => a + b.repeat(times));
  const property = fc.property(fc.oneof(fc.string({ unit: 'binary' }), label, flood), (text) => {
    const { gtin, sscc, misread } = readBarcode(text);
    if (gtin) assert.ok(gtin.length === 14 && hasCheckDigit(gtin) && !misread);
    if (sscc) assert.ok(sscc.length === 18 && hasCheckDigit(sscc) && !misread);
  });
  fc.assert(property, SEEDED);
});
