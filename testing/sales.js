import { CHAIN_START, priceSale, sealRecord, signApproval, stretch } from '../rules/index.js';
import { DEMO_PRODUCTS } from '../server/demo/catalog.js';
import { DEMO_PIN } from '../server/demo/index.js';

let lastId = 0;

export const nextId = (prefix) => `${prefix}-${process.pid}-${(lastId += 1)}`;

export const toItem = (entityType, payload, envelope) => ({
  id: nextId('item'),
  entityType,
  entityId: payload.saleId ?? payload.id ?? nextId('entity'),
  payload,
  ...envelope,
});

/** The spec's fields alone, as another system would send them: one highlighter at 2.00, paid in cash. */
export const bareSale = (changes) => {
  const id = nextId('sale');
  return {
    id,
    storeId: 'store-1',
    cashierId: 'cashier',
    createdAt: new Date().toISOString(),
    status: 'paid',
    lines: [{ productId: 'mai-101', qty: 1, unitPrice: 2, lineDiscount: 0, lineTotal: 2 }],
    cartDiscount: 0,
    total: 2,
    payments: [{ id: nextId('payment'), saleId: id, method: 'cash', amount: 2, status: 'approved' }],
    ...changes,
  };
};

const toLine = ({ productId, ...changes }) => {
  const {
    name = productId,
    price = '1.00',
    taxRate = '20',
  } = DEMO_PRODUCTS.find(({ id }) => id === productId) ?? {};
  return { productId, name, qty: '1', unitPrice: price, lineDiscount: '0.00', taxRate, ...changes };
};

/** Gives `sell(changes)`, which makes complete sales and seals each after the last, as a till does. By default it is
 * the device that the test server gives the demo's cashier. */
export const createTill = (deviceId = 'cashier-device') => {
  let last = CHAIN_START;
  return ({ lines: asked = [{ productId: 'mai-101' }], cartDiscount = '0.00', ...changes } = {}) => {
    const terms = { taxMode: 'inclusive', currency: 'EUR', lines: asked.map(toLine), cartDiscount };
    const { total, taxes, lines } = priceSale(terms);
    const sale = bareSale({
      ...terms,
      lines: terms.lines.map((line, index) => ({ ...line, lineTotal: lines[index].lineTotal })),
      total,
      taxes,
      payments: [{ id: nextId('payment'), method: 'cash', amount: total, status: 'approved' }],
      change: '0.00',
      cashRounding: '0.00',
      deviceId,
      tillSessionId: `${deviceId}-session`,
      ...changes,
    });
    const sealed = sealRecord('sale', sale, last);
    last = sealed.seal;
    return sealed;
  };
};

/** A manager's signature over `subject`, made from the feed's staff list as a device would. */
export const approveAs = async (client, subject, { approverId = 'manager', pin = DEMO_PIN } = {}) => {
  const { data } = await client.get('/stores/store-1/catalog');
  const { salt, rounds } = data.stores[0].staff.find(({ id }) => id === approverId).pin;
  return signApproval(await stretch(pin, { salt, rounds }), {
    approverId,
    salt,
    at: new Date().toISOString(),
    subject,
  });
};
