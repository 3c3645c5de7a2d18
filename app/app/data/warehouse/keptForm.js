// The form of the delivery line whose photo is being taken, in case the app is ended meanwhile.
import { readMeta, writeMeta } from '../db/meta.js';

const KEY = 'keptDeliveryForm';

export const keepForm = ({ db, storeId }, deliveryId, form) =>
  writeMeta(db, KEY, { storeId: storeId(), deliveryId, form });

export const forgetForm = ({ db }) => writeMeta(db, KEY, null);

export const readKeptForm = async ({ db, storeId }, deliveryId) => {
  const kept = await readMeta(db, KEY);
  return kept?.storeId === storeId() && kept.deliveryId === deliveryId ? kept.form : null;
};
