import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'safe-stable-stringify';

/** JSON with sorted keys: equal content gives equal text on every platform. */
export const canonical = (value) => stringify(value);

export const sha256Hex = (text) => bytesToHex(sha256(utf8ToBytes(text)));
