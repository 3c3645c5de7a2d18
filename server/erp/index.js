import { setting } from '../core/setting.js';
import { connectErp } from './connect.js';
import { exchange } from './exchange.js';
import { JOB, routes } from './routes.js';

const EXCHANGE_EVERY_MS = 5_000;

export default {
  routes,
  options: [
    setting('--erp-url <url>', 'a Tryton server and its database; without it, the built-in ERP'),
    setting('--erp-user <login>', 'the Tryton account that reads and posts'),
    setting('--erp-password <password>', 'its password, best given by the environment'),
  ],
  start(services) {
    if (services.config.erpUrl) services.erp = connectErp(services);
  },
  jobs: [{ name: JOB, everyMs: EXCHANGE_EVERY_MS, run: exchange }],
};
