/** What the server booked through each tender of a ledger entry, in minor units. */
export const tendersOf = async ({ db }, entryId) => {
  const rows = await db.selectFrom('ledger_tenders').selectAll().where('entry_id', '=', entryId).execute();
  return Object.fromEntries(rows.map((row) => [row.method, row.amount_minor]));
};
