import {
  hasDiscrepancy,
  leftToPick,
  missingOf,
  operationReference,
  splitByLot,
} from '../../../../../rules/index.js';
import { withProducts } from '../../../data/warehouse/names.js';
import { listOtherStores } from '../../../data/warehouse/operations.js';
import { readPhoto } from '../../../data/warehouse/photos.js';
import { barcode } from './barcode.js';
import { markup, page } from './page.js';

const STYLE = `@page{size:A4;margin:15mm}body{font-size:10pt}h1{font-size:16pt;margin:0 0 2mm}p{margin:1mm 0}
header,.parties{display:flex;justify-content:space-between;gap:8mm;margin-bottom:6mm}.parties div{flex:1}
.bars{height:14mm}table{width:100%;border-collapse:collapse}tr,figure,.signature{break-inside:avoid}
th,td{border-bottom:1px solid #888;padding:1.5mm;text-align:left;vertical-align:top;overflow-wrap:anywhere}
th,.figure{white-space:nowrap}.figure{text-align:right}figure{margin:6mm 0}img{display:block;max-width:100%;max-height:90mm}
.signature{margin-top:10mm;height:30mm;width:90mm;border:1px solid #000;padding:2mm}`;

/** `columns` are `[heading, cellOf(line), className?]`. One that is empty on every line is left out. */
const table = (allColumns, lines) => {
  const columns = allColumns.filter(([, cellOf]) => lines.some(cellOf));
  const row = (line) => columns.map(([, cellOf, style]) => markup`<td class="${style}">${cellOf(line)}</td>`);
  return markup`<table><thead><tr>${columns.map(([heading, , style]) => markup`<th class="${style}">${heading}</th>`)}</tr></thead>
    <tbody>${lines.map((line) => markup`<tr>${row(line)}</tr>`)}</tbody></table>`;
};

const party = (label, { name, address }) =>
  name && markup`<div><p>${label}</p><p><b>${name}</b></p><p>${address}</p></div>`;

const sheet = async ({ t, format }, { title, reference, at, from, to }, body) =>
  page(
    { language: format.language, title: `${title} ${reference}`, style: STYLE },
    markup`<header><div><h1>${title} ${reference}</h1><p>${format.dateTime(at)}</p></div>
      <div class="bars">${await barcode(reference)}</div></header>
      <div class="parties">${party(t('paper.from'), from)}${party(t('paper.to'), to)}</div>
      ${body}<div class="signature">${t('paper.signature')}</div>`,
  );

const itemColumns = (t) => [
  [t('paper.sku'), ({ sku }) => sku],
  [t('paper.item'), ({ name }) => name ?? t('warehouse.unknownItem')],
];

const figure = ({ format }, heading, qtyOf) => [
  heading,
  (line) => qtyOf(line) && format.qty(qtyOf(line), line.unit),
  'figure',
];

const deliveryNote = (context, head, lines) => {
  const { t, format, store } = context;
  const columns = [
    ...itemColumns(t),
    [t('lots.lot'), ({ lot }) => lot],
    [t('lots.expiry'), ({ expiry }) => expiry && format.date(expiry)],
    figure(context, t('paper.shipped'), ({ qty }) => qty),
    figure(context, t('paper.left'), ({ left }) => left !== '0' && left),
  ];
  return sheet(context, { title: t('paper.note'), from: store, ...head }, table(columns, lines));
};

/** The note that travels with goods sent to another store. Scanning it there opens their delivery. */
export const transferNote = async (context, operation) => {
  const { data, store } = context;
  const to = (await listOtherStores(data)).find(({ id }) => id === operation.toStoreId) ?? {};
  const head = { reference: operationReference(operation), at: operation.madeAt, to };
  return deliveryNote(context, head, await withProducts(data.db, store.id, operation.lines));
};

// An order that the first release confirmed knows only its totals.
const shippedOf = ({ revision, lines }, { lastRound, pickedQty }) => {
  if (!lines.some((line) => line.lastRound)) return { qty: pickedQty };
  return lastRound?.revision === revision ? lastRound : { qty: '0' };
};

/** What left in an order's latest round, and what is still to follow. */
export const pickNote = (context, order) => {
  const lines = order.lines.flatMap((line) => {
    const { qty, lots } = shippedOf(order, line);
    const left = leftToPick(line);
    const [first = left !== '0' && { ...line, qty: '0' }, ...others] = splitByLot({ ...line, qty }, lots);
    return first ? [{ ...first, left }, ...others] : [];
  });
  const to = { name: order.customerName ?? order.destinationCode };
  return deliveryNote(context, { reference: order.reference, at: order.confirmedAt, to }, lines);
};

const photoOf = async ({ t, data }, { photoId, name }) => {
  // Another device's photo needs the network, and the report is of use without it.
  const jpegBase64 = await readPhoto(data, photoId).catch(() => null);
  const picture = jpegBase64
    ? markup`<img alt="" src="data:image/jpeg;base64,${jpegBase64}">`
    : markup`<p>${t('paper.photoMissing')}</p>`;
  return markup`<figure><figcaption><b>${name}</b></figcaption>${picture}</figure>`;
};

/** The lines of a validated delivery that differ from its note, with their photos. */
export const discrepancyReport = async (context, delivery) => {
  const { t, store } = context;
  const lines = delivery.lines.filter((line) => hasDiscrepancy(line) || line.photoId);
  const columns = [
    ...itemColumns(t),
    figure(context, t('paper.ordered'), ({ orderedQty }) => orderedQty),
    figure(context, t('warehouse.receiving.accepted'), ({ acceptedQty }) => acceptedQty),
    figure(context, t('warehouse.receiving.rejected'), ({ rejectedQty }) => rejectedQty),
    figure(context, t('paper.missing'), missingOf),
    [t('warehouse.receiving.reason'), ({ reason }) => reason && t(`warehouse.receiving.reasons.${reason}`)],
  ];
  const photos = await Promise.all(
    lines.filter(({ photoId }) => photoId).map((line) => photoOf(context, line)),
  );
  const { noteRef: reference, validatedAt: at, supplierName: name } = delivery;
  return sheet(context, { title: t('paper.report'), reference, at, from: { name }, to: store }, [
    table(columns, lines),
    photos,
  ]);
};
