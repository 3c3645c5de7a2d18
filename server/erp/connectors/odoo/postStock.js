// Where the goods of each kind of posting come from and go to.
import { Decimal } from '../../../../rules/index.js';
import { refused } from '../../errors.js';
import { mergeEntries } from '../../merge.js';
import { mergedLabel } from './held.js';
import { distinct, odooId, WITH_ARCHIVED } from './names.js';
import { moveGoods } from './transfers.js';

const customers = ({ odoo }) => odoo.builtIn('stock.stock_location_customers');
const suppliers = ({ odoo }) => odoo.builtIn('stock.stock_location_suppliers');

const losses = async ({ odoo, companyId, name }) => {
  const [id] = await odoo.search('stock.location', [
    ['usage', '=', 'inventory'],
    ['company_id', '=', companyId],
  ]);
  if (id) return id;
  throw refused(`The company of "${name}" has no Inventory Loss location in Odoo.`, {
    code: 'no_loss_location',
    name,
  });
};

const transit = async ({ odoo, companyId }) => {
  const field = 'internal_transit_location_id';
  return (await odoo.with(WITH_ARCHIVED).find('res.company', [['id', '=', companyId]], [field]))[0][field];
};

export const goodsOf = ({ productId, qty, lot, expiry }) => ({
  product: odooId('product', productId),
  qty: new Decimal(qty).abs(),
  lot: lot ?? undefined,
  expiry,
});

/** Each movement as a leg between its shelf and `outside`. */
const legsWith = (outside, movements) =>
  movements.map((movement) => {
    const shelf = odooId('location', movement.locationId);
    return new Decimal(movement.qty).lt(0)
      ? { ...goodsOf(movement), direction: 'outgoing', from: shelf, to: outside }
      : { ...goodsOf(movement), direction: 'incoming', from: outside, to: shelf };
  });

/** Odoo's till orders can't say that goods came back damaged, or from which shelf they left. So these go apart. */
export const postSoldGoods = async (warehouse, postings) => {
  const moving = postings.filter(({ document }) => document.movements.length > 0);
  if (moving.length === 0) return;
  const outside = await customers(warehouse);
  await moveGoods(warehouse, moving, (fresh) =>
    mergeEntries(fresh).map(({ postings: own, movements }) => ({
      postings: own,
      origin: own.length > 1 ? mergedLabel(own) : own[0].document.record.number,
      legs: legsWith(outside, movements),
    })),
  );
};

const postAlone = (warehouse, posting, origin, legs) =>
  moveGoods(warehouse, [posting], () => [{ postings: [posting], origin, legs }]);

/** Books a count's differences. Odoo's own inventory sets a level, which would undo what was sold since. */
export const postCount = async (warehouse, posting) =>
  postAlone(warehouse, posting, 'Count', legsWith(await losses(warehouse), posting.document.movements));

const OPERATIONS = {
  receive: { origin: 'Received without a note', outside: suppliers },
  writeOff: { origin: 'Write-off', outside: losses },
  send: { origin: 'Sent to another store', outside: transit },
  move: { origin: 'Move' },
};

export const postOperation = async (warehouse, posting) => {
  const { operation, movements } = posting.document;
  const { origin, outside } = OPERATIONS[operation.kind];
  const legs = outside
    ? legsWith(await outside(warehouse), movements)
    : operation.lines.map((line) => ({
        ...goodsOf(line),
        direction: 'internal',
        from: odooId('location', line.fromLocationId),
        to: odooId('location', line.toLocationId),
      }));
  await postAlone(warehouse, posting, distinct([origin, operation.reason]).join(': '), legs);
};

/** Goods from another store leave transit: for the shelf, or as a loss. */
export const postArrival = async (warehouse, posting) => {
  const { movements, losses: lost = [] } = posting.document;
  const from = await transit(warehouse);
  const to = lost.length > 0 && (await losses(warehouse));
  await postAlone(warehouse, posting, 'Received from another store', [
    ...legsWith(from, movements),
    ...lost.map((loss) => ({ ...goodsOf(loss), direction: 'outgoing', from, to })),
  ]);
};
