import { caisseApTerminal } from './caisseAp.js';

// 51 is the card networks' code for "insufficient funds".
const DECLINED_MINOR = 51;

/** Moves no money. It approves every amount but 0.51, so that a decline can be tried too. */
const demoTerminal = () => ({
  transact: async ({ id, amountMinor }) =>
    amountMinor === DECLINED_MINOR
      ? { status: 'declined', reason: 'refused' }
      : { status: 'approved', terminalRef: `DEMO-${id.slice(-6)}` },
});

const PROTOCOLS = { 'caisse-ap': caisseApTerminal, demo: demoTerminal };

/**
 * A terminal has one method, which never rejects:
 * `transact({ id, action: 'debit' | 'credit', amountMinor, currency }, { timeoutMs, signal })`.
 * It gives `{ status: 'approved', terminalRef }`, `{ status: 'declined', reason }` when it is certain that no money
 * moved, and otherwise `{ status: 'unknown' }`.
 */
export const openTerminal = (terminal) => PROTOCOLS[terminal.protocol](terminal);
