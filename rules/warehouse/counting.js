import { Decimal, toPlain } from '../decimal.js';

export const COUNT_KINDS = Object.freeze(['cycle', 'full']);

export const varianceOf = ({ countedQty, expectedQty }) =>
  toPlain(new Decimal(countedQty).minus(expectedQty));

export const isDiscrepancy = (line) => !new Decimal(line.countedQty).eq(line.expectedQty);

export const countMovements = (lines) =>
  lines
    .filter(isDiscrepancy)
    .map((line) => ({ productId: line.productId, locationId: line.locationId, qty: varianceOf(line) }));
