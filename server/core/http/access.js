import { hasRole, Refusal } from '../../../rules/index.js';
import { findSession, refusalOfToken } from '../../company/staff/tokens.js';

export const bearerToken = ({ headers }) => /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

export const requireStore = (user, storeId) => {
  if (!user.storeIds.includes(storeId)) throw new Refusal('forbidden', 'You do not work at this store');
  return storeId;
};

/** The stores that a list covers: the one asked for, or else all of the user's. Never empty. */
export const storesOf = ({ user }, storeId) => (storeId ? [requireStore(user, storeId)] : user.storeIds);

/** The `config` of a route under `/stores/:id`, for those who hold one of `roles` there. */
export const inStore = (roles) => ({ access: { roles, store: ({ params }) => params.id } });

/**
 * Holds every route of `api` to its `config.access`: `'public'`, or `{ roles, store?(request) }`.
 * A route that declares none stops the server from starting.
 */
export const guardRoutes = (api, services) => {
  api.decorateRequest('user', null);
  api.decorateRequest('username', null);
  api.decorateRequest('deviceId', null);

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} declares no access`);
  });

  // Before the body is read, so that a stranger costs one lookup.
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const token = bearerToken(request);
    const session = token && (await findSession(services, token));
    if (!session) throw await refusalOfToken(services, token);
    if (!hasRole(session.user, access.roles) || session.user.storeIds.length === 0) {
      throw new Refusal('forbidden', 'Your account may not do this');
    }
    Object.assign(request, session);
  });

  api.addHook('preHandler', async (request) => {
    const storeId = await request.routeOptions.config.access.store?.(request);
    if (storeId) requireStore(request.user, storeId);
  });
};
