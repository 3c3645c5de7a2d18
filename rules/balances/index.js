export * from './codes.js';
export * from './entries.js';
export * from './priceLists.js';
export * from './spending.js';
