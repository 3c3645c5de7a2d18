import { Option } from 'commander';
import { nanoid } from 'nanoid';
import { LIMITS, Refusal, ROLES } from '../../../rules/index.js';
import { addAccount, changeAccount } from '../../company/staff/accounts.js';
import { listUsers } from '../../company/staff/users.js';
import { listStores } from '../../core/db/stores.js';
import { setting } from '../../core/setting.js';
import { subcommand, withOpenServices } from '../context.js';

const MADE_PASSWORD_LENGTH = 14;

const parseList = (list) => list.split(',').map((value) => value.trim());

const accountOptions = (command) =>
  command
    .option('--name <name>', 'as the app and receipts show it')
    .option('--roles <roles>', `comma-separated: ${ROLES.join(', ')}`, parseList)
    .option('--stores <ids>', 'comma-separated', parseList)
    .addOption(new Option('--locale <locale>', 'language; fr at first').choices(['fr', 'en']))
    .addOption(setting('--password <password>', `at least ${LIMITS.shortestPassword} characters`))
    .addOption(setting('--pin <pin>', "a manager's PIN: 6 to 12 digits, and no run or repeat"));

const changesIn = ({ name, roles, stores, locale, password, pin }) => ({
  displayName: name,
  roles,
  storeIds: stores,
  locale,
  password,
  pin,
});

const onlyStore = async (db) => {
  const stores = await listStores(db);
  if (stores.length !== 1)
    throw new Refusal('invalid', "Name the user's stores with --stores; `store list` shows them");
  return stores[0].id;
};

const create = async (services, username, options) => {
  if (!options.roles) throw new Refusal('invalid', `Give the user's roles with --roles: ${ROLES.join(', ')}`);
  const password = options.password ?? nanoid(MADE_PASSWORD_LENGTH);
  const storeIds = options.stores ?? [await onlyStore(services.db)];
  await addAccount(services, { ...changesIn(options), username, storeIds, password });
  console.log(options.password ? `Created ${username}` : `Created ${username} with the password ${password}`);
};

const change = (verb, changesOf) =>
  withOpenServices(async (services, username, options) => {
    await changeAccount(services, { username, ...changesOf(options) });
    console.log(`${verb} ${username}`);
  });

const list = async ({ db }) => {
  const rows = (await listUsers(db)).map((user) => ({
    ...user,
    roles: user.roles.join(),
    stores: user.storeIds.join(),
  }));
  console.table(rows, ['id', 'username', 'displayName', 'roles', 'stores', 'active']);
};

export default (program) => {
  const user = program.command('user').description('set up the accounts of a shop with no ERP');
  accountOptions(
    subcommand(user, 'create <username>', 'create an account; without --password, one is made and shown'),
  ).action(withOpenServices(create));
  accountOptions(subcommand(user, 'update <username>', 'change what is given')).action(
    change('Updated', changesIn),
  );
  subcommand(user, 'disable <username>', 'end their sessions and refuse their sign-in').action(
    change('Disabled', () => ({ active: false })),
  );
  subcommand(user, 'enable <username>', 'allow their sign-in again').action(
    change('Enabled', () => ({ active: true })),
  );
  subcommand(user, 'list', 'list the accounts').action(withOpenServices(list));
};
