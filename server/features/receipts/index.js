import { sql } from 'kysely';
import { tableSource } from '../../core/feed/tableSource.js';
import { checkMailConfig, mailOptions } from './mail.js';
import { eraseExpired } from './erase.js';
import { receiptItem } from './queue.js';
import { routes } from './routes.js';
import { sendReceipts } from './send.js';

export default {
  routes,
  options: mailOptions,
  start: ({ config }) => checkMailConfig(config),
  outbox: { receipt: receiptItem },
  feed: {
    erasures: tableSource('erasures', ({ salt, digest, at }) => ({ salt, digest, at })),
    failedEmails: tableSource('flags', ({ entity_id: saleId, at }) => ({ saleId, at }), {
      // A literal, so that the partial index serves the query.
      filter: (query) => query.where('code', '=', sql.lit('email_failed')),
    }),
  },
  jobs: [
    { name: 'receipt-mail', everyMs: 30_000, run: sendReceipts },
    { name: 'receipt-erasure', everyMs: 3_600_000, run: eraseExpired },
  ],
};
