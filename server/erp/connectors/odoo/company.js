import { ROLES } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused } from '../../errors.js';
import { byId, distinct, idOf } from './names.js';

const TESTED_VERSION = 19;

const ROLES_OF_GROUP = {
  'point_of_sale.group_pos_user': ['cashier'],
  'stock.group_stock_user': ['receiver', 'picker', 'counter'],
  'point_of_sale.group_pos_manager': ['manager'],
};
export const STORE_GROUP = 'POS store ';

const checkVersion = async (odoo) => {
  const { version, version_info: parts } = await odoo.version();
  if (parts[0] === TESTED_VERSION) return;
  throw refused(`This is Odoo ${version}. The connector was tested with Odoo ${TESTED_VERSION} only.`);
};

const TILL_FIELDS = [
  'name',
  'picking_type_id',
  'pricelist_id',
  'default_fiscal_position_id',
  'currency_id',
  'journal_id',
  'tip_product_id',
];

/**
 * What the other reads and the postings share. Each warehouse of the key's companies is a store. Its `till` is the
 * first point of sale that takes stock from it, and its `odoo` speaks for its company.
 */
export const readCompany = async (api) => {
  await checkVersion(api);
  const { lang, uid } = await api.call('res.users', 'context_get');
  const odoo = api.with({ lang });
  const warehouses = await odoo.find(
    'stock.warehouse',
    [],
    ['name', 'company_id', 'partner_id', 'lot_stock_id'],
  );
  const among = (field) => [['id', 'in', distinct(warehouses.map((warehouse) => warehouse[field]))]];
  const companies = byId(
    await odoo.find('res.company', among('company_id'), ['currency_id', 'parent_path', 'vat']),
  );
  const addresses = byId(
    await odoo.find('res.partner', among('partner_id'), ['street', 'street2', 'zip', 'city', 'tz']),
  );
  const currencies = byId(await odoo.find('res.currency', [], ['name']));
  const tills = await odoo.find('pos.config', [], TILL_FIELDS);
  const types = byId(
    await odoo.find(
      'stock.picking.type',
      [['id', 'in', tills.map((till) => till.picking_type_id)]],
      ['warehouse_id', 'default_location_src_id'],
    ),
  );
  const places = (name) => odoo.call('decimal.precision', 'precision_get', { application: name });

  const quantityPlaces = await places('Product Unit');

  return {
    odoo,
    userId: uid,
    currencies,
    quantityPlaces,
    pricePlaces: await places('Product Price'),
    warehouses: warehouses.map((warehouse) => {
      const till = tills.find(({ picking_type_id: type }) => types.get(type)?.warehouse_id === warehouse.id);
      const currencyId = till?.currency_id ?? companies.get(warehouse.company_id).currency_id;
      return {
        id: warehouse.id,
        storeId: idOf('warehouse', warehouse.id),
        name: warehouse.name,
        companyId: warehouse.company_id,
        // Its company, then those that it is a branch of.
        companyIds: distinct(
          companies.get(warehouse.company_id).parent_path.split('/').map(Number),
        ).reverse(),
        taxId: companies.get(warehouse.company_id).vat,
        address: addresses.get(warehouse.partner_id) ?? {},
        currencyId,
        currency: currencies.get(currencyId).name,
        floorId: types.get(till?.picking_type_id)?.default_location_src_id || warehouse.lot_stock_id,
        till,
        quantityPlaces,
        odoo: odoo.with({ allowed_company_ids: [warehouse.company_id] }),
      };
    }),
  };
};

export const toStore = ({
  storeId,
  name,
  currency,
  floorId,
  taxId,
  address: { street, street2, zip, city, tz },
}) => {
  const address = distinct([street, street2, distinct([zip, city]).join(' ')]).join('\n');
  return {
    id: storeId,
    name,
    currency,
    salesLocationId: idOf('location', floorId),
    ...(tz && { timeZone: tz }),
    ...(address && { address }),
    ...(taxId && { taxId }),
  };
};

/** Active staff, with what their groups give them. One with no role may do nothing here. */
export const readUsers = async (odoo, domain = []) => {
  const warehouses = await odoo.find('stock.warehouse', [], ['code', 'company_id']);
  const fields = ['name', 'login', 'lang', 'all_group_ids', 'company_ids', 'write_date'];
  const users = await odoo.find('res.users', [['share', '=', false], ...domain], fields);
  const storeGroups = await odoo.find('res.groups', [['name', '=ilike', `${STORE_GROUP}%`]], ['name']);
  const rolesOf = new Map();
  for (const [group, roles] of Object.entries(ROLES_OF_GROUP)) rolesOf.set(await odoo.builtIn(group), roles);

  return users.map((user) => {
    const roles = user.all_group_ids.flatMap((id) => rolesOf.get(id) ?? []);
    // Only a group narrows the stores: people can change their own default warehouse.
    const assigned = storeGroups
      .filter(({ id }) => user.all_group_ids.includes(id))
      .map(({ name }) => name.slice(STORE_GROUP.length).toLowerCase());
    const worksAt = ({ code, company_id: companyId }) =>
      user.company_ids.includes(companyId) &&
      (assigned.length === 0 || assigned.includes(code.toLowerCase()));
    return {
      id: idOf('user', user.id),
      erpUserId: String(user.id),
      username: user.login,
      displayName: user.name,
      roles: ROLES.filter((role) => roles.includes(role)),
      storeIds: warehouses.filter(worksAt).map(({ id }) => idOf('warehouse', id)),
      // Odoo doesn't say when a password changed, only when the account did.
      passwordStamp: user.write_date,
      locale: String(user.lang).startsWith('fr') ? 'fr' : 'en',
    };
  });
};

export const LOCATIONS = [
  'stock.location',
  [['usage', 'in', ['internal', 'view']]],
  ['name', 'complete_name', 'barcode', 'usage', 'warehouse_id', 'location_id', 'parent_path'],
];

/** Which store each of Odoo's locations belongs to. A store's `shelves` are its warehouse's internal locations. */
export const mapPlaces = (warehouses, locations) => {
  const all = byId(locations);
  const ours = byId(warehouses);
  const shelves = locations.filter(({ usage, warehouse_id: id }) => usage === 'internal' && ours.has(id));
  const nameOf = ({ warehouse_id: id, name }) => `${id} ${name.toLowerCase()}`;
  const namesakes = groupBy(shelves, nameOf);
  const storeOf = (id) => ours.get(all.get(id)?.warehouse_id)?.storeId;
  const isWithin = (id, parentId) => Boolean(all.get(id)?.parent_path.split('/').includes(String(parentId)));
  return {
    storeOf,
    isWithin,
    nameOf: (id) => ours.get(all.get(id)?.warehouse_id)?.name,
    shelves: shelves.map(({ id }) => id),
    locations: shelves.map((shelf) => {
      const code = namesakes.get(nameOf(shelf)).length > 1 ? shelf.complete_name : shelf.name;
      return {
        id: idOf('location', shelf.id),
        storeId: storeOf(shelf.id),
        code,
        zone: all.get(shelf.location_id)?.name ?? code,
        barcode: shelf.barcode || code,
      };
    }),
  };
};
