import { Decimal, minorPlaces, toAmount } from '../../../rules/index.js';

// Enough for a price before tax to come back to the same cent with it.
const MORE_PLACES_BEFORE_TAX = 2;

/** A price as the catalog spells it: to the currency's minor unit, or further where it has more decimals. */
export const toPrice = (value, currency) => {
  const amount = toAmount(value, currency);
  return new Decimal(value).eq(amount) ? amount : new Decimal(value).toFixed();
};

/** The price in `store` at which a customer pays the same as at `price` of the other tax mode. */
export const fromOtherTaxMode = (price, taxRate, { taxMode, currency }) => {
  const factor = new Decimal(taxRate).div(100).plus(1);
  if (taxMode === 'inclusive') return toAmount(new Decimal(price).times(factor), currency);
  const places = minorPlaces(currency) + MORE_PLACES_BEFORE_TAX;
  return toPrice(new Decimal(price).div(factor).round(places), currency);
};
