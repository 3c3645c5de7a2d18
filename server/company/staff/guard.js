import { hasRole, Refusal } from '../../../rules/index.js';
import { bearerToken, requireStore } from '../../core/http/access.js';
import { findSession, refusalOfToken } from './tokens.js';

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
