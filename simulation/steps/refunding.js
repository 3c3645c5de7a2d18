import { listRefunds } from '../../app/app/data/cards/refundList.js';
import { refundOnTerminal, settleRefund } from '../../app/app/data/cards/refunds.js';
import { mergeOtherTills } from '../../app/app/data/history/merge.js';
import {
  cancelSale,
  quoteCancellation,
  quoteReturn,
  returnGoods,
} from '../../app/app/data/history/takeBack.js';
import { settlementSubject } from '../../rules/index.js';
import { cents } from '../model.js';

// Few enough that two tills often go for the same one.
const RECENT_SALES = 8;

const pickRecentSale = ({ dice, model, goodsFor }, till) => {
  const rows = till.disk.read(
    `SELECT id FROM ledger WHERE kind = 'sale' ORDER BY rowid DESC LIMIT ${RECENT_SALES}`,
  );
  const isAllowed = ({ productId }) => goodsFor(till).includes(productId);
  return dice.pick(rows.filter(({ id }) => model.carts.get(id)?.lines.every(isAllowed)))?.id;
};

const takeBack = (kind, quote, confirm, linesOf) => async (world, till) => {
  const saleId = pickRecentSale(world, till);
  if (!saleId) return;
  const lines = linesOf(world.model.carts.get(saleId).lines, world.dice);
  let shown;
  const item = await till.queued(kind, async () => {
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
  world.model.takeBacks.set(item.payload.id, { till, at, saleId, lines, total: cents(shown.figures.total) });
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
