import assert from 'node:assert/strict';
import { nanoid } from 'nanoid';
import {
  CHAIN_START,
  sealRecord,
  tillFigures,
  fromMilli,
  fromMinor,
  priceCancellation,
  priceReturn,
  priceSale,
} from '../../rules/index.js';

export const serverView = (server, storeId) => {
  const rows = (table) => server.db.selectFrom(table).selectAll().where('store_id', '=', storeId).execute();
  return {
    /** Every level but zero, as `{ 'COFFEE at FLOOR': '12' }`. */
    async stock() {
      const name = async (table, field) =>
        new Map((await rows(table)).map(({ id, record }) => [id, JSON.parse(record)[field]]));
      const [skus, codes] = [await name('products', 'sku'), await name('locations', 'code')];
      return Object.fromEntries(
        (await rows('stock_levels'))
          .filter((row) => row.quantity_milli !== 0)
          .map((row) => [
            `${skus.get(row.product_id)} at ${codes.get(row.location_id)}`,
            fromMilli(row.quantity_milli),
          ]),
      );
    },

    /** The total of each ledger entry, in the order stored, and what each tender took in all. */
    async takings() {
      const entries = (await rows('ledger')).sort((a, b) => a.seq - b.seq);
      const tenders = await rows('ledger_tenders');
      const through = (tender) =>
        fromMinor(
          tenders.reduce((total, row) => total + (row.method === tender ? row.amount_minor : 0), 0),
          'EUR',
        );
      const totals = entries.map((row) => fromMinor(row.total_minor, 'EUR'));
      return { totals, cash: through('cash'), card: through('card'), voucher: through('voucher') };
    },
  };
};

/** A signed-in client of one store that sends what a device would, naming products by SKU. */
export const openShop = async (server, username, password, storeName = 'Shop') => {
  const client = await server.signIn(username, { password });
  const store = client.stores.find(({ name }) => name === storeName);
  const who = client.user.id;
  const now = () => new Date(server.clock.now()).toISOString();
  const feed = async () => (await client.get(`/stores/${store.id}/catalog`)).data;
  const product = async (sku) => (await feed()).products.find((each) => each.sku === sku);
  const sent = [];

  const send = async (entityType, entityId, payload) => {
    const item = { id: nanoid(), entityType, entityId, storeId: store.id, payload };
    const [result] = await client.send(item);
    assert.equal(result.error, undefined);
    sent.push(item);
    return payload;
  };
  const header = () => ({ id: nanoid(), storeId: store.id });
  const entry = () => ({ ...header(), cashierId: who, createdAt: now(), currency: store.currency });
  const eachSku = (quantities, toLine) =>
    Promise.all(Object.entries(quantities).map(async ([sku, qty]) => toLine(await product(sku), qty)));
  const open = async (key, finished) =>
    (await feed())[key].filter((row) => !row.removed && row.status !== finished);

  return {
    ...serverView(server, store.id),
    client,
    store,
    sent,
    feed,
    product,
    deliveries: () => open('deliveries', 'validated'),
    orders: () => open('pickOrders', 'completed'),
    erp: async () => (await client.get(`/stores/${store.id}/erp`)).data,

    /** Paid in cash, unless `paid` gives the amount of each tender. */
    async sell(quantities, { paid, ...fields } = {}) {
      const lines = await eachSku(quantities, ({ id, name, price, taxRate }, qty) => ({
        productId: id,
        name,
        qty,
        unitPrice: price,
        lineDiscount: '0',
        taxRate,
      }));
      const sale = { ...entry(), taxMode: store.taxMode, cartDiscount: '0', change: '0', lines, ...fields };
      const { total, taxes, lines: priced } = priceSale(sale);
      return send('sale', sale.id, {
        ...sale,
        total,
        taxes,
        lines: sale.lines.map((line, index) => ({ ...line, lineTotal: priced[index].lineTotal })),
        payments: Object.entries(paid ?? { cash: total }).map(([method, amount]) => ({
          id: nanoid(),
          method,
          amount,
          status: 'approved',
        })),
      });
    },

    cancel: (sale, fields) =>
      send('cancellation', sale.id, {
        ...entry(),
        ...fields,
        ...priceCancellation({ store, sale, linked: [] }),
        cancelReason: 'Changed their mind',
        cancelledBy: who,
      }),

    takeBack: (sale, lines, fields) =>
      send('return', sale.id, {
        ...entry(),
        ...fields,
        ...priceReturn({ store, sale, linked: [], lines }),
        reason: 'Unwanted',
      }),

    /** Sends the Z report of what was sent in a till session. */
    close({ tillSessionId: id, createdAt }, fields) {
      const entries = sent
        .filter(({ payload }) => payload.tillSessionId === id)
        .map(({ entityType, payload }) => ({ kind: entityType, record: payload }));
      const figures = tillFigures({ currency: store.currency, entries, moves: [] });
      const till = { deviceId: `${id}-till`, tillCode: 'T1', number: 1, openedAt: createdAt, createdAt };
      const counted = { grandTotal: figures.total, countedCash: figures.expectedCash, difference: '0.00' };
      const closing = { ...entry(), id, ...till, ...figures, ...counted, ...fields };
      return send('till_closing', id, sealRecord('till_closing', closing, CHAIN_START));
    },

    send,

    receive: async (delivery, accepted, lineFields) =>
      send('delivery', delivery.id, {
        ...header(),
        deliveryId: delivery.id,
        validatedBy: who,
        validatedAt: now(),
        lines: await eachSku(accepted, ({ id }, qty) => ({
          productId: id,
          orderedQty: delivery.lines.find(({ productId }) => productId === id)?.orderedQty ?? '0',
          scannedQty: qty,
          acceptedQty: qty,
          rejectedQty: '0',
          ...lineFields,
        })),
      }),

    pick: async (order, picked, lineFields) =>
      send('pick', order.id, {
        ...header(),
        orderId: order.id,
        revision: order.revision,
        pickedBy: who,
        confirmedAt: now(),
        lines: await eachSku(picked, ({ id }, pickedQty) => ({
          productId: id,
          locationId: order.lines.find(({ productId }) => productId === id).locationId,
          pickedQty,
          ...lineFields,
        })),
      }),

    async count(counted, countedAt = now()) {
      const locationId = store.salesLocationId;
      const count = { ...header(), kind: 'cycle', scanMode: false, scope: [locationId], countedBy: who };
      const lines = await eachSku(counted, ({ id }, countedQty) => ({
        productId: id,
        locationId,
        countedQty,
        countedAt,
      }));
      return send('count', count.id, { ...count, submittedAt: now(), lines });
    },
  };
};
