import { Type } from '@sinclair/typebox';
import {
  checkScaleRules,
  checkShape,
  Decimal,
  Refusal,
  toAmount,
  TAX_MODES,
  MEAL_VOUCHER_GOODS,
  SWITCHABLE_TENDERS,
} from '../../../rules/index.js';
import { Code, Currency, maybe, Name, oneOf, Unsigned } from '../../../rules/schemas/common.js';
import { selectInStore } from '../../core/db/bulk.js';
import { oldValues, recordAudit } from '../../core/audit/record.js';
import { writeStore } from '../../core/db/writeStore.js';
import { listLocations } from '../products/locations.js';
import { createStore, saveStore, STORE_DEFAULTS } from './stores.js';

// An id is part of addresses and of the app's storage keys.
const StoreId = Type.String({ pattern: '^[\\w-]{1,32}$', description: 'up to 32 letters, digits, - or _' });

const Settings = Type.Object({
  id: StoreId,
  name: Type.String({ ...Name, minLength: 1 }),
  currency: Type.String({ ...Currency, description: 'an ISO 4217 code such as EUR' }),
  taxMode: oneOf(TAX_MODES),
  dayStart: Type.String({ pattern: '^([01]\\d|2[0-3]):[0-5]\\d$', description: 'a time such as 04:00' }),
  discountLimit: Unsigned,
  offlineCardLimit: maybe(Unsigned),
  cashRounding: maybe(Unsigned),
  depositTaxRate: maybe(Unsigned),
  promotionCap: maybe(Unsigned),
  tenders: maybe(Type.Array(oneOf(['cash', ...SWITCHABLE_TENDERS]))),
  mealVoucherCap: maybe(Unsigned),
  mealVoucherGoods: maybe(oneOf(Object.keys(MEAL_VOUCHER_GOODS))),
  cashCeiling: maybe(Unsigned),
  address: maybe(Name),
  taxId: maybe(Code),
  siret: maybe(Type.String({ pattern: '^\\d{14}$', description: '14 digits' })),
  vatExemption: maybe(Name),
  receiptFooter: maybe(Name),
});

const FRENCH_CASH_CEILING = '1000';

const refuse = (field, expectation) => {
  throw new Refusal('invalid', `${field} must be ${expectation}`, { field });
};

const isTimeZone = (timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

const checkSettings = (store) => {
  checkShape(Settings, store, '');
  checkScaleRules(store.scaleRules);
  if (!isTimeZone(store.timeZone)) refuse('timeZone', 'an IANA name such as Europe/Paris');
  if (new Decimal(store.discountLimit).gt(100)) refuse('discountLimit', 'a percentage from 0 to 100');
  if (new Decimal(store.depositTaxRate ?? 0).gt(100)) refuse('depositTaxRate', 'a percentage from 0 to 100');
  if (new Decimal(store.promotionCap ?? 0).gt(100)) refuse('promotionCap', 'a percentage from 0 to 100');
  const step = store.cashRounding && new Decimal(store.cashRounding);
  if (step && (step.eq(0) || !step.eq(toAmount(step, store.currency)))) {
    refuse('cashRounding', `an amount of ${store.currency} above zero, such as 0.05`);
  }
};

// The card mode follows the terminals, and `demo` and `mail` follow the server, so nobody sets those.
export const SETTABLE = [...Object.keys(Type.Omit(Settings, ['id']).properties), 'timeZone', 'scaleRules'];

const settingsIn = (given) =>
  Object.fromEntries(
    Object.entries(given).filter(([key, value]) => SETTABLE.includes(key) && value !== undefined),
  );

const locationId = async ({ trx, store }, code, field) => {
  if (!code) return undefined;
  const location = (await listLocations(trx, store.id)).find((found) => found.code === code);
  if (!location)
    throw new Refusal('location_not_found', `Store ${store.id} has no location ${code}`, { field });
  return location.id;
};

const hasSold = ({ trx, store }) =>
  selectInStore(trx, 'ledger', store.id).select('id').limit(1).executeTakeFirst();

const audit = (write, action, details, by) =>
  recordAudit(write, { ...by, action, entityType: 'store', entityId: write.store.id, details });

/** Saves `changes` as they are, and audits them with their old values. */
export const updateStore = async (write, changes, by) => {
  const before = oldValues(write.store, changes);
  await saveStore(write, changes);
  await audit(write, 'store.updated', { ...changes, before }, by);
};

/** Checks, creates and audits a store. `salesLocation` is the code of its sales floor. */
export const addStore = async (services, { id, salesLocation, ...given }, by) => {
  const settings = { id, name: id, ...settingsIn(given) };
  const { currency, timeZone } = { ...STORE_DEFAULTS, ...settings };
  if (currency === 'EUR' && timeZone === 'Europe/Paris' && !('cashCeiling' in settings)) {
    settings.cashCeiling = FRENCH_CASH_CEILING;
  }
  checkSettings({ ...STORE_DEFAULTS, ...settings });
  const store = await createStore(services, { ...settings, demo: services.config.demo }, salesLocation);
  await writeStore(services, id, (write) => audit(write, 'store.created', settings, by));
  return store;
};

/** Checks, saves and audits the settings that are given. The two locations are named by their codes. */
export const changeStore = async (write, { salesLocation, receivingLocation, ...given }, by) => {
  const { store } = write;
  const settings = settingsIn(given);
  const { currency = store.currency } = settings;
  checkSettings({ ...store, ...settings });
  if (currency !== store.currency && (await hasSold(write))) {
    const message = `Store ${store.id} has sold in ${store.currency}. Create another store for ${currency}.`;
    throw new Refusal('invalid', message, { field: 'currency' });
  }
  settings.salesLocationId = await locationId(write, salesLocation, 'salesLocation');
  settings.receivingLocationId = await locationId(write, receivingLocation, 'receivingLocation');
  await updateStore(write, settings, by);
};
