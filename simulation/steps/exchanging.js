import { getProducts } from '../../app/app/data/catalog/index.js';
import { quoteReturn } from '../../app/app/data/refunds/cancelOrReturn.js';
import { openCart } from '../../app/app/data/till/cart.js';
import { cents, totalOf } from '../model.js';
import { pickRecentSale } from './refunding.js';
import { finishCart, tender } from './selling.js';

// The one eligible product: its deposit, and anything else in the cart, must be paid another way.
const LEMONADE = { id: 'con-002', cents: 290 };
const MEAL_VOUCHER_CAP = 2500;

const contentsOf = (cart) => cart.state.getState().cart;

/** The till's cart with one more product in it, or null if another customer's goods are still there. */
const freshCart = async ({ dice, goodsFor }, till) => {
  const cart = await openCart(till.data);
  if (contentsOf(cart).lines.length > 0) return null;
  const id = dice.pick(goodsFor(till));
  await cart.add({ product: (await getProducts(till.data, [id])).get(id), qty: String(dice.between(1, 3)) });
  return cart;
};

/** Meal vouchers for all that they can pay, then a cheque or a transfer. */
export const payByPaper = (world, till) =>
  till.survive(async () => {
    const { dice, problems, count } = world;
    const cart = await freshCart(world, till);
    if (!cart) return;
    const bottles = dice.between(1, 12);
    const product = (await getProducts(till.data, [LEMONADE.id])).get(LEMONADE.id);
    await cart.add({ product, qty: String(bottles) });
    for (let room = Math.min(bottles * LEMONADE.cents, MEAL_VOUCHER_CAP); room > 0; room -= 850) {
      const { payment } = await tender(world, till, cart, () => cart.pay('mealVoucher', '8.50'));
      if (cents(payment.amount) !== Math.min(room, 850)) {
        problems.push(`money: a meal voucher paid ${payment.amount} with room for ${room}`);
      }
    }
    const { remaining } = cart.state.getState().settlement;
    const method = dice.pick(['cheque', 'transfer']);
    await tender(world, till, cart, () => cart.pay(method, remaining, dice.newId()));
    count('done.paper');
  });

export const exchange = async (world, till) => {
  const { dice, model, count } = world;
  const saleId = pickRecentSale(world, till);
  const sold = model.carts.get(saleId)?.lines;
  if (!sold || sold[0].code) return;
  await till.survive(async () => {
    const lines = [{ saleLine: 0, qty: '1', restock: !dice.oneIn(4) }];
    const quote = await quoteReturn(till.data, { saleId, lines });
    const cart = await freshCart(world, till);
    if (!cart) return;
    const { id, total } = quote.figures;
    world.exchanges.set(id, { till, cartId: contentsOf(cart).id, saleId, lines, total: cents(total) });
    await cart.startExchange({ quote, reason: 'Wrong item', approval: till.approve(quote.subject) });
    if ((await finishCart(world, till))?.exchange) count('done.exchange');
  });
  // Left in the cart, it would bar the till once another one refunds the same sale.
  if (till.isSignedIn()) await till.survive(async () => (await openCart(till.data)).dropExchange());
};

export const returnLoose = async (world, till) => {
  const { dice, model, server } = world;
  const { data } = till;
  const restock = !dice.oneIn(4);
  const cart = (await till.survive(() => freshCart(world, till)))?.result;
  // After a restart, that cart is the dead app's.
  if (!cart || till.data !== data) return;
  const brought = contentsOf(cart);
  const item = await till.queued('looseReturn', async () => {
    const approval = till.approve(cart.quoteLooseReturn().subject);
    await cart.returnLoose({ reason: 'No receipt', approval, restock });
  });
  if (!item) return;
  // The model takes goods back from a sale, so these get one that no till ever made.
  const saleId = `${brought.id}-elsewhere`;
  model.carts.set(saleId, { till, lines: brought.lines });
  const lines = brought.lines.map(({ qty }, saleLine) => ({ saleLine, qty, restock }));
  model.takeBacks.set(brought.id, { till, at: server.clock.now(), saleId, lines, total: totalOf(brought) });
};
