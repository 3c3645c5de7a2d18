import { Type } from '@sinclair/typebox';
import { customAlphabet } from 'nanoid';
import { Refusal } from '../../../rules/index.js';
import { Code } from '../../../rules/schemas/common.js';
import { addAccount } from '../../company/staff/accounts.js';
import { changeStore } from '../../company/stores/settings.js';
import { saveSetting } from '../../core/db/settings.js';
import { listStores } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { nativeSha256 } from '../../core/digest.js';
import { ownerOf } from '../../core/http/editing.js';
import { openStore } from './stores.js';

const CODE_SETTING = 'setUp.code';
// No look-alikes. Twelve of these are 59 bits, which nobody guesses over a network.
const newGroup = customAlphabet('ABCDEFGHJKMNPQRSTUVWXYZ23456789', 4);
const BODY_BYTES = 4096;

const digestOf = (code) => nativeSha256(code.toUpperCase().replace(/[\s-]/g, ''));

/** Whether nobody has an account, and no ERP will bring any. */
export const awaitsSetUp = async (services) =>
  !ownerOf(services, 'users') &&
  !(await services.db.selectFrom('users').select('id').limit(1).executeTakeFirst());

/** The code that opens the set-up, which replaces any earlier one. Null once the server is set up. */
export const newSetUpCode = async (services) => {
  if (!(await awaitsSetUp(services))) return null;
  const code = [newGroup(), newGroup(), newGroup()].join('-');
  await saveSetting(services.db, CODE_SETTING, digestOf(code));
  return code;
};

// Taken out of the database, so that of two requests at once only one has it. A refused set-up gives it back.
const withCode = async ({ db }, code, work) => {
  const taken = await db
    .deleteFrom('settings')
    .where('key', '=', CODE_SETTING)
    .where('value', '=', JSON.stringify(digestOf(code)))
    .returning('key')
    .executeTakeFirst();
  if (!taken)
    throw new Refusal('wrong_code', 'This is not the code that the server printed', {
      status: 403,
      field: 'code',
    });
  return work().catch(async (error) => {
    await saveSetting(db, CODE_SETTING, digestOf(code));
    throw error;
  });
};

const setUp = async (services, { store, manager }) => {
  // A try that was refused over its account has left its store.
  const [left, ...others] = await listStores(services.db);
  if (left && others.length === 0) await writeStore(services, left.id, (write) => changeStore(write, store));
  if (!left) await openStore(services, store);
  const storeIds = (await listStores(services.db)).map(({ id }) => id);
  const { username, displayName, password, pin, locale } = manager;
  await addAccount(services, { username, displayName, password, pin, locale, roles: ['manager'], storeIds });
  return { storeIds };
};

export const setUpRoutes = (api, services) =>
  api.post(
    '/set-up',
    {
      bodyLimit: BODY_BYTES,
      schema: {
        summary: "Create an empty server's store and manager, with the code that it printed",
        body: Type.Object({
          code: Code,
          store: Type.Object({ name: Type.String() }),
          manager: Type.Object({}),
        }),
      },
      config: { access: 'public' },
    },
    async ({ body }) => {
      if (!(await awaitsSetUp(services)))
        throw new Refusal('already_set_up', 'This server is set up already');
      return withCode(services, body.code, () => setUp(services, body));
    },
  );
