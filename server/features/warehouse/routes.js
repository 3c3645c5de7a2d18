import { Type } from '@sinclair/typebox';
import {
  ACCESS,
  DELIVERY_STATUSES,
  PICK_ORDER_STATUSES,
  PICK_ORDER_TYPES,
  Refusal,
} from '../../../rules/index.js';
import { Id, oneOf } from '../../../rules/schemas/common.js';
import { selectInStore } from '../../core/db/bulk.js';
import { inStore, storesOf } from '../../core/http/access.js';
import { pageOf, pageQuery, readPage, whereGiven } from '../../core/http/paging.js';
import { countRoutes } from './countRoutes.js';
import { stockRoutes } from './stockRoutes.js';

const Document = Type.Object({ id: Id, storeId: Id, status: Type.String() }, { additionalProperties: true });

const LISTS = [
  {
    path: '/deliveries',
    summary: 'Deliveries, the last changed first',
    key: 'deliveries',
    table: 'deliveries',
    roles: ACCESS.receiving,
    filters: { status: Type.Optional(oneOf(DELIVERY_STATUSES)) },
  },
  {
    path: '/pick-orders',
    summary: 'Orders to pick, the last changed first',
    key: 'pickOrders',
    table: 'pick_orders',
    roles: ACCESS.picking,
    filters: {
      status: Type.Optional(oneOf(PICK_ORDER_STATUSES)),
      type: Type.Optional(oneOf(PICK_ORDER_TYPES)),
    },
  },
];

const listRoute = (api, { db }, { path, summary, key, table, roles, filters }) => {
  const querystring = Type.Object({ storeId: Type.Optional(Id), ...filters, ...pageQuery });
  const schema = { summary, querystring, response: { 200: pageOf(key, Document) } };
  api.get(path, { schema, config: { access: { roles } } }, async (request) => {
    const { storeId, status, type } = request.query;
    const select = db
      .selectFrom(table)
      .select(['seq', 'store_id', 'status', 'document'])
      .where('store_id', 'in', storesOf(request, storeId))
      .where('removed', '=', 0);
    const filtered = whereGiven(select, { status, ...(filters.type && { type }) });
    const { rows, ...page } = await readPage(filtered, ['seq', 'store_id'], request.query);
    return { [key]: rows.map((row) => ({ ...JSON.parse(row.document), status: row.status })), ...page };
  });
};

const photoRoute = (api, { db }) => {
  const schema = {
    summary: 'A photo of delivered goods: the JPEG itself, or `{jpegBase64}` with `encoding=base64`',
    params: Type.Object({ id: Id, photoId: Id }),
    querystring: Type.Object({ encoding: Type.Optional(Type.Literal('base64')) }),
  };
  const config = inStore(ACCESS.receiving);
  api.get('/stores/:id/photos/:photoId', { schema, config }, async ({ params, query }, reply) => {
    const photo = await selectInStore(db, 'delivery_photos', params.id)
      .select('jpeg_base64 as jpegBase64')
      .where('id', '=', params.photoId)
      .executeTakeFirst();
    if (!photo) throw new Refusal('photo_not_found', 'No such photo has reached the server');
    return query.encoding ? photo : reply.type('image/jpeg').send(Buffer.from(photo.jpegBase64, 'base64'));
  });
};

export const routes = (api, services) => {
  for (const list of LISTS) listRoute(api, services, list);
  photoRoute(api, services);
  countRoutes(api, services);
  stockRoutes(api, services);
};
