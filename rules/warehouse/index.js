export * from './counting.js';
export * from './losses.js';
export * from './lots.js';
export * from './operations.js';
export * from './picking.js';
export * from './receiving.js';
export * from './shelfLabel.js';
export * from './stockKey.js';
