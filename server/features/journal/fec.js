import { fromMinor } from '../../../rules/index.js';

const COLUMNS =
  'JournalCode JournalLib EcritureNum EcritureDate CompteNum CompteLib CompAuxNum CompAuxLib PieceRef PieceDate EcritureLib Debit Credit EcritureLet DateLet ValidDate Montantdevise Idevise'.split(
    ' ',
  );

// The format has no quoting, so a name must lose the separator and line ends. Nor may it start a spreadsheet formula.
const asField = (text = '') => text.replace(/[|\p{Cc}]/gu, ' ').replace(/^[\s=+\-@"]+/, '');

/** Journal entries in the 18 columns of the French FEC: pipes, decimal commas and dates as YYYYMMDD. */
export const toFec = (entries, { currency }, accountOf) => {
  const amount = (minor) => fromMinor(Math.max(minor, 0), currency).replace('.', ',');
  const rows = entries.flatMap(({ reference, day, lines }) => {
    const date = day.replaceAll('-', '');
    return lines.map(({ account, rate, customer, text, debit }) => {
      const { number, label } = accountOf(account, rate);
      const row = {
        JournalCode: 'CA',
        JournalLib: 'Caisse',
        EcritureNum: `${reference}-${date}`,
        EcritureDate: date,
        CompteNum: number,
        CompteLib: label,
        CompAuxNum: customer?.id,
        CompAuxLib: customer?.name,
        PieceRef: reference,
        PieceDate: date,
        EcritureLib: text ?? (rate ? `${label} ${rate.replace('.', ',')} %` : label),
        Debit: amount(debit),
        Credit: amount(-debit),
        ValidDate: date,
      };
      return COLUMNS.map((column) => asField(row[column]));
    });
  });
  return [COLUMNS, ...rows].map((row) => `${row.join('|')}\r\n`).join('');
};
