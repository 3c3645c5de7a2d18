import { caisseApTerminal } from './caisseAp.js';
import { demoTerminal } from './demo.js';

const PROTOCOLS = { 'caisse-ap': caisseApTerminal, demo: demoTerminal };

/**
 * A terminal has one method, which never rejects:
 * `transact({ id, action: 'debit' | 'credit', amountMinor, currency }, { timeoutMs, signal })`.
 * It gives `{ status: 'approved', terminalRef }`, `{ status: 'declined', reason }` when it is certain that no money
 * moved, and otherwise `{ status: 'unknown' }`.
 */
export const openTerminal = (terminal) => PROTOCOLS[terminal.protocol](terminal);
