import { listUsers, saveUser } from '../company/staff/users.js';
import { listLocations, saveLocations } from '../company/products/locations.js';
import { createStore, saveStore } from '../company/stores/stores.js';
import { getSetting, saveSetting } from '../core/db/settings.js';
import { getStore } from '../core/db/stores.js';
import { auditImport } from './auditImport.js';

/** Saves the ERP's stores and gives them back with the settings that are kept here, such as the tax mode. */
export const importStores = async ({ services, connector, change, whenChanged }) => {
  const announced = await connector.readStores();
  await whenChanged('stores', announced, async () => {
    for (const store of announced) {
      if (await getStore(services.db, store.id)) await change(store.id, (write) => saveStore(write, store));
      else await createStore(services, store);
    }
  });
  return Promise.all(announced.map(({ id }) => getStore(services.db, id)));
};

export const hasAccess = ({ roles, storeIds }) => roles.length > 0 && storeIds.length > 0;

/** A new `passwordStamp` ends the user's sessions, which would otherwise be renewed without the new password. */
export const importUser = async (services, { passwordStamp, ...user }) => {
  const { db } = services;
  const key = `erp.passwordStamp.${user.id}`;
  const known = await getSetting(db, key);
  if (passwordStamp && passwordStamp !== known) {
    if (known)
      await db.deleteFrom('tokens').where('user_id', '=', user.id).where('revoked', '=', 0).execute();
    await saveSetting(db, key, passwordStamp);
  }
  return saveUser(
    services,
    { ...user, active: true },
    { action: 'user.saved', details: { roles: user.roles } },
  );
};

export const importUsers = async ({ services, connector }) => {
  const users = (await connector.readUsers()).filter(hasAccess);
  const ids = new Set(users.map(({ id }) => id));
  for (const { id, active } of await listUsers(services.db)) {
    if (active && !ids.has(id)) await saveUser(services, { id, active: false }, { action: 'user.disabled' });
  }
  for (const user of users) await importUser(services, user);
};

export const importLocations = async ({ connector, change, whenChanged }, stores) => {
  const all = await connector.readLocations();
  for (const store of stores) {
    const locations = all.filter(({ storeId }) => storeId === store.id);
    await whenChanged(`locations.${store.id}`, locations, () =>
      change(store.id, async (write) => {
        const ids = new Set(locations.map(({ id }) => id));
        const gone = (await listLocations(write.trx, store.id)).filter(({ id }) => !ids.has(id));
        const count = await saveLocations(write, [
          ...locations,
          ...gone.map(({ id }) => ({ id, removed: true })),
        ]);
        await auditImport(write, 'location.saved', count);
        if (!ids.has(write.store.receivingLocationId)) {
          await saveStore(write, { receivingLocationId: store.salesLocationId });
        }
      }),
    );
  }
};
