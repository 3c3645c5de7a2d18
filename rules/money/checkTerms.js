import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';
import { kindOf } from '../saleLine.js';

export const TAX_MODES = Object.freeze(['inclusive', 'exclusive']);

const FIGURE = new RegExp(`^\\d+(\\.\\d{1,${LIMITS.decimalPlaces}}0*)?$`);

export const isFigure = (value) =>
  typeof value === 'string' ? FIGURE.test(value) : Number.isFinite(value) && value >= 0;

export const refuse = (field, expected) => {
  throw new Refusal('invalid', `${field} must be ${expected}`, { field });
};

export const refuseFigure = (field) =>
  refuse(field, `a decimal of zero or more, with ${LIMITS.decimalPlaces} places at most, such as "12.50"`);

/** Refuses what would otherwise be priced wrongly. By hand, since a schema's check costs more than the pricing. */
export const checkTerms = ({ taxMode, currency, lines, cartDiscount }) => {
  if (!TAX_MODES.includes(taxMode)) refuse('taxMode', `one of ${TAX_MODES.join(', ')}`);
  if (!/^[A-Z]{3}$/.test(currency)) refuse('currency', 'an ISO 4217 code such as EUR');
  if (!isFigure(cartDiscount ?? 0)) refuseFigure('cartDiscount');
  if (!Array.isArray(lines)) refuse('lines', 'a list');
  lines.forEach((line, index) => {
    if (!isFigure(line?.qty)) refuseFigure(`lines.${index}.qty`);
    if (!isFigure(line.unitPrice)) refuseFigure(`lines.${index}.unitPrice`);
    if (!isFigure(line.lineDiscount ?? 0)) refuseFigure(`lines.${index}.lineDiscount`);
    if (!isFigure(line.taxRate ?? 0)) refuseFigure(`lines.${index}.taxRate`);
  });
};

const checkDiscount = (discount, field, kinds) => {
  if (discount && !kinds.includes(discount.kind)) refuse(`${field}.kind`, `one of ${kinds.join(', ')}`);
  if (discount && !isFigure(discount.value)) refuseFigure(`${field}.value`);
};

/** The same for a cart. */
export const checkCart = ({ store, lines, discount, promotions }) => {
  checkTerms({ ...store, lines });
  if (!Array.isArray(promotions ?? [])) refuse('promotions', 'a list');
  checkDiscount(discount, 'discount', ['percent', 'amount']);
  lines.forEach((line, index) => {
    if (line.kind && line.kind !== kindOf(line))
      refuse(`lines.${index}.kind`, 'a kind of line, such as goods');
    if (line.customerPrice && !isFigure(line.customerPrice)) refuseFigure(`lines.${index}.customerPrice`);
    if (line.discount)
      checkDiscount(line.discount, `lines.${index}.discount`, ['percent', 'amount', 'price', 'markdown']);
  });
};
