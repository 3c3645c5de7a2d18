import { Type } from '@sinclair/typebox';
import { ACCESS, LIMITS, PAYLOADS, Refusal, ROLES } from '../../../rules/index.js';
import { oneOf, OutboxItem } from '../../../rules/schemas/common.js';
import { AcknowledgedHeader } from '../feed/index.js';
import { checkCursor } from '../feed/restores.js';
import { tableSource } from '../feed/tableSource.js';
import { ErrorBody } from '../http/errors.js';
import { createGroupCommit } from './groupCommit.js';
import { receive } from './receive.js';

const Result = Type.Object({
  id: Type.String(),
  status: oneOf(['ok', 'error']),
  cursor: Type.Optional(Type.String()),
  error: Type.Optional(ErrorBody),
});

const itemOf = ([entityType, payload]) =>
  Type.Object(
    { ...OutboxItem.properties, entityType: Type.Literal(entityType), payload },
    { title: entityType },
  );

const routes = (api, services) => {
  const commit = createGroupCommit(services);
  api.post(
    '/sync/outbox',
    {
      // The limit counts inflated bytes. Brotli is left out, since a few bytes of it can inflate to gigabytes.
      bodyLimit: LIMITS.bodyBytes,
      decompress: { requestEncodings: ['gzip', 'identity'] },
      // Helmet builds this header for each answer, which is wasted on a busy route that never serves a page.
      helmet: { contentSecurityPolicy: false },
      schema: {
        summary: 'Send operations. Sending one twice is harmless',
        body: Type.Array(Type.Unknown(), { description: 'a list of outbox items' }),
        headers: AcknowledgedHeader,
        response: { 200: Type.Array(Result) },
      },
      config: {
        access: { roles: ROLES },
        // Each item is checked against its schema apart, so that a bad one fails alone.
        itemSchemas: Type.Array(Type.Union(Object.entries(PAYLOADS).map(itemOf)), {
          maxItems: LIMITS.batchItems,
        }),
      },
    },
    async (request) => {
      const limit = LIMITS.batchItems;
      if (request.body.length > limit) {
        throw new Refusal('batch_too_large', `A batch may have ${limit} items at most`, {
          status: 413,
          limit,
        });
      }
      await checkCursor(services, request.headers['x-acknowledged']);
      return receive(services, commit, request);
    },
  );
};

// These items hold only audit entries, which the outbox stores for every item anyway.
const nothingMore = async () => {};

export default {
  routes,
  outbox: {
    audit: { roles: ROLES, apply: nothingMore, applyMany: nothingMore },
    resolution: { roles: ACCESS.management, apply: nothingMore },
  },
  feed: {
    applied: tableSource('outbox_items', ({ id }) => id, {
      columns: ['id'],
      filter: (query, { deviceId }) =>
        query.where('device_id', '=', deviceId).where('entity_type', '<>', 'audit'),
    }),
  },
};
