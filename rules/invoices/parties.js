import { Refusal } from '../Refusal.js';

// Control characters, lone surrogates, non-characters, and the marks that reverse the reading order.
const NOT_TEXT = /[\s\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\ufffe\uffff]+/gu;
const ADDRESS = /^(.*[^\s,])[\s,]+(\d{5}) ([^,]+?)(?:,? France)?$/i;

export const POSTCODE = /^\d{5}$/;
const FRENCH_VAT = /^FR([0-9A-Z]{2})(\d{9})$/;

/** One line of text that XML and a PDF can both hold. */
export const plainText = (text) => (text ?? '').replace(NOT_TEXT, ' ').trim();

/** An identifier without the spaces and points that people type into it. */
export const compactId = (text) => (text ?? '').replace(/[\s.]/g, '').toUpperCase();

/** Nine digits, the last of which is Luhn's check digit. */
export const isSiren = (text) =>
  /^\d{9}$/.test(text) &&
  [...text]
    .map((digit, place) => digit * (1 + (place % 2)))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0) %
    10 ===
    0;

/** A key of two digits follows from the nine after it. The rule of keys with letters is not public. */
export const isFrenchVatNumber = (text) => {
  const [, key, siren] = FRENCH_VAT.exec(text) ?? [];
  return Boolean(key) && (/[A-Z]/.test(key) || Number(key) === (12 + 3 * (siren % 97)) % 97);
};

/** A French VAT number ends in its company's SIREN. */
export const isVatNumberOf = (vatNumber, siren) => vatNumber.slice(-9) === siren;

const refuse = (field, expectation) => {
  throw new Refusal('invalid', `buyer.${field} must be ${expectation}`, { field: `buyer.${field}` });
};

/** The buyer as an invoice names them. Throws the `invalid` refusal that names a wrong field. */
export const toBuyer = (given) => {
  const buyer = {
    name: plainText(given.name),
    street: plainText(given.street),
    postcode: compactId(given.postcode),
    city: plainText(given.city),
    siren: compactId(given.siren),
    vatNumber: compactId(given.vatNumber) || null,
  };
  for (const field of ['name', 'street', 'city']) if (!buyer[field]) refuse(field, 'filled in');
  if (!POSTCODE.test(buyer.postcode)) refuse('postcode', '5 digits');
  if (!isSiren(buyer.siren)) refuse('siren', '9 digits with a right check digit');
  if (buyer.vatNumber && !isFrenchVatNumber(buyer.vatNumber))
    refuse('vatNumber', 'a French VAT number with a right key');
  if (buyer.vatNumber && !isVatNumberOf(buyer.vatNumber, buyer.siren))
    refuse('vatNumber', `the VAT number of SIREN ${buyer.siren}, and not another company's`);
  return buyer;
};

const missing = (store, setting, example) =>
  new Refusal(
    'invoice_seller_incomplete',
    `An invoice needs this setting: warehouse-pos store update ${store.id} ${setting} "${example}"`,
    { setting },
  );

/** The store as an invoice names it. Throws a refusal that names the setting to fill. */
export const toSeller = (store) => {
  const [, street, postcode, city] = ADDRESS.exec(plainText(store.address)) ?? [];
  if (!street) throw missing(store, '--address', '<street>, <postcode> <city>');
  const vatNumber = compactId(store.taxId);
  if (!FRENCH_VAT.test(vatNumber)) throw missing(store, '--tax-id', 'FR<key><SIREN>');
  const siren = store.siret?.slice(0, 9) ?? vatNumber.slice(-9);
  if (!isVatNumberOf(vatNumber, siren)) {
    throw new Refusal(
      'invoice_seller_mismatch',
      `The --siret and the --tax-id of store ${store.id} name two companies`,
    );
  }
  return {
    name: plainText(store.name) || store.id,
    street,
    postcode,
    city,
    siren,
    vatNumber,
  };
};

const ZERO_RATED = 'zero-rated';

/** Why the store's goods at a rate of 0 bear no VAT, or null where they are really zero-rated, which is rare in France. */
export const vatExemptionOf = ({ vatExemption }) =>
  vatExemption === ZERO_RATED ? null : plainText(vatExemption) || 'Exonération de TVA';
