import { Decimal, sum } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused } from '../../errors.js';
import { mergeEntries } from '../../merge.js';
import { readBilling } from './billing.js';
import { lostAndFound, readWarehouse } from './company.js';
import { findHolders, holdAll, listOf, SALES } from './holders.js';
import { withLots } from './lots.js';
import { goodsOf } from './moves.js';
import { PRICE_PLACES, toFloat, trytonId } from './names.js';
import { advance, readAll, writeUnchanged } from './records.js';
import { day, decimal } from './rpc.js';
import { readSaleFacts, taxesFor } from './saleFacts.js';

/** What the group moved, by Tryton's product. An item `leaves` its location, or else comes back to it. */
const readGoods = async (rpc, { store, lines, movements }) => {
  const damaged = lines.filter(({ damagedQty }) => damagedQty !== '0');
  const lost = damaged.length > 0 && lostAndFound(await readWarehouse(rpc, store));
  const comesBack = [
    ...goodsOf(movements, 1),
    ...damaged.map(({ productId, damagedQty }) => ({
      product: trytonId('product', productId),
      location: lost,
      qty: new Decimal(damagedQty),
    })),
  ];
  const goods = await withLots(rpc, [
    ...goodsOf(movements, -1).map((item) => ({ ...item, leaves: true })),
    ...comesBack,
  ]);
  return groupBy(goods, ({ product }) => product);
};

const toLine = (rpc, facts, line, { goods, party, date }) => {
  const price = decimal(new Decimal(line.net).div(line.qty).toFixed(PRICE_PLACES));
  const values = {
    description: line.name ?? line.productId ?? `${line.rate}%`,
    quantity: toFloat(line.qty),
    unit_price: price,
    taxes: [['add', taxesFor(facts, line).map(({ id }) => id)]],
  };
  const product = facts.products.get(line.productId);
  // Deposits, gift cards, items unknown to the catalog and labels of an unknown weight name no product.
  if (!product || line.stockQty === '0') return values;
  // Tryton would refuse this too, without saying which product it means.
  if (!product.salable) {
    throw refused(`"${product.rec_name}" is not salable in Tryton.`, {
      code: 'not_salable',
      name: product.rec_name,
    });
  }
  const moves = (product.type === 'service' ? [] : (goods.get(product.id) ?? [])).map((item) => ({
    product: product.id,
    [rpc.unitField()]: product.default_uom,
    ...(item.lot && { lot: item.lot }),
    quantity: toFloat(item.qty),
    from_location: item.leaves ? item.location : party.customer_location,
    to_location: item.leaves ? party.customer_location : item.location,
    effective_date: day(date),
    unit_price: price,
    currency: facts.currency,
  }));
  // A product that was sold at two rates has its moves on the first line.
  goods.delete(product.id);
  return { ...values, product: product.id, unit: product.default_uom, moves: [['create', moves]] };
};

const drawSale = async (rpc, facts, billing, group) => {
  const { store, postings, lines } = group;
  if (lines.length === 0) return null;
  const [{ record, history }] = postings.map(({ document }) => document);
  const [original] = history
    ? await findHolders(rpc, SALES, [{ store, reference: `sale:${record.saleId}` }])
    : [];
  const customer = facts.customers.get(group.customerId);
  const party = customer?.addresses.length > 0 ? customer : facts.tillParty;
  const about = { goods: await readGoods(rpc, group), party, date: facts.dateOf(group) };
  return {
    head: {
      description: postings.length > 1 ? `${postings.length} till sales` : record.number,
      comment: listOf(group),
      origin: original ? `${SALES.model},${original}` : null,
      party: party.id,
      invoice_address: party.addresses[0],
      shipment_address: party.addresses[0],
      warehouse: trytonId('warehouse', store.id),
      sale_date: day(about.date),
      invoice_method: billing.method,
      // The goods left over the counter, so the lines bring their own moves and need no shipment.
      shipment_method: 'manual',
    },
    lines: lines.map((line) => billing.settle(toLine(rpc, facts, line, about), party.id)),
  };
};

/** Tryton adds tax to net prices, and cannot reach every total that a till can. */
const roundDrafts = async (rpc, held) => {
  const drafts = await rpc.search(SALES.model, [
    ['id', 'in', [...held.keys()]],
    ['state', '=', 'draft'],
  ]);
  const sales = await readAll(rpc, SALES.model, drafts, ['total_amount', 'comment', 'party', 'currency']);
  const gaps = sales.flatMap((sale) => {
    const postings = held.get(sale.id);
    // After a restore, the till's total is unknown until all of a draft's sales are back.
    if ((sale.comment || null) !== listOf({ postings })) return [];
    const gap = sum(mergeEntries(postings).map(({ total }) => total)).minus(sale.total_amount);
    return gap.eq(0) ? [] : [{ sale, gap }];
  });
  if (gaps.length === 0) return;
  const { settle } = await readBilling(rpc, gaps[0].sale);
  const rounded = gaps.map(({ sale, gap }) => {
    const rounding = { description: 'Rounding', quantity: 1, unit_price: decimal(gap.toFixed()) };
    return [sale, { lines: [['create', [settle(rounding, sale.party)]]] }];
  });
  await writeUnchanged(rpc, SALES.model, ...rounded);
};

/** Sales, and refunds as sales of negative quantities: confirmed, with their goods moved. */
export const postSales = async (rpc, postings) => {
  const held = await holdAll(rpc, SALES, postings, async (groups) => {
    const facts = await readSaleFacts(rpc, groups);
    const billing = await readBilling(rpc, facts);
    const drawn = [];
    for (const group of groups) drawn.push(await drawSale(rpc, facts, billing, group));
    return drawn;
  });
  const ids = [...held.keys()];
  if (ids.length === 0) return;
  await roundDrafts(rpc, held);
  await advance(rpc, SALES.model, ids, { draft: 'quote', quotation: 'confirm' }, [
    'confirmed',
    'processing',
    'done',
  ]);
  const sales = await rpc.read(SALES.model, ids, ['moves']);
  const open = await rpc.search('stock.move', [
    ['id', 'in', sales.flatMap(({ moves }) => moves)],
    ['state', 'in', ['draft', 'assigned']],
  ]);
  // One call, so that a refusal moves nothing at all.
  if (open.length > 0) await rpc.run('stock.move', 'do', open);
};
