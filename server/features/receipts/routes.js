import { Type } from '@sinclair/typebox';
import { ACCESS, Refusal } from '../../../rules/index.js';
import { Hash, Id, Instant } from '../../../rules/schemas/common.js';
import { EmailAsk, ErasureAsk } from '../../../rules/schemas/receipts.js';
import { recordAudit } from '../../core/audit/record.js';
import { findEntry } from '../../core/ledger/entries.js';
import { mailMode } from './mail.js';
import { writeStore } from '../../core/db/writeStore.js';
import { eraseAddress } from './erase.js';
import { queueReceipt } from './queue.js';
import { announceMail } from './send.js';

const ErasureAnswer = Type.Object({
  erased: Type.Integer(),
  erasure: Type.Object({ salt: Type.String(), digest: Hash, at: Instant }),
});

export const routes = (api, services) => {
  // Here and not in `start`, which also runs for commands that know nothing of the mail server.
  api.addHook('onReady', () => announceMail(services));

  const saleStore = async ({ body }) => (await findEntry(services.db, body.saleId))?.storeId;

  api.post(
    '/receipts/email',
    {
      schema: {
        summary: 'Queue a receipt for email',
        body: EmailAsk,
        response: { 200: Type.Object({ id: Id, status: Type.Literal('queued') }) },
      },
      config: { access: { roles: ACCESS.till, store: saleStore } },
    },
    async (request) => {
      const { body, user, deviceId } = request;
      const storeId = await saleStore(request);
      if (!storeId) throw new Refusal('receipt_sale_not_found', 'The server does not have this sale');
      if (!mailMode(services.config)) throw new Refusal('no_mail_server', 'No mail server is set up');
      const id = body.id ?? services.newId();
      await writeStore(services, storeId, async (write) => {
        const receipt = { ...body, id, language: body.language ?? user.locale, createdAt: write.now };
        if (!(await queueReceipt(write, receipt))) return;
        const entry = { action: 'receipt.emailed', entityType: 'sale', entityId: body.saleId };
        await recordAudit(write, { ...entry, userId: user.id, deviceId });
      });
      return { id, status: 'queued' };
    },
  );

  api.post(
    '/receipts/erase',
    {
      schema: {
        summary: 'Erase a customer’s address in all of the manager’s stores',
        body: ErasureAsk,
        response: { 200: ErasureAnswer },
      },
      config: { access: { roles: ACCESS.management } },
    },
    (request) => eraseAddress(services, request.body.email, request),
  );
};
