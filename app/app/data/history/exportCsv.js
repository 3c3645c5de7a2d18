import {
  ACCESS,
  amountsApart,
  ENTRY_KINDS,
  hasRole,
  ledgerFigures,
  lineName,
  Refusal,
  storeTime,
  sum,
  toAmount,
} from '../../../../rules/index.js';
import { readCorrections } from './corrections.js';
import { listTenders, readPage, standingOfRow } from './list.js';
import { mergeOtherTills } from './merge.js';
import { asText, BYTE_ORDER_MARK, DIALECTS, toCsvLines } from './spreadsheet.js';

// Each page holds the database and then the screen, so a small one keeps both answering.
const PAGE_ROWS = 250;

const columnsOf = (methods) =>
  `date time number kind status saleNumber cashier total net tax ${methods.join(' ')} cashRounding currency
  items reason approver`.split(/\s+/);

/** An entry's line, then one for each correction of it, so that the columns add up to the takings. */
const linesOf = (row, { store, language, point, word, nameOf, corrections, methods }) => {
  const record = JSON.parse(row.record);
  const { total, taxes, tenders, cashRounding } = ledgerFigures(row.kind, record);
  const figure = (value) => toAmount(value, record.currency).replace('.', point);
  const tax = sum(taxes.map((rate) => rate.tax));
  // Gift cards and deposits are in the total, and are no turnover.
  const apart = sum(amountsApart({ lines: [], ...record }).map(({ amount }) => amount));
  const net = tax.neg().plus(total).minus(apart.times(ENTRY_KINDS[row.kind].sign));
  const { date, time } = storeTime(store, record.createdAt);
  const items = (record.lines ?? []).map((line) =>
    `${lineName(line, language)} × ${line.qty}`.replace(/\.(?=\d+$)/, point),
  );
  const cells = [
    date,
    time,
    asText(record.number),
    word(`kinds.${row.kind}`),
    row.kind === 'sale' ? word(`standings.${standingOfRow(row)}`) : '',
    asText(record.saleNumber),
    asText(nameOf(record.cashierId, record.cashierName)),
    ...[total, net, tax, ...methods.map((method) => tenders[method] ?? 0), cashRounding].map(figure),
    record.currency,
    asText(items.join(' | ')),
    asText(record.cancelReason ?? record.reason),
    asText(record.approval && nameOf(record.approval.approverId)),
  ];
  const correctionCells = (correction) => {
    const figures = ['total', 'net', 'tax', 'card'].filter((column) => correction[column]);
    const filled = {
      date,
      time,
      number: asText(record.number),
      kind: word('kinds.correction'),
      saleNumber: asText(record.saleNumber),
      ...Object.fromEntries(figures.map((column) => [column, figure(correction[column])])),
      currency: record.currency,
      reason: asText(correction.note),
    };
    return columnsOf(methods).map((column) => filled[column] ?? '');
  };
  return [cells, ...corrections.filter((each) => each.record.id === record.id).map(correctionCells)];
};

// With no dates chosen the list fetches the last weeks only, but a file must hold every row.
const FIRST_DAY = '1000-01-01';

const isMerged = (data, filter) =>
  mergeOtherTills(data, { ...filter, from: filter.from ?? FIRST_DAY }).then(
    () => true,
    (error) => (error instanceof Refusal ? false : Promise.reject(error)),
  );

/**
 * The entries of a filter as CSV for Excel in `language`, for a manager. `word(key)` gives a heading or a status,
 * and `nameOf(id, fallback)` a person. The text goes to `write` a page at a time, so none of it stays in memory.
 * Resolves to `{ count }`, and leaves an audit entry. Resolves to null where the other tills' entries can't be fetched
 * first, unless `allowPartial`.
 */
export const exportCsv = async (data, filter, { language, word, nameOf, write, allowPartial = false }) => {
  const store = data.store();
  const { user } = data.session.state.getState();
  if (!hasRole(user, ACCESS.management)) throw new Refusal('forbidden');
  if (!allowPartial && !(await isMerged(data, filter))) return null;
  const { point } = DIALECTS[language];
  const corrections = await readCorrections(data, filter);
  const methods = await listTenders(data);
  const toLines = (rows) => toCsvLines(rows, language);

  write(BYTE_ORDER_MARK + toLines([columnsOf(methods).map((column) => word(`csv.${column}`))]));
  let count = 0;
  let after = null;
  do {
    const { rows, next } = await readPage(data, filter, { columns: 'kind, record', after, limit: PAGE_ROWS });
    write(
      toLines(
        rows.flatMap((row) => linesOf(row, { store, language, point, word, nameOf, corrections, methods })),
      ),
    );
    count += rows.length;
    after = next;
  } while (after);

  await data.operate((op) =>
    op.audit('history.exported', 'store', store.id, { from: filter.from, to: filter.to, count }),
  );
  return { count };
};
