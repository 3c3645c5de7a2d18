// Says which lot and package each quantity comes from or goes to.
import { Decimal, least } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { byId, distinct, missing, toFloat, toQuantity, WITH_ARCHIVED } from './names.js';

const lotKey = (product, name) => `${product} ${name}`;

const findOrCreateLots = async ({ odoo, companyId }, legs) => {
  if (legs.length === 0) return new Map();
  const among = (field) => distinct(legs.map((leg) => leg[field]));
  const known = await odoo.find(
    'stock.lot',
    [
      ['product_id', 'in', among('product')],
      ['name', 'in', among('lot')],
    ],
    ['product_id', 'name'],
  );
  const ids = new Map(known.map((lot) => [lotKey(lot.product_id, lot.name), lot.id]));
  const unknown = [...groupBy(legs, (leg) => lotKey(leg.product, leg.lot))].filter(([key]) => !ids.has(key));
  if (unknown.length === 0) return ids;
  const keepsDates = await odoo.hasField('stock.lot', 'expiration_date');
  const lots = unknown.map(([, [{ product, lot, expiry }]]) => ({
    product_id: product,
    name: lot,
    company_id: companyId,
    // Noon is the same day in nearly every time zone.
    ...(keepsDates && expiry && { expiration_date: `${expiry} 12:00:00` }),
  }));
  (await odoo.create('stock.lot', lots)).forEach((id, index) => ids.set(unknown[index][0], id));
  return ids;
};

/** Takes a quantity from the oldest quants first. What they lack is taken from no lot and no package. */
const takeFrom = (quants, qty, lotId) => {
  const parts = [];
  let left = qty;
  for (const quant of quants.filter((each) => each.left.gt(0) && (!lotId || each.lot_id === lotId))) {
    if (left.eq(0)) break;
    const part = least(left, quant.left);
    [left, quant.left] = [left.minus(part), quant.left.minus(part)];
    parts.push({ qty: part, lot_id: quant.lot_id, package_id: quant.package_id, owner_id: quant.owner_id });
  }
  return left.gt(0) ? [...parts, { qty: left, lot_id: lotId ?? false }] : parts;
};

/**
 * A leg is `{ product, qty, from, to, lot?, expiry? }` in Odoo's ids. Each comes back with its product's `unit` and
 * the values of its move `lines`. Goods that Odoo tracks and that have no lot get `defaultLot`, if one is given.
 */
export const withMoveLines = async (warehouse, allLegs, defaultLot) => {
  const { odoo, quantityPlaces } = warehouse;
  const ids = distinct(allLegs.map(({ product }) => product));
  const products = byId(
    await odoo
      .with(WITH_ARCHIVED)
      .find('product.product', [['id', 'in', ids]], ['type', 'tracking', 'uom_id']),
  );
  const legs = allLegs
    .map((leg) => {
      const product = products.get(leg.product);
      if (!product) throw missing(`product-${leg.product}`);
      const lot = product.tracking === 'none' ? undefined : (leg.lot ?? defaultLot);
      return { ...leg, lot, qty: new Decimal(leg.qty).round(quantityPlaces), unit: product.uom_id };
    })
    .filter(({ product, qty }) => products.get(product).type === 'consu' && qty.gt(0));

  const lotIds = await findOrCreateLots(
    warehouse,
    legs.filter(({ lot }) => lot),
  );
  const held = await odoo.call('stock.quant', 'search_read', {
    domain: [
      ['product_id', 'in', ids],
      ['location_id', 'in', distinct(legs.map(({ from }) => from))],
      ['location_id.usage', 'in', ['internal', 'transit']],
      ['quantity', '>', 0],
    ],
    fields: ['product_id', 'location_id', 'quantity', 'lot_id', 'package_id', 'owner_id'],
    order: 'in_date, id',
    load: null,
  });
  const quants = groupBy(
    held.map((quant) => ({ ...quant, left: new Decimal(toQuantity(quant.quantity)) })),
    (quant) => `${quant.product_id} ${quant.location_id}`,
  );

  // A lot that was named has the first claim on its own quants.
  return legs
    .toSorted((a, b) => Boolean(b.lot) - Boolean(a.lot))
    .map((leg) => {
      const { product, from, to, unit, lot } = leg;
      const parts = takeFrom(
        quants.get(`${product} ${from}`) ?? [],
        leg.qty,
        lot && lotIds.get(lotKey(product, lot)),
      );
      const route = { product_id: product, product_uom_id: unit, location_id: from, location_dest_id: to };
      return {
        ...leg,
        lines: parts.map(({ qty, ...source }) => ({
          ...route,
          ...source,
          quantity: toFloat(qty),
          picked: true,
        })),
      };
    });
};
