import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../../rules/index.js';
import { writeStore } from '../../core/db/writeStore.js';
import { openTerminal } from './terminal/index.js';
import {
  findTransaction,
  giveUpLost,
  isLost,
  recordOutcome,
  runningTransactions,
  TERMINAL_TIMEOUT_MS,
} from './outcomes.js';
import { mayBeForgotten } from './restores.js';
import { listTerminals } from '../../company/stores/terminals.js';

// Well inside the 15 s after which a device gives up on a request.
const ANSWER_WITHIN_MS = 8000;
const LOOK_EVERY_MS = 100;

/** The conversations with terminals that each process has under way. */
const conversations = new WeakMap();

export const startConversations = (services) => void conversations.set(services, new Set());

export const endConversations = (services) => Promise.all(conversations.get(services));

const converse = (services, terminal, transaction, currency) => {
  const { id, action, amount_minor: amountMinor, store_id: storeId } = transaction;
  const conversation = openTerminal(terminal)
    .transact(
      { id, action, amountMinor, currency },
      { timeoutMs: TERMINAL_TIMEOUT_MS, signal: services.signal },
    )
    .then((outcome) => writeStore(services, storeId, (write) => recordOutcome(write, id, outcome)))
    .catch((err) => services.log.error({ err, id }, 'The outcome of a card transaction was not saved'))
    .finally(() => conversations.get(services).delete(conversation));
  conversations.get(services).add(conversation);
};

// The store's lock is held, so no other process can take the terminal between this look and the insert.
const pickTerminal = async (write, terminalId) => {
  const terminals = await listTerminals(write.trx, write.store.id);
  if (terminals.length === 0) return { reason: 'no_terminal' };
  const terminal = terminals.find(({ id }) => (terminalId ? id === terminalId : terminals.length === 1));
  if (!terminal) return { reason: 'terminal_not_chosen' };
  const busy = await runningTransactions(write.trx)
    .where('store_id', '=', write.store.id)
    .where('terminal_id', '=', terminal.id)
    .executeTakeFirst();
  return busy && terminal.protocol !== 'demo' ? { reason: 'terminal_busy' } : { terminal };
};

/** The transaction that `wanted.id` already names, if any. It must be the same one. */
export const findRepeat = async (db, wanted) => {
  const known = await findTransaction(db, wanted.id);
  const same = ['store_id', 'action', 'sale_id', 'request_id', 'amount_minor'];
  if (known && same.some((column) => known[column] !== (wanted[column] ?? null))) {
    throw new Refusal('id_reused', 'This id was already used for another transaction', { field: 'id' });
  }
  return known;
};

export const insertTransaction = (write, transaction) =>
  write.trx
    .insertInto('card_transactions')
    .values({ ...transaction, started_at: write.now })
    .execute();

/**
 * Stores a new transaction, and sends it to its terminal only once that has committed: whatever happens next,
 * its id is spent. One that is only asked about, or that this database may have forgotten, goes to no terminal.
 */
export const beginTransaction = async (write, transaction, { terminalId, askedAtCursor, askOnly }) => {
  await giveUpLost(write);
  const isDoubtful = askOnly || (await mayBeForgotten(write, askedAtCursor));
  const { terminal, reason } = isDoubtful ? {} : await pickTerminal(write, terminalId);
  await insertTransaction(write, { ...transaction, terminal_id: terminal?.id, status: 'running' });
  if (terminal)
    write.afterCommit(() => converse(write.services, terminal, transaction, write.store.currency));
  else await recordOutcome(write, transaction.id, { status: isDoubtful ? 'unknown' : 'declined', reason });
};

/** The transaction once it has ended, or as it stands when it is time to answer. Another process may be running it. */
export const awaitOutcome = async (services, id) => {
  const answerAt = performance.now() + (services.config.cardWaitMs ?? ANSWER_WITHIN_MS);
  for (;;) {
    const transaction = await findTransaction(services.db, id);
    if (transaction?.status !== 'running') return transaction;
    if (isLost(services, transaction)) await writeStore(services, transaction.store_id, giveUpLost);
    else if (performance.now() >= answerAt || services.signal.aborted) return transaction;
    else await sleep(LOOK_EVERY_MS);
  }
};
