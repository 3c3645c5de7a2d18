import { Value } from '@sinclair/typebox/value';
import { fitText, LIMITS } from '../../rules/index.js';
import { Customer, PriceList } from '../../rules/schemas/balances.js';
import { getCustomers, saveCustomers } from '../company/customers/customers.js';
import { savePriceLists } from '../company/customers/priceLists.js';
import { getSetting, saveSetting } from '../core/db/settings.js';
import { writeCompany } from '../core/feed/writeCompany.js';
import { inChunks } from '../core/lists.js';
import { saveNotices } from './notices.js';
import { postQueue } from './post.js';

const CURSOR = 'erp.customers';
const ROWS_PER_WRITE = 250;

const changeCompany = ({ services, assertHeld }, apply) =>
  writeCompany(services, async (company) => {
    await assertHeld(company.trx);
    await apply(company);
  });

const nameToManagers = async ({ change }, stores, ...notices) => {
  for (const { id } of stores) await change(id, (write) => saveNotices(write, ...notices));
};

const unless = (fits, row) => (fits ? row : { unsupported: { code: 'odd_value' }, ...row });

// An ERP's list may have more prices than the manager's form takes.
const checkedList = ({ name, ...list }) => {
  const row = { ...list, name: fitText(name, LIMITS.nameLength) };
  const fits =
    Value.Check(PriceList, { ...row, prices: [] }) &&
    row.prices.every((price) => Value.Check(PriceList.properties.prices.items, price));
  return unless(fits, row);
};

/** A list that a till can't apply whole is left out, so its customers pay the shelf price. */
export const importPriceLists = async (link, stores) => {
  const given = await link.connector.readPriceLists();
  await link.whenChanged('priceLists', [given, stores.map(({ id }) => id)], async () => {
    const lists = given.map(checkedList);
    const usable = lists.filter(({ unsupported }) => !unsupported);
    await changeCompany(link, (company) => savePriceLists(company, usable, { complete: true }));
    await nameToManagers(link, stores, 'priceList', lists, { complete: true });
  });
};

const checkedCustomer = ({ name, street, city, postcode, ...customer }) => {
  const row = {
    ...customer,
    name: fitText(name, LIMITS.nameLength),
    street: fitText(street, LIMITS.nameLength),
    city: fitText(city, LIMITS.nameLength),
    postcode: fitText(postcode, LIMITS.codeLength),
  };
  return unless(Value.Check(Customer, row), row);
};

const retire = async (link, ids) => {
  for (const chunk of inChunks(ids, ROWS_PER_WRITE)) {
    await changeCompany(link, async (company) => {
      const stored = [...(await getCustomers(company.trx, chunk)).values()];
      await saveCustomers(
        company,
        stored.map((customer) => ({ ...customer, active: false })),
      );
    });
  }
};

export const importCustomers = async (link, stores) => {
  const { db } = link.services;
  const seen = new Set();
  const { cursor, complete } = await link.connector.pullCustomers({
    cursor: await getSetting(db, CURSOR),
    save: async (given) => {
      const rows = given.map(checkedCustomer);
      for (const { id } of rows) seen.add(id);
      const usable = rows.filter(({ unsupported }) => !unsupported);
      await changeCompany(link, (company) => saveCustomers(company, usable));
      await retire(
        link,
        rows.flatMap(({ id, unsupported }) => (unsupported ? id : [])),
      );
      await nameToManagers(link, stores, 'customer', rows);
      await postQueue(link);
    },
  });
  const known = complete ? await db.selectFrom('customers').select('id').execute() : [];
  await retire(
    link,
    known.map(({ id }) => id).filter((id) => !seen.has(id)),
  );
  await saveSetting(db, CURSOR, cursor);
};
