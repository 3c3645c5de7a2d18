import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../../rules/index.js';
import { writeStore } from '../db/writeStore.js';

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

/** Closes each store's epoch at its counter's value and opens a new one. */
export const openEpochs = async (services) => {
  for (const { id } of await services.db.selectFrom('stores').select('id').execute()) {
    await writeStore(services, id, async ({ trx }) => {
      await trx
        .insertInto('closed_epochs')
        .columns(['store_id', 'epoch', 'last_seq'])
        .expression(trx.selectFrom('stores').select(['id', 'epoch', 'seq']).where('id', '=', id))
        .execute();
      await trx.updateTable('stores').set({ epoch: newEpoch() }).where('id', '=', id).execute();
    });
  }
};

/** Refuses a cursor from a history that this database no longer has. An epoch belongs to one store. */
export const refuseLostCursor = async (db, cursor, storeId) => {
  if (!cursor) return;
  const { epoch, seq } = parseCursor(cursor);
  const {
    rows: [known],
  } = await sql`
    select id, seq from stores where epoch = ${epoch}
    union all select store_id, last_seq from closed_epochs where epoch = ${epoch}`.execute(db);
  if (!known || seq > known.seq) {
    throw new Refusal('server_restored', 'The server was restored from a backup: send again what you kept');
  }
  if (storeId && known.id !== storeId) {
    throw new Refusal('invalid', 'since is a cursor of another store', { field: 'since' });
  }
};
