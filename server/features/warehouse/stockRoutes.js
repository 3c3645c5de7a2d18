import { Type } from '@sinclair/typebox';
import { ACCESS, DAY_MS, fromMilli, LIMITS, storeTime } from '../../../rules/index.js';
import { Id, text } from '../../../rules/schemas/common.js';
import { getProducts } from '../../company/products/products.js';
import { getStore, getStores } from '../../core/db/stores.js';
import { selectInStore } from '../../core/db/bulk.js';
import { inStore } from '../../core/http/access.js';
import { pageOf, pageQuery, readPage } from '../../core/http/paging.js';
import { groupBy } from '../../core/lists.js';
import { lotKey } from '../../core/stock/lots.js';
import { matchProducts } from './transfers.js';

// Movements are kept in order of time, with no index by product to slow down every sale. So the look back is bounded.
const MOVEMENT_DAYS = 30;
const LATEST_MOVEMENTS = 10;
// The list of dates reaches this far ahead, and as far back.
const EXPIRING_DAYS = 30;
const MOST_EXPIRING = 500;

const Row = Type.Object({}, { additionalProperties: true });
const params = Type.Object({ id: Id });

const latestMovements = async ({ db, clock }, storeId, productId) => {
  const rows = await selectInStore(db, 'stock_movements', storeId)
    .select(['location_id', 'qty_milli', 'kind', 'at'])
    .where('at', '>', new Date(clock.now() - MOVEMENT_DAYS * DAY_MS).toISOString())
    .where('product_id', '=', productId)
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(LATEST_MOVEMENTS)
    .execute();
  return rows.map(({ location_id: locationId, qty_milli: milli, kind, at }) => ({
    locationId,
    qty: fromMilli(milli),
    kind,
    at,
  }));
};

const heldMilli = (db) =>
  db.selectFrom('stock_levels').select(({ fn }) => fn.sum('quantity_milli').as('milli'));

const heldElsewhere = async (db, storeIds, products) => {
  const held = [];
  for (const store of await getStores(db, storeIds)) {
    const idThere = await matchProducts({ trx: db, store }, products);
    for (const id of [...products.keys()].map(idThere).filter(Boolean)) {
      const { milli } = await heldMilli(db)
        .where('store_id', '=', store.id)
        .where('product_id', '=', id)
        .executeTakeFirst();
      held.push({ storeId: store.id, name: store.name, quantity: fromMilli(Number(milli ?? 0)) });
    }
  }
  return held;
};

const toLotLines = async (db, rows) => {
  const products = new Map();
  for (const [storeId, ofStore] of groupBy(rows, (row) => row.store_id)) {
    products.set(
      storeId,
      await getProducts(
        db,
        storeId,
        ofStore.map((row) => row.product_id),
      ),
    );
  }
  return rows.map(
    ({
      store_id: storeId,
      seq,
      product_id: productId,
      qty_milli: milli,
      lot,
      expiry,
      kind,
      reference,
      party,
      at,
    }) => {
      const { name, unit } = products.get(storeId).get(productId) ?? {};
      return {
        id: `${storeId}/${seq}`,
        storeId,
        productId,
        name,
        unit,
        lot,
        expiry,
        qty: fromMilli(milli),
        kind,
        reference,
        party,
        at,
      };
    },
  );
};

export const stockRoutes = (api, services) => {
  const { db, clock } = services;
  const config = inStore(ACCESS.stock);

  api.get(
    '/stores/:id/stock',
    {
      config,
      schema: {
        summary: 'A product’s latest movements, and what the user’s other stores hold of it',
        params,
        querystring: Type.Object({ productId: Id }),
        response: { 200: Type.Object({ movements: Type.Array(Row), otherStores: Type.Array(Row) }) },
      },
    },
    async ({ params: { id }, query: { productId }, user }) => ({
      movements: await latestMovements(services, id, productId),
      otherStores: await heldElsewhere(
        db,
        user.storeIds.filter((other) => other !== id),
        await getProducts(db, id, [productId]),
      ),
    }),
  );

  api.get(
    '/stores/:id/lots',
    {
      config: inStore(ACCESS.moving),
      schema: {
        summary: 'Where a lot came from and went, in all the user’s stores, the latest first',
        params,
        querystring: Type.Object({ lot: text(LIMITS.codeLength, 1), ...pageQuery }),
        response: { 200: pageOf('lots', Row) },
      },
    },
    async ({ query, user }) => {
      const select = db
        .selectFrom('lot_lines')
        .selectAll()
        .where('lot_key', '=', lotKey(query.lot))
        .where('store_id', 'in', user.storeIds);
      const { rows, ...page } = await readPage(select, ['at', 'seq', 'store_id'], query);
      return { lots: await toLotLines(db, rows), ...page };
    },
  );

  api.get(
    '/stores/:id/expiring',
    {
      config: inStore(ACCESS.moving),
      schema: {
        summary: `What was received with a date within ${EXPIRING_DAYS} days of today, of products in stock, the earliest first`,
        params,
        response: { 200: Type.Object({ lots: Type.Array(Row), hasMore: Type.Boolean() }) },
      },
    },
    async ({ params: { id } }) => {
      const store = await getStore(db, id);
      const dayIn = (days) => storeTime(store, clock.now() + days * DAY_MS).date;
      const held = heldMilli(db)
        .where('store_id', '=', id)
        .whereRef('product_id', '=', 'lot_lines.product_id');
      const rows = await selectInStore(db, 'lot_lines', id)
        .selectAll()
        .where('kind', 'in', ['delivery', 'receive'])
        .where('expiry', '>=', dayIn(-EXPIRING_DAYS))
        .where('expiry', '<=', dayIn(EXPIRING_DAYS))
        .where(held, '>', 0)
        .orderBy('expiry')
        .orderBy('seq')
        .limit(MOST_EXPIRING + 1)
        .execute();
      return {
        lots: await toLotLines(db, rows.slice(0, MOST_EXPIRING)),
        hasMore: rows.length > MOST_EXPIRING,
      };
    },
  );
};
