import { Decimal, LIMITS, minorPlaces, QUANTITY_PLACES, toAmount } from '../../../rules/index.js';
import { BadCell, textOf } from './cells.js';

export const DECIMAL_MARKS = { point: '.', comma: ',' };

const LARGEST = 10 ** LIMITS.wholeDigits;

const SPELLINGS = {
  '.': /^(?=.*\d)(\d*|[1-9]\d{0,2}([, '’])\d{3}(?:\2\d{3})*)(?:\.(\d*))?(e[+-]?\d{1,2})?$/i,
  ',': /^(?=.*\d)(\d*|[1-9]\d{0,2}([. '’])\d{3}(?:\2\d{3})*)(?:,(\d*))?(e[+-]?\d{1,2})?$/i,
};
const LONGEST = 40;

const readWith = (mark, digits) => {
  const [, whole, , fraction = '', exponent = ''] = SPELLINGS[mark].exec(digits) ?? [];
  if (whole === undefined) return undefined;
  return new Decimal(`${whole.replace(/\D/g, '') || 0}.${fraction || 0}${exponent}`);
};

/** The digits of a figure apart from its sign and the unit on either side. */
const split = (text) => {
  const figure = text.length > LONGEST ? '' : text.normalize('NFKC');
  const [, before = '', digits = '', after = ''] = /^(\D*?)([.,]?\d(?:.*\d)?)(\D*)$/.exec(figure) ?? [];
  const unit = `${before.replace(/[+−-]/, '')} ${after}`.trim().toLowerCase();
  return { digits, unit, isNegative: /[−-]/.test(before) };
};

/** What the figures that have one reading show: which marks part decimals, and which part thousands. */
const surveyMarks = (cells) => {
  const decimal = new Set();
  const thousands = new Set();
  for (const text of new Set(cells.filter((cell) => typeof cell === 'string'))) {
    const { digits } = split(text);
    const marks = Object.keys(SPELLINGS).filter((mark) => SPELLINGS[mark].test(digits));
    if (marks.length !== 1) continue;
    for (const mark of digits.match(/[.,]/g) ?? []) (mark === marks[0] ? decimal : thousands).add(mark);
  }
  return { decimal, thousands };
};

const currencyWords = (currency) =>
  ['en', 'fr'].flatMap((locale) =>
    ['code', 'symbol', 'narrowSymbol', 'name'].flatMap((currencyDisplay) => {
      const parts = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay });
      const word = parts.formatToParts(2).find(({ type }) => type === 'currency');
      return [word.value.toLowerCase(), word.value.toLowerCase().replace(/s$/, '')];
    }),
  );

const QUANTITIES = {
  piece: [/^(u|pcs?|pi[eè]ces?|unit[eé]?s?)$/, 'a number of pieces'],
  kg: [/^kgs?$/, 'a weight in kg'],
  l: [/^(l|litres?)$/, 'a volume in litres'],
  m: [/^(m|m[eè]tres?)$/, 'a length in metres'],
};

const placesOf = (value) => value.toFixed().split('.')[1]?.length ?? 0;

/** Readers for the figures of one file, whose `cells` settle what 1.234 means unless `decimal` does. */
export const numberReaders = (cells, { currency, taxMode }, decimal) => {
  const seen = surveyMarks(cells);
  const moneyUnits = new Set(currencyWords(currency));

  const readDigits = (digits) => {
    if (decimal) return readWith(DECIMAL_MARKS[decimal], digits);
    const [byPoint, byComma] = [readWith('.', digits), readWith(',', digits)];
    if (!byPoint || !byComma || byPoint.eq(byComma)) return byPoint ?? byComma;
    const [mark, other] = digits.includes('.') ? '.,' : ',.';
    const isDecimal = seen.decimal.has(mark);
    if (isDecimal && !seen.decimal.has(other) && !seen.thousands.has(mark)) return readWith(mark, digits);
    // A lone 1.234 among decimal commas is as likely a slip of the hand as a thousand.
    if (!isDecimal && seen.thousands.has(mark)) return readWith(other, digits);
    throw new BadCell(
      `is ambiguous: ${byPoint} with a decimal point, ${byComma} with a decimal comma. ` +
        'Add --decimal point or --decimal comma.',
      'decimalMark',
    );
  };

  const readFigure = (cell, isUnit, example) => {
    const { digits, unit, isNegative } = split(textOf(cell));
    const value = cell.number ? new Decimal(cell.number) : readDigits(digits);
    if (!value || (unit && !isUnit(unit))) {
      throw new BadCell(
        `is not ${example}${decimal ? `, with the decimal ${decimal} of --decimal` : ''}.`,
        'notNumber',
      );
    }
    if (isNegative && !value.eq(0)) throw new BadCell('is negative. Write 0 or more.', 'negative');
    if (value.gte(LARGEST))
      throw new BadCell(`has more than ${LIMITS.wholeDigits} digits. Check the column.`, 'tooLarge');
    return { value, unit };
  };

  const withPlaces = (value, places) => {
    if (placesOf(value) > places)
      throw new BadCell(`has more than ${places} decimals. Round it.`, 'decimals');
    return value;
  };

  const moneyReader = (mostPlaces) => (cell) => {
    const places = minorPlaces(currency);
    const { value } = readFigure(cell, (unit) => moneyUnits.has(unit), `a price in ${currency}`);
    // A formula's result is meant as the sheet shows it.
    if (placesOf(value) <= places || cell.shownPlaces === places) return toAmount(value, currency);
    return withPlaces(value, mostPlaces).toFixed();
  };

  return {
    figure: (cell) => readFigure(cell, () => true, 'a number').value,

    // Screws sell by the tenth of a cent. A price before tax may need more decimals to come out round with it.
    price: moneyReader(taxMode === 'exclusive' ? LIMITS.decimalPlaces : minorPlaces(currency) + 1),
    cost: moneyReader(LIMITS.decimalPlaces),
    amount: moneyReader(minorPlaces(currency)),

    taxRate(cell) {
      const { value, unit } = readFigure(cell, (sign) => sign === '%', 'a percentage such as 20 or 5.5');
      if (!unit && value.gt(0) && value.lt(1)) {
        const [large, small] = [`${value.times(100)}%`, `${value}%`];
        throw new BadCell(
          `is ambiguous: ${large} or ${small}. Write the one that is meant, or format the column as a percentage.`,
          'rateSign',
        );
      }
      if (value.gt(100))
        throw new BadCell('is more than 100%. Write a percentage such as 20 or 5.5.', 'tooLarge');
      return withPlaces(value, LIMITS.decimalPlaces).toFixed();
    },

    quantity(cell, { unit } = {}) {
      const [words, example] = QUANTITIES[unit ?? 'piece'];
      const { value } = readFigure(cell, (word) => words.test(word), example);
      return withPlaces(value, QUANTITY_PLACES).toFixed();
    },
  };
};
