import { Refusal } from '../../rules/index.js';
import { getStores } from '../core/db/stores.js';
import { CONNECTORS } from './connectors/index.js';
import { unavailable } from './errors.js';
import { hasAccess, importUser } from './importCompany.js';

const settingsFor = (name, options, config) =>
  Object.fromEntries(
    options.map((option) => {
      const value = config[option.attributeName()] || option.defaultValue;
      if (value === undefined) throw new Refusal('invalid', `--erp ${name} needs ${option.long}`);
      return [option.attributeName(), value];
    }),
  );

const signInThrough = (services, connector) => async (credentials) => {
  const user = await connector.authenticate(credentials);
  if (!user) return null;
  if (!hasAccess(user)) {
    throw new Refusal('erp_no_access', 'This ERP account has no role or no store', { status: 403 });
  }
  if ((await getStores(services.db, user.storeIds)).length === 0) {
    throw unavailable('its stores have not been read yet');
  }
  return importUser(services, user);
};

/** The connector that the flags name, or null. */
export const openConnector = async (config, services) => {
  const name = config.erp || (config.erpUrl && 'tryton');
  if (!name) return null;
  if (config.demo) throw new Refusal('invalid', '--demo has its own accounts and stock, and takes no ERP');
  if (!Object.hasOwn(CONNECTORS, name)) {
    throw new Refusal('invalid', `--erp is one of: ${Object.keys(CONNECTORS).join(', ')}`);
  }
  const { options, connect, ...declared } = CONNECTORS[name];
  return { ...declared, ...(await connect(settingsFor(name, options, config), services)) };
};

/** Puts that connector, if any, in the place of the built-in ERP. */
export const connectErp = async (services) => {
  const connector = await openConnector(services.config, services);
  if (!connector) return;
  services.erp.connector = connector;
  if (connector.signsIn) services.erp.authenticate = signInThrough(services, connector);
};
