import { releaseUnusedHolds } from './balanceTenders.js';
import { openCartState } from './cartState.js';
import { customerActions } from './customer.js';
import { discountActions } from './discounts.js';
import { exchangeActions } from './exchange.js';
import { goodsActions } from './goods.js';
import { looseReturnActions } from './looseReturn.js';
import { parkingActions } from './parking.js';
import { markdownActions, openPromotions } from './promotions.js';
import { repricing } from './repricing.js';
import { tenderActions } from './tenders.js';

const opened = new WeakMap();

const createCart = async (data, store) => {
  const cartState = await openCartState(data, store);
  const core = { ...cartState, promotions: openPromotions(data, cartState) };
  const parking = parkingActions(core);
  const reprice = repricing(data, core);
  const goods = goodsActions(core);
  const tenders = tenderActions(data, core);
  const { readPriceOf, renewCustomer, forCustomer, ...customer } = customerActions(data, core);
  // Both take their turns at once, so nothing comes between a price's reading and its use.
  const priced = (productId, action) =>
    Promise.all([readPriceOf(productId), action()]).then(([, outcome]) => outcome);
  // A release that fails is tried again with the next payment.
  const releaseHolds = () => core.inTurn(() => releaseUnusedHolds(data, store.id)).catch(() => {});
  core.state.subscribe(({ cart }, { cart: before }) => {
    if (before.payments.some((payment) => payment.balanceId && !cart.payments.includes(payment)))
      releaseHolds();
  });
  await releaseHolds();
  await core.promotions.load();
  await reprice({ isTakenUp: true });
  await renewCustomer();
  // A read that fails leaves the prices as they are, and the next change or scan tries again.
  data.db.subscribe(['catalog'], () => reprice({ isTakenUp: false }).catch(() => {}));
  data.db.subscribe(['promotions'], () =>
    core
      .inTurn(core.promotions.load)
      .then(() => reprice({ isTakenUp: false }))
      .catch(() => {}),
  );
  return {
    state: core.state,
    saved: core.saved,
    ...goods,
    add: (item) => priced(item.product.id, () => goods.add(item)),
    restoreLine: (removed) => priced(removed.line.productId, () => goods.restoreLine(removed)),
    ...customer,
    ...discountActions(core),
    ...markdownActions(core),
    ...tenders,
    payFromBalance: (tender) => tenders.payFromBalance(tender).finally(releaseHolds),
    ...exchangeActions(core, forCustomer),
    ...looseReturnActions(core),
    ...parking,
    resume: async (cartId) => {
      const outcome = await parking.resume(cartId);
      await reprice({ isTakenUp: true });
      await renewCustomer();
      return outcome;
    },
  };
};

/**
 * The open cart of the current store: one per device and store, whoever is signed in.
 * `state` is a zustand store of `{ cart, priced, settlement, toApprove, markedId, isUnsaved }`, and
 * `await saved()` waits for the disk. Actions are async, run in the order called, and throw a Refusal.
 */
export const openCart = (data) => {
  const store = data.store();
  if (!opened.has(data)) opened.set(data, new Map());
  const carts = opened.get(data);
  if (!carts.has(store.id)) {
    const opening = createCart(data, store);
    opening.catch(() => carts.delete(store.id));
    carts.set(store.id, opening);
  }
  return carts.get(store.id);
};
