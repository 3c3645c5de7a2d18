import { listLocations } from '../../company/products/locations.js';
import { savePickOrders } from '../warehouse/documents.js';
import { BadCell, choice, quote, readCode, readName } from './cells.js';
import { gather, referenceKey, saving, storedDocuments } from './documents.js';
import { indexBy, indexLocations, stableId } from './lookups.js';

const readType = choice([
  ['customer', 'customer, client'],
  ['internal', 'internal, transfer, interne, transfert, réassort'],
]);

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
