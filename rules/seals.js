import { canonical, sha256Hex } from './digest.js';

/** What a device's first seal in a store points back to. */
export const CHAIN_START = Object.freeze({ seq: 0, hash: '0'.repeat(64) });

/**
 * The hash that a sealed record must carry: that of `[previous, seq, entityType, the record without its seal]`.
 * The server passes its native SHA-256 as `digest`, and the record's canonical `text` where it has it already.
 */
export const sealHash = (entityType, record, digest = sha256Hex, text = canonical(record)) => {
  const { seal } = record;
  // A record's `id` sorts before its `seal`, so a comma always does too.
  const unsealed = text.replace(`,"seal":${canonical(seal)}`, '');
  return digest(`${canonical([seal.previous, seal.seq, entityType]).slice(0, -1)},${unsealed}]`);
};

/** The record with a seal that follows `last`, the newest seal of its device in its store. */
export const sealRecord = (entityType, record, last) => {
  const seal = { seq: last.seq + 1, previous: last.hash };
  return { ...record, seal: { ...seal, hash: sealHash(entityType, { ...record, seal }) } };
};
