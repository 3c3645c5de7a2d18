export * from './card.js';
export * from './document.js';
export * from './erasure.js';
export * from './format.js';
export * from './parts.js';
export * from './render.js';
export * from './slips.js';
export * from './words.js';
