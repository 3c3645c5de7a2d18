import { Decimal } from '../../../rules/index.js';
import { BadCell, quote, readYesNo, textOf } from './cells.js';
import { rateInHeading } from './headings.js';

// Those of mainland France, Corsica and the overseas departments.
const FRENCH_RATES = ['0', '1.05', '1.75', '2.1', '5.5', '8.5', '10', '13', '20'];
const ROUNDING = '0.02';

const readIfGood = (reader, cell) => {
  try {
    return cell && reader(cell);
  } catch (error) {
    if (error instanceof BadCell) return undefined;
    throw error;
  }
};

/**
 * A column headed only "TVA" may hold amounts or codes. It is taken for rates where each figure has its % sign, or
 * leads from the row's price without tax to its price with tax, or, lacking those, is a rate of France or of the store.
 */
export const askIfNotRates = (table, numbers, products) => {
  if (!table.isVague('taxRate')) return;
  const usual = new Set([...FRENCH_RATES, ...products.map(({ taxRate }) => taxRate)]);
  const isRate = (row) => {
    const cell = table.cellOf(row, 'taxRate');
    if (!cell || textOf(cell).includes('%')) return true;
    const rate = readIfGood(numbers.taxRate, cell);
    // Such a cell is named with the other bad rows.
    if (!rate) return true;
    const [net, gross] = ['exclusivePrice', 'inclusivePrice'].map((field) =>
      readIfGood(numbers.figure, table.cellOf(row, field)),
    );
    if (!net || !gross) return usual.has(rate);
    const isAmount = net.plus(rate).minus(gross).abs().lte(ROUNDING);
    const isPercentage = net.times(new Decimal(rate).div(100).plus(1)).minus(gross).abs().lte(ROUNDING);
    return isPercentage || (!isAmount && usual.has(rate));
  };
  const row = table.rows.find((each) => !isRate(each));
  if (!row) return;
  const heading = table.headingOf('taxRate');
  throw table.question(
    'rates',
    'taxRate',
    `Row ${row.line}: ${heading} ${quote(table.peek(row, 'taxRate'))} may be a rate, an amount or a code. ` +
      `If the column holds percentages, add --column "${heading}=tax rate". ` +
      `If not, add --column "${heading}=ignore", with --tax-rate or a column "tax rate" for new products.`,
  );
};

/** The rate of the one tax that a row ticks, where each tax has a column whose heading holds its rate. */
export const tickedRate = (table, row, numbers) => {
  const rates = table.readAll(row, 'taxTick', (cell, heading) => {
    const rate = rateInHeading(heading);
    if (!rate) throw new BadCell('is under a heading that holds no rate.');
    return readYesNo(cell) ? [numbers.taxRate(rate)] : [];
  });
  if (rates.length > 1) table.complain(row, 'several taxes are ticked. Keep one.', 'twoTaxes');
  return rates[0];
};
