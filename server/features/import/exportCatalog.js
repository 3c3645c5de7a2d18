import Papa from 'papaparse';

// Excel reads a file by its own regional settings, and takes it for UTF-8 only after a byte order mark.
const DIALECTS = {
  en: { delimiter: ',', point: '.', yes: 'yes', no: 'no', place: 0 },
  fr: { delimiter: ';', point: ',', yes: 'oui', no: 'non', place: 1 },
};

// Excel would run or convert text that doesn't start as a word, and leaves `="…"` as it is.
const asText = (text = '') =>
  /^$|^\p{L}{2}(?!\p{L}*\.?[-/ ]*\d[-/, \d]*$)/u.test(text) ? text : `="${text.replaceAll('"', '""')}"`;

const columnsOf = ({ point, yes, no }, { taxMode }) => {
  const figure = (value = '') => String(value).replace('.', point);
  const tick = (value) => (value ? yes : no);
  const priceHeadings =
    taxMode === 'inclusive' ? ['price incl tax', 'prix TTC'] : ['price excl tax', 'prix HT'];
  return [
    ['sku', 'référence', ({ sku }) => asText(sku)],
    ['barcode', 'code-barres', ({ barcodes }) => asText(barcodes.join('|'))],
    ['name', 'désignation', ({ name }) => asText(name)],
    [...priceHeadings, ({ price }) => figure(price)],
    ['tax rate', 'taux de TVA', ({ taxRate }) => `${figure(taxRate)}%`],
    ['unit', 'unité', ({ unit }) => unit],
    ['category', 'catégorie', ({ category }) => asText(category)],
    ['supplier', 'fournisseur', ({ supplier }) => asText(supplier)],
    ['cost', "prix d'achat", ({ cost }) => figure(cost)],
    ['minimum stock', 'stock minimum', ({ minStock }) => figure(minStock)],
    ['deposit', 'consigne', ({ deposit }) => figure(deposit)],
    ['age limit', 'âge minimum', ({ ageLimit }) => ageLimit],
    ['meal voucher', 'titre-restaurant', ({ mealVoucher }) => mealVoucher],
    ['product type', 'type de produit', ({ kind }) => kind],
    ['net content', 'contenance', ({ netContent: net }) => net && `${figure(net.qty)} ${net.unit}`],
    ['track stock', 'suivi du stock', ({ keepsStock }) => tick(keepsStock !== false)],
    ['open price', 'prix libre', ({ openPrice }) => tick(openPrice)],
    ['quick key', 'touche rapide', ({ quickKey }) => tick(quickKey)],
    ['active', 'actif', ({ active }) => tick(active)],
    ['case barcode', 'code-barres colis', (product, pack) => asText(pack?.barcode)],
    ['case quantity', 'colisage', (product, pack) => figure(pack?.qty)],
  ];
};

/** A store's products as CSV that imports again with no change. A product takes a row for each of its cases. */
export const exportCatalog = (products, store, language) => {
  const dialect = DIALECTS[language];
  const columns = columnsOf(dialect, store);
  const rows = products.flatMap((product) =>
    (product.packs ?? [undefined]).map((pack) => columns.map((column) => column[2](product, pack))),
  );
  const headings = columns.map((column) => column[dialect.place]);
  return `\ufeff${Papa.unparse([headings, ...rows], { delimiter: dialect.delimiter })}\r\n`;
};
