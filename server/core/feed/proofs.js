import { createHmac, timingSafeEqual } from 'node:crypto';
import { EPOCH_LENGTH, parseCursor } from './epochs.js';

const PROOF_LENGTH = 16;

const proofOf = ({ identity }, { epoch, seq }) =>
  createHmac('sha256', identity.key).update(`${epoch}.${seq}`).digest('hex').slice(0, PROOF_LENGTH);

/** Adds, after a cursor's epoch, the proof that this server got that far. */
export const signCursor = (services, cursor) =>
  cursor.slice(0, EPOCH_LENGTH) + proofOf(services, parseCursor(cursor)) + cursor.slice(EPOCH_LENGTH);

/** Whether this server issued the cursor. One from before cursors were signed works, but proves nothing. */
export const isSigned = (services, cursor) => {
  const { proof, ...place } = parseCursor(cursor);
  return (
    proof.length === PROOF_LENGTH &&
    timingSafeEqual(Buffer.from(proof), Buffer.from(proofOf(services, place)))
  );
};
