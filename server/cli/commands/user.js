import { Type } from '@sinclair/typebox';
import { Option } from 'commander';
import { nanoid } from 'nanoid';
import { checkShape, LIMITS, Refusal, ROLES } from '../../../rules/index.js';
import { oneOf, text } from '../../../rules/schemas/common.js';
import { findUser, listUsers, Pin, saveUser } from '../../company/staff/users.js';
import { listStores } from '../../core/db/stores.js';
import { storageOptions, withServices } from '../context.js';
import { setting } from '../../core/setting.js';

const MIN_PASSWORD_LENGTH = 8;
const MADE_PASSWORD_LENGTH = 14;

const Account = Type.Partial(
  Type.Object({
    username: text(LIMITS.idLength, 1),
    displayName: text(LIMITS.nameLength, 1),
    roles: Type.Array(oneOf(ROLES)),
    password: Type.String({
      minLength: MIN_PASSWORD_LENGTH,
      maxLength: LIMITS.nameLength,
      description: `${MIN_PASSWORD_LENGTH} to ${LIMITS.nameLength} characters long`,
    }),
    pin: Pin,
  }),
);

const parseList = (list) => list.split(',').map((value) => value.trim());

const accountOptions = (command) =>
  storageOptions(command)
    .option('--name <name>', 'as the app and receipts show it')
    .option('--roles <roles>', `comma-separated: ${ROLES.join(', ')}`, parseList)
    .option('--stores <ids>', 'comma-separated', parseList)
    .addOption(new Option('--locale <locale>', 'language; fr at first').choices(['fr', 'en']))
    .addOption(setting('--password <password>', `at least ${MIN_PASSWORD_LENGTH} characters`))
    .addOption(setting('--pin <pin>', "a manager's PIN: 6 to 12 digits, and no run or repeat"));

const changesIn = ({ name, roles, stores, locale, password, pin }) => ({
  displayName: name,
  roles,
  storeIds: stores,
  locale,
  password,
  pin,
});

const save = async (services, changes, roles) => {
  checkShape(Account, changes, '');
  const storeIds = (await listStores(services.db)).map(({ id }) => id);
  const unknown = changes.storeIds?.find((id) => !storeIds.includes(id));
  if (unknown !== undefined) throw new Refusal('store_not_found', `There is no store ${unknown}`);
  if (changes.pin && !roles.includes('manager')) throw new Refusal('invalid', 'Only a manager has a PIN');
  const details = { roles, newPassword: Boolean(changes.password), newPin: Boolean(changes.pin) };
  await saveUser(services, changes, {
    action: changes.active === false ? 'user.disabled' : 'user.saved',
    details,
  });
};

const onlyStore = async (db) => {
  const stores = await listStores(db);
  if (stores.length !== 1)
    throw new Refusal('invalid', "Name the user's stores with --stores; `store list` shows them");
  return stores[0].id;
};

const create = async (services, username, options) => {
  if (await findUser(services.db, username))
    throw new Refusal('user_exists', `There is already a user ${username}`);
  if (!options.roles) throw new Refusal('invalid', `Give the user's roles with --roles: ${ROLES.join(', ')}`);
  const password = options.password ?? nanoid(MADE_PASSWORD_LENGTH);
  const storeIds = options.stores ?? [await onlyStore(services.db)];
  await save(
    services,
    { ...changesIn(options), id: services.newId(), username, storeIds, password },
    options.roles,
  );
  console.log(options.password ? `Created ${username}` : `Created ${username} with the password ${password}`);
};

const change = (verb, changesOf) => async (services, username, options) => {
  const user = await findUser(services.db, username);
  if (!user) throw new Refusal('user_not_found', `There is no user ${username}`);
  await save(services, { id: user.id, ...changesOf(options) }, options.roles ?? user.roles);
  console.log(`${verb} ${username}`);
};

const list = async ({ db }) => {
  const rows = (await listUsers(db)).map((user) => ({
    ...user,
    roles: user.roles.join(),
    stores: user.storeIds.join(),
  }));
  console.table(rows, ['id', 'username', 'displayName', 'roles', 'stores', 'active']);
};

const run = (work) => (username, options) =>
  withServices(options, (services) => work(services, username, options));

export default (program) => {
  const user = program.command('user').description('set up the accounts of a shop with no ERP');
  const command = (usage, description) => user.command(usage).description(description);
  accountOptions(
    command('create <username>', 'create an account; without --password, one is made and shown'),
  ).action(run(create));
  accountOptions(command('update <username>', 'change what is given')).action(
    run(change('Updated', changesIn)),
  );
  storageOptions(command('disable <username>', 'end their sessions and refuse their sign-in')).action(
    run(change('Disabled', () => ({ active: false }))),
  );
  storageOptions(command('enable <username>', 'allow their sign-in again')).action(
    run(change('Enabled', () => ({ active: true }))),
  );
  storageOptions(command('list', 'list the accounts')).action((options) => withServices(options, list));
};
