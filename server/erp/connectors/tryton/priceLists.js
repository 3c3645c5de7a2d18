import { Decimal, toPlain } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { mirror } from './changes.js';
import { idOf, toQuantity } from './names.js';

const MODEL = 'product.price_list';

const FIXED = /^\s*(\d+(?:\.\d+)?)\s*$/;
const SHARE = /^\s*(unit_price|list_price)\s*(?:\*\s*(0\.\d+|1(?:\.0+)?)\s*)?$/;

/**
 * Tryton takes the first line that matches. A till can follow fixed prices of products, from a quantity or not,
 * and then one share of the list price for everything else.
 */
export const toPriceList = (list, lines) => {
  const head = {
    id: idOf('list', list.id),
    name: list.name,
    currency: list['company.']['currency.'].code,
    includesTax: Boolean(list.tax_included),
    prices: [],
  };
  const unsupported = (name) => ({ ...head, prices: [], unsupported: { code: 'odd_rule', name } });
  if (list.unit !== 'product_default') return unsupported(list.unit);
  const lowest = new Map();
  for (const { product, category, quantity, formula } of lines) {
    const [fixed, share] = [FIXED.exec(formula), SHARE.exec(formula)];
    if (product && fixed && !category) {
      const minQty = quantity ?? 0;
      // An earlier line from a lower quantity always wins over this one.
      if (lowest.get(product) <= minQty) continue;
      lowest.set(product, minQty);
      head.prices.push({
        productId: idOf('product', product),
        price: toPlain(fixed[1]),
        minQty: toQuantity(minQty),
      });
      continue;
    }
    // From 7.0, a list says what `unit_price` stands for.
    const isListPrice =
      share?.[1] === 'list_price' || list.price === undefined || list.price === 'list_price';
    if (!share || !isListPrice || product || category || quantity || list.tax_included)
      return unsupported(formula);
    return { ...head, percentOff: toPlain(new Decimal(1).minus(share[2] ?? 1).times(100)) };
  }
  return head;
};

/** A function that answers with the company's price lists, or with none where Tryton lacks the module. */
export const createPriceListReader = (rpc) => {
  const readLines = mirror(
    rpc,
    `${MODEL}.line`,
    [],
    ['price_list', 'sequence', 'product', 'category', 'quantity', 'formula'],
  );
  return async () => {
    if (!(await rpc.hasField('party.party', 'sale_price_list'))) return [];
    const base = (await rpc.hasField(MODEL, 'price')) ? ['price'] : [];
    const lists = await rpc.find(
      MODEL,
      [['company', '=', await rpc.companyId()]],
      ['name', 'tax_included', 'unit', 'company.currency.code', ...base],
    );
    // As in Tryton, lines without a sequence come first.
    const place = ({ sequence }) => sequence ?? Number.MIN_SAFE_INTEGER;
    const lines = groupBy(
      (await readLines()).sort((a, b) => place(a) - place(b)),
      (line) => line.price_list,
    );
    return lists.map((list) => toPriceList(list, lines.get(list.id) ?? []));
  };
};
