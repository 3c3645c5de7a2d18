import { randomBytes } from 'node:crypto';
import { Refusal } from '../../../rules/index.js';
import { insertNew } from '../../core/db/bulk.js';
import { recordAudit } from '../../core/audit/record.js';
import { nativeSha256 } from '../../core/digest.js';
import { writeStore } from '../../core/db/writeStore.js';

const audit = async (services, storeIds, action, name) => {
  for (const id of storeIds) {
    await writeStore(services, id, (write) =>
      recordAudit(write, { action, entityType: 'partner', entityId: name }),
    );
  }
};

/** The new partner's token, which is shown this once: only its hash is stored. */
export const createPartner = async (services, name, storeIds) => {
  const token = randomBytes(32).toString('base64url');
  const created = await insertNew(services.db, 'partner_tokens', {
    name,
    hash: nativeSha256(token),
    store_ids: JSON.stringify(storeIds),
    created_at: new Date(services.clock.now()).toISOString(),
  });
  if (!created) throw new Refusal('partner_exists', `There is already a partner ${name}. Revoke it first.`);
  await audit(services, storeIds, 'partner.created', name);
  return token;
};

export const revokePartner = async (services, name) => {
  const row = await services.db
    .deleteFrom('partner_tokens')
    .where('name', '=', name)
    .returning('store_ids')
    .executeTakeFirst();
  if (!row) throw new Refusal('partner_not_found', `There is no partner ${name}.`);
  await audit(services, JSON.parse(row.store_ids), 'partner.revoked', name);
};

const partners = (db) => db.selectFrom('partner_tokens').select(['name', 'store_ids', 'created_at']);

const toPartner = (row) => ({
  name: row.name,
  storeIds: JSON.parse(row.store_ids),
  createdAt: row.created_at,
});

export const listPartners = async (db) => (await partners(db).orderBy('name').execute()).map(toPartner);

export const findPartner = async (db, token) =>
  (await partners(db).where('hash', '=', nativeSha256(token)).execute()).map(toPartner)[0];
