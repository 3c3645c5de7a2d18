import {
  codeVariants,
  deliveryLineStatus,
  fromMilli,
  readBarcode,
  Refusal,
} from '../../../../rules/index.js';
import { compareUrgency, DELIVERY, listDocuments, readDocument } from './documents.js';
import { compareCodes, withProducts } from './names.js';

export const DELIVERY_TOPICS = [DELIVERY, 'outbox', 'catalog'];

const LIST_ORDER = ['in_progress', 'expected', 'validated'];

const byUrgency = (a, b) =>
  compareUrgency(a, b, LIST_ORDER) ||
  compareCodes(b.validatedAt, a.validatedAt) ||
  compareCodes(a.expectedOn, b.expectedOn) ||
  compareCodes(a.noteRef, b.noteRef);

export const listDeliveries = async (data) => (await listDocuments(data, DELIVERY)).sort(byUrgency);

// A note's QR code may be a link, or several fields, with the reference as one of its parts.
const PART_SEPARATORS = /[\s/?&=#;|,"]+/;

/** The deliveries that a scanned or typed note reference, QR code or SSCC names. Refuses when there is none. */
export const findDeliveries = async (data, text) => {
  const deliveries = await listDeliveries(data);
  const spellings = codeVariants(text).map((spelling) => spelling.trim());
  const named = (references) => {
    const wanted = new Set(references.map((reference) => reference.toLowerCase()));
    return deliveries.filter(({ noteRef }) => wanted.has(noteRef.toLowerCase()));
  };
  const readings = spellings.map(readBarcode);
  const found = [
    named(spellings),
    deliveries.filter(({ sscc }) => readings.some((reading) => sscc.includes(reading.sscc))),
    named(text.split(PART_SEPARATORS)),
  ].find((matches) => matches.length > 0);
  if (!found) throw new Refusal(readings[0].misread ? 'code_misread' : 'delivery_not_found');
  const unfinished = found.filter(({ status }) => status !== 'validated');
  return unfinished.length > 0 ? unfinished : found;
};

const uncheckedLine = ({ productId, orderedQty, sentName, sentLots }) => ({
  productId,
  orderedQty,
  sentName,
  sentLots,
  scannedQty: orderedQty,
  acceptedQty: '0',
  rejectedQty: '0',
  reason: null,
  photoId: null,
  lots: [],
  checked: false,
});

/** The blank line of a product that is not on the note, to type its figures into. */
export const unlistedLine = ({ id, name, unit }) => ({
  ...uncheckedLine({ productId: id, orderedQty: '0' }),
  name,
  unit,
});

const draftLines = async (db, storeId, delivery) => {
  const rows = await db.all(
    'SELECT * FROM delivery_lines WHERE store_id = ? AND delivery_id = ? ORDER BY rowid',
    [storeId, delivery.id],
  );
  const lines = new Map(delivery.lines.map((line) => [line.productId, uncheckedLine(line)]));
  for (const row of rows) {
    lines.set(row.product_id, {
      ...(lines.get(row.product_id) ?? { productId: row.product_id, orderedQty: '0' }),
      scannedQty: fromMilli(row.scanned_milli),
      acceptedQty: fromMilli(row.accepted_milli),
      rejectedQty: fromMilli(row.rejected_milli),
      reason: row.reason,
      photoId: row.photo_id,
      lots: JSON.parse(row.lots),
      checked: true,
    });
  }
  return [...lines.values()];
};

/** A delivery's lines with their figures. A line is `checked` once somebody has scanned or typed it. */
export const readDeliveryLines = async (db, storeId, delivery) =>
  delivery.status === 'validated'
    ? delivery.lines.map((line) => ({ lots: [], ...line, checked: true }))
    : draftLines(db, storeId, delivery);

export const getDelivery = (data, id) =>
  data.db.transaction(async (tx) => {
    const storeId = data.storeId();
    const delivery = await readDocument(tx, storeId, DELIVERY, id);
    if (!delivery) return null;
    const lines = await withProducts(tx, storeId, await readDeliveryLines(tx, storeId, delivery));
    return { ...delivery, lines: lines.map((line) => ({ ...line, lineStatus: deliveryLineStatus(line) })) };
  });
