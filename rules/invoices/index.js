export * from './amounts.js';
export * from './credits.js';
export * from './parties.js';
