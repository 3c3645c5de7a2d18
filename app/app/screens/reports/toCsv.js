import { TENDERS, toAmount } from '../../../../rules/index.js';
import { asText, BYTE_ORDER_MARK, DIALECTS, toCsvLines } from '../../data/history/spreadsheet.js';
import { COLUMN_KINDS } from './reports.js';

/** A report's table as CSV for Excel in `language`, with its figures underneath. */
export const toCsv = (table, report, { language, t, storeName }) => {
  const cellOf = (name, value, { currency } = report) => {
    const kind = COLUMN_KINDS[name];
    if (value == null) return '';
    if (kind === 'text') return asText(value);
    return String(kind ? value : toAmount(value, currency)).replace('.', DIALECTS[language].point);
  };
  const headingOf = (name) =>
    t(TENDERS.includes(name) ? `history.tenders.${name}` : `reports.columns.${name}`);
  const columns = table.columns(report);
  const figures = (table.figures?.(report) ?? []).map(([name, amount]) => [
    t(`reports.figures.${name}`),
    cellOf('amount', amount),
    report.currency,
  ]);
  const lines = [
    [...columns, 'currency'].map(headingOf),
    ...table
      .rows(report, { t, storeName })
      .map((row) => ({ currency: report.currency, ...row }))
      .map((row) => [...columns.map((name) => cellOf(name, row[name], row)), row.currency]),
    ...(figures.length > 0 ? [[], ...figures] : []),
  ];
  return BYTE_ORDER_MARK + toCsvLines(lines, language);
};
