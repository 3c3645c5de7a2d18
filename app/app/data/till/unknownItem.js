import { fitText, LIMITS, toPlain } from '../../../../rules/index.js';

const idOf = (code) => fitText(`unknown:${code}`, LIMITS.idLength);

/** What `cart.add` takes for a barcode that the catalog lacks. It stands for no product, so it moves no stock. */
export const unknownItem = ({ code, name, price, taxRate }) => ({
  product: {
    id: idOf(code),
    barcode: fitText(code, LIMITS.codeLength),
    name: fitText(name, LIMITS.nameLength),
    price,
    taxRate: toPlain(taxRate),
    keepsStock: false,
    active: true,
  },
  unitPrice: price,
});

/** One more of an unknown item that the cart holds already, at the price and rate that were typed. Else null. */
export const sameUnknownItem = ({ lines }, code) => {
  const line = lines.findLast(({ barcode }) => barcode === code);
  return line ? unknownItem({ code, name: line.name, price: line.unitPrice, taxRate: line.taxRate }) : null;
};
