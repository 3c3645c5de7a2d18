import { Decimal, GIFT_CARD_PRODUCT, Refusal, toAmount } from '../../../../rules/index.js';
import { findCustomer, readPriceList } from '../customers/customers.js';
import { checkGoods, hasTenders } from './figures.js';
import { isSettling } from './customerCart.js';

/** The cart's actions on who buys, and on what they buy that is money: a gift card, or the payment of their account. */
export const customerActions = (data, { state, inTurn, commit, price, store, today, newId }) => {
  // The cart keeps the list's prices of its own products, so that pricing it never waits for the disk.
  const listFor = async (customer, productIds) => {
    const list = await readPriceList(data.db, customer?.priceListId, productIds);
    return (
      list && { ...list, prices: { ...Object.fromEntries(productIds.map((id) => [id, []])), ...list.prices } }
    );
  };

  const withCustomer = async (cart, customer) => {
    const productIds = cart.lines.map(({ productId }) => productId);
    return { ...cart, customer, customerOn: today(), priceList: await listFor(customer, productIds) };
  };

  const save = (cart, action, details, markedId) => {
    checkGoods(cart, price(cart));
    return commit((op) => {
      op.audit(action, 'sale', cart.id, details);
      return { cart, markedId };
    });
  };

  const addMoney = (cart, { kind, productId, name, amount }, action) => {
    const unitPrice = toAmount(amount, store().currency);
    if (new Decimal(unitPrice).lte(0)) throw new Refusal('tender_empty', 'The amount must be more than zero');
    const line = { id: newId(), productId, kind, name, qty: '1', unitPrice, hasOwnPrice: true, taxRate: '0' };
    const next = { ...cart, lines: [...cart.lines, line], pricedOn: cart.pricedOn ?? today() };
    return save(next, action, { name: cart.customer?.name, amount: unitPrice }, line.id);
  };

  return {
    /** Names the cart's customer by their id, or with null makes it a consumer's again. */
    setCustomer: (customerId) =>
      inTurn(async ({ cart }) => {
        if ((cart.customer?.id ?? null) === customerId) return;
        const isOnAccount = cart.payments.some(({ method }) => method === 'account');
        if (isOnAccount || isSettling(cart)) throw new Refusal('customer_fixed');
        const customer = customerId && (await findCustomer(data.db, customerId));
        if (customerId && !customer?.active) throw new Refusal('customer_not_found');
        const { id, name } = customer ?? cart.customer;
        const action = customer ? 'cart.customer_chosen' : 'cart.customer_removed';
        await save(await withCustomer(cart, customer), action, { customerId: id, name });
      }),

    /** The cart with that customer, unless it has one already or they no longer buy here. */
    forCustomer: async (cart, customerId) => {
      const customer = !cart.customer && customerId && (await findCustomer(data.db, customerId));
      return customer?.active ? withCustomer(cart, customer) : cart;
    },

    /** Reads the customer's price of a product that is about to join the cart. */
    readPriceOf: (productId) =>
      inTurn(async ({ cart }) => {
        if (!cart.priceList || Object.hasOwn(cart.priceList.prices, productId)) return;
        const prices = { ...cart.priceList.prices, ...(await listFor(cart.customer, [productId]))?.prices };
        state.setState({ cart: { ...cart, priceList: { ...cart.priceList, prices } } });
      }),

    /** A cart that is taken up on a later day gets that day's customer's prices, like the catalog's. */
    renewCustomer: () =>
      inTurn(async ({ cart }) => {
        if (!cart.customer || cart.customerOn >= today() || hasTenders(cart)) return;
        const next = await withCustomer(
          cart,
          (await findCustomer(data.db, cart.customer.id)) ?? cart.customer,
        );
        state.setState({ cart: next, ...price(next) });
      }),

    /** `name` is the line's, in the till's language. The card gets its code once it is paid. */
    addGiftCard: (amount, name) =>
      inTurn(({ cart }) =>
        addMoney(
          cart,
          { kind: 'giftCard', productId: GIFT_CARD_PRODUCT, name, amount },
          'cart.gift_card_added',
        ),
      ),

    /** Makes an empty cart the payment of its customer's account. */
    addSettlement: (amount, name) =>
      inTurn(({ cart }) => {
        if (!cart.customer) throw new Refusal('customer_missing');
        return addMoney(
          cart,
          { kind: 'settlement', productId: 'settlement', name, amount },
          'cart.settlement_added',
        );
      }),
  };
};
