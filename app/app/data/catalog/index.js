export {
  findByCodes,
  findBySku,
  getProducts,
  listLocations,
  listQuickKeys,
  readProducts,
} from './products.js';
export { searchProducts } from './search.js';
export { compareText, foldWords, prefixRange } from './words.js';
