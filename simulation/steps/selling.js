import { askCard, recordSlip } from '../../app/app/data/cards/payments.js';
import { closeTill, moveCash } from '../../app/app/data/cashUp/operations.js';
import { readOpenTill } from '../../app/app/data/cashUp/reports.js';
import { getProducts } from '../../app/app/data/catalog/index.js';
import { emailReceipt } from '../../app/app/data/receipts/receipts.js';
import { openCart } from '../../app/app/data/till/cart.js';
import { setAsideCards } from '../../app/app/data/till/cardFollowing.js';
import { listParkedCarts } from '../../app/app/data/till/savedCarts.js';
import { cardSlipSubject } from '../../rules/index.js';
import { pieceLabel, scanInto, weighSomething } from '../labels.js';
import { totalOf } from '../model.js';

const ASKS = 3;

const ringUpWeighed = async ({ dice, model, count }, till, cart) => {
  for (let left = dice.between(1, 3); left > 0; left -= 1) {
    const goods = weighSomething(dice);
    model.weighed.set((await scanInto(till, cart, goods.code)).id, goods);
    count('scan.scaleLabel');
  }
};

const ringUpPiece = async ({ problems, count }, till, cart, product) => {
  const { qty } = await scanInto(till, cart, pieceLabel(product));
  if (qty !== '1') problems.push(`money: one ${product.id} with a weight on its label was rung up as ${qty}`);
  count('scan.pieceLabel');
};

const ringUp = async (world, till, cart) => {
  const { dice, goodsFor } = world;
  const ids = Array.from({ length: dice.between(1, 4) }, () => dice.pick(goodsFor(till)));
  const products = await getProducts(till.data, ids);
  const first = products.get(ids[0]);
  if (first.barcodes.length > 0 && dice.oneIn(8)) await ringUpPiece(world, till, cart, first);
  if (dice.oneIn(4)) await ringUpWeighed(world, till, cart);
  for (const id of ids) await cart.add({ product: products.get(id), qty: String(dice.between(1, 3)) });
  const { lines } = cart.state.getState().cart;
  if (lines.length > 1 && dice.oneIn(10)) await cart.removeLine(dice.pick(lines).id);
  if (!dice.oneIn(6)) return;
  const discount = { kind: 'percent', value: String(dice.pick([5, 20, 35])) };
  const { toApprove } = cart.previewDiscount({ discount });
  await cart.setDiscount({ discount, approval: toApprove ? till.approve(toApprove) : undefined });
};

/** Notes what the cart holds, since the app may die with the sale on its disk and not yet on its screen. */
export const tender = async ({ model, server, count }, till, cart, pay) => {
  const shown = cart.state.getState().cart;
  const lines = shown.lines.map((line) => model.weighed.get(line.id) ?? line);
  const noted = {
    till,
    at: server.clock.now(),
    lines,
    discount: shown.discount,
    total: totalOf({ ...shown, lines }),
  };
  model.carts.set(shown.id, noted);
  const outcome = await pay();
  noted.shownPaid = Boolean(outcome.sale);
  if (outcome.sale) count('done.sale');
  return outcome;
};

const readSlip = (till, payment, status) => {
  const slip = { ...payment, status };
  return recordSlip(till.data, { ...slip, approval: till.approve(cardSlipSubject(slip)) });
};

const finishCard = async (world, till, cart, payment) => {
  const { bank, dice } = world;
  let state = { status: 'pending' };
  bank.waiting.add(payment.id);
  for (let asks = 0; asks < ASKS && state.status === 'pending' && !state.unknown; asks += 1) {
    state = await askCard(till.data, payment);
  }
  if (state.status === 'pending' && !state.unknown && !dice.oneIn(3)) return {};
  bank.waiting.delete(payment.id);
  if (state.status === 'pending') {
    state = await readSlip(till, payment, bank.hasMoved(payment.id) ? 'approved' : 'declined');
  }
  return tender(world, till, cart, () => cart.settleCard(state));
};

const payOnce = async (world, till, cart) => {
  const { dice } = world;
  const { cart: shown, settlement, toApprove } = cart.state.getState();
  const pending = shown.payments.find(({ status }) => status === 'pending');
  if (pending) return finishCard(world, till, cart, pending);
  if (toApprove) await cart.approveDiscounts(till.approve(toApprove));
  if (settlement.isPaid) return tender(world, till, cart, cart.complete);

  const amount = dice.oneIn(4) && Number(settlement.remaining) > 1 ? '1.00' : settlement.remaining;
  const method = dice.pick(['cash', 'cash', 'card', 'voucher']);
  if (method === 'card' && till.data.sync.state.getState().online) {
    const started = await tender(world, till, cart, () => cart.startCard(amount));
    return started.late ? started : finishCard(world, till, cart, started.payment);
  }
  if (method === 'voucher') return tender(world, till, cart, () => cart.pay('voucher', amount, dice.newId()));
  const cash = amount === '1.00' ? amount : dice.pick([settlement.cashDue, '500.00']);
  // Now and then the key is hit twice.
  const taps = dice.oneIn(5) ? 2 : 1;
  return tender(world, till, cart, async () => {
    const outcomes = await Promise.allSettled(Array.from({ length: taps }, () => cart.payCash(cash)));
    const paid = outcomes.find(({ value }) => value?.payment);
    if (!paid) throw outcomes[0].reason;
    return paid.value;
  });
};

export const finishCart = async (world, till) => {
  const cart = await openCart(till.data);
  // The till's screen asks every second, which a quick cashier can beat.
  if (!world.dice.oneIn(4)) await tender(world, till, cart, cart.followCards);
  const [setAside] = await setAsideCards(till.data);
  if (setAside && cart.state.getState().cart.lines.length === 0) await cart.resume(setAside.saleId);
  for (let tenders = 0; tenders < 3 && cart.state.getState().cart.lines.length > 0; tenders += 1) {
    const { sale } = await payOnce(world, till, cart);
    if (sale) return sale;
    if (world.dice.oneIn(8)) return cart.abandon();
  }
  return undefined;
};

export const sell = (world, till) =>
  till.survive(async () => {
    const cart = await openCart(till.data);
    if (cart.state.getState().cart.lines.length === 0) await ringUp(world, till, cart);
    const record = await finishCart(world, till);
    if (!record || !world.dice.oneIn(20)) return;
    await emailReceipt(till.data, { kind: 'sale', record, email: 'customer@example.test', language: 'fr' });
  });

/** The customer is slow, and the cashier gives up waiting: by a slip that says "not paid", or by setting the cart aside. */
export const outwaitTerminal = async (world, till) => {
  const { bank, dice, count } = world;
  await till.survive(async () => {
    const cart = await openCart(till.data);
    if (cart.state.getState().cart.lines.length > 0) return;
    await ringUp(world, till, cart);
    const { payment } = await cart.startCard(cart.state.getState().settlement.remaining);
    bank.slow.add(payment.id);
    await askCard(till.data, payment);
    if (dice.oneIn(3)) {
      await cart.park();
      return;
    }
    await cart.settleCard(await readSlip(till, payment, 'declined'));
    if (dice.oneIn(2)) await till.data.sync.push();
    if (dice.oneIn(3)) await tender(world, till, cart, () => cart.payCash('500.00'));
  });
  if (await bank.answerLate(dice.pick(['approve', 'approve', 'decline']))) count('card.lateAnswer');
};

export const parkOrResume = (world, till) =>
  till.survive(async () => {
    const cart = await openCart(till.data);
    const [parked] = await listParkedCarts(till.data);
    if (parked) return cart.resume(parked.id);
    if (cart.state.getState().cart.lines.length === 0) await ringUp(world, till, cart);
    return cart.park();
  });

export const closeCashUp = (_world, till) =>
  till.survive(async () => {
    const report = await readOpenTill(till.data);
    if (report) await closeTill(till.data, { tillSessionId: report.id, counted: '100.00' });
  });

export const moveSomeCash = ({ dice }, till) =>
  till.survive(() =>
    moveCash(till.data, { kind: dice.pick(['float', 'in', 'out']), amount: '20.00', reason: 'Change' }),
  );
