import { Type } from '@sinclair/typebox';
import { ACCESS, Refusal } from '../../rules/index.js';
import { Id, Instant, text } from '../../rules/schemas/common.js';
import { selectInStore } from '../core/db/bulk.js';
import { inStore } from '../core/http/access.js';
import { writeStore } from '../core/db/writeStore.js';
import { readNotices } from './notices.js';
import { auditPosting, noteGoodsPosted, UNFINISHED, updatePostings } from './postings.js';

export const JOB = 'erp';

const FAILURES_SHOWN = 50;

const orNull = (schema) => Type.Union([schema, Type.Null()]);
const Reference = text(250, 1);
const params = Type.Object({ id: Id });

const Cause = Type.Object({ code: Type.String(), name: Type.Optional(Type.String()) });

const Status = Type.Object({
  name: orNull(Type.String()),
  syncedAt: orNull(Instant),
  problem: orNull(Type.String()),
  pending: Type.Integer(),
  failed: Type.Integer(),
  failures: Type.Array(
    Type.Object({
      reference: Reference,
      kind: Type.String(),
      number: orNull(Type.String()),
      at: Instant,
      reason: Type.String(),
      cause: Cause,
    }),
  ),
  unsupported: Type.Integer(),
  notices: Type.Array(
    Type.Object({ kind: Type.String(), id: Type.String(), name: Type.String(), cause: Cause }),
  ),
});

const failedIn = (db, storeId) =>
  selectInStore(db, 'erp_postings', storeId).selectAll().where('state', '=', 'failed');

const toFailure = ({ reference, kind, reason, cause, document }) => {
  const { at, record, invoice, closing } = JSON.parse(document);
  return {
    reference,
    kind,
    number: closing ? `${closing.tillCode}-${closing.number}` : ((record ?? invoice)?.number ?? null),
    at,
    reason,
    cause: JSON.parse(cause),
  };
};

const readStatus = async ({ db, erp }, storeId) => {
  const link = await db.selectFrom('erp_link').selectAll().executeTakeFirst();
  const counts = await selectInStore(db, 'erp_postings', storeId)
    .select(({ fn }) => ['state', fn.countAll().as('count')])
    .where('state', 'in', UNFINISHED)
    .groupBy('state')
    .execute();
  const count = (wanted) => Number(counts.find(({ state }) => state === wanted)?.count ?? 0);
  return {
    name: erp.connector?.name ?? null,
    syncedAt: link.synced_at,
    problem: link.problem,
    pending: count('pending'),
    failed: count('failed'),
    failures: (await failedIn(db, storeId).orderBy('seq').limit(FAILURES_SHOWN).execute()).map(toFailure),
    ...(await readNotices(db, storeId)),
  };
};

const retry = async (write, who, { reference }) => {
  const failed = failedIn(write.trx, write.store.id);
  // Sales that share a document in the ERP were refused alike, and can only go on together.
  const alike = failed
    .clearSelect()
    .select('reason')
    .where('reference', '=', reference ?? '');
  const rows = await (reference ? failed.where('reason', 'in', alike) : failed).execute();
  await updatePostings(write, rows, { state: 'pending' });
  for (const row of rows) await auditPosting(write, row, 'erp.retried', who);
};

const dismiss = async (write, who, { reference }) => {
  const row = await failedIn(write.trx, write.store.id).where('reference', '=', reference).executeTakeFirst();
  if (!row) throw new Refusal('posting_not_found', 'No refused posting has this reference');
  await updatePostings(write, [row], { state: 'dismissed' });
  await noteGoodsPosted(write, [row]);
  await auditPosting(write, row, 'erp.dismissed', {
    ...who,
    reason: row.reason,
    cause: JSON.parse(row.cause),
  });
};

export const routes = (api, services) => {
  const schema = (summary, body) => ({ summary, params, ...(body && { body }), response: { 200: Status } });
  const acting =
    (action) =>
    async ({ params: { id }, body, user, deviceId }) => {
      await writeStore(services, id, (write) => action(write, { userId: user.id, deviceId }, body));
      services.jobs.wake(JOB);
      return readStatus(services, id);
    };

  api.get(
    '/stores/:id/erp',
    { schema: schema('What waits for the ERP, and what it refused'), config: inStore(ACCESS.sync) },
    (request) => readStatus(services, request.params.id),
  );
  api.post(
    '/stores/:id/erp/retry',
    {
      schema: schema(
        'Send a refused posting again, with those refused for the same reason, or all',
        Type.Object({ reference: Type.Optional(Reference) }),
      ),
      config: inStore(ACCESS.sync),
    },
    acting(retry),
  );
  api.post(
    '/stores/:id/erp/dismiss',
    {
      schema: schema(
        'Give up a refused posting that was entered in the ERP by hand',
        Type.Object({ reference: Reference }),
      ),
      config: inStore(ACCESS.management),
    },
    acting(dismiss),
  );
};
