import {
  canonical,
  checkShape,
  compactId,
  isFrenchVatNumber,
  isSiren,
  isVatNumberOf,
  plainText,
  Refusal,
  toPlain,
} from '../../../rules/index.js';
import { Customer } from '../../../rules/schemas/balances.js';
import { oldValues, recordAudit } from '../../core/audit/record.js';
import { insertRows, selectByKeys } from '../../core/db/bulk.js';
import { inCompany } from '../../core/feed/writeCompany.js';
import { refuseIfChanged, refuseIfOwned } from '../../core/http/editing.js';
import { keepFormerTerms } from './formerTerms.js';
import { findPriceList } from './priceLists.js';

/** The fields of a customer, and no other: an email that a source sends along is dropped here. */
export const fieldsOf = (given) => ({
  name: plainText(given.name),
  active: given.active,
  creditLimit: toPlain(given.creditLimit),
  daysToPay: given.daysToPay,
  street: plainText(given.street) || null,
  postcode: plainText(given.postcode) || null,
  city: plainText(given.city) || null,
  siren: compactId(given.siren) || null,
  vatNumber: compactId(given.vatNumber) || null,
  cardNumber: compactId(given.cardNumber) || null,
  priceListId: given.priceListId || null,
});

/** By id, the customers among `ids`. */
export const getCustomers = async (db, ids) => {
  const rows = await selectByKeys(db.selectFrom('customers').select(['id', 'record']), 'id', ids);
  return new Map(rows.map(({ id, record }) => [id, JSON.parse(record)]));
};

export const findCustomer = async (db, id) => (await getCustomers(db, [id])).get(id);

/** Stores customers as they are given, in the company's write. Gives how many changed. */
export const saveCustomers = async (company, customers) => {
  const { trx, nextSeq } = company;
  const byId = new Map(customers.map((customer) => [customer.id, fieldsOf(customer)]));
  const stored = await getCustomers(trx, [...byId.keys()]);
  const rows = [...byId].flatMap(([id, fields]) => {
    const before = stored.get(id);
    if (before && canonical(fieldsOf(before)) === canonical(fields)) return [];
    return {
      id,
      seq: nextSeq(),
      card_number: fields.cardNumber,
      price_list_id: fields.priceListId,
      record: JSON.stringify({ id, ...fields }),
    };
  });
  await insertRows(trx, 'customers', rows, { replaceOn: ['id'] });
  const moved = [...stored.values()].filter(
    ({ id, priceListId }) => priceListId && priceListId !== byId.get(id).priceListId,
  );
  await keepFormerTerms(
    company,
    'customer',
    moved.map(({ id, priceListId }) => ({ ownerId: id, terms: priceListId })),
  );
  return rows.length;
};

const refuse = (field, expectation) => {
  throw new Refusal('invalid', `${field} must be ${expectation}`, { field });
};

export const checkCustomer = async (trx, id, fields) => {
  checkShape(Customer, fields, '');
  const { siren, vatNumber, cardNumber, priceListId } = fields;
  if (siren && !isSiren(siren)) refuse('siren', '9 digits with a right check digit');
  if (
    vatNumber?.startsWith('FR') &&
    !(isFrenchVatNumber(vatNumber) && (!siren || isVatNumberOf(vatNumber, siren)))
  )
    refuse('vatNumber', 'this company’s VAT number, with a right key');
  if (priceListId && !(await findPriceList(trx, priceListId)))
    refuse('priceListId', 'one of the price lists');
  const others = trx.selectFrom('customers').select('record').where('id', '<>', id);
  const holder = cardNumber && (await others.where('card_number', '=', cardNumber).executeTakeFirst());
  if (holder) {
    const { name } = JSON.parse(holder.record);
    throw new Refusal('card_number_taken', `${name} has this card number`, { field: 'cardNumber', name });
  }
};

/** Checks, saves and audits a customer. `version` is the one that the change started from, or none for a new one. */
export const changeCustomer = (write, { id, version, ...given }, by) =>
  inCompany(write, async (company) => {
    refuseIfOwned(write.services, 'customers');
    checkShape(Customer, given, '');
    const before = await findCustomer(write.trx, id);
    const fields = fieldsOf(given);
    if (before && canonical(fieldsOf(before)) === canonical(fields)) return before;
    refuseIfChanged(before, version);
    await checkCustomer(write.trx, id, fields);
    await saveCustomers(company, [{ id, ...fields }]);
    await recordAudit(write, {
      ...by,
      action: before ? 'customer.updated' : 'customer.created',
      entityType: 'customer',
      entityId: id,
      details: { name: fields.name, before: before && oldValues(before, fields), after: fields },
    });
    return findCustomer(write.trx, id);
  });
