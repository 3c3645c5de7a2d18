import { WITH_INACTIVE } from './names.js';

const MODEL = 'stock.lot';

// Tryton refuses a move without the lot that it requires, and a plain barcode names none.
const UNKNOWN_LOT = 'POS unknown';

export const hasLots = (rpc) => rpc.hasField('product.template', 'lot_required');

/** `goods` with Tryton's id as `lot`, for the products whose lots it tracks. A lot that it lacks is made. */
export const withLots = async (rpc, goods) => {
  if (goods.length === 0 || !(await hasLots(rpc))) return goods;
  const ids = [...new Set(goods.map(({ product }) => product))];
  const products = await rpc.find(
    'product.product',
    [['id', 'in', ids]],
    ['template.lot_required'],
    WITH_INACTIVE,
  );
  const tracked = new Set(
    products.filter((row) => row['template.'].lot_required?.length > 0).map(({ id }) => id),
  );
  if (tracked.size === 0) return goods;

  const keyOf = ({ product, number }) => `${product} ${number}`;
  const lotOf = ({ product, lotCode }) => ({ product, number: lotCode?.trim() || UNKNOWN_LOT });
  const wanted = goods.filter(({ product }) => tracked.has(product)).map(lotOf);
  const domain = [
    ['product', 'in', [...tracked]],
    ['number', 'in', [...new Set(wanted.map(({ number }) => number))]],
  ];
  const found = await rpc.find(MODEL, domain, ['product', 'number']);
  const lots = new Map(found.reverse().map((lot) => [keyOf(lot), lot.id]));
  const missing = [
    ...new Map(wanted.filter((lot) => !lots.has(keyOf(lot))).map((lot) => [keyOf(lot), lot])).values(),
  ];
  const created = missing.length > 0 ? await rpc.run(MODEL, 'create', missing) : [];
  missing.forEach((lot, index) => lots.set(keyOf(lot), created[index]));
  return goods.map((item) => ({ ...item, lot: lots.get(keyOf(lotOf(item))) }));
};
