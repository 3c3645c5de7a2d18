import { randomBytes } from 'node:crypto';
import { Refusal } from '../../../rules/index.js';
import { writeStore } from '../db/writeStore.js';
import { COMPANY, selectCounters } from './counters.js';
import { writeCompany } from './writeCompany.js';

export const CURSOR_PATTERN = '^([0-9a-z]{1,32}(\\.[a-zA-Z]{1,32}:\\d{1,15}){0,64}\\.\\d{1,15})?$';

export const EPOCH_LENGTH = 12;

// Random even where a test passes its own ids in: a restored server must never repeat an epoch.
export const newEpoch = () => randomBytes(EPOCH_LENGTH / 2).toString('hex');

/** `behind` lists, as `[key, seq]`, the keys of the feed that have not been read as far as the others. */
export const toCursor = (epoch, seq, behind = []) =>
  `${epoch}${behind.map(([key, position]) => `.${key}:${position}`).join('')}.${seq}`;

export const parseCursor = (cursor) => {
  const [head, ...parts] = cursor.split('.');
  const seq = Number(parts.pop());
  const behind = parts.map((part) => part.split(':')).map(([key, position]) => [key, Number(position)]);
  return {
    epoch: head.slice(0, EPOCH_LENGTH),
    proof: head.slice(EPOCH_LENGTH),
    seq,
    behind: new Map(behind),
  };
};

const openEpoch = async ({ trx }, table, id) => {
  await trx
    .insertInto('closed_epochs')
    .columns(['store_id', 'epoch', 'last_seq'])
    .expression(selectCounters(trx).where('id', '=', id))
    .execute();
  await trx.updateTable(table).set({ epoch: newEpoch() }).where('id', '=', id).execute();
};

/** Closes each feed's epoch at its counter's value and opens a new one. */
export const openEpochs = async (services) => {
  for (const { id } of await services.db.selectFrom('stores').select('id').execute()) {
    await writeStore(services, id, (write) => openEpoch(write, 'stores', id));
  }
  await writeCompany(services, (write) => openEpoch(write, 'company', COMPANY));
};

/** Refuses a cursor from a history that this database no longer has. An epoch belongs to one feed. */
export const refuseLostCursor = async (db, cursor, feedId) => {
  if (!cursor) return;
  const { epoch, seq } = parseCursor(cursor);
  const closed = db.selectFrom('closed_epochs').select(['store_id', 'epoch', 'last_seq']);
  const known = await selectCounters(db)
    .where('epoch', '=', epoch)
    .unionAll(closed.where('epoch', '=', epoch))
    .executeTakeFirst();
  if (!known || seq > known.seq) {
    throw new Refusal('server_restored', 'The server was restored from a backup: send again what you kept');
  }
  if (feedId !== undefined && known.id !== feedId) {
    const [field, owner] = feedId === COMPANY ? ['companySince', 'a'] : ['since', 'another'];
    throw new Refusal('invalid', `${field} is a cursor of ${owner} store`, { field });
  }
};
