// Who may do what, written out apart from the server's own declarations. A new route or outbox type needs a row.
import { BUYER } from './invoices.js';
import { bareSale, nextId } from './sales.js';

const EVERYONE = ['cashier', 'receiver', 'picker', 'counter', 'manager'];
const MANAGER = ['manager'];
const TILL = ['cashier', 'manager'];
const RECEIVING = ['receiver', 'manager'];
const PICKING = ['picker', 'manager'];
const COUNTING = ['counter', 'manager'];
const MOVING = ['receiver', 'picker', 'counter', 'manager'];

/** The web app's files and the API's description. */
export const STATIC_ROUTES = [
  '/*',
  '/docs/',
  '/docs/json',
  '/docs/yaml',
  '/docs/static/*',
  '/docs/static/index.html',
  '/docs/static/swagger-initializer.js',
].map((url) => `GET ${url}`);

const upload = { name: 'catalog.csv', base64: btoa('sku,name,price,vat\nTEA,Tea,2,20') };
const email = 'customer@example.test';

/**
 * Each request concerns store-1, which has `a-sale` and `a-device`. Someone with every role at another store gets
 * a 403, or the status in `outsider`: 200 where the request names no store, and so acts on their own.
 * `roles` may be `public`, or `partner` for a route with a token of its own. A public route answers `status`.
 */
export const ROUTES = {
  'GET /health': { roles: 'public' },
  'POST /auth/login': { roles: 'public', body: { username: 'cashier', password: 'demo' } },
  'POST /auth/pin': { roles: MANAGER, body: { password: 'demo', pin: '135790' }, outsider: 200 },
  'POST /auth/renew': { roles: EVERYONE, body: {}, outsider: 200 },
  'POST /stores/:id/pin-check': { roles: EVERYONE, body: { approverId: 'manager', pin: '246810' } },
  'GET /stores/:id/catalog': { roles: EVERYONE },
  // The demo has accounts, so its set-up is closed.
  'POST /set-up': { roles: 'public', body: { code: '', store: { name: 'A' }, manager: {} }, status: 409 },
  'GET /staff': { roles: MANAGER, outsider: 200 },
  'POST /staff': {
    roles: MANAGER,
    body: { username: 'new', password: 'long enough', roles: [], storeIds: ['store-1'] },
  },
  'PATCH /staff/:userId': { roles: MANAGER, url: '/staff/cashier', body: { version: 'old' }, outsider: 404 },
  'GET /stores': { roles: MANAGER, outsider: 200 },
  'POST /stores': { roles: MANAGER, body: { name: 'New' }, outsider: 200 },
  'PATCH /stores/:id': { roles: MANAGER, body: { version: 'old' } },
  'GET /stores/:id/locations': { roles: MANAGER },
  'PUT /stores/:id/locations': { roles: MANAGER, body: { code: 'Z-9' } },
  'GET /stores/:id/terminals': { roles: MANAGER },
  'PUT /stores/:id/terminals': {
    roles: MANAGER,
    body: { id: 'a-terminal', address: '127.0.0.1', version: 'old' },
  },
  'DELETE /stores/:id/terminals/:terminalId': { roles: MANAGER, url: '/stores/store-1/terminals/a-terminal' },
  'GET /stores/:id/products': { roles: MANAGER },
  'GET /stores/:id/products/:productId': { roles: MANAGER, url: '/stores/store-1/products/mai-101' },
  'PUT /stores/:id/products/:productId': {
    roles: MANAGER,
    url: '/stores/store-1/products/mai-101',
    body: {},
  },
  'POST /stores/:id/import/preview': { roles: MANAGER, body: upload },
  'POST /stores/:id/import': { roles: MANAGER, body: { ...upload, version: 'old' } },
  'GET /stores/:id/export': { roles: MANAGER },
  'POST /sync/outbox': { roles: EVERYONE, body: [], outsider: 200 },
  'GET /stores/:id/promotions': { roles: MANAGER },
  'PUT /stores/:id/promotions/:recordId': {
    roles: MANAGER,
    url: '/stores/store-1/promotions/a-promotion',
    body: { name: 'Tea', kind: 'percent', percent: '10', categories: ['Tea'] },
  },
  'POST /stores/:id/promotions/:recordId/remove': {
    roles: MANAGER,
    url: '/stores/store-1/promotions/gone/remove',
    body: {},
  },
  'GET /stores/:id/markdown-keys': { roles: MANAGER },
  'PUT /stores/:id/markdown-keys/:recordId': {
    roles: MANAGER,
    url: '/stores/store-1/markdown-keys/a-key',
    body: { name: 'Damaged', percent: '50' },
  },
  'POST /stores/:id/markdown-keys/:recordId/remove': {
    roles: MANAGER,
    url: '/stores/store-1/markdown-keys/gone/remove',
    body: {},
  },
  'GET /backups': { roles: MANAGER, outsider: 200 },
  'GET /audit': { roles: MANAGER, url: '/audit?storeId=store-1' },
  'GET /audit/users': { roles: MANAGER, url: '/audit/users?storeId=store-1' },
  'GET /flags': { roles: MANAGER, url: '/flags?storeId=store-1' },
  'POST /stores/:id/flags/seen': { roles: MANAGER, body: { seq: 1 } },
  'GET /devices': { roles: MANAGER, url: '/devices?storeId=store-1' },
  'POST /devices/:id/revoke': { roles: MANAGER, url: '/devices/a-device/revoke', outsider: 404 },
  'POST /devices/:id/reinstate': { roles: MANAGER, url: '/devices/a-device/reinstate', outsider: 404 },
  'POST /devices/:id/trust': { roles: MANAGER, url: '/devices/a-device/trust', outsider: 404 },
  'POST /devices/:id/distrust': { roles: MANAGER, url: '/devices/a-device/distrust', outsider: 404 },
  'GET /sales': { roles: TILL, url: '/sales?storeId=store-1' },
  'GET /stores/:id/ledger/days': { roles: TILL },
  'GET /stores/:id/ledger/days/:day': { roles: TILL, url: '/stores/store-1/ledger/days/2026-07-14' },
  'GET /stores/:id/ledger/sale': { roles: TILL, url: '/stores/store-1/ledger/sale?saleId=a-sale' },
  'GET /stores/:id/unknown-items': { roles: MANAGER },
  'POST /stores/:id/unknown-items/dismiss': { roles: MANAGER, body: { barcode: '12345670' } },
  'GET /stores/:id/customers': { roles: MANAGER },
  'GET /stores/:id/customers/:recordId': { roles: MANAGER, url: '/stores/store-1/customers/bistrot' },
  'PUT /stores/:id/customers/:recordId': {
    roles: MANAGER,
    url: '/stores/store-1/customers/a-customer',
    body: { name: 'A customer', active: true, creditLimit: '0', daysToPay: 0 },
  },
  'GET /stores/:id/price-lists': { roles: MANAGER },
  'GET /stores/:id/price-lists/:recordId': { roles: MANAGER, url: '/stores/store-1/price-lists/a-list' },
  'PUT /stores/:id/price-lists/:recordId': {
    roles: MANAGER,
    url: '/stores/store-1/price-lists/a-list',
    body: { name: 'A list', currency: 'EUR', includesTax: true, prices: [] },
  },
  'POST /stores/:id/price-lists/:recordId/remove': {
    roles: MANAGER,
    url: '/stores/store-1/price-lists/a-list/remove',
    body: {},
  },
  'POST /stores/:id/holds': {
    roles: TILL,
    body: { id: 'a-payment', saleId: 'a-cart', method: 'account', balanceId: 'bistrot', amount: '2.00' },
  },
  'POST /stores/:id/gift-cards/:balanceId/refund-hold': {
    roles: TILL,
    url: '/stores/store-1/gift-cards/a-card/refund-hold',
  },
  'POST /stores/:id/balances/:balanceId/adjustments': {
    roles: MANAGER,
    url: '/stores/store-1/balances/bistrot/adjustments',
    body: { id: 'an-adjustment', amount: '1.00', reason: 'A mistake' },
  },
  'GET /stores/:id/journal': { roles: MANAGER, url: '/stores/store-1/journal?from=2027-01-01&to=2027-01-31' },
  'GET /reports/sales': { roles: MANAGER, url: '/reports/sales?storeId=store-1' },
  'GET /reports/products': { roles: MANAGER, url: '/reports/products?storeId=store-1' },
  'GET /reports/closings': { roles: MANAGER, url: '/reports/closings?storeId=store-1' },
  'GET /reports/owed': { roles: MANAGER, url: '/reports/owed?storeId=store-1' },
  'GET /reports/reorder': { roles: MANAGER, url: '/reports/reorder?storeId=store-1' },
  'GET /stores/:id/gift-cards': { roles: MANAGER },
  'PUT /stores/:id/gift-cards/:balanceId': {
    roles: MANAGER,
    url: '/stores/store-1/gift-cards/a-card',
    body: { blocked: true },
  },
  'GET /stores/:id/balances/:balanceId': { roles: MANAGER, url: '/stores/store-1/balances/bistrot' },
  'GET /stores/:id/closings': { roles: MANAGER },
  'GET /stores/:id/totals': { roles: MANAGER },
  'POST /payments/card': { roles: TILL, body: { id: 'a-payment', amount: '2.00', storeId: 'store-1' } },
  'POST /sales/:id/refund-request': { roles: TILL, url: '/sales/a-sale/refund-request', body: {} },
  'POST /receipts/email': { roles: TILL, body: { saleId: 'a-sale', email } },
  'POST /receipts/erase': { roles: MANAGER, body: { email }, outsider: 200 },
  'GET /stores/:id/sales/:saleId/invoice': { roles: TILL, url: '/stores/store-1/sales/a-sale/invoice' },
  'POST /stores/:id/sales/:saleId/invoice': {
    roles: TILL,
    url: '/stores/store-1/sales/a-sale/invoice',
    body: { buyer: BUYER },
  },
  'GET /stores/:id/invoices/:number/:format': { roles: TILL, url: '/stores/store-1/invoices/a-number/ubl' },
  'GET /stores/:id/consumer-totals': {
    roles: MANAGER,
    url: '/stores/store-1/consumer-totals?from=2026-07-14&to=2026-07-14',
  },
  'GET /partner/stores/:id/documents': { roles: 'partner' },
  'GET /partner/stores/:id/documents/:number/:format': {
    roles: 'partner',
    url: '/partner/stores/store-1/documents/a-number/ubl',
  },
  'GET /partner/stores/:id/consumer-totals': { roles: 'partner' },
  'GET /deliveries': { roles: RECEIVING, url: '/deliveries?storeId=store-1' },
  'GET /pick-orders': { roles: PICKING, url: '/pick-orders?storeId=store-1' },
  'GET /counts': { roles: MANAGER, url: '/counts?storeId=store-1' },
  'GET /stores/:id/counts/:countId': { roles: MANAGER, url: '/stores/store-1/counts/a-count' },
  'GET /stores/:id/stock': { roles: EVERYONE, url: '/stores/store-1/stock?productId=mai-101' },
  'GET /stores/:id/lots': { roles: MOVING, url: '/stores/store-1/lots?lot=a-lot' },
  'GET /stores/:id/expiring': { roles: MOVING },
  'GET /stores/:id/photos/:photoId': { roles: RECEIVING, url: '/stores/store-1/photos/a-photo' },
  'GET /stores/:id/erp': { roles: EVERYONE },
  'POST /stores/:id/erp/retry': { roles: EVERYONE, body: {} },
  'POST /stores/:id/erp/dismiss': { roles: MANAGER, body: { reference: 'sale:a-sale' } },
};

const at = '2026-07-14T10:00:00.000Z';
const hash = '0'.repeat(64);
const saleId = 'a-sale';
const place = { productId: 'mai-101', locationId: 'store-1-magasin' };
const approval = {
  approverId: 'manager',
  salt: 'salt',
  at,
  subject: { action: 'any', entityId: saleId },
  proof: hash,
};

const record = (fields) => ({ id: nextId('record'), storeId: 'store-1', ...fields });

const progress = () => ({ documentId: 'a-document', storeId: 'store-1', revision: 0, status: 'started' });

const tillRecord = (cashierId, fields) =>
  record({
    cashierId,
    deviceId: 'a-device',
    createdAt: at,
    currency: 'EUR',
    seal: { seq: 1, previous: hash, hash },
    ...fields,
  });

const each = (keys, value) => Object.fromEntries(keys.split(' ').map((key) => [key, value]));

/**
 * The types that moved money. Under an author who never signed in on the sender's device, or with an audit entry that
 * names another device, these are stored and flagged. Any other is refused.
 */
export const FLAGGED_UNDER_ANOTHER_NAME = [
  'sale',
  'cancellation',
  'return',
  'looseReturn',
  'payout',
  'settlement',
  'cash_move',
  'till_closing',
  'card_slip',
  'cart_refund',
  'refund_settlement',
];

/** `payload(authorId)` is well formed and concerns store-1. */
export const OUTBOX_TYPES = {
  audit: { roles: EVERYONE, payload: () => ({}) },
  resolution: { roles: MANAGER, payload: () => ({ itemId: 'an-item', entityType: 'pick' }) },
  sale: { roles: TILL, payload: (cashierId) => bareSale({ cashierId }) },
  cancellation: {
    roles: TILL,
    payload: (cancelledBy) => ({ saleId, cancelReason: 'A mistake', cancelledBy, createdAt: at }),
  },
  return: {
    roles: TILL,
    payload: (cashierId) =>
      tillRecord(cashierId, {
        saleId,
        reason: 'Broken',
        total: '2.00',
        refunds: [{ paymentId: 'a-payment', method: 'cash', amount: '2.00' }],
        lines: [{ saleLine: 0, productId: place.productId, qty: '1', lineTotal: '2.00', restock: true }],
      }),
  },
  looseReturn: {
    roles: TILL,
    payload: (cashierId) =>
      tillRecord(cashierId, {
        reason: 'No receipt',
        total: '2.00',
        taxes: [{ rate: '0', net: '2.00', tax: '0.00' }],
        refunds: [{ paymentId: 'a-payment', method: 'storeCredit', amount: '2.00' }],
        lines: [
          { productId: 'mai-101', qty: '1', lineTotal: '2.00', restock: true, ...each('taxRate tax', '0') },
        ],
      }),
  },
  payout: {
    roles: TILL,
    payload: (cashierId) =>
      tillRecord(cashierId, {
        taxMode: 'inclusive',
        total: '0.20',
        taxes: [],
        refunds: [{ paymentId: 'a-payment', method: 'cash', amount: '0.20' }],
        lines: [
          {
            ...each('productId kind', 'deposit'),
            qty: '1',
            ...each('unitPrice lineTotal', '0.20'),
            ...each('taxRate tax', '0'),
          },
        ],
      }),
  },
  settlement: {
    roles: TILL,
    payload: (cashierId) =>
      tillRecord(cashierId, {
        customerId: 'bistrot',
        total: '5.00',
        payments: [{ id: nextId('payment'), method: 'cash', amount: '5.00', status: 'approved' }],
        lines: [],
        taxes: [],
      }),
  },
  hold_release: { roles: TILL, payload: () => ({ paymentIds: [nextId('payment')] }) },
  cash_move: {
    roles: TILL,
    payload: (cashierId) => tillRecord(cashierId, { tillSessionId: 'a-session', kind: 'in', amount: '5.00' }),
  },
  till_closing: {
    roles: TILL,
    payload: (cashierId) =>
      tillRecord(cashierId, {
        ...each(
          'total grandTotal cashRounding float cashIn cashOut expectedCash countedCash difference',
          '0.00',
        ),
        kinds: each('sale cancellation return', { count: 0, total: '0.00' }),
        tenders: each('cash card voucher', '0.00'),
        taxes: [],
        tillCode: 'A',
        number: 1,
        openedAt: at,
      }),
  },
  card_slip: { roles: TILL, payload: () => record({ saleId, amount: '2.00', status: 'declined', approval }) },
  cart_refund: {
    roles: TILL,
    payload: () => ({
      saleId: nextId('cart'),
      createdAt: '2026-07-14T10:00:00Z',
      payments: [{ id: nextId('payment'), amount: '2.00' }],
    }),
  },
  refund_attempt: { roles: TILL, payload: () => record({ requestId: 'a-request' }) },
  refund_settlement: {
    roles: TILL,
    payload: () => ({ requestId: 'a-request', status: 'refunded', note: 'By hand', approval }),
  },
  receipt: { roles: TILL, payload: () => record({ saleId, createdAt: at, email }) },
  delivery: {
    roles: RECEIVING,
    payload: (validatedBy) =>
      record({
        deliveryId: 'a-delivery',
        validatedBy,
        validatedAt: at,
        lines: [
          { productId: place.productId, ...each('orderedQty scannedQty acceptedQty', '1'), rejectedQty: '0' },
        ],
      }),
  },
  deliveryPhoto: {
    roles: RECEIVING,
    payload: () => record({ deliveryId: 'a-delivery', productId: place.productId, jpegBase64: '/9j/AAAA' }),
  },
  pick: {
    roles: PICKING,
    payload: (pickedBy) =>
      record({
        orderId: 'an-order',
        revision: 0,
        pickedBy,
        confirmedAt: at,
        lines: [{ ...place, pickedQty: '1' }],
      }),
  },
  deliveryProgress: { roles: RECEIVING, payload: progress },
  pickProgress: { roles: PICKING, payload: progress },
  stockOperation: {
    roles: MOVING,
    payload: (madeBy) =>
      record({ kind: 'receive', madeBy, madeAt: at, lines: [{ productId: place.productId, qty: '1' }] }),
  },
  goodsInHand: {
    roles: MOVING,
    payload: () => ({ storeId: 'store-1', until: at, lines: [{ ...place, since: at }] }),
  },
  fullCount: { roles: COUNTING, payload: () => record({ status: 'started', at }) },
  count: {
    roles: COUNTING,
    payload: (countedBy) =>
      record({
        kind: 'cycle',
        scanMode: false,
        scope: [],
        countedBy,
        submittedAt: at,
        lines: [{ ...place, countedQty: '1', countedAt: at }],
      }),
  },
};
