import { Type } from '@sinclair/typebox';
import { checkShape, LIMITS, Refusal } from '../../../rules/index.js';
import { Name, text } from '../../../rules/schemas/common.js';
import { insertRows } from '../../core/db/bulk.js';

const rowsOf = (db, storeId) =>
  db
    .selectFrom('locations')
    .select(['id', 'record'])
    .where('store_id', '=', storeId)
    .orderBy('seq')
    .execute();

export const listLocations = async (db, storeId) =>
  (await rowsOf(db, storeId)).map(({ record }) => JSON.parse(record)).filter(({ removed }) => !removed);

/** The zone and the label that a new location gets from its code. */
export const labelLocation = (code) => ({ code, zone: code.split('-')[0], barcode: `LOC-${code}` });

const Location = Type.Object({
  code: text(LIMITS.idLength, 1),
  zone: Name,
  barcode: text(LIMITS.codeLength, 1),
});

/** Refuses a location that a scan could not tell from one of the `others`, or that no record could name. */
export const checkLocation = (location, others) => {
  checkShape(Location, location, '');
  const labelsOf = ({ code, barcode }) => [code, barcode].map((label) => label.toLowerCase());
  const twin = others.find((other) => labelsOf(other).some((label) => labelsOf(location).includes(label)));
  if (twin) throw new Refusal('invalid', `A scan could not tell this from the location ${twin.code}`);
};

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
