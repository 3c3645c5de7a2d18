import { Refusal } from '../../rules/index.js';
import { setting } from '../core/setting.js';

// The options that several connectors take.
export const ERP_URL = setting('--erp-url <url>', "the ERP's server and its database");
export const ERP_USER = setting('--erp-user <login>', "the ERP's account that reads and posts");
export const ERP_PASSWORD = setting(
  '--erp-password <password>',
  'its password, best given by the environment',
);

export const checkErpUrl = (url) => {
  if (/^https?:\/\/[^/@]+\/.+/.test(url) && URL.canParse(url)) return;
  throw new Refusal('invalid', "--erp-url ends with the database's name, as in https://erp.example.com/shop");
};
