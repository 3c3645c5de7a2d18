// What Odoo has no field for goes into a record's log.
import { byId, odooId, tagOf, tagsIn, WITH_ARCHIVED } from './names.js';
import { finishedBy, readFamily } from './postTransfer.js';

/** Logs `lines` on a record, once for each posting. `photos` are `{ name, base64 }`. */
export const logOnce = async ({ odoo }, posting, { model, id }, lines, photos = []) => {
  const tag = tagOf(posting);
  const record = (modelField) => [
    [modelField, '=', model],
    ['res_id', '=', id],
  ];
  const logged = await odoo.find('mail.message', [...record('model'), ['body', 'like', tag]], ['body']);
  if (logged.some(({ body }) => tagsIn(body).includes(tag))) return;

  const attachments = [];
  for (const { name, base64 } of photos) {
    const values = { name, res_model: model, res_id: id, datas: base64, mimetype: 'image/jpeg' };
    const found = await odoo.search('ir.attachment', [...record('res_model'), ['name', '=', name]]);
    attachments.push(found[0] ?? (await odoo.create('ir.attachment', [values]))[0]);
  }
  // Odoo escapes the body. As a note, it is mailed to nobody outside.
  const body = [...lines, tag].join(' · ');
  await odoo.call(model, 'message_post', {
    ids: [id],
    body,
    attachment_ids: attachments,
    subtype_xmlid: 'mail.mt_note',
  });
};

const readPhoto = async (db, storeId, id) =>
  (
    await db
      .selectFrom('delivery_photos')
      .select('jpeg_base64')
      .where('store_id', '=', storeId)
      .where('id', '=', id)
      .executeTakeFirst()
  )?.jpeg_base64;

export const postRejections = async (warehouse, posting, { db }) => {
  const { deliveryId, rejections = [], transfer: isFromStore } = posting.document;
  if (rejections.length === 0 || isFromStore) return;
  const family = await readFamily(warehouse, deliveryId);
  // A delivery that was rejected whole finishes no transfer.
  const transfer = finishedBy(family, posting) ?? family.at(-1);
  const ids = rejections.map(({ productId }) => odooId('product', productId));
  const products = byId(
    await warehouse.odoo.with(WITH_ARCHIVED).find('product.product', [['id', 'in', ids]], ['display_name']),
  );
  const nameAt = (index) => products.get(ids[index])?.display_name ?? rejections[index].productId;

  const photos = [];
  for (const [index, { photoId }] of rejections.entries()) {
    const base64 = photoId && (await readPhoto(db, posting.store.id, photoId));
    if (base64) photos.push({ name: `${nameAt(index)} ${photoId}.jpg`, base64 });
  }
  const lines = rejections.map(({ qty, reason }, index) => `Rejected ${qty} × ${nameAt(index)}: ${reason}`);
  await logOnce(warehouse, posting, { model: 'stock.picking', id: transfer.id }, lines, photos);
};
