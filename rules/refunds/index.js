export * from './standing.js';
export * from './exchange.js';
export * from './looseReturn.js';
export * from './priceRefund.js';
export * from './restock.js';
export * from './scannedLines.js';
export { paidShares } from './shares.js';
export { exceedsTenders } from './tenders.js';
export * from './storeCredit.js';
