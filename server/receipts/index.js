import { tableSource } from '../feed/tableSource.js';
import { checkMailConfig, mailOptions } from '../mail/index.js';
import { eraseExpired } from './erase.js';
import { receiptItem } from './queue.js';
import { routes } from './routes.js';
import { sendReceipts } from './send.js';

export default {
  routes,
  options: mailOptions,
  start: ({ config }) => checkMailConfig(config),
  outbox: { receipt: receiptItem },
  feed: { erasures: tableSource('erasures', ({ salt, digest, at }) => ({ salt, digest, at })) },
  jobs: [
    { name: 'receipt-mail', everyMs: 30_000, run: sendReceipts },
    { name: 'receipt-erasure', everyMs: 3_600_000, run: eraseExpired },
  ],
};
