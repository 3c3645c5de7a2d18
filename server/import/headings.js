import { Refusal } from '../../rules/index.js';
import { fold, quote, textOf } from './cells.js';

export const HEADING_ROWS = 50;

const SKU =
  'sku, item code, item number, product code, article number, code article, code produit, ugs, internal reference, référence interne, référence article, référence produit, réf article';
const BARCODE =
  'barcode, barcodes, ean, gtin, upc, ean code, code-barres, code-barre, codes-barres, code à barres, code ean, gencod, gencode, barcode ean, code-barres ean, ean/upc, upc/ean, ean/gtin';
const LOCATION = 'location, bin, emplacement, casier';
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
    sku: [SKU, 'reference, réf', 'code'],
    barcode: [BARCODE],
    name: [
      "name, product name, item name, nom, nom du produit, nom produit, nom de l'article, désignation, libellé, libellé article, libellé produit, intitulé",
      'product, produit, item, article, title, label',
      'description',
    ],
    price: [
      'selling price, sale price, sales price, retail price, prix de vente, prix vente, pv',
      'price, unit price, prix, prix unitaire, pu, tarif',
    ],
    inclusivePrice: [
      'price incl tax, price incl vat, price inc vat, price including tax, price with tax, gross price, prix ttc, prix de vente ttc, prix vente ttc, prix unitaire ttc, pv ttc, pu ttc, tarif ttc',
    ],
    exclusivePrice: [
      'price excl tax, price excl vat, price ex vat, price excluding tax, price before tax, net price, prix ht, prix hors taxes, prix de vente ht, prix vente ht, prix unitaire ht, pv ht, pu ht, tarif ht',
    ],
    taxRate: ['tax rate, vat rate, taux de tva, taux tva, taux de taxe', 'tax, vat, tva, taxe, taux'],
    unit: ['unit, sold by, unit of measure, uom, unité, unité de vente, unité de mesure'],
    quickKey: ['quick key, favorite, favourite, touche rapide, raccourci, favori'],
    active: ['active, enabled, actif, en vente'],
    caseBarcode: [
      'case barcode, pack barcode, case ean, case gtin, code-barres colis, code-barres carton, ean colis, ean carton',
    ],
    caseQuantity: [
      'case quantity, case qty, case size, pack quantity, pack size, units per case, colisage, pcb, quantité par colis, qté par colis, quantité par carton',
    ],
    stock: [
      "opening stock, initial stock, stock initial, stock de départ, stock d'ouverture",
      'stock, in stock, on hand, quantity on hand, stock quantity, stock qty, en stock, stock actuel, quantité en stock, qté en stock, qté stock',
      QUANTITY,
    ],
    location: [LOCATION],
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
const REPEATABLE = ['barcode', 'sscc'];

export const headingOf = (kind, field) => COLUMNS[kind][field][0].split(', ')[0];

// "Prix en €", "Price (EUR)" and "Stock (kg)" name the same columns as without their unit.
const UNIT =
  /\b(?:(?:en|in) )?(?:euros?|eur|usd|chf|gbp)\b|\b(?:en|in) ?[€$£%]|\((?:kg|pcs|units|unités)\)/gi;

const headingKey = (cell) => fold(textOf(cell).slice(0, 100).replace(UNIT, ''));

/** For each field that `cells` name, the places of its best headings. A column serves one field only. */
const matchRow = (kind, cells) => {
  const keys = cells.map(headingKey);
  const taken = new Set();
  const places = {};
  for (const [field, ranks] of Object.entries(COLUMNS[kind])) {
    const keyAt = (place) => (REPEATABLE.includes(field) ? keys[place].replace(/\d+$/, '') : keys[place]);
    const found = ranks
      .map((headings) => new Set(headings.split(', ').map(fold)))
      .map((headings) => [...keys.keys()].filter((place) => headings.has(keyAt(place)) && !taken.has(place)))
      .find((list) => list.length > 0);
    if (!found) continue;
    places[field] = found;
    for (const place of found) taken.add(place);
  }
  return places;
};

/** The row near the top that names the most columns, as `{ index, places, fieldCount }`; undefined without one. */
export const findHeadings = (kind, rows) =>
  rows
    .slice(0, HEADING_ROWS)
    .map(({ cells }, index) => {
      const places = matchRow(kind, cells);
      return { index, places, fieldCount: Object.keys(places).length };
    })
    .filter(({ fieldCount }) => fieldCount > 1)
    .sort((a, b) => b.fieldCount - a.fieldCount)[0];

export const refuseRivalHeadings = (kind, { line, cells }, places) => {
  for (const [field, found] of Object.entries(places)) {
    if (found.length === 1 || REPEATABLE.includes(field)) continue;
    const rivals = found.map((place) => quote(textOf(cells[place]))).join(' and ');
    throw new Refusal(
      'invalid',
      `Row ${line}: ${rivals} could each be the ${headingOf(kind, field)}. Rename the column that is not.`,
    );
  }
};
