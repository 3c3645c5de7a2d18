import { saveDeliveries } from '../warehouse/documents.js';
import { readSsccs } from './barcodes.js';
import { fold, quote, readName } from './cells.js';
import { dateReader } from './dates.js';
import { gather, referenceKey, saving, storedDocuments } from './documents.js';
import { indexBy, stableId } from './lookups.js';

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
