const minify = require('metro-minify-terser');

const LETTERS = 'etnrioaslucdfpmhgvybwkxjqzETNRIOASLUCDFPMHGVYBWKXJQZ';

const nameOf = (place) =>
  LETTERS[place % LETTERS.length] +
  (place < LETTERS.length ? '' : nameOf(Math.floor(place / LETTERS.length) - 1));

// Left alone, Terser picks other letters for each module, so that code which they share no longer compresses.
module.exports = ({ config, ...source }) =>
  minify({ ...source, config: { ...config, mangle: { ...config.mangle, nth_identifier: { get: nameOf } } } });
