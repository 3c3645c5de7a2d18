import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { inflateSync } from 'node:zlib';
import { SaxesParser } from 'saxes';
import { openApi } from '../../../testing/api.js';
import { askInvoice, BUYER, cancellationOf, invoiceUrl, sendSale } from '../../../testing/invoices.js';
import { toItem } from '../../../testing/sales.js';
import { saveStore } from '../../company/stores/stores.js';
import { writeStore } from '../../core/db/writeStore.js';

const TYPED = 'A&B; <b>"x"</b> &amp; &#0; ]]>\r\none\u0007two\ud800\uffff 漢';
const SHOWN = 'A&B; <b>"x"</b> &amp; &#0; ]]> one two 漢';

/** The texts of each element name. Throws on XML that is not well formed. */
const textsIn = (xml) => {
  const parser = new SaxesParser();
  const texts = {};
  let name;
  parser.on('opentag', (tag) => (name = tag.name.replace(/^.*:/, '')));
  parser.on('text', (text) => text.trim() && (texts[name] ??= []).push(text));
  parser.write(xml).close();
  return texts;
};

const embeddedXml = (pdf) => {
  const [, deflated] = /\/Type \/EmbeddedFile.*?stream\n(.*?)\nendstream/s.exec(pdf.toString('latin1'));
  return inflateSync(Buffer.from(deflated, 'latin1')).toString();
};

test('both files hold the figures of the receipt, keep odd names as text, and never change', async (t) => {
  const { server, cashier } = await openApi(t);
  const setName = (name) => writeStore(server.services, 'store-1', (write) => saveStore(write, { name }));
  await setName(TYPED);
  const sale = await sendSale(cashier, {
    cartDiscount: '1.00',
    lines: [
      { productId: 'mai-101', qty: '3', lineDiscount: '0.60' },
      { productId: 'cheese', name: TYPED, unit: 'kg', qty: '0.435', unitPrice: '24.90', taxRate: '5.5' },
      { productId: 'stamp', taxRate: '0' },
    ],
  });
  const [{ number }] = await askInvoice(cashier, sale, { buyer: { ...BUYER, name: TYPED } });
  await setName('Renamed');
  const download = async (format) =>
    Buffer.from((await cashier.get(`/stores/store-1/invoices/${number}/${format}`)).data.base64, 'base64');
  const [ubl, pdf, again] = await Promise.all(['ubl', 'factur-x', 'factur-x'].map(download));
  assert.ok(pdf.equals(again));
  const column = (field) => sale.taxes.map((row) => row[field]);

  const inUbl = textsIn(ubl.toString());
  assert.deepEqual([...inUbl.RegistrationName, inUbl.Name[1]], [SHOWN, SHOWN, SHOWN]);
  assert.deepEqual([inUbl.TaxableAmount, inUbl.TaxAmount], [column('net'), ['1.38', ...column('tax')]]);
  assert.deepEqual(inUbl.LineExtensionAmount, ['15.77', '4.50', '10.27', '1.00']);
  assert.deepEqual(
    [
      inUbl.AllowanceTotalAmount,
      inUbl.TaxExclusiveAmount,
      inUbl.TaxInclusiveAmount,
      inUbl.PayableAmount,
    ].flat(),
    ['0.92', '14.85', sale.total, '0.00'],
  );

  const inCii = textsIn(embeddedXml(pdf));
  assert.deepEqual(inCii.Name, ['Surligneur jaune', SHOWN, 'stamp', SHOWN, SHOWN]);
  assert.deepEqual(
    [inCii.BasisAmount, inCii.CalculatedAmount, inCii.GrandTotalAmount],
    [column('net'), column('tax'), [sale.total]],
  );
  assert.deepEqual(inCii.SubjectCode.slice(-3), ['AAB', 'PMD', 'PMT']);
  const [metadata] = /<x:xmpmeta.*<\/x:xmpmeta>/s.exec(pdf.toString());
  assert.deepEqual(textsIn(metadata).ConformanceLevel, ['EN 16931']);

  const loaded = Object.keys(createRequire(import.meta.url).cache);
  assert.deepEqual(
    loaded.filter((file) => /e-invoice-eu|pdfkit/.test(file)),
    [],
    'the server itself stays small',
  );
});

test('goods with no VAT are exempt, with the reason, unless the store says that they are zero-rated', async (t) => {
  const { server, cashier } = await openApi(t);
  const setExemption = (vatExemption) =>
    writeStore(server.services, 'store-1', (write) => saveStore(write, { vatExemption }));
  const download = async ({ number }, format) =>
    Buffer.from((await cashier.get(`/stores/store-1/invoices/${number}/${format}`)).data.base64, 'base64');
  const inUbl = async (document) => {
    const { ID, TaxExemptionReason } = textsIn((await download(document, 'ubl')).toString());
    return [ID.filter((id) => /^[A-Z]$/.test(id)).join(''), TaxExemptionReason];
  };
  const sell = () => sendSale(cashier, { lines: [{ productId: 'stamp', taxRate: '0' }] });

  const sale = await sell();
  const [invoice] = await askInvoice(cashier, sale);
  assert.deepEqual(await inUbl(invoice), ['EE', ['Exonération de TVA']]);

  await setExemption('Article 261 C du CGI');
  const [named] = await askInvoice(cashier, await sell());
  const inCii = textsIn(embeddedXml(await download(named, 'factur-x')));
  assert.deepEqual([inCii.CategoryCode, inCii.ExemptionReason], [['E', 'E'], ['Article 261 C du CGI']]);

  await setExemption('zero-rated');
  assert.deepEqual(await inUbl((await askInvoice(cashier, await sell()))[0]), ['ZZ', undefined]);
  await cashier.send(toItem('cancellation', cancellationOf(sale)));
  const [, creditNote] = (await cashier.get(invoiceUrl(sale))).data.documents;
  assert.deepEqual(await inUbl(creditNote), ['EE', ['Exonération de TVA']]);
});
