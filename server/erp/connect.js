import { Refusal } from '../../rules/index.js';
import { getStores } from '../core/db/stores.js';
import { unavailable } from './errors.js';
import { hasAccess, importUser } from './importCompany.js';
import { connectTryton } from './connectors/tryton/index.js';

const checkSettings = ({ erpUrl, erpUser, erpPassword, demo }) => {
  if (demo) throw new Refusal('invalid', '--demo has its own accounts and stock, and takes no --erp-url');
  if (!/^https?:\/\/[^/@]+\/.+/.test(erpUrl) || !URL.canParse(erpUrl)) {
    throw new Refusal(
      'invalid',
      "--erp-url ends with the database's name, as in https://erp.example.com/shop",
    );
  }
  if (!erpUser || !erpPassword) throw new Refusal('invalid', '--erp-url needs --erp-user and --erp-password');
};

/** What stands in `services.erp` for the built-in ERP where `--erp-url` is set. */
export const connectErp = (services) => {
  checkSettings(services.config);
  const { erpUrl: url, erpUser: username, erpPassword: password } = services.config;
  const connector = connectTryton({ url, username, password, signal: services.signal });
  return {
    connector,
    authenticate: async (credentials) => {
      const user = await connector.authenticate(credentials);
      if (!user) return null;
      if (!hasAccess(user)) {
        throw new Refusal('erp_no_access', 'This ERP account has no role or no store', { status: 403 });
      }
      if ((await getStores(services.db, user.storeIds)).length === 0) {
        throw unavailable('its stores have not been read yet');
      }
      return importUser(services, user);
    },
  };
};
