import { Type } from '@sinclair/typebox';
import { checkScaleRules, checkShape, Decimal, Refusal, toAmount, TAX_MODES } from '../../../rules/index.js';
import { Code, Currency, maybe, Name, oneOf, Unsigned } from '../../../rules/schemas/common.js';

// An id is part of addresses and of the app's storage keys.
const StoreId = Type.String({ pattern: '^[\\w-]{1,32}$', description: 'up to 32 letters, digits, - or _' });

const Settings = Type.Object({
  id: StoreId,
  name: Type.String({ ...Name, minLength: 1 }),
  currency: Type.String({ ...Currency, description: 'an ISO 4217 code such as EUR' }),
  taxMode: oneOf(TAX_MODES),
  dayStart: Type.String({ pattern: '^([01]\\d|2[0-3]):[0-5]\\d$', description: 'a time such as 04:00' }),
  discountLimit: Unsigned,
  cashRounding: maybe(Unsigned),
  address: maybe(Name),
  taxId: maybe(Code),
  siret: maybe(Type.String({ pattern: '^\\d{14}$', description: '14 digits' })),
  vatExemption: maybe(Name),
  receiptFooter: maybe(Name),
});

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

/** Throws the `invalid` refusal that names the first setting of a whole store that a till could not work with. */
export const checkStoreSettings = (store) => {
  checkShape(Settings, store, '');
  checkScaleRules(store.scaleRules);
  if (!isTimeZone(store.timeZone)) refuse('timeZone', 'an IANA name such as Europe/Paris');
  if (new Decimal(store.discountLimit).gt(100)) refuse('discountLimit', 'a percentage from 0 to 100');
  const step = store.cashRounding && new Decimal(store.cashRounding);
  if (step && (step.eq(0) || !step.eq(toAmount(step, store.currency)))) {
    refuse('cashRounding', `an amount of ${store.currency} above zero, such as 0.05`);
  }
};
