import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { canonical, Refusal } from '../../rules/index.js';
import { getSetting, saveSetting } from '../core/db/settings.js';
import { listStores } from '../core/db/stores.js';
import { nativeSha256 } from '../core/digest.js';
import { writeStore } from '../core/db/writeStore.js';
import { importLocations, importStores, importUsers } from './importCompany.js';
import { importCustomers, importPriceLists } from './importCustomers.js';
import { importOrders } from './importOrders.js';
import { importProducts } from './importProducts.js';
import { importStock } from './importStock.js';
import { withLease } from './lease.js';
import { postQueue } from './post.js';

// Stock and orders are read after posting, for the stores where no posting is half done.
const stagesOf = ({ reads, pull }) =>
  [
    reads.includes('users') && importUsers,
    reads.includes('locations') && importLocations,
    reads.includes('products') && importProducts,
    reads.includes('priceLists') && importPriceLists,
    reads.includes('customers') && importCustomers,
    pull,
    postQueue,
    reads.includes('stock') && importStock,
    reads.includes('orders') && importOrders,
  ].filter(Boolean);

const openLink = (services, assertHeld) => ({
  services,
  connector: services.erp.connector,
  assertHeld,

  /** The stores whose posting broke off in this exchange, each with its error. */
  halted: new Map(),

  /** One short transaction on a store, which commits only while the lease is ours. */
  change: async (storeId, apply) => {
    await writeStore(services, storeId, async (write) => {
      await assertHeld(write.trx);
      await apply(write);
    });
    await letRequestsIn();
  },

  /** Calls `save` unless `value` is what was last saved under `key`. */
  whenChanged: async (key, value, save) => {
    const digest = nativeSha256(canonical(value));
    if (digest === (await getSetting(services.db, `erp.${key}`))) return;
    await save();
    await saveSetting(services.db, `erp.${key}`, digest);
  },
});

/**
 * Gives what went wrong, or null. A read that fails, over access rights or an odd record, stops no other stage.
 * Nor does one store's posting that is left half done.
 */
const runStages = async (link) => {
  let problem = null;
  const note = (error) => {
    if (!(error instanceof Refusal)) link.services.log.error({ err: error }, 'The ERP connector failed');
    problem = error.message;
  };
  const run = async () => {
    const { connector, services } = link;
    const stores = await (connector.reads.includes('stores') ? importStores(link) : listStores(services.db));
    for (const stage of stagesOf(connector)) {
      await stage(link, stores).catch((error) => {
        if (stage === postQueue || error.code === 'erp_unavailable') throw error;
        note(error);
      });
    }
  };
  await run().catch(note);
  for (const error of link.halted.values()) note(error);
  return problem;
};

/** One round with the ERP, in both directions. Only one process runs it at a time, and no request waits for it. */
export const exchange = async (services) => {
  if (!services.erp.connector) return;
  const { db, log, clock, signal } = services;
  await withLease(services, async (assertHeld) => {
    const problem = await runStages(openLink(services, assertHeld));
    if (signal.aborted) return;
    const before = await db.selectFrom('erp_link').select('problem').executeTakeFirst();
    if (problem && problem !== before.problem) log.warn({ problem }, 'The exchange with the ERP stopped');
    const synced = !problem && { synced_at: new Date(clock.now()).toISOString() };
    await db
      .updateTable('erp_link')
      .set({ problem, ...synced })
      .execute();
  });
};
