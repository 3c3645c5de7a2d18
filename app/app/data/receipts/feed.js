import { applyErasures } from './erasure.js';

export const feed = { erasures: { apply: (tx, _storeId, erasures) => applyErasures(tx, erasures) } };
