// What a till order needs in Odoo besides its goods. What is missing is made at its first use.
import { refused } from '../../errors.js';
import { linked, WITH_ARCHIVED } from './names.js';

export const tillOf = ({ till, name }) => {
  if (till) return till;
  throw refused(`No point of sale in Odoo takes its stock from "${name}".`, { code: 'no_till', name });
};

/** Services that stand for what is no product of Odoo's. `account` begins the number that the French chart gives it. */
export const OWN_PRODUCTS = {
  other: { code: 'POS-OTHER', name: 'Item outside the catalog' },
  rounding: { code: 'POS-ROUNDING', name: 'Cash rounding', ofCashJournal: 'profit_account_id' },
  refundedTwice: {
    code: 'POS-REFUNDED-TWICE',
    name: 'Sale refunded twice',
    ofCashJournal: 'loss_account_id',
  },
  deposit: { code: 'POS-DEPOSIT', name: 'Deposit', account: '4196' },
  giftCard: { code: 'POS-GIFT-CARD', name: 'Gift card or store credit', account: '4191' },
};

const INCOME = 'property_account_income_id';

export const findOwnProduct = async ({ odoo }, key) =>
  (
    await odoo
      .with(WITH_ARCHIVED)
      .find('product.product', [['default_code', '=', OWN_PRODUCTS[key].code]], [INCOME])
  )[0];

/** Deposits and gift cards are debts, and must never fall into the default income account. */
export const findDebtAccount = async ({ odoo }, key) =>
  (
    await odoo.search('account.account', [
      ['code', '=like', `${OWN_PRODUCTS[key].account}%`],
      ['account_type', '=', 'liability_current'],
    ])
  )[0];

const METHOD_FIELDS = [
  'name',
  'type',
  'split_transactions',
  'journal_id',
  'outstanding_account_id',
  'receivable_account_id',
];

export const readMethods = (warehouse) =>
  warehouse.odoo.find('pos.payment.method', [['config_ids', 'in', [tillOf(warehouse).id]]], METHOD_FIELDS);

const defaultAccount = async (warehouse, key) => {
  const { code, account, ofCashJournal } = OWN_PRODUCTS[key];
  if (ofCashJournal) {
    const cash = findMethod(await readMethods(warehouse), 'cash');
    const [journal] = await warehouse.odoo.find(
      'account.journal',
      [['id', '=', cash?.journal_id ?? 0]],
      [ofCashJournal],
    );
    return journal?.[ofCashJournal];
  }
  const found = account && (await findDebtAccount(warehouse, key));
  if (found || !account) return found;
  throw refused(`Odoo needs a service "${code}" whose income account is a liability.`, {
    code: 'no_debt_account',
    name: code,
  });
};

/** `{ id, accountId }` of one of `OWN_PRODUCTS`. Each company gives it an account of its own. */
export const ownProduct = async (warehouse, key) => {
  const { odoo } = warehouse;
  const found = await findOwnProduct(warehouse, key);
  if (found?.[INCOME]) return { id: found.id, accountId: found[INCOME] };
  const accountId = await defaultAccount(warehouse, key);
  if (found) {
    if (accountId) await odoo.write('product.product', [found.id], { [INCOME]: accountId });
    return { id: found.id, accountId };
  }
  const { code, name } = OWN_PRODUCTS[key];
  const unlisted = {
    type: 'service',
    sale_ok: false,
    purchase_ok: false,
    available_in_pos: false,
    list_price: 0,
    taxes_id: [],
  };
  const [id] = await odoo.create('product.product', [
    { name, default_code: code, ...unlisted, [INCOME]: accountId ?? false },
  ]);
  return { id, accountId };
};

/** The names under which a tender is looked for. One that is missing is made under the first. */
const METHOD_NAMES = {
  voucher: ['Voucher', 'Bon d’achat', "Bon d'achat"],
  cheque: ['Cheque', 'Chèque', 'Check'],
  transfer: ['Transfer', 'Virement', 'Bank transfer'],
  mealVoucher: ['Meal voucher', 'Titre-restaurant', 'Ticket restaurant'],
  giftCard: ['Gift card', 'Carte cadeau'],
  storeCredit: ['Store credit', 'Avoir'],
  exchange: ['Exchange', 'Échange'],
};
const CARD_NAMES = ['Card', 'Carte', 'Carte bancaire', 'CB'];

const isNamed = (method, names) => names.some((name) => name.toLowerCase() === method.name.toLowerCase());
const isReserved = (method) => isNamed(method, Object.values(METHOD_NAMES).flat());

export const findMethod = (methods, tender) => {
  const others = methods.filter((method) => !isReserved(method));
  if (tender === 'cash') return others.find(({ type }) => type === 'cash');
  if (tender === 'account')
    return others.find((method) => method.type === 'pay_later' && method.split_transactions);
  if (tender !== 'card') return methods.find((method) => isNamed(method, METHOD_NAMES[tender] ?? [tender]));
  const banked = others.filter((method) => method.type === 'bank' && !method.split_transactions);
  return banked.find((method) => isNamed(method, CARD_NAMES)) ?? banked[0];
};

const newMethod = async (warehouse, methods, tender) => {
  const name = METHOD_NAMES[tender]?.[0];
  if (tender === 'account') return { name: 'Customer Account', split_transactions: true };
  // A return and its sale cancel out in the point of sale's own receivable account.
  if (tender === 'exchange') return { name };
  // Spending one pays off the debt that selling it made.
  if (tender === 'giftCard' || tender === 'storeCredit') {
    return { name, receivable_account_id: (await ownProduct(warehouse, 'giftCard')).accountId };
  }
  // The others are taken to the bank, as card payments are.
  const card = findMethod(methods, 'card');
  if (name && card)
    return { name, journal_id: card.journal_id, outstanding_account_id: card.outstanding_account_id };
  throw refused(`Odoo's point of sale has no payment method for "${tender}".`, {
    code: 'no_payment_method',
    name: name ?? tender,
  });
};

/** The id of each tender's payment method, as a Map. */
export const methodsFor = async (warehouse, tenders) => {
  const methods = await readMethods(warehouse);
  const ids = new Map(tenders.map((tender) => [tender, findMethod(methods, tender)?.id]));
  for (const tender of tenders.filter((each) => !ids.get(each))) {
    const values = {
      ...(await newMethod(warehouse, methods, tender)),
      config_ids: [linked(tillOf(warehouse).id)],
    };
    ids.set(tender, (await warehouse.odoo.create('pos.payment.method', [values]))[0]);
  }
  return ids;
};
