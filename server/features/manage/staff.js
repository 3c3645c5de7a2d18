import { Type } from '@sinclair/typebox';
import { ACCESS, canonical, Refusal } from '../../../rules/index.js';
import { Code, Id } from '../../../rules/schemas/common.js';
import { Account, addAccount, changeAccount } from '../../company/staff/accounts.js';
import { getUser, listUsers } from '../../company/staff/users.js';
import { getStores } from '../../core/db/stores.js';
import { authorOf, ownerOf, refuseIfChanged, refuseIfOwned, withVersion } from '../../core/http/editing.js';

// No PIN: an approval names its manager, so each sets their own.
const Fields = Type.Omit(Account, ['pin']);

const fieldsIn = (body) =>
  Object.fromEntries(Object.entries(body).filter(([key]) => Object.hasOwn(Fields.properties, key)));

const isShared = (manager, user) => user.storeIds.some((id) => manager.storeIds.includes(id));

const othersOf = (manager, { storeIds }) => storeIds.filter((id) => !manager.storeIds.includes(id)).sort();

/** Stores that the manager lacks can be neither granted nor taken away. */
const checkStores = (manager, stored, { storeIds }) => {
  if (!storeIds) return;
  if (canonical(othersOf(manager, { storeIds })) !== canonical(othersOf(manager, stored)))
    throw new Refusal('forbidden', 'You can grant only your own stores', { field: 'storeIds' });
  if (storeIds.length === 0)
    throw new Refusal('no_store', 'An account needs a store. Disable it instead', {
      status: 400,
      field: 'storeIds',
    });
};

const checkChange = (manager, stored, changes) => {
  checkStores(manager, stored, changes);
  // Roles and password hold in every store of an account, so changing them would reach into the others.
  if (othersOf(manager, stored).length > 0 && Object.keys(changes).some((key) => key !== 'storeIds'))
    throw new Refusal('forbidden', 'This account also works at stores that you do not manage');
  if (stored.id !== manager.id) return;
  const losses = {
    active: changes.active === false,
    roles: changes.roles && !changes.roles.includes('manager'),
    storeIds: changes.storeIds && stored.storeIds.some((id) => !changes.storeIds.includes(id)),
  };
  const field = Object.keys(losses).find((key) => losses[key]);
  if (field) throw new Refusal('own_access', 'Only another manager can take away your access', { field });
};

export const staffRoutes = (api, services) => {
  const { db } = services;
  const config = { access: { roles: ACCESS.management } };

  api.get(
    '/staff',
    { schema: { summary: "The accounts of the manager's stores" }, config },
    async ({ user }) => ({
      users: (await listUsers(db)).filter((each) => isShared(user, each)).map(withVersion),
      stores: (await getStores(db, user.storeIds)).map(({ id, name }) => ({ id, name })),
      ownedBy: ownerOf(services, 'users'),
    }),
  );

  api.post('/staff', { schema: { summary: 'Add an account', body: Fields }, config }, async (request) => {
    refuseIfOwned(services, 'users');
    checkStores(request.user, { storeIds: [] }, request.body);
    return withVersion(await addAccount(services, fieldsIn(request.body), authorOf(request)));
  });

  const schema = {
    summary: 'Change what is given of an account',
    params: Type.Object({ userId: Id }),
    body: Type.Object({ ...Fields.properties, version: Code }),
  };
  api.patch('/staff/:userId', { schema, config }, async (request) => {
    refuseIfOwned(services, 'users');
    const { user: manager, params, body } = request;
    const found = await getUser(db, params.userId);
    if (!found || !isShared(manager, found)) throw new Refusal('user_not_found', 'There is no such account');
    const { username, ...changes } = fieldsIn(body);
    const check = (stored) => {
      refuseIfChanged(stored, body.version);
      checkChange(manager, stored, changes);
    };
    return withVersion(
      await changeAccount(services, { ...changes, username: found.username }, authorOf(request), check),
    );
  });
};
