import { Decimal, ledgerFigures } from '../../../rules/index.js';
import { refused } from '../errors.js';
import { tagOf, trytonId } from './names.js';
import { advance, dayOf, findOwn, readOne, writeUnchanged } from './records.js';
import { day, decimal } from './rpc.js';
import { saleLines } from './saleLines.js';

const MODEL = 'sale.sale';
const PARTY_CODE = 'POS';

export const findSale = (rpc, posting) => findOwn(rpc, MODEL, [['reference', '=', tagOf(posting)]], 'lines');

const createDraft = async (rpc, posting) => {
  const { record } = posting.document;
  const [party] = await rpc.find('party.party', [['code', '=', PARTY_CODE]], ['addresses']);
  if (!party?.addresses.length)
    throw refused(`Tryton has no party with the code ${PARTY_CODE} and an address.`, {
      code: 'no_customer',
      name: PARTY_CODE,
    });
  const original = record.saleId && (await findSale(rpc, { ...posting, reference: `sale:${record.saleId}` }));
  return rpc.create(MODEL, {
    reference: tagOf(posting),
    description: record.number,
    origin: original ? `${MODEL},${original}` : null,
    party: party.id,
    invoice_address: party.addresses[0],
    shipment_address: party.addresses[0],
    warehouse: trytonId('warehouse', posting.store.id),
    sale_date: day(await dayOf(rpc, posting)),
    invoice_method: 'order',
    // The goods left over the counter, so the lines bring their own moves and need no shipment.
    shipment_method: 'manual',
  });
};

const fill = async (rpc, posting, id) => {
  const { record } = posting.document;
  const fields = ['lines', 'total_amount', 'sale_date', 'currency.code', 'party.customer_location'];
  let sale = await readOne(rpc, MODEL, id, fields);
  if (sale.state !== 'draft') return;
  if (sale['currency.'].code !== record.currency) {
    throw refused(
      `The till took ${record.currency}, and Tryton's company trades in ${sale['currency.'].code}.`,
      { code: 'other_currency', name: sale['currency.'].code },
    );
  }
  if (sale.lines.length === 0) {
    const lines = await saleLines(rpc, posting, {
      customer: sale['party.'].customer_location,
      currency: sale['currency.'].id,
      date: sale.sale_date,
    });
    await writeUnchanged(rpc, MODEL, [sale, { lines: [['create', lines]] }]);
    sale = await readOne(rpc, MODEL, id, fields);
  }
  // Tryton adds tax to net prices, and cannot reach every total that a till can.
  const gap = new Decimal(ledgerFigures(posting.kind, record).total).minus(sale.total_amount);
  if (gap.eq(0)) return;
  const rounding = { description: 'Rounding', quantity: 1, unit_price: decimal(gap.toFixed()) };
  await writeUnchanged(rpc, MODEL, [sale, { lines: [['create', [rounding]]] }]);
};

/** A sale, or a cancellation or a return as a sale of negative quantities: confirmed, with its goods moved. */
export const postSale = async (rpc, posting) => {
  const id = (await findSale(rpc, posting)) ?? (await createDraft(rpc, posting));
  await fill(rpc, posting, id);
  // Confirming only queues the task that invoices, which a crash of Tryton loses and a worker may run late.
  const buttons = { draft: 'quote', quotation: 'confirm', confirmed: 'process' };
  await advance(rpc, MODEL, id, buttons, ['processing', 'done']);
  const { moves } = await readOne(rpc, MODEL, id, ['moves']);
  const open = await rpc.search('stock.move', [
    ['id', 'in', moves],
    ['state', 'in', ['draft', 'assigned']],
  ]);
  if (open.length > 0) await rpc.run('stock.move', 'do', open);
};
