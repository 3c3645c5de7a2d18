import { Decimal, LIMITS } from '../../../rules/index.js';
import { fromOtherTaxMode } from '../../company/products/prices.js';
import { barcodeKey, readBarcodes } from './barcodes.js';
import { BadCell, fold, quote, readCode, readName, readYesNo, textOf } from './cells.js';
import { caseBarcodesOf, codeKey, indexProducts } from './lookups.js';
import { numberReaders } from './numbers.js';
import { optionalReaders, toStored } from './productFields.js';
import { agree } from './table.js';
import { askIfNotRates, tickedRate } from './taxRates.js';
import { spreadVariants } from './variants.js';

const PRICES = ['price', 'inclusivePrice', 'exclusivePrice'];

// What Loyverse writes in the place of a price that the cashier types.
const OPEN_PRICE = 'variable';

const otherPriceOf = ({ taxMode }) => (taxMode === 'inclusive' ? 'exclusivePrice' : 'inclusivePrice');

/** The column of shelf prices: for choice, with tax in an inclusive store, and without it in an exclusive one. */
const priceField = (table, store) => {
  const [own, other] = [`${store.taxMode}Price`, otherPriceOf(store)];
  const claims = (table.isVague('price') ? [own, other, 'price'] : [own, 'price', other]).filter(table.has);
  // Exports include columns that their shop never filled, so an empty column is passed over.
  return claims.find((each) => table.cellsOf(each).length > 0) ?? claims[0] ?? 'price';
};

const readDescription = (cell) => {
  if (/<\/?[a-z][^<>]*>/i.test(textOf(cell)))
    throw new BadCell('is the text of a web page. Add a column "name".', 'webPage');
  return readName(cell);
};

const readPacks = (table, row, numbers, options) => {
  const barcodes = table.readAll(row, 'caseBarcode', (cell) => readBarcodes(cell, options));
  if (barcodes.length === 0) return [];
  if (!table.isFilled(row, 'caseQuantity')) {
    table.complain(
      row,
      `the case ${barcodes[0]} needs a ${quote(table.headingOf('caseQuantity'))}.`,
      'caseQuantity',
    );
  }
  const qty = table.read(row, 'caseQuantity', (cell) => {
    const quantity = numbers.quantity(cell);
    if (quantity === '0')
      throw new BadCell('is an empty case. Write how many pieces it holds.', 'caseQuantity');
    return quantity;
  });
  return barcodes.map((barcode) => ({ barcode, qty }));
};

const addStock = (table, row, entry, qty) => {
  if (qty === undefined) return;
  const location = table.read(row, 'location', readCode) ?? '';
  const earlier = entry.stock.get(codeKey(location));
  if (!earlier) return void entry.stock.set(codeKey(location), { location, qty, line: row.line });
  const problem = `the stock of ${quote(entry.label)} is also on row ${earlier.line}`;
  table.complain(row, `${problem}. Keep one figure for each location.`, 'stockTwice', {
    other: earlier.line,
  });
};

const givesField = (table, field) => table.has(field) || (field === 'unit' && table.has('byWeight'));

/** Gathers the rows by product. Further rows of a product add barcodes, cases and stock. */
const gather = (table, store, known, { price, numbers }, options) => {
  const readers = Object.entries({
    ...(!table.isVague('name') && { name: readName }),
    [price]: (cell) => (fold(textOf(cell)) === OPEN_PRICE ? OPEN_PRICE : numbers.price(cell)),
    taxRate: numbers.taxRate,
    active: readYesNo,
    byWeight: readYesNo,
    ...optionalReaders(numbers),
  }).filter(([field]) => table.has(field));
  const entries = new Map();
  // An earlier row owns its barcodes as it will once it is stored, so that a rerun finds the same products.
  const skuByBarcode = new Map();
  const skuOfBarcodes = (barcodes, owner) => {
    const [first] = barcodes;
    const sku = owner?.sku ?? (first && (skuByBarcode.get(barcodeKey(first)) ?? first));
    for (const code of barcodes) skuByBarcode.set(barcodeKey(code), sku);
    return sku;
  };
  for (const row of table.rows) {
    const barcodes = table.readAll(row, 'barcode', (cell) => readBarcodes(cell, options));
    const owners = table.has('sku') || barcodes.length === 0 ? [] : known.withBarcode(barcodes[0]);
    const sku = table.has('sku') ? table.read(row, 'sku', readCode) : skuOfBarcodes(barcodes, owners[0]);
    if (owners.length > 1)
      table.complain(
        row,
        `several products have the barcode ${barcodes[0]}. Add a column "sku".`,
        'sharedBarcode',
      );
    const key = table.has('sku') ? 'sku' : 'barcode';
    if (!sku && table.problems.at(-1)?.line !== row.line) {
      table.complain(
        row,
        `${table.headingOf(key)} is empty. Fill it in, or delete a row that is no product.`,
        'empty',
        { heading: table.headingOf(key) },
      );
    }
    if (sku?.length > LIMITS.idLength)
      table.complain(row, `${quote(sku)} is too long for a sku. Add a column "sku".`, 'tooLong', {
        value: quote(sku),
      });

    const entry = entries.get(sku && codeKey(sku)) ?? {
      label: sku,
      row,
      values: {},
      givenOn: {},
      filled: new Set(),
      barcodes: [],
      packs: [],
      stock: new Map(),
    };
    if (sku) entries.set(codeKey(sku), entry);
    for (const [field, reader] of readers) {
      if (table.isFilled(row, field)) entry.filled.add(field);
      agree(table, row, entry, field, table.read(row, field, reader));
    }
    agree(table, row, entry, 'taxRate', tickedRate(table, row, numbers));
    if (entry.values.byWeight) entry.values.unit ??= 'kg';
    for (const barcode of barcodes) entry.barcodes.push(barcode);
    for (const pack of readPacks(table, row, numbers, options)) entry.packs.push({ ...pack, row });
    const unit = givesField(table, 'unit') ? entry.values.unit : known.withSku(sku ?? '')?.unit;
    addStock(
      table,
      row,
      entry,
      table.read(row, 'stock', (cell) => numbers.quantity(cell, { unit })),
    );
  }
  return entries;
};

const findStored = (table, { label: sku, row, values, barcodes }, entries, known) => {
  const exact = known.withSku(sku);
  if (exact) return exact;
  const longer = known.withLongerSku(sku).filter((product) => !entries.has(codeKey(product.sku)));
  if (longer.length === 0) return undefined;
  const [product] = longer;
  const sharesBarcode = barcodes.some((code) => known.withBarcode(code).includes(product));
  const name = values.name ?? (table.isFilled(row, 'name') ? table.peek(row, 'name') : product.name);
  if (longer.length > 1 || !(sharesBarcode || name === product.name)) {
    table.complain(
      row,
      `${table.headingOf('sku')} ${quote(sku)} is a new product, or ${quote(product.sku)} without its leading zeros. ` +
        'Write the zeros, or list both products in the file.',
      'zeros',
      { value: quote(sku), other: quote(product.sku) },
    );
  }
  return product;
};

/** Without repeats, and spelled as stored where only leading zeros differ. */
const asStored = (codes, storedCodes, { ownBarcodes }) => {
  if (ownBarcodes) return [...new Set(codes)];
  const spellings = new Map([...codes.toReversed(), ...storedCodes].map((code) => [barcodeKey(code), code]));
  return [
    ...new Set(codes.map((code) => (storedCodes.includes(code) ? code : spellings.get(barcodeKey(code))))),
  ];
};

const packsOf = (table, entry, stored, options) => {
  const ownKeys = new Set(entry.barcodes.map(barcodeKey));
  const storedCodes = (stored?.packs ?? []).map(({ barcode }) => barcode);
  const packs = new Map();
  for (const { barcode: written, qty, row } of entry.packs) {
    const [barcode] = asStored([written], storedCodes, options);
    if (ownKeys.has(barcodeKey(barcode)) || (packs.get(barcode)?.qty ?? qty) !== qty) {
      table.complain(
        row,
        `${barcode} stands for two quantities of ${quote(entry.label)}. Keep one.`,
        'twoQuantities',
        { value: barcode },
      );
    }
    packs.set(barcode, { barcode, qty });
  }
  return [...packs.values()];
};

/** Settles which columns hold the price and the tax rate, and how their figures are spelled. */
const settleFigures = (table, store, products, options) => {
  const price = priceField(table, store);
  const cells = table.cellsOf(price, 'taxRate', 'stock', 'caseQuantity', 'cost', 'minStock', 'deposit');
  const numbers = numberReaders(cells, store, options.decimal);
  askIfNotRates(table, numbers, products);
  for (const field of PRICES.filter((each) => each !== price)) table.leaveOut(field);
  return { price, numbers };
};

/** Gives a new product what the file has only as a fallback, and complains of what it still lacks. */
const completeNew = (table, { label, row, values, filled }, price, { taxRate }) => {
  if (table.isVague('name') && table.isFilled(row, 'name')) {
    values.name = table.read(row, 'name', readDescription);
    filled.add('name');
  }
  values.taxRate ??= taxRate;
  const missing = ['name', price, 'taxRate'].filter((field) => !filled.has(field) && !values[field]);
  if (missing.length === 0) return;
  for (const field of missing)
    table.need(field, ...(field === 'taxRate' && table.has('taxTick') ? ['taxTick'] : []));
  const headings = missing.map(table.headingOf).join(', ');
  table.complain(
    row,
    `the new product ${quote(label)} has no ${headings}. Fill that in, or delete a row that is no product.`,
    'empty',
    { heading: headings, field: missing.at(-1) },
  );
};

const priceChanges = ({ values }, stored, price, store) => {
  const taxRate = values.taxRate ?? stored?.taxRate;
  if (values[price] === OPEN_PRICE) return { price: stored?.price ?? '0', openPrice: true };
  if (!values[price] || !taxRate) return {};
  const shelfPrice =
    price === otherPriceOf(store) ? fromOtherTaxMode(values[price], taxRate, store) : values[price];
  return { price: stored && new Decimal(stored.price).eq(shelfPrice) ? stored.price : shelfPrice };
};

const noteReadings = (table, price, store) => {
  if (table.isVague('name')) {
    const heading = table.headingOf('name');
    table.note(
      `${quote(heading)} names new products only. To rename the others, add --column "${heading}=name".`,
      'description',
      { heading },
    );
  }
  if (price === otherPriceOf(store)) {
    const heading = table.headingOf(price);
    const done = store.taxMode === 'inclusive' ? 'added to' : 'taken out of';
    table.note(
      `Store ${store.id} has tax-${store.taxMode} prices, so the tax is ${done} ${quote(heading)}.`,
      store.taxMode,
      { heading },
    );
  }
};

/** Each product of a catalog file as `{ line, stored, changes, stock }`. `changes` holds only what the file gives. */
export const readCatalog = (table, store, products, given) => {
  table.need('sku', 'barcode');
  spreadVariants(table);
  const storedCodes = new Set(
    products.flatMap((product) => [...product.barcodes, ...caseBarcodesOf(product)]),
  );
  const options = { ...given, storedCodes };
  const known = indexProducts(products);
  const takenIds = new Set(products.map(({ id }) => id));
  const { price, numbers } = settleFigures(table, store, products, options);
  const entries = gather(table, store, known, { price, numbers }, options);
  noteReadings(table, price, store);
  const optional = Object.keys(optionalReaders(numbers)).filter((field) => givesField(table, field));

  return [...entries.values()].map((entry) => {
    const { label: sku, row, values } = entry;
    const stored = findStored(table, entry, entries, known);
    if (!stored) completeNew(table, entry, price, options);
    if (!stored && takenIds.has(sku))
      table.complain(row, `${quote(sku)} is another product's id. Choose another sku.`, 'skuTaken', {
        value: quote(sku),
      });

    // Where the barcode is what names the product, its other barcodes stay.
    const barcodes = [...(table.has('sku') ? [] : (stored?.barcodes ?? [])), ...entry.barcodes];
    const changes = {
      id: stored?.id ?? sku,
      sku: stored?.sku ?? sku,
      ...(values.name && { name: values.name }),
      ...Object.fromEntries(optional.map((field) => [field, toStored(field, values[field], stored)])),
      ...priceChanges(entry, stored, price, store),
      ...(values.taxRate && { taxRate: values.taxRate }),
      ...('active' in values && { active: values.active }),
      ...(table.has('barcode') && { barcodes: asStored(barcodes, stored?.barcodes ?? [], options) }),
      ...(table.has('caseBarcode') && { packs: packsOf(table, entry, stored, options) }),
    };
    return {
      line: row.line,
      stored,
      changes,
      stock: [...entry.stock.values()].filter(
        ({ qty }) => qty !== '0' && changes.keepsStock !== false && !changes.kind,
      ),
    };
  });
};
