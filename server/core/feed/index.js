import { Type } from '@sinclair/typebox';
import { ROLES } from '../../../rules/index.js';
import { Id } from '../../../rules/schemas/common.js';
import { inStore } from '../http/access.js';
import { CURSOR_PATTERN, parseCursor } from './epochs.js';
import { counterOf, readFeed } from './readFeed.js';
import { checkCursor } from './restores.js';
import { withheldKeys } from './withheld.js';

// Leaves a slow link time to answer inside the app's 15 s.
const MAX_WAIT_SECONDS = 12;

const Cursor = Type.Optional(
  Type.String({ pattern: CURSOR_PATTERN, description: 'a cursor that the server issued' }),
);

export const AcknowledgedHeader = Type.Object({ 'x-acknowledged': Cursor });

const rows = Type.Array(Type.Object({}, { additionalProperties: true }));

const routes = (api, services) => {
  api.get(
    '/stores/:id/catalog',
    {
      schema: {
        summary: "Read a store's changes since a cursor",
        params: Type.Object({ id: Id }),
        querystring: Type.Object({
          since: Cursor,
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
          }),
        },
      },
      config: inStore(ROLES),
    },
    async ({ params: { id: storeId }, query, headers, user, deviceId }, reply) => {
      const { since, newKeys, wait, limit } = query;
      await checkCursor(services, headers['x-acknowledged']);
      await checkCursor(services, since, storeId);
      const { seq: after, behind } = since ? parseCursor(since) : { seq: 0, behind: new Map() };
      for (const key of newKeys?.split(',') ?? []) behind.set(key, 0);
      const withheld = await withheldKeys(services, { user, deviceId, storeId });
      const isLevel = [...behind.keys()].every((key) => withheld.includes(key));
      if (wait && isLevel && (await counterOf(services.db, storeId)).seq === after) {
        await services.feedWatch.waitPast(storeId, after, Math.min(wait, MAX_WAIT_SECONDS) * 1000);
      }
      const page = await readFeed(services, { storeId, deviceId, after, behind, withheld, limit });
      return reply.type('application/json; charset=utf-8').send(page);
    },
  );
};

export default { routes };
