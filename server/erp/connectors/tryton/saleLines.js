import { Decimal, ledgerFigures, spreadAmount, sum, toPlain } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused } from '../../errors.js';
import { lostAndFound, readWarehouse } from './company.js';
import { findTrytonId, idOf, PRICE_PLACES, toFloat, trytonId, WITH_INACTIVE } from './names.js';
import { readTaxes } from './products.js';
import { day, decimal } from './rpc.js';

const rateOf = (line) => toPlain(line.taxRate ?? 0);
const stockQtyOf = (lines) => sum(lines.map((line) => line.stockQty ?? line.qty));
const piecesOf = (lines) => sum(lines.map(({ qty }) => qty));

/** One item for each product and tax rate, with its share of the receipt's net at that rate, discounts taken off. */
const itemsOf = (kind, record) => {
  const { taxes } = ledgerFigures(kind, record);
  return [...groupBy(record.lines, rateOf)].flatMap(([rate, atRate]) => {
    const groups = [...groupBy(atRate, ({ productId }) => productId).values()];
    const nets = spreadAmount(
      sum(taxes.filter((row) => toPlain(row.rate) === rate).map(({ net }) => net)).abs(),
      groups.map((lines) => sum(lines.map(({ lineTotal }) => lineTotal)).abs()),
      record.currency,
    );
    return groups.map((lines, index) => ({ productId: lines[0].productId, lines, rate, net: nets[index] }));
  });
};

// A line keeps the rate that it was sold at, even where the product's has changed since.
const taxIdsFor = (taxes, category, rate) => {
  const match = [taxes.get(category), ...taxes.values()].find((candidate) => candidate?.rate === rate);
  if (!match && rate !== '0')
    throw refused(`No product category in Tryton has a customer tax of ${rate}%.`, {
      code: 'no_tax',
      name: rate,
    });
  return match?.ids ?? [];
};

/** What `saleLines` must know of Tryton for these postings. */
export const readSaleFacts = async (rpc, postings) => {
  const warehouses = new Map();
  for (const { store } of postings) {
    if (!warehouses.has(store.id)) warehouses.set(store.id, await readWarehouse(rpc, store));
  }
  const ids = postings
    .flatMap(({ document }) => document.record.lines)
    .flatMap(({ productId }) => findTrytonId('product', productId) ?? []);
  const fields = ['rec_name', 'salable', 'type', 'default_uom', 'account_category'];
  const products = await rpc.find('product.product', [['id', 'in', ids]], fields, WITH_INACTIVE);
  return {
    warehouses,
    taxes: await readTaxes(rpc),
    products: new Map(products.map((product) => [idOf('product', product.id), product])),
  };
};

/** A ledger entry's lines as Tryton wants them, each with the stock moves that it made. A refund's are negative. */
export const saleLines = (
  { warehouses, taxes, products },
  { kind, store, document },
  { customer, currency, date },
) => {
  const items = itemsOf(kind, document.record).filter(({ lines }) => piecesOf(lines).gt(0));
  // Tryton would refuse this too, without saying which product it means.
  const retired = items
    .map(({ productId }) => products.get(productId))
    .find((product) => product && !product.salable);
  if (retired)
    throw refused(`"${retired.rec_name}" is not salable in Tryton.`, {
      code: 'not_salable',
      name: retired.rec_name,
    });
  const unclaimed = groupBy(document.movements, ({ productId }) => productId);

  return items.map(({ productId, lines, rate, net }) => {
    const product = products.get(productId);
    const damaged = kind === 'return' ? stockQtyOf(lines.filter(({ restock }) => !restock)) : new Decimal(0);
    const goods = [
      ...(unclaimed.get(productId) ?? []).map(({ locationId, qty }) => ({
        location: trytonId('location', locationId),
        qty: new Decimal(qty).abs(),
      })),
      ...(damaged.gt(0) ? [{ location: lostAndFound(warehouses.get(store.id)), qty: damaged }] : []),
    ].filter(({ qty }) => qty.gt(0));
    unclaimed.delete(productId);

    const moved = goods.length > 0 ? sum(goods.map(({ qty }) => qty)) : stockQtyOf(lines);
    // Labels of an unknown weight took money and no stock, so their line names no product.
    const quantity = moved.gt(0) ? moved : piecesOf(lines);
    const price = decimal(new Decimal(net).div(quantity).toFixed(PRICE_PLACES));
    const line = {
      description: lines[0].name ?? productId,
      quantity: toFloat(quantity.times(kind === 'sale' ? 1 : -1)),
      unit_price: price,
      taxes: [['add', taxIdsFor(taxes, product?.account_category, rate)]],
    };
    if (!product || moved.eq(0)) return line;
    const moves = (product.type === 'service' ? [] : goods).map(({ location, qty }) => ({
      product: product.id,
      uom: product.default_uom,
      quantity: toFloat(qty),
      from_location: kind === 'sale' ? location : customer,
      to_location: kind === 'sale' ? customer : location,
      effective_date: day(date),
      unit_price: price,
      currency,
    }));
    return { ...line, product: product.id, unit: product.default_uom, moves: [['create', moves]] };
  });
};
