import { refused } from '../../errors.js';
import { findTrytonId, idOf, WITH_INACTIVE } from './names.js';
import { readCategories } from './products.js';
import { readToday } from './records.js';

export const PARTY_CODE = 'POS';

const PARTY_FIELDS = ['code', 'addresses', 'customer_location', 'account_receivable'];

export const findTillParty = async (rpc) => {
  const [party] = await rpc.find('party.party', [['code', '=', PARTY_CODE]], PARTY_FIELDS);
  return party?.addresses.length > 0 ? party : null;
};

const readByOurId = async (rpc, model, kind, ourIds, fields) => {
  const ids = [...new Set(ourIds)].flatMap((id) => findTrytonId(kind, id) ?? []);
  const rows = ids.length > 0 ? await rpc.find(model, [['id', 'in', ids]], fields, WITH_INACTIVE) : [];
  return new Map(rows.map((row) => [idOf(kind, row.id), row]));
};

/** What both the goods and the money of these groups of ledger entries must know of Tryton. */
export const readSaleFacts = async (rpc, groups) => {
  const [{ 'currency.': currency }] = await rpc.read(
    'company.company',
    [await rpc.companyId()],
    ['currency.code'],
  );
  const foreign = groups.find((group) => group.currency !== currency.code);
  if (foreign) {
    throw refused(`The till took ${foreign.currency}, and Tryton's company trades in ${currency.code}.`, {
      code: 'other_currency',
      name: currency.code,
    });
  }
  const tillParty = await findTillParty(rpc);
  if (!tillParty) {
    throw refused(`Tryton has no party with the code ${PARTY_CODE} and an address.`, {
      code: 'no_customer',
      name: PARTY_CODE,
    });
  }
  const productIds = groups.flatMap(({ lines }) => lines.map(({ productId }) => productId));
  const productFields = ['rec_name', 'salable', 'type', 'default_uom', 'account_category'];
  const customerIds = groups.map(({ customerId }) => customerId);
  const today = await readToday(rpc);
  return {
    currency: currency.id,
    tillParty,
    // Tryton leaves moves that are dated after its own today out of stock.
    dateOf: ({ businessDay }) => [businessDay, today].sort()[0],
    categories: await readCategories(rpc),
    products: await readByOurId(rpc, 'product.product', 'product', productIds, productFields),
    customers: await readByOurId(rpc, 'party.party', 'party', customerIds, PARTY_FIELDS),
  };
};

/** Tryton's taxes for a line. It keeps the rate that it was sold at, even where the product's has changed since. */
export const taxesFor = ({ categories, products }, { productId, rate }) => {
  if (rate === null) return [];
  const own = categories.get(products.get(productId)?.account_category);
  const match = [own, ...categories.values()].find((candidate) => candidate?.rate === rate);
  if (!match && rate !== '0') {
    throw refused(`No product category in Tryton has a customer tax of ${rate}%.`, {
      code: 'no_tax',
      name: rate,
    });
  }
  return match?.taxes ?? [];
};
