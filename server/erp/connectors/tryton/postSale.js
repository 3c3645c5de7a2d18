import { Decimal, ledgerFigures } from '../../../../rules/index.js';
import { refused } from '../../errors.js';
import { tagOf, trytonId } from './names.js';
import { advance, datedBy, findEachOwn, readAll, writeUnchanged } from './records.js';
import { day, decimal } from './rpc.js';
import { readSaleFacts, saleLines } from './saleLines.js';

const MODEL = 'sale.sale';
const PARTY_CODE = 'POS';

/** The id of each posting's sale, where Tryton has one. */
export const findSales = (rpc, postings) =>
  findEachOwn(rpc, MODEL, { field: 'reference', values: postings.map(tagOf), content: 'lines' });

const createDrafts = async (rpc, postings) => {
  if (postings.length === 0) return [];
  const [party] = await rpc.find('party.party', [['code', '=', PARTY_CODE]], ['addresses']);
  if (!party?.addresses.length)
    throw refused(`Tryton has no party with the code ${PARTY_CODE} and an address.`, {
      code: 'no_customer',
      name: PARTY_CODE,
    });
  const refunds = postings.filter(({ kind }) => kind !== 'sale');
  const originals = await findSales(
    rpc,
    refunds.map(({ store, document }) => ({ store, reference: `sale:${document.record.saleId}` })),
  );
  const dayOf = await datedBy(rpc);
  const drafts = postings.map((posting) => {
    const original = originals[refunds.indexOf(posting)];
    return {
      reference: tagOf(posting),
      description: posting.document.record.number,
      origin: original ? `${MODEL},${original}` : null,
      party: party.id,
      invoice_address: party.addresses[0],
      shipment_address: party.addresses[0],
      warehouse: trytonId('warehouse', posting.store.id),
      sale_date: day(dayOf(posting)),
      invoice_method: 'order',
      // The goods left over the counter, so the lines bring their own moves and need no shipment.
      shipment_method: 'manual',
    };
  });
  return rpc.run(MODEL, 'create', drafts);
};

const checkCurrency = (sale, { document: { record } }) => {
  const { code } = sale['currency.'];
  if (code === record.currency) return;
  throw refused(`The till took ${record.currency}, and Tryton's company trades in ${code}.`, {
    code: 'other_currency',
    name: code,
  });
};

/** Gives the drafts among `postingOf`, a Map by Tryton's id, their lines and the till's totals. */
const fill = async (rpc, postingOf) => {
  const fields = ['lines', 'sale_date', 'currency.code', 'party.customer_location'];
  const sales = await readAll(rpc, MODEL, [...postingOf.keys()], fields);
  const drafts = sales.filter(({ state }) => state === 'draft');
  for (const sale of drafts) checkCurrency(sale, postingOf.get(sale.id));

  const empty = drafts.filter(({ lines }) => lines.length === 0);
  if (empty.length > 0) {
    const facts = await readSaleFacts(
      rpc,
      empty.map(({ id }) => postingOf.get(id)),
    );
    const filled = empty.map((sale) => {
      const lines = saleLines(facts, postingOf.get(sale.id), {
        customer: sale['party.'].customer_location,
        currency: sale['currency.'].id,
        date: sale.sale_date,
      });
      return [sale, { lines: [['create', lines]] }];
    });
    await writeUnchanged(rpc, MODEL, ...filled);
  }

  // Tryton adds tax to net prices, and cannot reach every total that a till can.
  const ids = drafts.map(({ id }) => id);
  const rounded = (await readAll(rpc, MODEL, ids, ['total_amount'])).flatMap((sale) => {
    const { kind, document } = postingOf.get(sale.id);
    const gap = new Decimal(ledgerFigures(kind, document.record).total).minus(sale.total_amount);
    const rounding = { description: 'Rounding', quantity: 1, unit_price: decimal(gap.toFixed()) };
    return gap.eq(0) ? [] : [[sale, { lines: [['create', [rounding]]] }]];
  });
  await writeUnchanged(rpc, MODEL, ...rounded);
};

/** Sales, and cancellations and returns as sales of negative quantities: confirmed, with their goods moved. */
export const postSales = async (rpc, postings) => {
  const found = await findSales(rpc, postings);
  const created = await createDrafts(
    rpc,
    postings.filter((_, index) => !found[index]),
  );
  const ids = found.map((id) => id ?? created.shift());
  await fill(rpc, new Map(ids.map((id, index) => [id, postings[index]])));
  // Confirming only queues the task that invoices, which a crash of Tryton loses and a worker may run late.
  const buttons = { draft: 'quote', quotation: 'confirm', confirmed: 'process' };
  await advance(rpc, MODEL, ids, buttons, ['processing', 'done']);
  const sales = await rpc.read(MODEL, ids, ['moves']);
  const open = await rpc.search('stock.move', [
    ['id', 'in', sales.flatMap(({ moves }) => moves)],
    ['state', 'in', ['draft', 'assigned']],
  ]);
  // One call, so that a refusal moves nothing at all.
  if (open.length > 0) await rpc.run('stock.move', 'do', open);
};
