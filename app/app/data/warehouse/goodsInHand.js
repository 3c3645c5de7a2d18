/**
 * Tells the server that the goods of `lines`, `[{ productId, locationId, since }]`, were off their shelf until now
 * while the books had them there. It asks for a recount if someone counted them meanwhile.
 */
export const reportInHand = async (op, lines) => {
  if (lines.length === 0) return;
  await op.send({
    entityType: 'goodsInHand',
    entityId: op.newId(),
    payload: {
      storeId: op.store.id,
      until: op.now,
      lines: lines.map(({ productId, locationId, since }) => ({ productId, locationId, since })),
    },
    counted: false,
  });
};
