import { canonical, sha256Hex } from './digest.js';

/** What a device's first seal in a store points back to. */
export const CHAIN_START = Object.freeze({ seq: 0, hash: '0'.repeat(64) });

/** The form of today's sealed records and links. A record without a `sealVersion` is of version 1. */
export const SEAL_VERSION = 2;

/** The hash that a sealed record must carry. The server passes its native SHA-256 as `digest`. */
export const sealHash = (entityType, { seal, ...record }, digest = sha256Hex) =>
  digest(canonical([seal.previous, seal.seq, entityType, record]));

/** The record with a seal that follows `last`, the newest seal of its device in its store. */
export const sealRecord = (entityType, fields, last) => {
  const record = { ...fields, sealVersion: SEAL_VERSION, seal: { seq: last.seq + 1, previous: last.hash } };
  return { ...record, seal: { ...record.seal, hash: sealHash(entityType, record) } };
};
