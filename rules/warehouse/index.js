export * from './counting.js';
export * from './picking.js';
export * from './receiving.js';
export * from './stockKey.js';
