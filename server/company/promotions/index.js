import { Type } from '@sinclair/typebox';
import { ACCESS, isMarkdownKey } from '../../../rules/index.js';
import { Id } from '../../../rules/schemas/common.js';
import { MarkdownKey, Promotion } from '../../../rules/schemas/promotions.js';
import { writeStore } from '../../core/db/writeStore.js';
import { tableSource } from '../../core/feed/tableSource.js';
import { inStore } from '../../core/http/access.js';
import { authorOf, Version, withVersion } from '../../core/http/editing.js';
import { demo } from './demo.js';
import {
  changeMarkdownKey,
  changePromotion,
  listPromotions,
  removeMarkdownKey,
  removePromotion,
} from './promotions.js';

// A promotion may name a thousand products.
const PAGE_ROWS = 200;

const LISTS = [
  {
    path: 'promotions',
    key: 'promotions',
    noun: 'promotion',
    schema: Promotion,
    holds: (record) => !isMarkdownKey(record),
    change: changePromotion,
    remove: removePromotion,
  },
  {
    path: 'markdown-keys',
    key: 'markdownKeys',
    noun: 'markdown key',
    schema: MarkdownKey,
    holds: isMarkdownKey,
    change: changeMarkdownKey,
    remove: removeMarkdownKey,
  },
];

const options = (summary, schema) => ({
  schema: {
    summary,
    params: Type.Object({ id: Id, recordId: Id }),
    response: { 200: Type.Object({}, { additionalProperties: true }) },
    ...schema,
  },
  config: inStore(ACCESS.management),
});

const routes = (api, services) => {
  const run = (action, request) =>
    writeStore(services, request.params.id, (write) =>
      action(write, { ...request.body, id: request.params.recordId }, authorOf(request)),
    );

  for (const { path, key, noun, schema, holds, change, remove } of LISTS) {
    api.get(
      `/stores/:id/${path}`,
      options(`List a store's ${noun}s, the last changed first`, { params: Type.Object({ id: Id }) }),
      async ({ params }) => ({
        [key]: (await listPromotions(services.db, params.id)).filter(holds).map(withVersion),
      }),
    );
    api.put(
      `/stores/:id/${path}/:recordId`,
      options(`Add or replace a ${noun}`, { body: Type.Object({ ...schema.properties, version: Version }) }),
      async (request) => withVersion(await run(change, request)),
    );
    api.post(
      `/stores/:id/${path}/:recordId/remove`,
      options(`Remove a ${noun}`, { body: Type.Object({ version: Version }) }),
      (request) => run(remove, request).then(() => ({})),
    );
  }
};

export default {
  routes,
  demo,
  feed: {
    promotions: tableSource('promotions', ({ record }) => JSON.parse(record), {
      pageRows: PAGE_ROWS,
      columns: ['record'],
      filter: (query) => query.where('replaced_at', 'is', null),
    }),
  },
};
