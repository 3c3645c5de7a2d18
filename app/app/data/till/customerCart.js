import { isPriceLabel, listPriceOf, Refusal, takesDiscounts, ZERO } from '../../../../rules/index.js';

// What settles a debt must be money, and not another promise.
const SETTLING_TENDERS = ['cash', 'card', 'cheque', 'transfer'];

/** Whether the cart is no sale, but the payment of its customer's account. */
export const isSettling = ({ lines }) => lines.some(({ kind }) => kind === 'settlement');

/** Whether a tender can pay this cart at all. */
export const tenderFits = (cart, method) =>
  isSettling(cart) ? SETTLING_TENDERS.includes(method) : method !== 'account' || Boolean(cart.customer);

export const checkMoneyLines = (cart) => {
  if (isSettling(cart) && cart.lines.length > 1) throw new Refusal('settlement_not_alone');
  if (cart.lines.some(({ kind, qty }) => ['giftCard', 'settlement'].includes(kind) && qty !== '1'))
    throw new Refusal('money_line_fixed');
};

const followsList = (line) => takesDiscounts(line) && !line.hasOwnPrice && !isPriceLabel(line);

/** `lines`, each with its `customerPrice` where the cart's price list gives one. Units of a product count together. */
export const withCustomerPrices = (lines, { priceList: list }, store) => {
  if (!list) return lines;
  const quantities = new Map();
  for (const { productId, qty } of lines.filter(followsList))
    quantities.set(productId, (quantities.get(productId) ?? ZERO).plus(qty));
  return lines.map((line) => {
    if (!followsList(line)) return line;
    const { productId, unitPrice, taxRate } = line;
    const rows = Object.hasOwn(list.prices, productId) ? list.prices[productId] : [];
    const customerPrice = listPriceOf({
      store,
      list,
      rows,
      qty: quantities.get(productId),
      unitPrice,
      taxRate,
    });
    return customerPrice ? { ...line, customerPrice } : line;
  });
};
