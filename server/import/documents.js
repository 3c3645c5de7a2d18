import { Decimal, LIMITS, sum } from '../../rules/index.js';
import { listLocations, listProducts } from '../core.js';
import { findDocument, saveDeliveries, savePickOrders } from '../warehouse/documents.js';
import { readCodes, readSsccs } from './barcodes.js';
import { BadCell, choice, fold, quote, readCode, readName, withoutZeros } from './cells.js';
import { dateReader } from './dates.js';
import { codeKey, indexBy, indexLocations, indexProducts, stableId } from './lookups.js';
import { numberReaders } from './numbers.js';
import { agree } from './table.js';

const readType = choice([
  ['customer', 'customer, client'],
  ['internal', 'internal, transfer, interne, transfert, réassort'],
]);

const referenceKey = (reference) => codeKey(withoutZeros(reference));

const storedDocuments = async (db, name, store) =>
  (await db.selectFrom(name).select('document').where('store_id', '=', store.id).execute()).map(
    ({ document }) => JSON.parse(document),
  );

const onlyOne = (products) => {
  if (products.length === 1) return products[0];
  if (products.length === 0)
    throw new BadCell('is not in the catalog. Correct it, or import the product first.');
  throw new BadCell(`may be ${products.map(({ sku }) => quote(sku)).join(' or ')}. Write the full sku.`);
};

const productReader = (table, known) => {
  const bySku = (cell) => {
    const sku = readCode(cell);
    return known.withSku(sku) ?? onlyOne(known.withLongerSku(sku));
  };
  const byBarcode = (cell) => {
    const [code = ''] = readCodes(cell);
    const [inCase] = known.withCaseBarcode(code);
    if (inCase) {
      throw new BadCell(
        `is a case, so the quantity may be cases or pieces. Write the sku ${quote(inCase.sku)} and the pieces.`,
      );
    }
    return onlyOne(known.withBarcode(code));
  };
  return (row) => {
    if (table.isFilled(row, 'sku')) return table.read(row, 'sku', bySku);
    if (table.isFilled(row, 'barcode')) return table.readAll(row, 'barcode', byBarcode)[0];
    return table.complain(row, 'names no product. Fill in its sku or its barcode.');
  };
};

/**
 * Gathers rows into documents. `readers` are for the columns about a whole document, `keyOf(row)` tells apart
 * those with one reference, and `readLine(row)` gives what else a line holds.
 */
const gather = async ({ db }, store, table, options, { readers, keyOf = () => '', readLine }) => {
  table.require('reference');
  table.require('sku', 'barcode');
  table.require('quantity');
  const readProduct = productReader(table, indexProducts(await listProducts(db, store.id)));
  const numbers = numberReaders(table.cellsOf('quantity'), store, options.decimal);
  const entries = new Map();
  for (const row of table.rows) {
    for (const field of ['reference', 'quantity'].filter((each) => !table.isFilled(row, each))) {
      table.complain(row, `${table.headingOf(field)} is empty. Fill it in on every row.`);
    }
    const reference = table.read(row, 'reference', readCode);
    const key = reference && `${referenceKey(reference)}\n${keyOf(row)}`;
    const entry = entries.get(key) ?? { key, label: reference, row, values: {}, givenOn: {}, lines: [] };
    if (key) entries.set(key, entry);
    for (const [field, reader] of Object.entries(readers))
      agree(table, row, entry, field, table.read(row, field, reader));
    const product = readProduct(row);
    const qty = table.read(row, 'quantity', (cell) => numbers.quantity(cell, product));
    const line = { productId: product?.id, qty, ...readLine(row) };
    if (qty && qty !== '0') entry.lines.push(line);
  }
  for (const { row, label, lines } of entries.values()) {
    if (lines.length > LIMITS.linesPerDocument) {
      table.complain(row, `${quote(label)} has more than ${LIMITS.linesPerDocument} lines. Split it.`);
    } else if (sum(lines.map(({ qty }) => qty)).gte(new Decimal(10).pow(LIMITS.wholeDigits))) {
      table.complain(
        row,
        `the quantities of ${quote(label)} add up to more than ${LIMITS.wholeDigits} digits. Check them.`,
      );
    }
  }
  return [...entries.values()];
};

const saving = (name, saveAll, untouched) => ({
  weigh: ({ lines }) => 5 + lines.length / 10,

  async save(write, documents, count) {
    let hasChanged = false;
    for (const document of documents) {
      const stored = await findDocument(write, name, document.id);
      const removed = document.lines.length === 0;
      const isSaved = (await saveAll(write, [{ ...document, removed }])) > 0;
      hasChanged ||= isSaved;
      if (isSaved && removed) count('withdrawn');
      else if (isSaved) count(stored ? 'changed' : 'added');
      else if (stored && stored.document.status !== untouched)
        count('already worked on, and left as they are');
      else count('unchanged');
    }
    return hasChanged;
  },
});

export const deliveries = {
  noun: 'Deliveries',
  action: 'deliveries.imported',
  ...saving('deliveries', saveDeliveries, 'expected'),

  async plan(services, store, table, options) {
    // Suppliers number their own notes, so two may use one number. A row that names none continues the row above.
    const suppliers = new Map();
    const keyOf = (row) => {
      const reference = referenceKey(table.peek(row, 'reference'));
      if (table.isFilled(row, 'supplierName'))
        suppliers.set(reference, fold(table.peek(row, 'supplierName')));
      return suppliers.get(reference) ?? '';
    };
    const entries = await gather(services, store, table, options, {
      readers: {
        supplierName: readName,
        expectedOn: dateReader(table.cellsOf('expectedOn'), store, options.dates),
      },
      keyOf,
      readLine: (row) => ({ sscc: table.readAll(row, 'sscc', readSsccs) }),
    });
    const withNote = indexBy(await storedDocuments(services.db, 'deliveries', store), ({ noteRef }) => [
      referenceKey(noteRef),
    ]);
    const claimed = new Map();

    return entries.map(({ key, label, row, values: { supplierName, expectedOn }, lines }) => {
      const sameNote = withNote(referenceKey(label));
      const matches = sameNote.filter(
        (each) => !supplierName || fold(each.supplierName) === fold(supplierName),
      );
      const mayBeNamedNow = matches.length === 0 && !claimed.has(referenceKey(label));
      const [stored, rival] = mayBeNamedNow ? sameNote.filter((each) => !each.supplierName) : matches;
      const id = stored?.id ?? stableId(key);
      if (rival || (claimed.has(referenceKey(label)) && !claimed.get(referenceKey(label)))) {
        table.complain(row, `${quote(label)} may be one of two deliveries. Name its supplier on every row.`);
      }
      claimed.set(referenceKey(label), supplierName);
      return {
        id,
        noteRef: stored?.noteRef ?? label,
        supplierName: supplierName ?? stored?.supplierName ?? '',
        expectedOn: table.has('expectedOn') ? expectedOn : stored?.expectedOn,
        sscc: table.has('sscc') ? [...new Set(lines.flatMap(({ sscc }) => sscc))] : stored?.sscc,
        lines: lines.map(({ productId, qty }) => ({ productId, orderedQty: qty })),
      };
    });
  },
};

export const pickOrders = {
  noun: 'Pick orders',
  action: 'pickOrders.imported',
  ...saving('pick_orders', savePickOrders, 'open'),

  async plan(services, store, table, options) {
    const findLocation = indexLocations(await listLocations(services.db, store.id));
    const readLocation = (cell) => {
      const location = findLocation(readCode(cell));
      if (location) return location.id;
      throw new BadCell(
        'is no location of this store. Correct it, or add it with "warehouse-pos store location".',
      );
    };
    const entries = await gather(services, store, table, options, {
      readers: { type: readType, customerName: readName, destination: readLocation },
      readLine: (row) => ({ locationId: table.read(row, 'location', readLocation) }),
    });
    const withReference = indexBy(
      await storedDocuments(services.db, 'pick_orders', store),
      ({ reference }) => [referenceKey(reference)],
    );

    return entries.map(({ key, label, row, values, lines }) => {
      const [stored] = withReference(referenceKey(label));
      const type = values.type ?? (values.destination ? 'internal' : (stored?.type ?? 'customer'));
      if (type === 'customer' && values.destination) {
        table.complain(
          row,
          `${quote(label)} is a customer's order with a destination. Make it internal, or empty that cell.`,
        );
      }
      const storedLines = indexBy(table.has('location') ? [] : (stored?.lines ?? []), ({ productId }) => [
        productId,
      ]);
      const nextLocation = (productId) => {
        const left = storedLines(productId);
        return (left.length > 1 ? left.shift() : left[0])?.locationId;
      };
      return {
        id: stored?.id ?? stableId(key),
        reference: stored?.reference ?? label,
        type,
        customerName: table.has('customerName') ? values.customerName : stored?.customerName,
        destinationLocationId: table.has('destination') ? values.destination : stored?.destinationLocationId,
        lines: lines.map(({ productId, locationId = nextLocation(productId), qty }) => ({
          productId,
          locationId,
          requestedQty: qty,
        })),
      };
    });
  },
};
