import { customAlphabet } from 'nanoid';
import { flag } from '../../core/audit/record.js';
import { getSetting, saveSetting } from '../../core/db/settings.js';

const LETTERS = { invoice: 'F', credit_note: 'A' };
const PLACE_DIGITS = 5;

// A series gets a random code, since a restored database can't know which ones were opened after its backup.
const drawCode = customAlphabet('23456789BCDFGHJKMNPQRSTVWXZ', 5);

const keyOf = ({ store }) => `invoices.series.${store.id}`;

/** The next `{ number, series, place }`. The store's lock, and storing it in the same `write`, leave no gap. */
export const nextNumber = async (write, kind) => {
  const code = (await getSetting(write.trx, keyOf(write))) ?? drawCode();
  await saveSetting(write.trx, keyOf(write), code);
  const series = `${LETTERS[kind]}-${code}`;
  const last = await write.trx
    .selectFrom('invoices')
    .select('place')
    .where('series', '=', series)
    .orderBy('place', 'desc')
    .limit(1)
    .executeTakeFirst();
  const place = (last?.place ?? 0) + 1;
  return { number: `${series}-${String(place).padStart(PLACE_DIGITS, '0')}`, series, place };
};

/** Customers may hold numbers that the backup lacks, so a restore ends the store's series. */
export const closeSeries = async (write) => {
  const code = await getSetting(write.trx, keyOf(write));
  if (!code) return;
  await saveSetting(write.trx, keyOf(write), null);
  await flag(write, {
    code: 'invoice_series_closed',
    entityType: 'store',
    entityId: write.store.id,
    details: { series: code },
  });
};
