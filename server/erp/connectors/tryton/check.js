import { STANDARD_TENDERS } from '../../../../rules/index.js';
import { findOpenPeriod, methodName, readAccounts } from './accounts.js';
import { readUsers } from './company.js';
import { readToday } from './records.js';
import { findTillParty, PARTY_CODE } from './saleFacts.js';
import { idOf } from './names.js';

const GROUPS = ['Sales', 'Stock', 'Stock Force Assignment', 'Account'];

// No store switches exchanges on or off.
const TENDERS_OF_ANY_STORE = [...STANDARD_TENDERS, 'exchange'];

const unless = (isFine, problem, mend) => (isFine ? [] : [{ problem, mend }]);

const checkModules = async (rpc) => {
  const models = { stock: 'stock.move', sale: 'sale.sale', purchase: 'purchase.purchase' };
  const found = await rpc.find('ir.model', [['model', 'in', Object.values(models)]], ['model']);
  return Object.entries(models).flatMap(([name, model]) =>
    unless(
      found.some((row) => row.model === model),
      `The module ${name} is not active.`,
      'Activate it under Administration > Modules.',
    ),
  );
};

const checkAccount = async (rpc) => {
  const [user] = await rpc.read('res.user', [await rpc.userId()], ['groups.name'], { language: 'en' });
  return [
    ...unless(
      await rpc.companyId(),
      'The service account has no company.',
      'Give it its company, and make that current.',
    ),
    ...GROUPS.flatMap((name) =>
      unless(
        user['groups.'].some((group) => group.name === name),
        `The service account is not in the group "${name}".`,
        'Add it under Administration > Users > Access Permissions.',
      ),
    ),
  ];
};

const checkBooks = async (rpc) => {
  const [{ methods, revenue, journal }, today] = [await readAccounts(rpc), await readToday(rpc)];
  return [
    ...unless(
      await findTillParty(rpc),
      `No party has the code ${PARTY_CODE} and an address.`,
      'Create one. Anonymous sales are made out to it.',
    ),
    ...TENDERS_OF_ANY_STORE.map(methodName).flatMap((name) =>
      unless(
        methods.has(name),
        `No invoice payment method is named "${name}".`,
        'Create it under Financial > Configuration > Journals, with the account that this money goes to.',
      ),
    ),
    ...unless(revenue, 'There is no default revenue account.', 'Set it under Financial > Configuration.'),
    ...unless(
      journal,
      'There is no revenue journal.',
      'Create one under Financial > Configuration > Journals.',
    ),
    ...unless(
      await findOpenPeriod(rpc, today),
      `No period is open for ${today}.`,
      'Create the fiscal year and its periods.',
    ),
  ];
};

const checkStores = async (rpc) => {
  const warehouses = await rpc.find(
    'stock.location',
    [['type', '=', 'warehouse']],
    ['name', 'code', 'lost_found_location'],
  );
  const managers = (await readUsers(rpc, [])).filter(({ roles }) => roles.includes('manager'));
  const [kilogram] = await rpc.find('product.uom', [['symbol', '=', 'kg']], ['digits', 'rounding']);
  const isWeighed =
    (await rpc.run('product.template', 'search_count', [['default_uom.symbol', '=', 'kg']])) > 0;
  return [
    ...warehouses.flatMap(({ id, name, code, lost_found_location: lost }) => [
      ...unless(lost, `The warehouse "${name}" has no Lost and Found location.`, 'Set one on the warehouse.'),
      ...unless(
        managers.some(({ storeIds }) => storeIds.includes(idOf('warehouse', id))),
        `Nobody manages the store "${name}".`,
        `Put a user in the groups "POS Manager" and "POS Store ${code || name}".`,
      ),
    ]),
    ...unless(
      !isWeighed || (kilogram.digits >= 3 && kilogram.rounding <= 0.001),
      'The Kilogram unit does not count grams.',
      'Give it a rounding of 0.001 and 3 digits.',
    ),
  ];
};

/** What Tryton lacks, as `[{ problem, mend }]`. Without its modules and rights, the rest can't be looked at. */
export const check = async (rpc) => {
  const basics = [...(await checkModules(rpc)), ...(await checkAccount(rpc))];
  return basics.length > 0 ? basics : [...(await checkBooks(rpc)), ...(await checkStores(rpc))];
};
