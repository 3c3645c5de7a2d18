import { atLeastZero, Decimal, isZero, toAmount, toPlain } from './decimal.js';
import { priceSale, roundToStep } from './money/index.js';
import { heldQuantities, paidShares } from './refunds/index.js';
import { isMeasured } from './units.js';

/** The `productId` of every deposit line. No product has it, so deposits never count as sales of their goods. */
export const DEPOSIT_ID = 'deposit';

const depositLine = ({ depositTaxRate }, fields) => ({
  ...fields,
  productId: DEPOSIT_ID,
  kind: isZero(depositTaxRate) ? 'deposit' : 'taxedDeposit',
  taxRate: toPlain(depositTaxRate ?? 0),
});

/** How many containers a line holds. Whatever its amount, a weighing or a pouring is in one. */
export const containersOf = ({ unit, qty, stockQty }) => (isMeasured(unit) ? '1' : (stockQty ?? qty));

/** A line for the deposit of each cart line that has one. `depositOf` is the place of its goods. */
export const depositLines = (store, lines) =>
  lines.flatMap((line, depositOf) =>
    line.deposit
      ? depositLine(store, {
          id: `${line.id}-deposit`,
          name: line.name,
          depositOf,
          qty: containersOf(line),
          unitPrice: line.deposit,
        })
      : [],
  );

export const followsGoods = (line) => Number.isInteger(line?.depositOf);

/** The `lines` of a return (`[{ saleLine, qty }]`), followed by the deposits of those goods. */
export const withDeposits = ({ sale, linked, lines }) => {
  const goods = lines.filter(({ saleLine }) => !followsGoods(sale.lines[saleLine]));
  const held = heldQuantities(sale, [...linked, { record: { lines: goods } }]);
  const deposits = sale.lines.flatMap((line, saleLine) => {
    if (!followsGoods(line) || !goods.some((each) => each.saleLine === line.depositOf)) return [];
    const share = new Decimal(line.qty).times(held[line.depositOf]).div(sale.lines[line.depositOf].qty);
    const qty = new Decimal(held[saleLine]).minus(share.round(0, Decimal.roundUp));
    return qty.gt(0) ? { saleLine, qty: toPlain(qty), restock: false } : [];
  });
  return [...goods, ...deposits];
};

/** What `empties` (`[{ qty, unitPrice }]`) are worth, as a payout's `{ lines, total, taxes }`. All are positive. */
export const priceEmpties = (store, empties) => {
  const { taxMode, currency } = store;
  const lines = empties.map(({ id, qty, unitPrice }) => depositLine(store, { id, qty, unitPrice }));
  const { total, taxes } = priceSale({ taxMode, currency, lines });
  const shares = paidShares({ currency, taxMode, lines, total, taxes });
  return {
    lines: lines.map((line, place) => ({ ...line, lineTotal: shares[place].paid, tax: shares[place].tax })),
    total,
    taxes,
  };
};

/** What is owed to a customer, as the `cash` that can be handed over and the `rounding` that it gained. */
export const inCoins = (owed, { currency, cashRounding }) => {
  const cash = roundToStep(new Decimal(owed), cashRounding);
  return { cash: toAmount(cash, currency), rounding: toAmount(cash.minus(owed), currency) };
};

/** What the customer paid for a sale, beyond the empties that they brought. */
export const totalAfterEmpties = ({ total, payments }) =>
  atLeastZero(new Decimal(total).minus(payments.find(({ payoutId }) => payoutId)?.amount ?? 0));
