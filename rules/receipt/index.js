export * from './document.js';
export * from './format.js';
export * from './slips.js';
export * from './words.js';
