import { canonical, Refusal } from '../../../rules/index.js';

/** Whether this very entry came before, under another outbox id. */
export const isStored = async ({ trx }, id, payload) => {
  const row = await trx.selectFrom('ledger').select('record').where('id', '=', id).executeTakeFirst();
  if (row && canonical(JSON.parse(row.record)) !== canonical(payload)) {
    throw new Refusal('id_reused', 'This id was already used for other content', { field: 'payload.id' });
  }
  return Boolean(row);
};
