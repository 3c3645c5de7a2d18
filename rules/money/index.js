export { TAX_MODES } from './checkTerms.js';
export * from './discountLimit.js';
export { cartDiscountAmount, lineDiscountAmount } from './discounts.js';
export * from './priceCart.js';
export * from './priceSale.js';
export * from './settlement.js';
export { spreadAmount } from './spread.js';
export * from './tillFigures.js';
export * from './vouchers.js';
