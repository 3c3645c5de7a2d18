import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { businessDay } from '../../../../rules/index.js';
import { cartFigures, emptyCart } from './figures.js';
import { loadOpenCart, saveOpenCart } from './savedCarts.js';

/**
 * A store's open cart in memory, and the two ways to change it: `show` for a scan, which is saved behind the
 * screen, and `commit` for whatever must be on disk before it counts. Both are called from an `inTurn` action.
 */
export const openCartState = async (data, openedStore) => {
  const storeId = openedStore.id;
  let store = openedStore;

  const saved = (await loadOpenCart(data.db, storeId)) ?? emptyCart(data.newId());
  const state = createStore(() => ({
    cart: saved,
    ...cartFigures(saved, store),
    markedId: saved.lines.at(-1)?.id ?? null,
    isUnsaved: false,
  }));

  data.session.state.subscribe((session) => {
    if (session.store?.id !== storeId || session.store === store) return;
    store = session.store;
    state.setState(cartFigures(state.getState().cart, store));
  });

  const turns = new Mutex();
  let written = saved;
  let saving = Promise.resolve();

  // Scans that arrive during a write share the next one, which writes the cart as it is by then.
  const saveBehind = async () => {
    const { cart } = state.getState();
    if (cart === written) return;
    try {
      await data.db.transaction((tx) => saveOpenCart(tx, storeId, cart));
      written = cart;
      if (state.getState().isUnsaved) state.setState({ isUnsaved: false });
    } catch {
      state.setState({ isUnsaved: true });
    }
  };

  return {
    state,
    newId: data.newId,
    store: () => store,
    today: () => businessDay(store, data.clock.now()),
    price: (cart) => cartFigures(cart, store),
    saved: () => saving,

    /** Actions run one at a time, so a scan made while a sale is being booked lands in the next cart. */
    inTurn: (action) => turns.runExclusive(() => action(state.getState())),

    show: (changes) => {
      state.setState(changes);
      saving = saving.then(saveBehind);
    },

    /** `work(op)` answers `{ cart, markedId?, result? }`. The cart is saved in the same transaction. */
    commit: async (work) => {
      // An older cart that is still on its way to the disk must not land on top of this one.
      await saving;
      const { cart, markedId, result } = await data.operate(async (op) => {
        const outcome = await work(op);
        await saveOpenCart(op.db, storeId, outcome.cart);
        return outcome;
      });
      written = cart;
      const wanted = markedId ?? state.getState().markedId;
      const marked = cart.lines.find(({ id }) => id === wanted) ?? cart.lines.at(-1);
      state.setState({ cart, ...cartFigures(cart, store), markedId: marked?.id ?? null, isUnsaved: false });
      return result;
    },
  };
};
