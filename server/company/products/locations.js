import { Type } from '@sinclair/typebox';
import { checkShape, LIMITS, Refusal } from '../../../rules/index.js';
import { Name, text } from '../../../rules/schemas/common.js';
import { beforeAndAfter, recordAudit } from '../../core/audit/record.js';
import { insertRows, selectInStore } from '../../core/db/bulk.js';

const rowsOf = (db, storeId) =>
  selectInStore(db, 'locations', storeId).select(['id', 'record']).orderBy('seq').execute();

export const listLocations = async (db, storeId) =>
  (await rowsOf(db, storeId)).map(({ record }) => JSON.parse(record)).filter(({ removed }) => !removed);

/** The zone and the label that a new location gets from its code. */
export const labelLocation = (code) => ({ code, zone: code.split('-')[0], barcode: `LOC-${code}` });

const Location = Type.Object({
  code: text(LIMITS.idLength, 1),
  zone: Type.Optional(Name),
  barcode: Type.Optional(text(LIMITS.codeLength, 1)),
});

/** Adds or replaces locations of the store, and returns how many changed. `{ id, removed: true }` removes one. */
export const saveLocations = async (write, locations) => {
  const storeId = write.store.id;
  const stored = new Map((await rowsOf(write.trx, storeId)).map(({ id, record }) => [id, record]));
  const records = new Map(
    locations.map(({ id, code, zone = '', barcode = code, removed }) => [
      id,
      JSON.stringify(removed ? { id, removed } : { id, storeId, code, zone, barcode }),
    ]),
  );
  const rows = [...records]
    .filter(([id, record]) => stored.get(id) !== record)
    .map(([id, record]) => ({ store_id: storeId, id, seq: write.nextSeq(), record }));
  await insertRows(write.trx, 'locations', rows, { replaceOn: ['store_id', 'id'] });
  return rows.length;
};

/** Checks, saves and audits the location with this `code`, new or not. A scan must tell it from every other. */
export const changeLocation = async (write, { code, zone, barcode }, by) => {
  checkShape(Location, { code, zone, barcode }, '');
  const locations = await listLocations(write.trx, write.store.id);
  const stored = locations.find((location) => location.code === code);
  const base = stored ?? { id: write.services.newId(), ...labelLocation(code) };
  const location = { ...base, zone: zone ?? base.zone, barcode: barcode ?? base.barcode };
  for (const field of ['code', 'barcode']) {
    const isSame = (label) => label.toLowerCase() === location[field].toLowerCase();
    const twin = locations.find((other) => other !== stored && [other.code, other.barcode].some(isSame));
    if (twin)
      throw new Refusal('invalid', `A scan could not tell this from the location ${twin.code}`, { field });
  }
  await saveLocations(write, [location]);
  const details = { code, ...beforeAndAfter(stored, location) };
  await recordAudit(write, {
    ...by,
    action: 'location.saved',
    entityType: 'location',
    entityId: location.id,
    details,
  });
  return location;
};
