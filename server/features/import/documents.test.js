import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startImports, toWorkbook } from '../../../testing/imports.js';
import { listLocations } from '../../company/products/locations.js';
import { writeStore } from '../../core/db/writeStore.js';
import { putDocument } from '../warehouse/documents.js';

const { server, openShop, stop } = await startImports();
after(stop);

const SSCC = '006141411234567890';

const stockedShop = async () => {
  const shop = await openShop();
  await shop.load(
    'catalog',
    `sku,barcode,name,price,tax rate,unit,case barcode,pcb,stock,location
0012,0008077102146,Biscuits,2,5.5,,13017620422000,6,10,A-01
TOM,,Tomates,3,5.5,kg,,,,`,
  );
  return shop;
};

const DELIVERIES = `N° BL;Fournisseur;Date de livraison;Référence;EAN;Qté;SSCC
007;Laiterie des Prés;15/01/2027;12;;10;(00) ${SSCC}
007;;;;8077102146;2;
007;Primeur;01/02/2027;TOM;;4,5 kg;
`;

test('rows make deliveries by supplier and note, once', async () => {
  const shop = await stockedShop();
  assert.equal(await shop.load('deliveries', DELIVERIES), 'Deliveries: 2 added.');
  const figures = ({ noteRef, supplierName, expectedOn, sscc, lines }) => [
    noteRef,
    supplierName,
    expectedOn,
    sscc,
    lines,
  ];
  assert.deepEqual((await shop.documents('deliveries')).map(figures), [
    ['007', 'Laiterie des Prés', '2027-01-15', [SSCC], [{ productId: '0012', orderedQty: '12' }]],
    ['007', 'Primeur', '2027-02-01', [], [{ productId: 'TOM', orderedQty: '4.5' }]],
  ]);

  const before = await shop.version();
  await shop.load('deliveries', DELIVERIES);
  await shop.load('deliveries', 'delivery note,supplier,sku,quantity\n7,Laiterie des Prés,0012,12');
  assert.equal(await shop.version(), before);
  assert.match((await shop.refusal('deliveries', 'bl,sku,qty\n007,TOM,1'))[0], /one of two deliveries/);
});

test('a delivery can be corrected or withdrawn until it is validated', async () => {
  const shop = await stockedShop();
  await shop.load('deliveries', 'bl,sku,qty\nA,TOM,1\nB,TOM,1\nC,TOM,1');
  const [first] = await shop.documents('deliveries');
  await writeStore(server.services, shop.id, (write) =>
    putDocument(write, 'deliveries', { ...first, status: 'validated' }),
  );
  const report = await shop.load(
    'deliveries',
    'bl,supplier,sku,qty\nA,Primeur,TOM,2\nB,Primeur,TOM,2\nC,Primeur,TOM,0',
  );
  assert.match(report, /1 already worked on.*1 changed, 1 withdrawn/);
  assert.deepEqual(
    (await shop.documents('deliveries')).map(({ noteRef, lines }) => `${noteRef} ${lines[0].orderedQty}`),
    ['A 1', 'B 2'],
  );
});

test('dates are read in any spelling, and an ambiguous one needs --dates', async () => {
  const shop = await stockedShop();
  const dayOf = async (content, flags) => {
    await shop.load('deliveries', content, flags);
    return (await shop.documents('deliveries'))[0].expectedOn;
  };
  const withDate = (date) => `bl;date;sku;qty\nA;${date};TOM;1`;
  const spellings = [
    '2027-02-13',
    '2027/2/13',
    '20270213',
    '13/02/2027',
    '2/13/27',
    '13.02.2027 08:30',
    '13 Feb 2027',
    'samedi 13 février 2027',
    '13-févr.-27',
    'February 13, 2027',
    '46431',
    '2027-02-12T23:30:00Z',
  ];
  for (const date of spellings) assert.equal(await dayOf(withDate(date)), '2027-02-13', date);
  const workbook = toWorkbook({
    A: [
      ['bl', 'date', 'sku', 'qty'],
      ['A', new Date('2027-02-01'), 'TOM', 1],
    ],
  });
  assert.equal(await dayOf(workbook, { extension: 'xlsx' }), '2027-02-01');

  await assert.rejects(
    dayOf(withDate('01/02/2027')),
    /Row 2: date "01\/02\/2027" is ambiguous: 2027-02-01 with --dates day-first, 2027-01-02 with/,
  );
  assert.equal(await dayOf(withDate('01/02/2027'), { dates: 'month-first' }), '2027-01-02');
  await assert.rejects(dayOf(withDate('31/02/2027')), /is not a date/);
  await assert.rejects(dayOf(withDate('13/02/2027'), { dates: 'month-first' }), /is not a month-first date/);
});

test('a bad line is named', async () => {
  const shop = await stockedShop();
  const lines = await shop.refusal(
    'deliveries',
    `bl;sku;ean;qty;sscc\nA;NONE;;1;\nA;;13017620422000;1;\nA;TOM;;;\n;TOM;;1;\nA;TOM;;1;6,14141E+15\nA;TOM;;1;${SSCC.slice(0, -1)}1`,
  );
  const causes = [
    /not in the catalog/,
    /cases or pieces/,
    /qty is empty/,
    /bl is empty/,
    /lost digits/,
    /check digit/,
  ];
  causes.forEach((cause, index) =>
    assert.match(lines[index], new RegExp(`^Row ${index + 2}: .*${cause.source}`)),
  );
  assert.deepEqual(await shop.documents('deliveries'), []);
});

test('rows make pick orders, and a column that is left out keeps what is stored', async () => {
  const shop = await stockedShop();
  const [floor, bin] = (await listLocations(server.db, shop.id)).map(({ id }) => id);
  await shop.load(
    'pick-orders',
    'Commande;Client;Destination;Code article;Emplacement;Quantité\nC-1;Cantine;;0012;a-01;3\nC-1;;;TOM;;1,5\nR-1;;MAGASIN;0012;LOC-A-01;6',
  );
  const figures = (order) => [
    order.reference,
    order.type,
    order.customerName,
    order.destinationLocationId,
    order.lines.map(({ productId, locationId, requestedQty }) => [productId, locationId, requestedQty]),
  ];
  assert.deepEqual((await shop.documents('pick_orders')).map(figures), [
    [
      'C-1',
      'customer',
      'Cantine',
      null,
      [
        ['0012', bin, '3'],
        ['TOM', floor, '1.5'],
      ],
    ],
    ['R-1', 'internal', null, floor, [['0012', bin, '6']]],
  ]);
  assert.equal(
    await shop.load('pick-orders', 'order,sku,qty\nC-1,0012,3\nC-1,TOM,1.5\nR-1,0012,6'),
    'Pick orders: 2 unchanged.',
  );
  assert.match(
    (await shop.refusal('pick-orders', 'order,sku,bin,qty\nC-2,TOM,Z-9,1'))[0],
    /"Z-9" is no location/,
  );
});
