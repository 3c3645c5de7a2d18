import { Refusal } from '../../../rules/index.js';

export const bearerToken = ({ headers }) => /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

export const requireStore = (user, storeId) => {
  if (!user.storeIds.includes(storeId)) throw new Refusal('forbidden', 'You do not work at this store');
  return storeId;
};

/** The stores that a list covers: the one asked for, or else all of the user's. Never empty. */
export const storesOf = ({ user }, storeId) => (storeId ? [requireStore(user, storeId)] : user.storeIds);

/** The `config` of a route under `/stores/:id`, for those who hold one of `roles` there. */
export const inStore = (roles) => ({ access: { roles, store: ({ params }) => params.id } });
