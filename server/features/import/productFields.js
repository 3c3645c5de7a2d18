import { Decimal } from '../../../rules/index.js';
import { BadCell, choice, fold, readName, readYesNo, textOf } from './cells.js';

const FIGURES = ['cost', 'minStock', 'deposit'];

const readUnit = choice([
  ['kg', 'kg, kgs, kilo, kilos, kilogram, kilogramme, weight, poids, au poids'],
  ['l', 'l, litre, litres, liter, liters'],
  ['m', 'm, metre, metres, meter, meters'],
  [null, 'piece, pieces, pc, pcs, pce, each, ea, item, unit, units, u, unité, unités, à la pièce'],
]);

const readMealVoucher = choice([
  ['ready', 'ready, prêt'],
  ['food', 'food, alimentaire'],
  [null, 'no, none, non, aucun'],
]);

// Each program has its own words for goods, so all that is no service is goods.
const readKind = (cell) => (/^(services?|prestations?)$/.test(fold(textOf(cell))) ? 'service' : null);

const readAge = (cell) => {
  const [, years] = /^(\d{1,2})(?:[.,]0+)? ?(\+|ans|years)?$/i.exec(textOf(cell)) ?? [];
  if (!years) throw new BadCell('is not an age in years, such as 18.', 'notNumber');
  return Number(years) || null;
};

const netContentReader = (numbers) => (cell) => {
  const [, figure, unit] = /^([\d., ]+?) ?(g|kg|ml|cl|l)$/i.exec(textOf(cell)) ?? [];
  if (!unit) throw new BadCell('is not a content such as 250 g or 75 cl.', 'notUnderstood');
  return `${numbers.quantity(figure)} ${unit.toLowerCase()}`;
};

/** The reader of each column that a product may go without. An empty cell of such a column clears what is stored. */
export const optionalReaders = (numbers) => ({
  unit: readUnit,
  quickKey: readYesNo,
  category: readName,
  supplier: readName,
  cost: numbers.cost,
  minStock: numbers.quantity,
  deposit: numbers.amount,
  ageLimit: readAge,
  mealVoucher: readMealVoucher,
  kind: readKind,
  keepsStock: readYesNo,
  openPrice: readYesNo,
  netContent: netContentReader(numbers),
});

/** What a product stores for a value that those readers gave. Rows are compared before this, as plain values. */
export const toStored = (field, value, stored) => {
  if (FIGURES.includes(field) && value && stored?.[field] && new Decimal(value).eq(stored[field]))
    return stored[field];
  if (field === 'keepsStock') return value === false ? false : null;
  if (field === 'netContent' && value) return { qty: value.split(' ')[0], unit: value.split(' ')[1] };
  // Programs write 0 where nobody entered a cost, and the whole price would pass for margin.
  return !value || (['cost', 'deposit'].includes(field) && Number(value) === 0) ? null : value;
};
