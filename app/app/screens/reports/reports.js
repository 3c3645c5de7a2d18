import { inTenderOrder, isZero, sum } from '../../../../rules/index.js';

/** What each column holds, where that is not an amount of money. */
export const COLUMN_KINDS = {
  day: 'day',
  rate: 'rate',
  ...Object.fromEntries(
    'hour tender category product sku cashier store closing customer supplier unit'
      .split(' ')
      .map((name) => [name, 'text']),
  ),
  ...Object.fromEntries(
    'sales qty discountCount cancellationCount returnCount onHand minStock missing'
      .split(' ')
      .map((name) => [name, 'number']),
  ),
};

const unlessZero = (report, ...names) =>
  names.filter((name) => !isZero(report[name])).map((name) => [name, report[name]]);

// From the turnover to the takings, and from there to what the Z reports say where that differs.
const takingsFigures = (report) => [
  ['net', report.net],
  ['tax', report.tax],
  ...report.apart.map(({ kind, amount }) => [kind, amount]),
  ...(isZero(report.refundedTwice) ? [] : [['tillTotal', report.tillTotal]]),
  ['total', report.total],
];

const marginFigures = ({ net, costedNet, margin }) => [
  ['net', net],
  ...(margin === null
    ? []
    : [
        ['costedNet', costedNet],
        ['margin', margin],
      ]),
];

const ofSeveral = ({ storeIds }) => (storeIds.length > 1 ? ['store'] : []);

/**
 * Each report is one table, for the screen and for the spreadsheet alike. `columns(report)` names them: the first is a
 * row's title, `value` its figure, and those of `fileOnly` are left off the screen, as zeros are with `hidesZeros`.
 * `rows(report, { t, storeName })`
 * fills them, and `figures(report)` gives the `[name, amount]` pairs above the table. One that is `ofNow` has no period.
 */
export const REPORTS = [
  {
    id: 'days',
    icon: 'calendar-today',
    route: 'sales',
    value: 'total',
    columns: () => ['day', 'sales', 'total'],
    rows: ({ days }) => days,
    figures: takingsFigures,
  },
  {
    id: 'hours',
    icon: 'schedule',
    route: 'sales',
    value: 'total',
    columns: () => ['hour', 'sales', 'total'],
    rows: ({ hours }, { t }) => hours.map((row) => ({ ...row, hour: t('history.hour', { hour: row.hour }) })),
    figures: ({ total }) => [['total', total]],
  },
  {
    id: 'taxes',
    icon: 'percent',
    route: 'sales',
    value: 'tax',
    columns: () => ['rate', 'net', 'tax', 'gross'],
    rows: ({ taxes }) => taxes.map((row) => ({ ...row, gross: sum([row.net, row.tax]) })),
    figures: ({ net, tax }) => Object.entries({ net, tax }),
  },
  {
    id: 'tenders',
    icon: 'payments',
    route: 'sales',
    value: 'amount',
    columns: () => ['tender', 'amount'],
    rows: ({ tenders }, { t }) =>
      Object.entries(tenders).map(([method, amount]) => ({ tender: t(`history.tenders.${method}`), amount })),
    figures: (report) => [
      ['total', report.total],
      ...unlessZero(report, 'cashRounding', 'cardCorrections'),
      ...(isZero(report.refundedTwice) ? [] : [['refundedTwice', sum([report.refundedTwice]).neg()]]),
      ['moved', report.moved],
    ],
  },
  {
    id: 'categories',
    icon: 'category',
    route: 'products',
    value: 'net',
    columns: () => ['category', 'net', 'tax', 'costedNet', 'margin'],
    fileOnly: ['tax', 'costedNet'],
    rows: ({ categories }, { t }) =>
      categories.map((row) => ({ ...row, category: row.category ?? t('reports.noCategory') })),
    figures: marginFigures,
  },
  {
    id: 'products',
    icon: 'star',
    route: 'products',
    value: 'net',
    columns: () => ['product', 'sku', 'qty', 'unit', 'net', 'tax', 'margin'],
    fileOnly: ['sku', 'unit', 'tax'],
    // The screen shows the first hundred, and the file all.
    fileParams: { limit: 1_000_000 },
    rows: ({ products }, { t }) =>
      products.map((row) => ({
        ...row,
        product: row.name ?? t('reports.notInCatalog', { code: row.productId.replace(/^unknown:/, '') }),
      })),
    figures: marginFigures,
  },
  {
    id: 'cashiers',
    icon: 'badge',
    route: 'sales',
    value: 'sold',
    hidesZeros: true,
    columns: () =>
      'cashier sales sold discountCount discounts cancellationCount cancellations returnCount returns'.split(
        ' ',
      ),
    rows: ({ cashiers }) =>
      cashiers.map(({ name, sales, discounts, cancellations, returns }) => ({
        cashier: name,
        sales: sales.count,
        sold: sales.total,
        discountCount: discounts.count,
        discounts: discounts.total,
        cancellationCount: cancellations.count,
        cancellations: cancellations.total,
        returnCount: returns.count,
        returns: returns.total,
      })),
  },
  {
    id: 'closings',
    icon: 'receipt-long',
    route: 'closings',
    value: 'total',
    columns: (report) => [
      'closing',
      ...ofSeveral(report),
      ...'day cashier total tax difference'.split(' '),
      ...inTenderOrder(report.closings.flatMap(({ tenders }) => Object.keys(tenders))),
    ],
    fileOnly: ['tax'],
    rows: ({ closings }, { t, storeName }) =>
      closings.map((row) => ({
        ...row,
        ...row.tenders,
        closing: `${t('cashUp.tillNamed', row)} · ${t('cashUp.zReport', { number: row.number })}`,
        store: storeName(row.storeId),
        cashier: row.cashierName,
      })),
  },
  {
    id: 'owed',
    icon: 'account-balance-wallet',
    route: 'owed',
    ofNow: true,
    value: 'debt',
    columns: () => ['customer', 'debt', 'creditLimit'],
    rows: ({ debtors }) => debtors.map((row) => ({ ...row, customer: row.name })),
    figures: (report) =>
      ['giftCards', 'storeCredit', 'accountsInCredit', 'accounts'].map((name) => [name, report[name].total]),
  },
  {
    id: 'reorder',
    icon: 'local-shipping',
    route: 'reorder',
    ofNow: true,
    value: 'missing',
    columns: (report) => [
      'product',
      'supplier',
      ...ofSeveral(report),
      ...'sku onHand minStock missing unit value'.split(' '),
    ],
    fileOnly: ['sku', 'unit', 'value'],
    rows: ({ products }, { storeName }) =>
      products.map((row) => ({ ...row, product: row.name, store: storeName(row.storeId) })),
  },
  { id: 'journal', icon: 'menu-book' },
];
