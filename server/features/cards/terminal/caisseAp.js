import { connect } from 'node:net';
import { outcomeOf, readFields, requestFields, writeFields } from './messages.js';

const CONNECT_TIMEOUT_MS = 5000;
const MAX_ANSWER_LENGTH = 64 * 1024;

// An answer has no terminator and a terminal may keep the line open, so silence ends it. We wait longer while the
// authorisation number or the reason is still missing.
const QUIET_MS = 200;
const PATIENT_QUIET_MS = 2000;

/** A terminal on the shop's network. It never sends a request twice, since the protocol can't tell a repeat. */
export const caisseApTerminal = ({ host, port }) => ({
  transact: (transaction, { timeoutMs, signal }) =>
    new Promise((resolve) => {
      const request = requestFields(transaction);
      if (!request) return resolve({ status: 'declined', reason: 'currency' });

      const socket = connect({ host, port });
      const hangUp = () => socket.destroy();
      let timer = setTimeout(hangUp, CONNECT_TIMEOUT_MS);
      let quiet;
      let sent = false;
      let received = '';

      signal?.addEventListener('abort', hangUp);
      socket.setEncoding('latin1');
      socket.on('connect', () => {
        clearTimeout(timer);
        timer = setTimeout(hangUp, timeoutMs);
        sent = true;
        socket.write(writeFields(request));
      });
      socket.on('data', (chunk) => {
        clearTimeout(quiet);
        received += chunk;
        const { fields, end } = readFields(received);
        if (end === 'broken' || received.length > MAX_ANSWER_LENGTH) return hangUp();
        if (outcomeOf(request, fields).status === 'unknown') return;
        const complete = end === 'clean' && (fields.AC ?? fields.AF);
        quiet = setTimeout(hangUp, complete ? QUIET_MS : PATIENT_QUIET_MS);
      });
      // Every error is followed by `close`, where what was sent and received decides the outcome.
      socket.on('error', hangUp);
      socket.on('close', () => {
        clearTimeout(timer);
        clearTimeout(quiet);
        signal?.removeEventListener('abort', hangUp);
        resolve(
          sent
            ? outcomeOf(request, readFields(received).fields)
            : { status: 'declined', reason: 'terminal_unreachable' },
        );
      });
    }),
});
