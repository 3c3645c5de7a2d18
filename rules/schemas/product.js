import { Type } from '@sinclair/typebox';
import { UNITS } from '../units.js';
import { maybe, Name, oneOf, Unsigned } from './common.js';

const Filled = Type.String({ minLength: 1 });

export const AgeLimit = Type.Integer({ minimum: 1, maximum: 99, description: 'an age in years, such as 18' });

/** A product as a person or a file gives it. Null clears a field that may be left out. */
export const Product = Type.Object({
  id: Filled,
  sku: Filled,
  name: Filled,
  price: Unsigned,
  taxRate: Unsigned,
  active: Type.Optional(Type.Boolean()),
  barcodes: Type.Optional(Type.Array(Filled)),
  packs: maybe(Type.Array(Type.Object({ barcode: Filled, qty: Unsigned }))),
  unit: maybe(oneOf(Object.keys(UNITS))),
  quickKey: maybe(Type.Boolean()),
  category: maybe(Name),
  supplier: maybe(Name),
  // Before tax, for each unit that stock counts.
  cost: maybe(Unsigned),
  minStock: maybe(Unsigned),
  // For each piece, or for each weighing or pouring.
  deposit: maybe(Unsigned),
  ageLimit: maybe(AgeLimit),
  mealVoucher: maybe(oneOf(['ready', 'food'])),
  kind: maybe(oneOf(['goods', 'service'])),
  keepsStock: maybe(Type.Boolean()),
  openPrice: maybe(Type.Boolean()),
  // What one piece holds, for its price per kilogram or litre.
  netContent: maybe(Type.Object({ qty: Unsigned, unit: oneOf(['g', 'kg', 'ml', 'cl', 'l']) })),
});
