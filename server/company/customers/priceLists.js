import { canonical, checkShape, Decimal, plainText, Refusal, toPlain } from '../../../rules/index.js';
import { PriceList } from '../../../rules/schemas/balances.js';
import { MAX_NAMED_PRODUCTS, oldValues, recordAudit } from '../../core/audit/record.js';
import { insertRows } from '../../core/db/bulk.js';
import { inCompany } from '../../core/feed/writeCompany.js';
import { refuseIfChanged, refuseIfOwned } from '../../core/http/editing.js';
import { groupBy } from '../../core/lists.js';
import { keepFormerTerms } from './formerTerms.js';

const termsOf = ({ name, currency, includesTax, percentOff }) => ({
  name: plainText(name),
  currency,
  includesTax,
  percentOff: toPlain(percentOff ?? 0),
});

const lists = (db) => db.selectFrom('price_lists').select('record').where('removed', '=', 0);

/** Every price list, without its prices. */
export const listPriceLists = async (db) =>
  (await lists(db).execute())
    .map(({ record }) => JSON.parse(record))
    .sort((a, b) => a.name.localeCompare(b.name));

export const findPriceList = async (db, id) => {
  const row = await lists(db).where('id', '=', id).executeTakeFirst();
  return row && JSON.parse(row.record);
};

/** By product, a list's `[{ price, minQty }]`. They are empty for a product that has left the list. */
const rowsByProduct = async (db, listId) => {
  const stored = await db
    .selectFrom('list_prices')
    .select('record')
    .where('list_id', '=', listId)
    .orderBy('product_id')
    .execute();
  return new Map(
    stored.map(({ record }) => JSON.parse(record)).map(({ productId, rows }) => [productId, rows]),
  );
};

export const getPriceList = async (db, id) => {
  const list = await findPriceList(db, id);
  if (!list) throw new Refusal('price_list_not_found', 'There is no such price list');
  const byProduct = [...(await rowsByProduct(db, id))];
  return {
    ...list,
    prices: byProduct.flatMap(([productId, rows]) => rows.map((row) => ({ productId, ...row }))),
  };
};

/** The products whose prices differ from those stored, as `[{ productId, rows, before }]`. */
const changedPrices = async (db, { id, prices }) => {
  const stored = await rowsByProduct(db, id);
  const given = groupBy(prices, ({ productId }) => productId);
  return [...new Set([...stored.keys(), ...given.keys()])]
    .map((productId) => ({
      productId,
      rows: (given.get(productId) ?? [])
        .map(({ price, minQty }) => ({ price: toPlain(price), minQty: toPlain(minQty ?? 0) }))
        .sort((a, b) => new Decimal(a.minQty).cmp(b.minQty)),
      before: stored.get(productId) ?? [],
    }))
    .filter(({ rows, before }) => canonical(rows) !== canonical(before));
};

// A product's prices are a row of the feed, so that one new price doesn't send the whole list to every till.
const store = async (company, record, changed) => {
  const { trx, nextSeq } = company;
  const replaced = await findPriceList(trx, record.id);
  if (replaced) {
    const rows = changed.map(({ productId, before }) => ({ ownerId: record.id, productId, terms: before }));
    await keepFormerTerms(company, 'list', [{ ownerId: record.id, terms: replaced }]);
    await keepFormerTerms(company, 'prices', rows);
  }
  const prices = changed.map(({ productId, rows }) => ({
    list_id: record.id,
    product_id: productId,
    seq: nextSeq(),
    record: JSON.stringify({ listId: record.id, productId, rows }),
  }));
  await insertRows(trx, 'list_prices', prices, { replaceOn: ['list_id', 'product_id'] });
  const row = { id: record.id, seq: nextSeq(), removed: Number(Boolean(record.removed)) };
  await insertRows(trx, 'price_lists', [{ ...row, record: JSON.stringify(record) }], { replaceOn: ['id'] });
};

const compare = async (db, list) => {
  const [before, changed] = [await findPriceList(db, list.id), await changedPrices(db, list)];
  const isSame = before && changed.length === 0 && canonical(termsOf(before)) === canonical(termsOf(list));
  return { before, changed, isSame, record: { id: list.id, ...termsOf(list) } };
};

const remove = async (company, id) =>
  store(company, { id, removed: true }, await changedPrices(company.trx, { id, prices: [] }));

/** Stores price lists as they are given, in the company's write. With `complete`, any other list is removed. */
export const savePriceLists = async (company, given, { complete = false } = {}) => {
  for (const list of given) {
    const { record, changed, isSame } = await compare(company.trx, list);
    if (!isSame) await store(company, record, changed);
  }
  for (const { id } of complete ? await listPriceLists(company.trx) : []) {
    if (!given.some((list) => list.id === id)) await remove(company, id);
  }
};

const checkPriceList = (list) => {
  checkShape(PriceList, list, '');
  if (new Decimal(list.percentOff ?? 0).gt(100))
    throw new Refusal('invalid', 'percentOff must be a percentage from 0 to 100', { field: 'percentOff' });
  const keys = new Set(list.prices.map(({ productId, minQty }) => `${toPlain(minQty ?? 0)} ${productId}`));
  if (keys.size < list.prices.length)
    throw new Refusal('invalid', 'prices must name a product and a quantity once', { field: 'prices' });
};

const audit = (write, action, id, details, by) =>
  recordAudit(write, { ...by, action, entityType: 'priceList', entityId: id, details });

/** Checks, saves and audits a whole price list. `version` is as for `changeCustomer`. */
export const changePriceList = (write, { version, ...list }, by) =>
  inCompany(write, async (company) => {
    refuseIfOwned(write.services, 'priceLists');
    checkPriceList(list);
    const { before, record, changed, isSame } = await compare(write.trx, list);
    if (!isSame) {
      refuseIfChanged(before && (await getPriceList(write.trx, list.id)), version);
      await store(company, record, changed);
      const details = {
        name: record.name,
        after: termsOf(list),
        before: before && oldValues(before, termsOf(list)),
        lineCount: changed.length,
        prices: before ? changed : changed.slice(0, MAX_NAMED_PRODUCTS),
      };
      await audit(write, before ? 'priceList.updated' : 'priceList.created', list.id, details, by);
    }
    return getPriceList(write.trx, list.id);
  });

/** Removes a list that no customer has. */
export const removePriceList = (write, { id, version }, by) =>
  inCompany(write, async (company) => {
    const before = await getPriceList(write.trx, id);
    refuseIfOwned(write.services, 'priceLists');
    refuseIfChanged(before, version);
    const user = await write.trx
      .selectFrom('customers')
      .select('record')
      .where('price_list_id', '=', id)
      .executeTakeFirst();
    if (user) {
      const { name } = JSON.parse(user.record);
      throw new Refusal('price_list_in_use', `${name} has this price list`, { name });
    }
    await remove(company, id);
    await audit(
      write,
      'priceList.removed',
      id,
      { name: before.name, before: termsOf(before), prices: before.prices },
      by,
    );
  });
