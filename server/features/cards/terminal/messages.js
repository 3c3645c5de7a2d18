// Caisse-AP (Concert v3): a run of fields, each a two-letter tag, a three-digit length and a value.

const HEADER_LENGTH = 5;
const HEADER = /^[A-Z0-9]{2}\d{3}$/;

const CURRENCY_NUMBERS = {
  CAD: '124',
  CHF: '756',
  EUR: '978',
  GBP: '826',
  MAD: '504',
  TND: '788',
  USD: '840',
  XAF: '950',
  XOF: '952',
  XPF: '953',
};

const ACTIONS = { debit: '0', credit: '1' };
const DONE = '10';
const NOT_DONE = '01';

const REASONS = new Map([
  ['06', 'abandoned'],
  ['11', 'abandoned'],
  ['08', 'entry_timeout'],
  ['09', 'terminal_error'],
  ['12', 'terminal_error'],
  ['13', 'currency'],
]);

export const writeFields = (fields) =>
  Object.entries(fields)
    .map(([tag, value]) => `${tag}${String(value.length).padStart(3, '0')}${value}`)
    .join('');

/** The whole fields of `text`. `end` is `clean`, `partial` (more may come) or `broken` (this is no message). */
export const readFields = (text) => {
  const fields = {};
  let at = 0;
  while (text.length - at >= HEADER_LENGTH) {
    const header = text.slice(at, at + HEADER_LENGTH);
    if (!HEADER.test(header)) return { fields, end: 'broken' };
    const next = at + HEADER_LENGTH + Number(header.slice(2));
    if (next > text.length) break;
    fields[header.slice(0, 2)] = text.slice(at + HEADER_LENGTH, next);
    at = next;
  }
  return { fields, end: at === text.length ? 'clean' : 'partial' };
};

/** The fields of a request, or null for a currency that has no number here. */
export const requestFields = ({ action, amountMinor, currency }) =>
  Object.hasOwn(CURRENCY_NUMBERS, currency)
    ? {
        CZ: '0300',
        CJ: '012345678901',
        CA: '01',
        CE: CURRENCY_NUMBERS[currency],
        CD: ACTIONS[action],
        CB: String(amountMinor).padStart(2, '0'),
      }
    : null;

const echoes = (request, answer) =>
  ['CA', 'CD', 'CE'].every((tag) => answer[tag] === request[tag]) &&
  /^\d{1,12}$/.test(answer.CB ?? '') &&
  Number(answer.CB) === Number(request.CB);

/** What an answer proves. Only a success must echo the request: after the red key, terminals leave the amount out. */
export const outcomeOf = (request, answer) => {
  if (answer.AE === NOT_DONE) return { status: 'declined', reason: REASONS.get(answer.AF) ?? 'refused' };
  if (answer.AE !== DONE || !echoes(request, answer)) return { status: 'unknown' };
  return { status: 'approved', terminalRef: answer.AC?.replace(/[^!-~]/g, '').slice(0, 10) || null };
};
