import { setting } from '../core/setting.js';
import { connectErp } from './connect.js';
import { CONNECTORS } from './connectors/index.js';
import { exchange } from './exchange.js';
import { JOB, routes } from './routes.js';

const EXCHANGE_EVERY_MS = 5_000;

export default {
  routes,
  options: [
    setting(
      '--erp <name>',
      `${Object.keys(CONNECTORS).join(', ')}; tryton by default where --erp-url is set`,
    ),
    ...new Set(Object.values(CONNECTORS).flatMap(({ options }) => options)),
  ],
  start: connectErp,
  jobs: [{ name: JOB, everyMs: EXCHANGE_EVERY_MS, run: exchange }],
};
