export { listLocations } from './locations.js';
export { findByCodes, findBySku, getProducts, listQuickKeys, readProducts } from './products.js';
export { searchProducts } from './search.js';
export { compareText, foldWords, prefixRange } from './words.js';
