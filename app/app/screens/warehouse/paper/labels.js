import { isMeasured, shelfPrices, UNITS } from '../../../../../rules/index.js';
import { barcode } from './barcode.js';
import { markup, page } from './page.js';

const PER_SHEET = 24;

// The common A4 sheet of 3 by 8 labels, which has no margins. The padding keeps clear of what printers can't reach.
const STYLE = `@page{size:A4;margin:0}
.sheet{display:grid;grid-template-columns:repeat(3,70mm);grid-auto-rows:37mm}.sheet+.sheet{break-before:page}
.label{display:flex;flex-direction:column;justify-content:space-between;padding:3mm 4mm;overflow:hidden;font-size:7pt}
.name{font-size:9pt;line-height:3.6mm;max-height:7.2mm;overflow:hidden;font-weight:bold}
.prices{display:flex;justify-content:space-between;align-items:center;gap:2mm;line-height:3mm;font-size:8pt}
.price{font-size:20pt;line-height:1;font-weight:bold;white-space:nowrap}.price small{font-size:9pt}
.place{font-size:24pt;line-height:1;font-weight:bold;white-space:nowrap;overflow:hidden}
.bars{flex:1;min-height:7mm;max-height:17mm;margin-top:1mm}.bars svg{display:block}`;

const shelfLabel = async ({ t, format, store }, product) => {
  const { name, sku, barcodes, unit, netContent, deposit } = product;
  const { price, beforeTax, perUnit } = shelfPrices(store, product);
  const notes = [
    perUnit &&
      `${format.qty(netContent.qty)} ${UNITS[netContent.unit]?.symbol ?? netContent.unit} · ${t(
        'paper.perUnit',
        {
          price: format.money(perUnit.price),
          unit: UNITS[perUnit.unit].symbol,
        },
      )}`,
    beforeTax && t('paper.beforeTax', { price: format.price(beforeTax) }),
    deposit && t('paper.deposit', { price: format.money(deposit) }),
  ];
  const code = barcodes[0] ?? sku;
  return markup`<div class="name">${name}</div>
    <div class="prices"><div>${notes.filter(Boolean).map((note) => markup`<div>${note}</div>`)}</div>
      <div class="price">${format.price(price)}${isMeasured(unit) && markup`<small> / ${UNITS[unit].symbol}</small>`}</div></div>
    <div class="bars">${await barcode(code)}</div><div>${code}</div>`;
};

const locationLabel = async ({ code, barcode: label }) =>
  markup`<div class="place">${code}</div><div class="bars">${await barcode(label || code)}</div><div>${label}</div>`;

/** Sheets with a label for each of `items`, which are `{ product }` or `{ location }`. */
export const labelSheets = async (context, items) => {
  const labels = await Promise.all(
    items.map(({ product, location }) => (product ? shelfLabel(context, product) : locationLabel(location))),
  );
  const sheets = Array.from({ length: Math.ceil(labels.length / PER_SHEET) }, (_sheet, index) =>
    labels
      .slice(index * PER_SHEET, (index + 1) * PER_SHEET)
      .map((label) => markup`<div class="label">${label}</div>`),
  );
  return page(
    { language: context.format.language, title: context.t('paper.labels'), style: STYLE },
    sheets.map((sheet) => markup`<div class="sheet">${sheet}</div>`),
  );
};
