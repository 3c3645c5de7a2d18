import { sql } from 'kysely';
import { vouchersOf } from '../../../../rules/index.js';
import { insertRows } from '../bulk.js';
import { inKeyOrder } from '../dialect.js';

const PAGE_ROWS = 2000;

export const up = async (db) => {
  await sql
    .raw(
      `create table voucher_uses (
         reference text not null, sale_id text not null, store_id text not null,
         primary key (reference, sale_id)) ${inKeyOrder(db)}`,
    )
    .execute(db);

  // The vouchers of the sales that are stored already are spent too.
  for (let after = ''; after !== undefined;) {
    const sales = await db
      .selectFrom('ledger')
      .select(['id', 'store_id', 'record', 'completed'])
      .where('id', '>', after)
      .where('voucher_minor', '>', 0)
      .orderBy('id')
      .limit(PAGE_ROWS)
      .execute();
    const uses = sales.flatMap(({ id, store_id: storeId, record, completed }) =>
      vouchersOf(JSON.parse(completed ?? record).payments).map(({ key }) => ({
        reference: key,
        sale_id: id,
        store_id: storeId,
      })),
    );
    await insertRows(db, 'voucher_uses', uses, { skipDuplicates: true });
    after = sales.at(-1)?.id;
  }
};
