import { Type } from '@sinclair/typebox';
import { hasRole, ROLES } from '../../../rules/index.js';
import { Id } from '../../../rules/schemas/common.js';
import { readSnapshot } from '../db/dialect.js';
import { inStore } from '../http/access.js';
import { COMPANY, counterOf } from './counters.js';
import { CURSOR_PATTERN, parseCursor } from './epochs.js';
import { readFeed } from './readFeed.js';
import { checkCursor } from './restores.js';

// Leaves a slow link time to answer inside the app's 15 s.
const MAX_WAIT_SECONDS = 12;

const Cursor = Type.Optional(
  Type.String({ pattern: CURSOR_PATTERN, description: 'a cursor that the server issued' }),
);

export const AcknowledgedHeader = Type.Object({ 'x-acknowledged': Cursor });

const rows = Type.Array(Type.Object({}, { additionalProperties: true }));

const placeIn = async (services, feedId, cursor, newKeys) => {
  await checkCursor(services, cursor, feedId);
  const { seq: after, behind } = cursor ? parseCursor(cursor) : { seq: 0, behind: new Map() };
  for (const key of newKeys?.split(',') ?? []) behind.set(key, 0);
  return { feedId, after, behind };
};

/**
 * The keys of either feed that a device may not read. Whoever has a session on it may take it over with no
 * network, so it gets what any of them may see.
 */
const withheldKeys = async (services, { user, deviceId, storeId }) => {
  const closed = Object.entries(services.registry.feedRoles).filter(([, roles]) => !hasRole(user, roles));
  if (closed.length === 0) return [];
  const staff = (await services.usersOnDevice(deviceId, user)).filter(({ storeIds }) =>
    storeIds.includes(storeId),
  );
  return closed.filter(([, roles]) => !staff.some((each) => hasRole(each, roles))).map(([key]) => key);
};

const hasNews = async (db, places, withheld) => {
  for (const { feedId, after, behind } of places) {
    if ([...behind.keys()].some((key) => !withheld.includes(key))) return true;
    if ((await counterOf(db, feedId)).seq !== after) return true;
  }
  return false;
};

const routes = (api, services) => {
  api.get(
    '/stores/:id/catalog',
    {
      schema: {
        summary: "Read a store's changes since a cursor, and the company's",
        params: Type.Object({ id: Id }),
        querystring: Type.Object({
          since: Cursor,
          company: Type.Optional(Type.Boolean({ description: "also read the company's feed" })),
          companySince: Cursor,
          newKeys: Type.Optional(
            Type.String({
              pattern: '^[a-zA-Z]{1,32}(,[a-zA-Z]{1,32}){0,63}$',
              description: 'keys of the feed to read from their start, with commas between',
            }),
          ),
          wait: Type.Optional(Type.Number({ minimum: 0 })),
          limit: Type.Optional(
            Type.Integer({ minimum: 1, description: 'the most rows of each kind in a page' }),
          ),
        }),
        headers: AcknowledgedHeader,
        response: {
          200: Type.Object({
            products: rows,
            locations: rows,
            stockLevels: rows,
            stores: rows,
            applied: Type.Array(Id),
            cursor: Type.String(),
            hasMore: Type.Boolean(),
            remaining: Type.Integer(),
            company: Type.Optional(Type.Object({}, { additionalProperties: true })),
          }),
        },
      },
      config: inStore(ROLES),
    },
    async ({ params: { id: storeId }, query, headers, user, deviceId }) => {
      const { since, company, companySince, newKeys, wait, limit } = query;
      await checkCursor(services, headers['x-acknowledged']);
      const places = [await placeIn(services, storeId, since, newKeys)];
      if (company) places.push(await placeIn(services, COMPANY, companySince, newKeys));
      const withheld = await withheldKeys(services, { user, deviceId, storeId });
      if (wait && !(await hasNews(services.db, places, withheld))) {
        await services.feedWatch.waitPast(places, Math.min(wait, MAX_WAIT_SECONDS) * 1000);
      }
      // Both feeds show one moment, so that a balance and the sale that changed it agree.
      return readSnapshot(services.db, async (trx) => {
        const read = (place) => place && readFeed(services, trx, place, { deviceId, withheld, limit });
        return { ...(await read(places[0])), company: await read(places[1]) };
      });
    },
  );
};

export default { routes };
