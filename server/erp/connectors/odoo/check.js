// What `warehouse-pos erp check` says of Odoo. It changes nothing there.
import { QUANTITY_PLACES } from '../../../../rules/index.js';
import { readUsers, STORE_GROUP } from './company.js';
import { findDebtAccount, findMethod, findOwnProduct, OWN_PRODUCTS, readMethods } from './tillSetUp.js';

const RIGHTS = {
  'point_of_sale.group_pos_manager': 'Point of Sale: Administrator',
  'stock.group_stock_manager': 'Inventory: Administrator',
  'account.group_account_invoice': 'Accounting: Invoicing',
  'product.group_product_manager': 'Products: Create',
};

// Goods that were not ordered add a line to the purchase.
const PURCHASE_RIGHT = { 'purchase.group_purchase_user': 'Purchase: User' };

/** Comes before the other checks, which need these rights. */
export const checkAccess = async (odoo) => {
  if (!(await odoo.hasField('res.company', 'point_of_sale_update_stock_quantities'))) {
    return [{ problem: 'Odoo has no Point of Sale app.', mend: 'Install it under Apps.' }];
  }
  const { uid } = await odoo.call('res.users', 'context_get');
  const rights = { ...RIGHTS, ...((await odoo.hasField('stock.picking', 'purchase_id')) && PURCHASE_RIGHT) };
  const findings = [];
  for (const [group, name] of Object.entries(rights)) {
    if (await odoo.call('res.users', 'has_group', { ids: [uid], group_ext_id: group })) continue;
    findings.push({
      problem: `The API key's user lacks the right "${name}".`,
      mend: 'Give it under Settings, Users.',
    });
  }
  return findings;
};

const checkTill = async (warehouse) => {
  const { odoo, name, till } = warehouse;
  if (!till) {
    return [
      {
        problem: `No point of sale takes its stock from "${name}", so its sales would be refused.`,
        mend: `If it sells, make a point of sale whose operation type is "${name}: PoS Orders".`,
      },
    ];
  }
  const findings = [];
  const methods = await readMethods(warehouse);
  for (const [tender, journal] of [
    ['cash', 'cash'],
    ['card', 'bank'],
  ]) {
    if (findMethod(methods, tender)) continue;
    findings.push({
      problem: `The point of sale "${till.name}" has no ${tender} payment method.`,
      mend: `Give it one with a ${journal} journal.`,
    });
  }
  const journals = [till.journal_id, ...methods.map((method) => method.journal_id)].filter(Boolean);
  for (const journal of await odoo.find(
    'account.journal',
    [
      ['id', 'in', journals],
      ['restrict_mode_hash_table', '=', true],
    ],
    ['name'],
  )) {
    findings.push({
      problem: `The journal "${journal.name}" locks its entries, so a closing that arrives after its day can't be dated back.`,
      mend: 'Give the point of sale a journal without "Secure Posted Entries with Hash".',
    });
  }
  for (const [key, { code, name: label, account }] of Object.entries(OWN_PRODUCTS)) {
    if (
      !account ||
      (await findOwnProduct(warehouse, key))?.property_account_income_id ||
      (await findDebtAccount(warehouse, key))
    )
      continue;
    findings.push({
      problem: `"${name}" has no account for: ${label}.`,
      mend: `If it uses them, make a service with the reference ${code} and a liability as its income account.`,
    });
  }
  return findings;
};

const checkStaff = async ({ odoo, userId }) => {
  const users = await readUsers(odoo, [['id', '!=', userId]]);
  const findings = users
    .filter(({ roles, storeIds }) => roles.length > 0 && storeIds.length === 0)
    .map(({ username }) => ({
      problem: `${username} has no store.`,
      mend: `Name their group "${STORE_GROUP}" and a warehouse's short name.`,
    }));
  if (users.some(({ roles }) => roles.includes('manager'))) return findings;
  return [
    ...findings,
    { problem: 'Nobody is a manager.', mend: 'Give someone "Point of Sale: Administrator".' },
  ];
};

export const checkCompany = async (company) => {
  const findings = await checkStaff(company);
  if (company.quantityPlaces < QUANTITY_PLACES) {
    findings.push({
      problem: `Odoo rounds quantities to ${company.quantityPlaces} decimals, so its stock of weighed goods will drift.`,
      mend: `Set "Product Unit" to ${QUANTITY_PLACES} digits under Settings, Technical, Decimal Accuracy.`,
    });
  }
  // A depot needs no till, as long as some store has one.
  const selling = company.warehouses.filter(({ till }) => till);
  for (const warehouse of selling.length > 0 ? selling : company.warehouses)
    findings.push(...(await checkTill(warehouse)));
  return findings;
};
