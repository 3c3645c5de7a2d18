import { sha256Hex, toPlain } from '../../../../rules/index.js';
import { inChunks } from '../../../core/lists.js';
import { openWindow, ROWS_PER_READ } from './changes.js';
import { idOf } from './names.js';
import { PARTY_CODE } from './saleFacts.js';

const MODEL = 'party.party';
const CATEGORY = 'POS Customer';
const DAYS_PER_MONTH = 30;

const FIELDS = [
  'name',
  'code',
  ...['street', 'postal_code', 'city'].map((field) => `addresses.${field}`),
  'identifiers.type',
  'identifiers.code',
  ...['months', 'weeks', 'days'].map((field) => `customer_payment_term.lines.relativedeltas.${field}`),
];

// Each comes with a module that a company may not have.
const TERMS = [
  { field: 'sale_price_list', rows: 'sale_price_lists', isSet: ['!=', null] },
  { field: 'credit_limit_amount', rows: 'credit_limit_amounts', isSet: ['>', 0] },
];

const daysToPay = (term) =>
  (term?.['lines.'].at(-1)?.['relativedeltas.'] ?? []).reduce(
    (all, { months, weeks, days }) => all + months * DAYS_PER_MONTH + weeks * 7 + days,
    0,
  );

const toCustomer = (row) => {
  const [address] = row['addresses.'];
  const identifier = (...types) => row['identifiers.'].find(({ type }) => types.includes(type))?.code;
  return {
    id: idOf('party', row.id),
    name: row.name || row.code,
    active: true,
    creditLimit: toPlain(row.credit_limit_amount ?? 0),
    daysToPay: daysToPay(row['customer_payment_term.']),
    street: address?.street,
    postcode: address?.postal_code,
    city: address?.city,
    siren: identifier('fr_siren'),
    vatNumber: identifier('eu_vat'),
    priceListId: row.sale_price_list && idOf('list', row.sale_price_list),
  };
};

/** Tryton doesn't tell customers from suppliers or staff. Tills get the parties with trade terms, or in the category. */
export const pullCustomers = async (rpc, { cursor, save }) => {
  const terms = [];
  for (const term of TERMS) if (await rpc.hasField(MODEL, term.field)) terms.push(term);
  const domain = [
    ['code', '!=', PARTY_CODE],
    [
      'OR',
      ['categories.name', '=', CATEGORY],
      ...terms.map(({ field, rows, isSet }) => [`${rows}.${field}`, ...isSet]),
    ],
  ];
  const all = await rpc.search(MODEL, domain);
  const window = openWindow(rpc.now(), cursor, sha256Hex(String(all)));
  const paths = ['addresses', 'identifiers', ...terms.map(({ rows }) => rows)].map((path) => `${path}.`);
  const ids = window.full ? all : await rpc.search(MODEL, [domain, window.changed(...paths)]);
  for (const chunk of inChunks(ids, ROWS_PER_READ)) {
    const rows = await rpc.find(
      MODEL,
      [['id', 'in', chunk]],
      [...FIELDS, ...terms.map(({ field }) => field)],
    );
    await save(rows.map(toCustomer));
  }
  return { cursor: window.next, complete: window.full };
};
