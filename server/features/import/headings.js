import { fold, quote, textOf, tidy } from './cells.js';

export const HEADING_ROWS = 50;

const SKU =
  'sku, item code, item number, product code, article number, code article, code produit, ugs, internal reference, référence interne, référence article, référence produit, réf article';
const BARCODE =
  'barcode, barcodes, ean, gtin, upc, ean code, code-barres, code-barre, codes-barres, code à barres, code ean, gencod, gencode, barcode ean, code-barres ean, ean/upc, upc/ean, ean/gtin';
const LOCATION = 'location, bin, emplacement, casier';
const TAX = 'tax, vat, tva, taxe';
const QUANTITY = 'quantity, qty, quantité, qté';

// Each column lists its headings from the surest to the vaguest: "description" is a name only where nothing better is.
const LINE = {
  sku: [SKU, 'reference, réf', 'code', 'article, product, produit, item'],
  barcode: [BARCODE],
  quantity: [
    'ordered quantity, quantity ordered, ordered qty, ordered, requested quantity, quantité commandée, qté commandée, quantité demandée, qté demandée',
    QUANTITY,
  ],
};

export const COLUMNS = {
  catalog: {
    sku: [`${SKU}, variant sku`, 'reference, réf', 'code'],
    barcode: [`${BARCODE}, variant barcode`],
    name: [
      "name, product name, item name, nom, nom du produit, nom produit, nom de l'article, désignation, libellé, libellé article, libellé produit, intitulé",
      'product, produit, item, article, title, label',
      'description',
    ],
    price: [
      'selling price, regular price, prix de vente, prix vente, pv, variant price',
      'price, sales price, retail price, unit price, prix, prix unitaire, pu, tarif',
      // Beside another price, this is a promotion's.
      'sale price',
    ],
    inclusivePrice: [
      'price incl tax, price incl vat, price inc vat, price including tax, price with tax, price tax included, gross price, prix ttc, prix de vente ttc, prix vente ttc, prix unitaire ttc, pv ttc, pu ttc, tarif ttc',
    ],
    exclusivePrice: [
      'price excl tax, price excl vat, price ex vat, price excluding tax, price before tax, price tax excluded, net price, prix ht, prix hors taxes, prix de vente ht, prix vente ht, prix unitaire ht, pv ht, pu ht, tarif ht',
    ],
    taxRate: ['tax rate, vat rate, taux de tva, taux tva, taux de taxe, tax 1 percent', 'taux', TAX],
    taxTick: ['tax yes or no'],
    unit: ['unit, sold by, unit of measure, uom, unité, unité de vente, unité de mesure'],
    byWeight: ['sold by weight, vendu au poids'],
    quickKey: ['quick key, favorite, favourite, touche rapide, raccourci, favori'],
    active: ['active, enabled, actif, en vente, active (0/1), actif (0/1), available for sale'],
    caseBarcode: [
      'case barcode, pack barcode, case ean, case gtin, code-barres colis, code-barres carton, ean colis, ean carton',
    ],
    caseQuantity: [
      'case quantity, case qty, case size, pack quantity, pack size, units per case, colisage, pcb, quantité par colis, qté par colis, quantité par carton',
    ],
    stock: [
      "opening stock, initial stock, stock initial, stock de départ, stock d'ouverture",
      'stock, in stock, on hand, quantity on hand, stock quantity, stock qty, en stock, stock actuel, quantité en stock, qté en stock, qté stock, variant inventory qty',
      QUANTITY,
    ],
    location: [LOCATION],
    kind: ['product type, type de produit'],
    category: [
      'category, categories, categories (x y z), catégorie, catégories, catégories (x y z), rayon, famille, department',
      'product category, catégorie de produits',
      'type',
    ],
    supplier: ['supplier, supplier name, fournisseur', 'vendor'],
    cost: [
      "cost, cost price, unit cost, cost per item, purchase price, purchase cost, coût, prix d'achat, prix achat, prix d'achat ht, prix achat ht, pa, pa ht",
      'wholesale price',
    ],
    minStock: [
      "minimum stock, min stock, low stock, low stock amount, reorder level, reorder point, stock minimum, stock mini, stock min, seuil d'alerte",
    ],
    deposit: ['deposit, consigne'],
    ageLimit: ['age limit, minimum age, âge minimum, âge mini'],
    mealVoucher: ['meal voucher, titre-restaurant'],
    netContent: ['net content, contenance'],
    keepsStock: ['track stock, suivi du stock'],
    openPrice: ['open price, prix libre'],
    handle: ['handle'],
    variant: ['variant, variante, option 1 value, option 2 value, option 3 value'],
  },
  deliveries: {
    reference: [
      'delivery note, delivery note number, note ref, bon de livraison, bl, n° bl, no bl, n° de bl, numéro de bl, numéro bl, n° bon de livraison',
      'delivery, livraison, bon',
      'note',
      'reference, réf',
    ],
    supplierName: ['supplier, supplier name, vendor, fournisseur'],
    expectedOn: [
      'expected on, expected, expected date, delivery date, date prévue, date de livraison, livraison prévue',
      'date',
    ],
    sscc: ['sscc, pallet, palette'],
    ...LINE,
  },
  customers: {
    code: [
      'customer code, customer number, code client, n° client, numéro client, code tiers, n° compte tiers',
      'code, reference, réf, id',
    ],
    name: ['name, customer name, company, nom, raison sociale, intitulé, société', 'customer, client'],
    street: ['street, address, address 1, adresse, adresse 1, rue'],
    postcode: ['postcode, postal code, zip, code postal, cp'],
    city: ['city, town, ville, commune'],
    siren: ['siren'],
    vatNumber: ['vat number, n° tva, numéro de tva, tva intracommunautaire, n° tva intracommunautaire'],
    cardNumber: ['card number, card, carte, n° de carte, numéro de carte'],
    creditLimit: ['credit limit, encours autorisé, encours maximum, plafond, limite de crédit'],
    daysToPay: ['days to pay, délai de paiement, délai de règlement'],
    priceListId: ['price list, tarif, liste de prix, catégorie tarifaire'],
    active: ['active, actif'],
  },
  'pick-orders': {
    reference: [
      'order, order number, order no, order id, order ref, order reference, pick order, commande, n° commande, no commande, n° de commande, numéro de commande, bon de préparation',
      'reference, réf',
    ],
    type: ['type, order type, type de commande'],
    customerName: ['customer, customer name, client, nom du client'],
    destination: ['destination, to location, emplacement de destination'],
    location: [`${LOCATION}, from location`],
    ...LINE,
  },
};

// These may come in several columns: "barcode 1", "barcode 2".
export const REPEATABLE = ['barcode', 'sscc', 'variant', 'taxTick'];

export const headingOf = (kind, field) => COLUMNS[kind][field][0].split(', ')[0];

/** The field that has this among its headings, if any. */
export const fieldHeaded = (kind, heading) =>
  Object.keys(COLUMNS[kind]).find((field) =>
    COLUMNS[kind][field].join(', ').split(', ').map(fold).includes(fold(heading)),
  );

// "Prix en €", "Price (EUR)" and "Stock (kg)" name the same columns as without their unit.
const UNIT =
  /\b(?:(?:en|in) )?(?:euros?|eur|usd|chf|gbp)\b|\b(?:en|in) ?[€$£%]|\((?:kg|pcs|units|unités)\)/gi;

// Loyverse ends a heading with the [store] that it is about, and gives each tax a column of Y and N.
const STORE_NAME = /(?<=\S) \[[^\]]*\]$/;
const TAX_TICK = /^taxe?\W+".*" ?\((\d+(?:[.,]\d+)? ?%)\)$/i;

export const rateInHeading = (heading) => TAX_TICK.exec(heading.normalize('NFKC'))?.[1];

const headingKey = (cell) => {
  const text = textOf(cell).slice(0, 100);
  return fold(
    rateInHeading(text) ? headingOf('catalog', 'taxTick') : text.replace(STORE_NAME, '').replace(UNIT, ''),
  );
};

// These often head something else: a web page's text, a price per kilogram, or an amount of tax.
const VAGUE = new Set(`description, unit price, ${TAX}`.split(', ').map(fold));

const namesColumn = (name, cell, place) =>
  Boolean(cell) && (name === String(place + 1) || tidy(name).toLowerCase() === textOf(cell).toLowerCase());

/** What the user's `columns` make of a column, named by its heading or its number: a field, null or undefined. */
const chosenField = (columns, cell, place) =>
  Object.entries(columns).find(([name]) => namesColumn(name, cell, place))?.[1];

export const isVagueHeading = (cell, place, columns) =>
  VAGUE.has(headingKey(cell)) && !textOf(cell).includes('%') && !chosenField(columns, cell, place);

/** For each field that `cells` name, the places that the user chose, or else those of its best headings. */
const matchRow = (kind, cells, columns) => {
  const keys = cells.map(headingKey);
  const chosen = cells.map((cell, place) => chosenField(columns, cell, place));
  const placesWhere = (test) => [...keys.keys()].filter(test);
  // A column serves one field only.
  const taken = new Set(placesWhere((place) => chosen[place] !== undefined));
  const places = {};
  for (const [field, ranks] of Object.entries(COLUMNS[kind])) {
    const keyAt = (place) => (REPEATABLE.includes(field) ? keys[place].replace(/\d+$/, '') : keys[place]);
    const known = ranks
      .map((headings) => new Set(headings.split(', ').map(fold)))
      .map((headings) => placesWhere((place) => headings.has(keyAt(place)) && !taken.has(place)));
    const found = [placesWhere((place) => chosen[place] === field), ...known].find((list) => list.length > 0);
    if (!found) continue;
    places[field] = found;
    for (const place of found) taken.add(place);
  }
  return places;
};

/** The row near the top that names the most columns, as `{ index, places, fieldCount }`; undefined without one. */
export const findHeadings = (kind, rows, columns) =>
  rows
    .slice(0, HEADING_ROWS)
    .map(({ cells }, index) => {
      const places = matchRow(kind, cells, columns);
      return { index, places, fieldCount: Object.keys(places).length };
    })
    .filter(({ fieldCount }) => fieldCount > 1)
    .sort((a, b) => b.fieldCount - a.fieldCount)[0];

/** Why the columns can't be read as they are matched, as `{ field, text }`; undefined if they can. */
export const findDoubt = (kind, { line, cells }, places, columns) => {
  const absent = Object.keys(columns).find(
    (name) => !cells.some((cell, place) => namesColumn(name, cell, place)),
  );
  if (absent) return { field: columns[absent], text: `Row ${line}: there is no column ${quote(absent)}.` };
  const field = Object.keys(places).find((each) => places[each].length > 1 && !REPEATABLE.includes(each));
  if (!field) return undefined;
  const rivals = places[field].map((place) => quote(textOf(cells[place]))).join(' and ');
  const [name, first] = [headingOf(kind, field), places[field][0] + 1];
  return {
    field,
    text: `Row ${line}: ${rivals} could each be the ${name}. Say which, such as --column "${first}=${name}" for column ${first}.`,
  };
};
