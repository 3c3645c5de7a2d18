export { heldQuantities, refundSubject, saleStanding, whyNotCancel, whyNotReturn } from './standing.js';
export * from './priceRefund.js';
export * from './restock.js';
export { exceedsTenders } from './tenders.js';
