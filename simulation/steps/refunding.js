import { listRefunds } from '../../app/app/data/cards/refundList.js';
import { refundOnTerminal, settleRefund } from '../../app/app/data/cards/refunds.js';
import { mergeOtherTills } from '../../app/app/data/history/merge.js';
import {
  cancelSale,
  quoteCancellation,
  quoteReturn,
  returnGoods,
} from '../../app/app/data/refunds/cancelOrReturn.js';
import { readSaleWithLinked } from '../../app/app/data/ledger/readSaleWithLinked.js';
import { resolveScan } from '../../app/app/data/scanning/resolveScan.js';
import { heldQuantities, scannedLines, settlementSubject } from '../../rules/index.js';
import { WEIGHED_GOODS } from '../labels.js';
import { cents } from '../model.js';

// Few enough that two tills often go for the same one.
const RECENT_SALES = 8;

export const pickRecentSale = ({ dice, model, goodsFor }, till) => {
  const rows = till.disk.read(
    `SELECT id FROM ledger WHERE kind = 'sale' ORDER BY rowid DESC LIMIT ${RECENT_SALES}`,
  );
  const isAllowed = ({ productId }) => [...goodsFor(till), ...WEIGHED_GOODS].includes(productId);
  return dice.pick(rows.filter(({ id }) => model.carts.get(id)?.lines.every(isAllowed)))?.id;
};

/** What the return form makes of the label on the goods that were brought back. */
const scanBack = async ({ data }, saleId, sold, [{ saleLine, restock }]) => {
  const { sale, linked } = await readSaleWithLinked(data.db, data.storeId(), saleId);
  const scan = await resolveScan(data, sold[saleLine].code);
  return [{ ...scannedLines(sale, heldQuantities(sale, linked), scan)[0], restock }];
};

/** What the model notes of a return that was scanned. Two pieces with one label are the same goods. */
const weighedBack = ({ problems, count }, { lines: sold, discount }, [brought], [booked], total) => {
  const { code, qty, unitPrice } = sold[brought.saleLine];
  const owed = Number(qty) * cents(unitPrice);
  if (sold[booked.saleLine].code !== code || (!discount && total !== owed)) {
    problems.push(`money: label ${code} was taken back as line ${booked.saleLine}, for ${total}`);
  }
  count('done.labelReturn');
  return [{ ...booked, qty }];
};

const takeBack = (kind, quote, confirm, linesOf) => async (world, till) => {
  const saleId = pickRecentSale(world, till);
  if (!saleId) return;
  const sale = world.model.carts.get(saleId);
  const brought = linesOf(sale.lines, world.dice);
  const isScanned = kind === 'return' && Boolean(sale.lines[brought[0].saleLine].code);
  let lines = brought;
  let shown;
  const item = await till.queued(kind, async () => {
    if (isScanned) lines = await scanBack(till, saleId, sale.lines, brought);
    shown = await quote(till.data, { saleId, lines });
    await confirm(till.data, {
      saleId,
      lines,
      reason: 'Changed their mind',
      approval: till.approve(shown.subject),
    });
  });
  if (!item) return;
  const at = world.server.clock.now();
  const total = cents(shown.figures.total);
  const back = isScanned ? weighedBack(world, sale, brought, lines, total) : lines;
  world.model.takeBacks.set(item.payload.id, { till, at, saleId, lines: back, total });
};

export const cancel = takeBack('cancellation', quoteCancellation, cancelSale, (sold) =>
  sold.map(({ qty }, saleLine) => ({ saleLine, qty, restock: true })),
);

export const giveBack = takeBack('return', quoteReturn, returnGoods, (sold, dice) => [
  { saleLine: dice.between(0, sold.length - 1), qty: '1', restock: !dice.oneIn(4) },
]);

export const openHistory = (_world, till) => till.survive(() => mergeOtherTills(till.data, {}));

/** The customer comes back with their card, as often as the till offers to refund it. */
export const refundCard = ({ dice, bank }, till) =>
  till.survive(async () => {
    const request = dice.pick(await listRefunds(till.data));
    if (request?.status === 'open') {
      bank.waiting.add(request.id);
      const patience = { pauseMs: 0, signal: AbortSignal.abort() };
      await refundOnTerminal(till.data, request.id, patience).finally(() => bank.waiting.delete(request.id));
    } else if (['held', 'unknown'].includes(request?.status)) {
      // The manager goes by the terminal's slips.
      const status = bank.moves.some(({ requestId }) => requestId === request.id) ? 'refunded' : 'open';
      const settlement = {
        requestId: request.id,
        status,
        attemptId: request.attemptId,
        note: 'As on the slips',
      };
      await settleRefund(till.data, { ...settlement, approval: till.approve(settlementSubject(settlement)) });
    }
  });
