import { hmac } from '@noble/hashes/hmac.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { canonical, sha256Hex } from './digest.js';

// About 0.4 s on Hermes: the longest that a queue can be asked to wait for a manager's PIN.
export const STRETCH_ROUNDS = 10_000;

// React Native delivers a timer on the next frame, so the library's pause every 10 ms would double the wait.
const WORK_BETWEEN_PAUSES_MS = 250;

export const PIN_DIGITS = Object.freeze({ fewest: 6, most: 12 });
export const PIN_PATTERN = new RegExp(`^\\d{${PIN_DIGITS.fewest},${PIN_DIGITS.most}}$`);

const RUNS = ['0123456789', '9876543210'].map((digits) => digits.repeat(3));

/** A run up or down, or a few digits over and over: what a guesser tries first. */
export const isWeakPin = (pin) => RUNS.some((run) => run.includes(pin)) || /^(\d{1,3})\1+$/.test(pin);

/** The key behind a PIN or a password. Devices keep only its verifier, which can check a secret but not sign. */
export const stretch = async (secret, { salt, rounds }) =>
  bytesToHex(
    await pbkdf2Async(sha256, secret, salt, { c: rounds, dkLen: 32, asyncTick: WORK_BETWEEN_PAUSES_MS }),
  );

/** A device passes its platform's SHA-256 as `digest`, and awaits the answer. */
export const verifierOf = (key, digest = sha256Hex) => digest(key);

const proofOf = (key, { approverId, at, subject }) =>
  bytesToHex(hmac(sha256, hexToBytes(key), utf8ToBytes(canonical([approverId, at, subject]))));

/** `subject` is what the manager was shown: `{ action, entityId, ...terms }`. `salt` names the PIN used. */
export const signApproval = (key, approval) => ({ ...approval, proof: proofOf(key, approval) });

export const isSignedBy = (key, approval) => proofOf(key, approval) === approval.proof;
