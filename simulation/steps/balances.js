import { getProducts } from '../../app/app/data/catalog/index.js';
import { cardsToHandOver, forgetCardCode } from '../../app/app/data/ledger/balances.js';
import { openCart } from '../../app/app/data/till/cart.js';
import { readCardCode } from '../../rules/index.js';
import { finishCart, tender } from './selling.js';

// A demo customer who pays shelf prices, and has no credit without a manager.
export const CUSTOMER = 'cantine';

const toAmount = (minor) => (minor / 100).toFixed(2);

/** Begins a cart where none is open. `fill` notes in `model.balanceMoves` what the cart is to do to a balance. */
const withNewCart = (fill) => (world, till) =>
  till.survive(async () => {
    for (const card of await cardsToHandOver(till.data)) {
      world.model.wallet.set(card.balanceId, readCardCode(card.code));
      await forgetCardCode(till.data, card);
    }
    const cart = await openCart(till.data);
    const { id, lines } = cart.state.getState().cart;
    if (lines.length > 0) return;
    await fill(world, till, cart, (move) => world.model.balanceMoves.set(id, move));
    await finishCart(world, till);
  });

export const sellGiftCard = withNewCart(({ dice }, _till, cart, note) => {
  const minor = dice.between(5, 80) * 100;
  note({ kind: 'issue', minor });
  return cart.addGiftCard(toAmount(minor), 'Gift card');
});

export const settleAccount = withNewCart(async ({ dice }, _till, cart, note) => {
  const minor = dice.between(200, 3000);
  note({ kind: 'settle', balanceId: CUSTOMER, minor });
  await cart.setCustomer(CUSTOMER);
  await cart.addSettlement(toAmount(minor), 'Account payment');
});

/** Pays part or all with one of the latest cards, so that tills meet on it, or else on account. */
export const spendBalance = withNewCart(async (world, till, cart, note) => {
  const { dice, model, goodsFor, count } = world;
  const card = dice.oneIn(3) ? undefined : dice.pick([...model.wallet.values()].slice(-3));
  if (!card) await cart.setCustomer(CUSTOMER);
  const [product] = (await getProducts(till.data, [dice.pick(goodsFor(till))])).values();
  await cart.add({ product, qty: String(dice.between(1, 9)) });
  const owed = Math.round(cart.state.getState().settlement.remaining * 100);
  const minor = dice.oneIn(2) ? owed : dice.between(1, owed);
  note({ kind: 'spend', balanceId: card?.balanceId ?? CUSTOMER, minor });
  const pay = (approval) =>
    cart.payFromBalance({ ...card, method: card?.kind ?? 'account', amount: toAmount(minor), approval });
  await tender(world, till, cart, () =>
    pay().catch((error) =>
      error.code === 'balance_needs_pin' ? pay(till.approve(error.details.subject)) : Promise.reject(error),
    ),
  );
  count(`balance.${card?.kind ?? 'account'}`);
});
