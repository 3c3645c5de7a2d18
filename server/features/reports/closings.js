import { Refusal, sum, toAmount } from '../../../rules/index.js';

const MOST_CLOSINGS = 10_000;

/** The main figures of every Z report made in the period, newest first. */
export const closingsReport = async (db, { stores, period }) => {
  const storeIds = stores.map(({ id }) => id);
  const rows = await db
    .selectFrom('till_records')
    .select(['store_id', 'business_day', 'record'])
    .where('store_id', 'in', storeIds)
    .where('entity_type', '=', 'till_closing')
    .where('business_day', '>=', period.from)
    .where('business_day', '<=', period.to)
    .orderBy('created_at', 'desc')
    .limit(MOST_CLOSINGS + 1)
    .execute();
  if (rows.length > MOST_CLOSINGS) {
    const message = `The period holds more than ${MOST_CLOSINGS} Z reports. Choose a shorter one, or one store`;
    throw new Refusal('report_too_long', message, { field: 'from' });
  }
  const closings = rows.map(({ store_id: storeId, business_day: day, record }) => {
    const { id, tillCode, number, cashierName, currency, total, taxes, tenders, difference } =
      JSON.parse(record);
    const tax = toAmount(sum(taxes.map((row) => row.tax)), currency);
    return { id, storeId, day, tillCode, number, cashierName, currency, total, tax, tenders, difference };
  });
  return { closings };
};
