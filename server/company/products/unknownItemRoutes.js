import { Type } from '@sinclair/typebox';
import { ACCESS } from '../../../rules/index.js';
import { Code, fieldsOf, Id } from '../../../rules/schemas/common.js';
import { writeStore } from '../../core/db/writeStore.js';
import { inStore } from '../../core/http/access.js';
import { dismissUnknownItem, listUnknownItems } from './unknownItems.js';

const config = inStore(ACCESS.management);
const params = Type.Object({ id: Id });

const Item = Type.Object({
  ...fieldsOf('barcode name price taxRate lastSoldAt', Type.String()),
  sales: Type.Integer(),
});
const response = { 200: Type.Object({ items: Type.Array(Item) }) };

export const unknownItemRoutes = (api, services) => {
  const list = async (storeId) => ({ items: await listUnknownItems(services.db, storeId) });

  api.get(
    '/stores/:id/unknown-items',
    {
      schema: { summary: 'List the items that were sold and are not in the catalog', params, response },
      config,
    },
    (request) => list(request.params.id),
  );

  api.post(
    '/stores/:id/unknown-items/dismiss',
    {
      schema: {
        summary: 'Take an unknown item off the list without making it a product',
        params,
        body: Type.Object({ barcode: Code }),
        response,
      },
      config,
    },
    async ({ params: { id }, body, user, deviceId }) => {
      const by = { userId: user.id, deviceId };
      await writeStore(services, id, (write) => dismissUnknownItem(write, body.barcode, by));
      return list(id);
    },
  );
};
