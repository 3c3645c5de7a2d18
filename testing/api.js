import { fromMilli } from '../rules/index.js';
import { startServer } from './server.js';

/** A demo server with no socket and no timers, stopped when the test ends, and its signed-in cashier and manager. */
export const openApi = async (t, options) => {
  const server = await startServer({ listen: false, jobs: false, ...options });
  t.after(() => server.stop());
  return { server, cashier: await server.signIn('cashier'), manager: await server.signIn('manager') };
};

/** Each result as `ok` or its error's code. */
export const outcomes = (results) => results.map(({ status, error }) => error?.code ?? status);

export const flagsOf = async ({ db }, entityId) =>
  (await db.selectFrom('flags').select('code').where('entity_id', '=', entityId).execute())
    .map(({ code }) => code)
    .sort();

export const levelOf = async ({ db }, productId, locationId = 'store-1-magasin') => {
  const level = await db
    .selectFrom('stock_levels')
    .select('quantity_milli')
    .where('product_id', '=', productId)
    .where('location_id', '=', locationId)
    .executeTakeFirst();
  return Number(fromMilli(level?.quantity_milli ?? 0));
};

export const countRows = async ({ db }, table) =>
  (await db.selectFrom(table).select(db.fn.countAll().as('count')).executeTakeFirst()).count;
