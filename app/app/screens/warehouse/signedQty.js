export const signedQty = (format, qty, unit) =>
  qty.startsWith('-') ? `−${format.qty(qty.slice(1), unit)}` : `+${format.qty(qty, unit)}`;
