export { TAX_MODES } from './checkTerms.js';
export * from './discounts.js';
export * from './largestRemainder.js';
export * from './priceSale.js';
export * from './settlement.js';
export * from './tillFigures.js';
export * from './vouchers.js';
