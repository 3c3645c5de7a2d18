import { canonical, Refusal } from '../../../rules/index.js';
import { checkCustomer, fieldsOf, getCustomers, saveCustomers } from '../../company/customers/customers.js';
import { listPriceLists } from '../../company/customers/priceLists.js';
import { inCompany } from '../../core/feed/writeCompany.js';
import { refuseIfOwned } from '../../core/http/editing.js';
import { BadCell, fold, quote, readCode, readName, readYesNo, textOf } from './cells.js';
import { numberReaders } from './numbers.js';

const NEW_CUSTOMER = { active: true, creditLimit: '0', daysToPay: 30 };

const priceListReader = (lists) => (cell) => {
  const named = lists.filter(({ id, name }) => id === textOf(cell) || fold(name) === fold(textOf(cell)));
  if (named.length !== 1) throw new BadCell('is not the name of one price list.');
  return named[0].id;
};

const readersOf = async (db, store, table, { decimal }) => {
  const numbers = numberReaders(table.cellsOf('creditLimit'), store, decimal);
  const code = (cell) => readCode(cell);
  return {
    name: readName,
    street: readName,
    postcode: code,
    city: readName,
    siren: code,
    vatNumber: code,
    cardNumber: code,
    creditLimit: numbers.amount,
    daysToPay: (cell) => Number(numbers.figure(cell)),
    priceListId: priceListReader(await listPriceLists(db)),
    active: readYesNo,
  };
};

const changesOf = ({ stored, fields }) =>
  Object.entries(fields)
    .filter(([field, to]) => canonical(stored?.[field] ?? null) !== canonical(to))
    .map(([field, to]) => ({ field, from: stored?.[field], to }));

const outcomeOf = (item) => {
  if (!item.stored) return 'added';
  return changesOf(item).length > 0 ? 'changed' : 'unchanged';
};

/** Customers belong to the company. The store is the one whose currency is read and whose log keeps the import. */
export const customers = {
  noun: 'Customers',
  action: 'customers.imported',
  weigh: () => 1,

  async plan(services, store, table, options) {
    const { db } = services;
    refuseIfOwned(services, 'customers');
    table.need('code');
    const readers = await readersOf(db, store, table, options);
    const ids = table.rows.map((row) => table.read(row, 'code', (cell) => readCode(cell)));
    const known = await getCustomers(db, ids.filter(Boolean));
    const [items, firstRows] = [[], new Map()];
    const checkOnce = (row, field, value) => {
      const first = firstRows.get(`${field}:${value}`);
      if (first) table.complain(row, `${table.headingOf(field)} ${quote(value)} is also on row ${first}.`);
      else firstRows.set(`${field}:${value}`, row.line);
    };

    for (const [place, row] of table.rows.entries()) {
      const [id, stored] = [ids[place], known.get(ids[place])];
      if (!table.isFilled(row, 'code')) table.complain(row, `${table.headingOf('code')} is empty.`);
      if (!id) continue;
      // An empty cell, like a column that the file lacks, leaves what is stored.
      const given = { ...NEW_CUSTOMER, ...stored };
      for (const [field, reader] of Object.entries(readers))
        given[field] = table.read(row, field, reader) ?? given[field];
      const fields = fieldsOf(given);
      checkOnce(row, 'code', id);
      if (fields.cardNumber) checkOnce(row, 'cardNumber', fields.cardNumber);
      await checkCustomer(db, id, fields).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
        table.complain(row, `${error.message}.`);
      });
      items.push({ id, stored, fields });
    }
    return items;
  },

  preview: (services, store, items, count) =>
    items.map((item) => {
      count(outcomeOf(item));
      return { outcome: outcomeOf(item), key: item.id, changes: changesOf(item) };
    }),

  async save(write, items, count) {
    for (const item of items) count(outcomeOf(item));
    const rows = items.map(({ id, fields }) => ({ id, ...fields }));
    return (await inCompany(write, (company) => saveCustomers(company, rows))) > 0;
  },
};
