import { Type } from '@sinclair/typebox';
import { ACCESS, Refusal } from '../../../rules/index.js';
import { Code, Id, Name, oneOf } from '../../../rules/schemas/common.js';
import { changeLocation, listLocations } from '../../company/products/locations.js';
import { changeAccount } from '../../company/staff/accounts.js';
import { addStore, changeStore, SETTABLE } from '../../company/stores/settings.js';
import {
  linkTerminal,
  listTerminals,
  parseAddress,
  setCardMode,
  spellAddress,
  unlinkTerminal,
} from '../../company/stores/terminals.js';
import { getStore, getStores, listStores } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { inStore } from '../../core/http/access.js';
import {
  authorOf,
  ownerOf,
  refuseIfChanged,
  refuseIfOwned,
  Version,
  withVersion,
} from '../../core/http/editing.js';

const SLUG_LENGTH = 24;
// What a connector's `readStores` gives. The other settings are kept here.
const READ_FROM_ERP = ['name', 'currency', 'timeZone', 'address', 'salesLocation'];

/** `addStore`, under an id that is made from the store's name. */
export const openStore = async (services, settings, by) => {
  const words = settings.name
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z\d]+/g);
  const slug = words?.join('-').slice(0, SLUG_LENGTH) ?? 'store';
  const taken = new Set((await listStores(services.db)).map(({ id }) => id));
  let id = slug;
  for (let number = 2; taken.has(id); number += 1) id = `${slug}-${number}`;
  return addStore(services, { ...settings, id, salesLocation: undefined }, by);
};

/** A store as its form has it, with its two locations named by their codes. */
const settingsOf = async (db, store) => {
  const codes = new Map((await listLocations(db, store.id)).map(({ id, code }) => [id, code]));
  return {
    ...Object.fromEntries(['id', 'cardMode', ...SETTABLE].map((key) => [key, store[key] ?? null])),
    salesLocation: codes.get(store.salesLocationId) ?? null,
    receivingLocation: codes.get(store.receivingLocationId) ?? null,
  };
};

const saveSettings = async (write, { version, cardMode, ...changes }, by) => {
  refuseIfChanged(await settingsOf(write.trx, write.store), version);
  if (READ_FROM_ERP.some((key) => key in changes)) refuseIfOwned(write.services, 'stores');
  if (Object.keys(changes).length > 0) await changeStore(write, changes, by);
  if (cardMode && cardMode !== write.store.cardMode) await setCardMode(write, cardMode, by);
  return withVersion(await settingsOf(write.trx, write.store));
};

const terminalsOf = async (db, storeId) =>
  (await listTerminals(db, storeId)).map((row) => ({ id: row.id, address: spellAddress(row) }));

// Typing a new record's name over one that exists is a slip, and no edit.
const refuseIfTaken = (stored, version, field) => {
  if (stored && !version) throw new Refusal('taken', `This ${field} is in use`, { field });
  refuseIfChanged(stored, version);
};

export const storeRoutes = (api, services) => {
  const { db } = services;
  const forManagers = { access: { roles: ACCESS.management } };
  const route = (summary, body, params) => ({
    schema: { summary, params: Type.Object({ id: Id, ...params }), ...(body && { body: Type.Object(body) }) },
    config: inStore(ACCESS.management),
  });
  const writing = (change) => (request) =>
    writeStore(services, request.params.id, (write) => change(write, request, authorOf(request)));

  api.get(
    '/stores',
    { schema: { summary: "The settings of the manager's stores" }, config: forManagers },
    async ({ user }) => {
      const stores = await getStores(db, user.storeIds);
      return {
        stores: await Promise.all(stores.map(async (store) => withVersion(await settingsOf(db, store)))),
        ownedBy: ownerOf(services, 'stores'),
        ownedFields: READ_FROM_ERP,
      };
    },
  );

  api.post(
    '/stores',
    {
      schema: { summary: 'Add a store, which its manager is granted', body: Type.Object({ name: Name }) },
      config: forManagers,
    },
    async (request) => {
      for (const part of ['stores', 'users']) refuseIfOwned(services, part);
      const { user, username, body } = request;
      const { id } = await openStore(services, body, authorOf(request));
      await changeAccount(services, { username, storeIds: [...user.storeIds, id] }, authorOf(request));
      return withVersion(await settingsOf(db, await getStore(db, id)));
    },
  );

  api.patch(
    '/stores/:id',
    route('Change the settings that are given', {
      version: Code,
      cardMode: Type.Optional(oneOf(['none', 'standalone'])),
      salesLocation: Type.Optional(Code),
      receivingLocation: Type.Optional(Code),
    }),
    writing((write, { body }, by) => saveSettings(write, body, by)),
  );

  api.get('/stores/:id/locations', route("A store's locations"), async ({ params }) => ({
    locations: (await listLocations(db, params.id)).map(withVersion),
    ownedBy: ownerOf(services, 'locations'),
  }));

  api.put(
    '/stores/:id/locations',
    route('Add or change the location that has this code', { code: Code, version: Version }),
    writing(async (write, { body: { version, code, zone, barcode } }, by) => {
      refuseIfOwned(services, 'locations');
      const find = async () =>
        (await listLocations(write.trx, write.store.id)).find((each) => each.code === code);
      refuseIfTaken(await find(), version, 'code');
      await changeLocation(write, { code, zone: zone ?? undefined, barcode: barcode ?? undefined }, by);
      return withVersion(await find());
    }),
  );

  api.get('/stores/:id/terminals', route("A store's linked card terminals"), async ({ params }) => ({
    terminals: (await terminalsOf(db, params.id)).map(withVersion),
  }));

  api.put(
    '/stores/:id/terminals',
    route('Link a terminal, or change its address', { id: Id, address: Name, version: Version }),
    writing(async (write, { body: { id, address, version } }, by) => {
      const find = async () => (await terminalsOf(write.trx, write.store.id)).find((each) => each.id === id);
      refuseIfTaken(await find(), version, 'id');
      await linkTerminal(write, { id, ...parseAddress(address) }, by);
      return withVersion(await find());
    }),
  );

  api.delete(
    '/stores/:id/terminals/:terminalId',
    route('Unlink a terminal', null, { terminalId: Id }),
    writing(async (write, { params }, by) => {
      await unlinkTerminal(write, params.terminalId, by);
      return { status: 'ok' };
    }),
  );
};
