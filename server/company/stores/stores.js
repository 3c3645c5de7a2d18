import { canonical, Refusal } from '../../../rules/index.js';
import { insertNew } from '../../core/db/bulk.js';
import { labelLocation, saveLocations } from '../products/locations.js';
import { newEpoch } from '../../core/feed/epochs.js';
import { writeStore } from '../../core/db/writeStore.js';

export const STORE_DEFAULTS = Object.freeze({
  currency: 'EUR',
  taxMode: 'inclusive',
  timeZone: 'Europe/Paris',
  dayStart: '00:00',
  discountLimit: '20',
  cashRounding: null,
  depositTaxRate: null,
  cardMode: 'none',
  terminalIds: [],
  mail: false,
  demo: false,
  scaleRules: [],
  address: null,
  taxId: null,
  siret: null,
  vatExemption: null,
  receiptFooter: null,
});

// In French, like a new account's language and a new store's time zone.
export const SALES_FLOOR = 'MAGASIN';

/** Sends the store and its staff to its devices again. */
export const announceStore = (write) =>
  write.trx
    .updateTable('stores')
    .set({ changed_seq: write.nextSeq() })
    .where('id', '=', write.store.id)
    .execute();

const defined = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

/** Changes the settings named in `changes` and keeps the others. Devices receive them all. */
export const saveStore = async (write, changes) => {
  const store = { ...write.store, ...defined(changes), id: write.store.id };
  if (canonical(store) === canonical(write.store)) return store;
  await write.trx
    .updateTable('stores')
    .set({ record: JSON.stringify(store) })
    .where('id', '=', store.id)
    .execute();
  await announceStore(write);
  write.store = store;
  return store;
};

/** Creates a store. Unless `salesLocationId` names one, it gets a sales floor, where deliveries land too. */
export const createStore = async (services, settings, floorCode) => {
  const { id } = settings;
  const salesLocationId = settings.salesLocationId ?? `${id}-floor`;
  const store = {
    ...STORE_DEFAULTS,
    name: id,
    salesLocationId,
    receivingLocationId: salesLocationId,
    ...defined(settings),
  };
  const created = await insertNew(services.db, 'stores', {
    id,
    record: JSON.stringify(store),
    epoch: newEpoch(),
    seq: 1,
    changed_seq: 1,
  });
  if (!created) throw new Refusal('store_exists', `There is already a store ${id}`, { field: 'id' });
  if (!settings.salesLocationId) {
    const floor = { id: salesLocationId, ...labelLocation(floorCode || SALES_FLOOR) };
    await writeStore(services, id, (write) => saveLocations(write, [floor]));
  }
  return store;
};
