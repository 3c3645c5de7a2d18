/** As if a sale got new ids whenever it was sent again. */
const forgetIds = (send) => {
  const sends = new Map();
  const rename = (item) => {
    sends.set(item.id, (sends.get(item.id) ?? 0) + 1);
    if (item.entityType !== 'sale' || sends.get(item.id) === 1) return item;
    const payload = { ...item.payload, id: `${item.payload.id}-${sends.get(item.id)}` };
    return { ...item, id: payload.id, entityId: payload.id, payload };
  };
  return async (request) => {
    if (request.url !== '/sync/outbox') return send(request);
    const items = JSON.parse(request.body);
    const answer = await send({ ...request, body: JSON.stringify(items.map(rename)) });
    if (answer.status !== 200) return answer;
    return { ...answer, data: answer.data.map((result, index) => ({ ...result, id: items[index].id })) };
  };
};

/** As if the cursor moved past a row that had not committed yet. */
const skipRows = (send) => async (request) => {
  const answer = await send(request);
  if (!request.params?.since || answer.status !== 200) return answer;
  return { ...answer, data: { ...answer.data, stockLevels: answer.data.stockLevels.slice(1) } };
};

/** Faults put in on purpose, to show that the simulation notices them. */
export const SABOTAGE = {
  idempotency: { tamper: forgetIds },
  transaction: { disk: { hasTransactions: false } },
  cursor: { tamper: skipRows },
};
