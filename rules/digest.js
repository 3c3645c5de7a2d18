import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'safe-stable-stringify';

const hasSortedKeys = (value) => {
  if (value === null || typeof value !== 'object') return true;
  if (Array.isArray(value)) return value.every(hasSortedKeys);
  let last = '';
  for (const key in value) {
    if (key < last || !hasSortedKeys(value[key])) return false;
    last = key;
  }
  return true;
};

/** JSON with sorted keys: equal content gives equal text on every platform. What is sorted already goes faster. */
export const canonical = (value) => (hasSortedKeys(value) ? JSON.stringify(value) : stringify(value));

export const sha256Hex = (text) => bytesToHex(sha256(utf8ToBytes(text)));
