// What Odoo has no field for goes into a record's log.
import { selectInStore } from '../../../core/db/bulk.js';
import { withoutRound } from '../../postings.js';
import { byId, findOdooId, odooId, tagOf, tagsIn, WITH_ARCHIVED } from './names.js';
import { finishedBy, readFamily } from './postTransfer.js';

const TRANSFER = 'stock.picking';

const findLogged = (odoo, model, ids, text) =>
  odoo.find(
    'mail.message',
    [
      ['model', '=', model],
      ['res_id', 'in', ids],
      ['body', 'like', text],
    ],
    ['body', 'res_id'],
  );

/** Logs `lines` on a record, once for each posting. */
export const logOnce = async ({ odoo }, posting, { model, id }, lines) => {
  const tag = tagOf(posting);
  if ((await findLogged(odoo, model, [id], tag)).some(({ body }) => tagsIn(body).includes(tag))) return;
  // Odoo escapes the body. As a note, it is mailed to nobody outside.
  const body = [...lines, tag].join(' · ');
  await odoo.call(model, 'message_post', { ids: [id], body, subtype_xmlid: 'mail.mt_note' });
};

const readNames = async ({ odoo }, productIds) => {
  const domain = [['id', 'in', productIds.map((id) => odooId('product', id))]];
  const products = byId(await odoo.with(WITH_ARCHIVED).find('product.product', domain, ['display_name']));
  return (id) => products.get(odooId('product', id))?.display_name ?? id;
};

export const postRejections = async (warehouse, posting) => {
  const { deliveryId, rejections = [], transfer: isFromStore } = posting.document;
  if (rejections.length === 0 || isFromStore) return;
  const family = await readFamily(warehouse, deliveryId);
  // A delivery that was rejected whole finishes no transfer.
  const { id } = finishedBy(family, posting) ?? family.at(-1);
  const nameOf = await readNames(
    warehouse,
    rejections.map(({ productId }) => productId),
  );
  const lines = rejections.map(
    ({ productId, qty, reason, photoId }) =>
      `Rejected ${qty} × ${nameOf(productId)}: ${reason}${photoId ? ` (photo ${photoId})` : ''}`,
  );
  await logOnce(warehouse, posting, { model: TRANSFER, id }, lines);
};

/** A photo may come before its delivery or after. It goes on the receipt whose log names it, or else the open one. */
export const postPhoto = async (warehouse, { store, document: { photo } }, { db }) => {
  const { odoo } = warehouse;
  const deliveryId = withoutRound(photo.deliveryId);
  // Odoo has no receipt for goods from another store.
  if (!findOdooId('transfer', deliveryId)) return;
  const ids = (await readFamily(warehouse, deliveryId)).map(({ id }) => id);
  const description = tagOf({ store, reference: `photo:${photo.id}` });
  const own = [
    ['res_model', '=', TRANSFER],
    ['res_id', 'in', ids],
    ['description', '=', description],
  ];
  if ((await odoo.search('ir.attachment', own)).length > 0) return;

  const [logged] = await findLogged(odoo, TRANSFER, ids, `(photo ${photo.id})`);
  const nameOf = await readNames(warehouse, [photo.productId]);
  const { jpeg_base64: datas } = await selectInStore(db, 'delivery_photos', store.id)
    .select('jpeg_base64')
    .where('id', '=', photo.id)
    .executeTakeFirst();
  const name = `${nameOf(photo.productId)} ${photo.id}.jpg`;
  await odoo.create('ir.attachment', [
    { name, description, datas, res_model: TRANSFER, res_id: logged?.res_id ?? ids.at(-1) },
  ]);
};
