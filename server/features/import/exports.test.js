import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { startImports } from '../../../testing/imports.js';
import { changeProducts, listProducts } from '../../company/products/products.js';
import { getStore } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { exportCatalog } from './exportCatalog.js';

let imports;
before(async () => (imports = await startImports()));
after(() => imports.stop());

const FOLDER = new URL('../../../../shared/data/imports/', import.meta.url);
const skip = !existsSync(FOLDER) && 'The public data is not in ../shared';

const priced = (name, price, taxRate, more) => ({
  name,
  price,
  taxRate,
  active: true,
  barcodes: [],
  ...more,
});

// `taxRate` is the answer for a file that must ask for it.
const FILES = {
  shopify: {
    taxRate: '20',
    products: {
      'BOL-P': priced('Bol en grès - Petit', '12.00', '20', {
        barcodes: ['9520000000011'],
        category: 'Vaisselle',
        supplier: 'Atelier',
        cost: '5.00',
      }),
      'BOL-G': priced('Bol en grès - Grand', '18.00', '20', {
        category: 'Vaisselle',
        supplier: 'Atelier',
        cost: '7.50',
      }),
      torchon: priced('Torchon en lin', '9.50', '20', { category: 'Linge', supplier: 'Atelier' }),
    },
    stock: { 'BOL-P MAGASIN': '4', 'BOL-G MAGASIN': '2', 'torchon MAGASIN': '9' },
  },
  loyverse: {
    products: {
      10001: priced('Amandes', '16.90', '5.5', { unit: 'kg', category: 'Vrac', cost: '9.00', minStock: '2' }),
      10002: priced('Savon', '2.50', '20', {
        barcodes: ['9520000000028'],
        category: 'Hygiène',
        cost: '1.10',
      }),
      10003: priced('Divers', '0', '20', { openPrice: true, keepsStock: false }),
    },
    stock: { '10001 MAGASIN': '7.25', '10002 MAGASIN': '12' },
  },
  woocommerce: {
    taxRate: '20',
    products: {
      CASQ: priced('Casquette', '16.00', '20', { category: 'Textile > Accessoires' }),
      CEINT: priced('Ceinture', '35.00', '20', { category: 'Textile > Accessoires' }),
    },
    stock: { 'CASQ MAGASIN': '6' },
  },
  prestashop: {
    taxRate: '20',
    products: {
      BOUGIE: priced('Bougie', '12.00', '20', {
        barcodes: ['9520000000035'],
        category: 'Maison',
        cost: '4.00',
      }),
      VASE: priced('Vase', '30.00', '20', { active: false, category: 'Maison', cost: '11.00' }),
    },
    stock: { 'BOUGIE MAGASIN': '20', 'VASE MAGASIN': '3' },
  },
  odoo: {
    taxRate: '20',
    products: {
      AGR: priced('Agrafeuse', '7.90', '20', { barcodes: ['9520000000042'], cost: '3.10' }),
      LIV: priced('Livraison', '5.00', '20', { kind: 'service' }),
    },
  },
  ospos: {
    products: {
      'AB-1002': priced('Clou', '1.20', '20', {
        barcodes: ['AB-1002'],
        category: 'Quincaillerie',
        minStock: '0',
      }),
    },
  },
  grocery: {
    products: {
      BIERE: priced('Bière blonde 75 cl', '4.60', '20', {
        category: 'Boissons',
        cost: '2.40',
        supplier: 'Brasserie du Nord',
        minStock: '12',
        deposit: '0.20',
        ageLimit: 18,
      }),
      HUILE: priced("Huile d'olive en vrac", '11.50', '5.5', {
        unit: 'l',
        category: 'Vrac',
        cost: '7.00',
        minStock: '5',
      }),
      TISSU: priced('Toile cirée', '12.00', '20', { unit: 'm', category: 'Maison', cost: '6.00' }),
      VIS: priced('Vis 4x40', '0.085', '20', { category: 'Bricolage', cost: '0.03', minStock: '200' }),
    },
  },
};

for (const [name, { taxRate, products, stock = {} }] of Object.entries(FILES)) {
  test(`a catalog with the headings of ${name} reads as it was meant`, { skip }, async () => {
    const content = readFileSync(new URL(`${name}.csv`, FOLDER));
    const shop = await imports.openShop();
    assert.equal((await shop.preview('catalog', content)).question?.field, taxRate && 'taxRate');
    await shop.load('catalog', content, { taxRate });
    assert.deepEqual(await shop.products(), products);
    assert.deepEqual(await shop.stock(), stock);
    assert.deepEqual((await shop.preview('catalog', content)).records, []);
  });
}

test("a web shop's sizes take their name from the first row, and its pictures are no products", async () => {
  const shop = await imports.openShop();
  const rows = [
    'Handle,Title,Option1 Value,Option2 Value,Variant SKU,Variant Price,Image Src',
    'tee,Tee,S,Red,,9,',
    'Tee,,M,Red,TEE-M,11,',
    'tee,,,,,,back.jpg',
  ];
  await shop.load('catalog', rows.join('\n'), { taxRate: '20' });
  assert.deepEqual(await shop.products(), {
    'tee-S-Red': priced('Tee - S / Red', '9.00', '20'),
    'TEE-M': priced('Tee - M / Red', '11.00', '20'),
  });
});

test('a row that ticks two taxes is refused, and one that ticks none gets no rate by itself', async () => {
  const shop = await imports.openShop();
  const headings = 'SKU,Name,Price [A],"Tax - ""Low"" (5.5%)","Tax ""High"" （20%）"';
  const causes = await shop.refusal('catalog', `${headings}\nA,Tea,1,Y,Y\nB,Mug,2,N,N`);
  assert.match(causes.join('\n'), /Row 2: several taxes[^]*Row 3: the new product "B" has no tax rate/);
});

const AWKWARD = [
  priced('=SUM(A1) "best"; really, yes', '1.5', '0.9', {
    sku: '0012',
    barcodes: ['100000001', '0000100000009', '100000009'],
  }),
  priced('Total', '0.085', '20', {
    sku: '12',
    category: '+ 18 ans',
    supplier: '@home',
    cost: '0',
    minStock: '1.250',
    ageLimit: 18,
  }),
  priced('Lait', '1234.00', '5.5', {
    sku: 'MAR-1',
    deposit: '0.2',
    mealVoucher: 'food',
    netContent: { qty: '0.75', unit: 'l' },
    quickKey: true,
    barcodes: ['9520000000011'],
    packs: [
      { barcode: '19520000000018', qty: '6' },
      { barcode: 'CASE-B', qty: '12' },
    ],
  }),
  priced('Pose', '0', '10', {
    sku: 'POSE',
    kind: 'service',
    openPrice: true,
    keepsStock: false,
    active: false,
    unit: 'm',
  }),
];

for (const [language, taxMode] of [
  ['en', 'inclusive'],
  ['fr', 'inclusive'],
  ['fr', 'exclusive'],
]) {
  test(`an export in ${language} of a tax-${taxMode} store imports again unchanged, and runs no formula`, async () => {
    const { services, db } = imports.server;
    const shop = await imports.openShop({ taxMode });
    await writeStore(services, shop.id, (write) =>
      changeProducts(
        write,
        AWKWARD.map((each, index) => ({ id: `p${index}`, ...each })),
      ),
    );
    const text = exportCatalog(await listProducts(db, shop.id), await getStore(db, shop.id), language);
    assert.doesNotMatch(text, /[,;\n]"?(=SUM|[+@])/);
    const version = await shop.version();
    assert.equal(await shop.load('catalog', text), 'Products: 4 unchanged.');
    assert.equal(await shop.version(), version);

    const other = await imports.openShop({ taxMode });
    await other.load('catalog', text, { ownBarcodes: true });
    const { 'MAR-1': milk, POSE } = await other.products();
    assert.deepEqual(milk, { ...(await shop.products())['MAR-1'], deposit: '0.20' });
    assert.deepEqual(POSE, { ...(await shop.products()).POSE, price: '0.00' });
  });
}
