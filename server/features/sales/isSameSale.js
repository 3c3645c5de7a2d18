import { canonical, toPlain } from '../../../rules/index.js';

const figure = (value) => toPlain(value ?? 0);

const substanceOf = ({ storeId, cashierId, createdAt, lines, cartDiscount, total, payments }) =>
  canonical([
    [storeId, cashierId, Date.parse(createdAt), figure(cartDiscount), figure(total)],
    lines.map((line) => [line.productId, ...[line.qty, line.unitPrice, line.lineDiscount].map(figure)]),
    payments.map(({ id, method, status, amount }) => [id, method, status, figure(amount)]),
  ]);

/** Whether two payloads sell the same goods for the same money, however each spells its figures and its time. */
export const isSameSale = (a, b) => substanceOf(a) === substanceOf(b);
