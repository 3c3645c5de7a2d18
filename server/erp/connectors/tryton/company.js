import { ROLES } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { refused } from '../../errors.js';
import { idOf, trytonId } from './names.js';

const ROLE_GROUPS = new Map(ROLES.map((role) => [`pos ${role}`, role]));
const STORE_GROUP = 'pos store ';

export const readWarehouses = (rpc, options) =>
  rpc.find(
    'stock.location',
    [['type', '=', 'warehouse']],
    ['name', 'code', 'storage_location', 'picking_location', 'address.full_address'],
    {},
    options,
  );

export const readWarehouse = async (rpc, store) => {
  const fields = ['name', 'storage_location', 'lost_found_location'];
  return (await rpc.read('stock.location', [trytonId('warehouse', store.id)], fields))[0];
};

/** The locations that a new shipment must name from 7.0 on. In 6.0, they follow from its warehouse. */
export const shipmentLocations = async (rpc, warehouseId, side) => {
  if (rpc.series() === '6.0') return {};
  const fields = ['storage_location', 'picking_location', `${side}_location`];
  const [warehouse] = await rpc.read('stock.location', [warehouseId], fields);
  return {
    [`warehouse_${side}`]: warehouse[`${side}_location`],
    warehouse_storage: (side === 'output' && warehouse.picking_location) || warehouse.storage_location,
  };
};

export const lostAndFound = (warehouse) => {
  if (warehouse.lost_found_location) return warehouse.lost_found_location;
  throw refused(`The warehouse "${warehouse.name}" has no Lost and Found location in Tryton.`, {
    code: 'no_loss_location',
    name: warehouse.name,
  });
};

export const readStores = async (rpc, options) => {
  const [company] = await rpc.find(
    'company.company',
    [['id', '=', await rpc.companyId(options)]],
    ['currency.code', 'timezone'],
    {},
    options,
  );
  return (await readWarehouses(rpc, options)).map((warehouse) => ({
    id: idOf('warehouse', warehouse.id),
    name: warehouse.name,
    currency: company['currency.'].code,
    salesLocationId: idOf('location', warehouse.picking_location ?? warehouse.storage_location),
    ...(company.timezone && { timeZone: company.timezone }),
    ...(warehouse['address.'] && { address: warehouse['address.'].full_address }),
  }));
};

/** Active users of the company, with what their groups give them. One with no role may do nothing here. */
export const readUsers = async (rpc, domain, options) => {
  const warehouses = await readWarehouses(rpc, options);
  const users = await rpc.find(
    'res.user',
    [...domain, ['companies', '=', await rpc.companyId(options)]],
    ['name', 'login', 'language.code', 'groups.name', 'create_date', 'write_date'],
    {},
    options,
  );
  return users.map((user) => {
    const groups = user['groups.'].map(({ name }) => name.toLowerCase());
    // Only a group gives a store: people can change their own current warehouse.
    const worksAt = ({ code, name }) => groups.includes(STORE_GROUP + (code || name).toLowerCase());
    return {
      id: idOf('user', user.id),
      erpUserId: String(user.id),
      username: user.login,
      displayName: user.name || user.login,
      roles: [...ROLE_GROUPS].filter(([name]) => groups.includes(name)).map(([, role]) => role),
      storeIds: warehouses.filter(worksAt).map(({ id }) => idOf('warehouse', id)),
      // Tryton shows neither a password's hash nor when it was set, so any edit of the user counts as a new one.
      passwordStamp: user.write_date ?? user.create_date,
      locale: user['language.']?.code.startsWith('fr') ? 'fr' : 'en',
    };
  });
};

/** Which store each of Tryton's locations belongs to. A store's are those under its warehouse's storage location. */
export const mapPlaces = (warehouses, locations) => {
  const byId = new Map(locations.map((location) => [location.id, location]));
  const children = groupBy(locations, ({ parent }) => parent);
  const within = (id) => [id, ...(children.get(id) ?? []).flatMap((child) => within(child.id))];
  const storeIds = new Map(
    warehouses.flatMap(({ id, storage_location }) =>
      within(storage_location).map((locationId) => [locationId, idOf('warehouse', id)]),
    ),
  );
  const holdsStock = (id) => byId.get(id)?.type === 'storage';
  return {
    storeOf: (id) => storeIds.get(id),
    shelvesWithin: (id) => within(id).filter(holdsStock),
    shelves: [...storeIds.keys()].filter(holdsStock),
    toLocation: (id) => {
      const { name, code, parent } = byId.get(id);
      return {
        id: idOf('location', id),
        storeId: storeIds.get(id),
        code: code || name,
        zone: byId.get(parent)?.name ?? name,
        barcode: code || name,
      };
    },
  };
};
