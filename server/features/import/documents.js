// What deliveries and pick orders share: one row for each line, gathered under a reference.
import { LIMITS, sum } from '../../../rules/index.js';
import { listProducts } from '../../company/products/products.js';
import { writeStore } from '../../core/db/writeStore.js';
import { findDocument } from '../warehouse/documents.js';
import { readCodes } from './barcodes.js';
import { BadCell, quote, readCode, withoutZeros } from './cells.js';
import { codeKey, indexProducts } from './lookups.js';
import { numberReaders } from './numbers.js';
import { agree } from './table.js';

export const referenceKey = (reference) => codeKey(withoutZeros(reference));

export const storedDocuments = async (db, name, store) =>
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
export const gather = async ({ db }, store, table, options, { readers, keyOf = () => '', readLine }) => {
  table.need('reference');
  table.need('sku', 'barcode');
  table.need('quantity');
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
    } else if (sum(lines.map(({ qty }) => qty)).gte(10 ** LIMITS.wholeDigits)) {
      table.complain(
        row,
        `the quantities of ${quote(label)} add up to more than ${LIMITS.wholeDigits} digits. Check them.`,
      );
    }
  }
  return [...entries.values()];
};

const UNDO = new Error('A preview saves nothing');

export const saving = (name, saveAll, untouched) => {
  const saveOne = async (write, document) => {
    const stored = await findDocument(write, name, document.id);
    const removed = document.lines.length === 0;
    const isSaved = (await saveAll(write, [{ ...document, removed }])) > 0;
    if (isSaved && removed) return { isSaved, outcome: 'withdrawn' };
    if (isSaved) return { isSaved, outcome: stored ? 'changed' : 'added' };
    const isWorkedOn = stored && stored.document.status !== untouched;
    return { isSaved, outcome: isWorkedOn ? 'already worked on, and left as they are' : 'unchanged' };
  };

  return {
    weigh: ({ lines }) => 5 + lines.length / 10,

    // Only `saveAll` knows what may still change in a document, so each is saved and undone.
    async preview(services, store, documents, count) {
      const records = [];
      for (const document of documents) {
        await writeStore(services, store.id, async (write) => {
          const { outcome } = await saveOne(write, document);
          count(outcome);
          records.push({ outcome, key: document.noteRef ?? document.reference, changes: [] });
          throw UNDO;
        }).catch((error) => error === UNDO || Promise.reject(error));
      }
      return records;
    },

    async save(write, documents, count) {
      let hasChanged = false;
      for (const document of documents) {
        const { isSaved, outcome } = await saveOne(write, document);
        hasChanged ||= isSaved;
        count(outcome);
      }
      return hasChanged;
    },
  };
};
