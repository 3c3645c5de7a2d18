import { clearCountLine } from '../app/app/data/warehouse/countLines.js';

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

/** Lets `change(payload, itemId)` alter each item of one `entityType` on its way up. */
const changeItems = (entityType, change) => (send) => (request) => {
  if (request.url !== '/sync/outbox') return send(request);
  const items = JSON.parse(request.body);
  for (const item of items) if (item.entityType === entityType) change(item.payload, item.id);
  return send({ ...request, body: JSON.stringify(items) });
};

/** As if a count's surplus were taken for the goods of a delivery of the same quantity. */
const matchSurplus = (send) => {
  const surpluses = new Map();
  const isMatched = new Map();
  const noteSurplus = changeItems('count', ({ lines: [line] }) => {
    surpluses.set(line.productId, line.countedQty - line.expectedQty);
  });
  const dropMatch = changeItems('delivery', ({ lines: [line] }, id) => {
    if (!isMatched.has(id)) isMatched.set(id, surpluses.get(line.productId) === Number(line.acceptedQty));
    if (isMatched.get(id)) line.acceptedQty = '0';
  });
  return noteSurplus(dropMatch(send));
};

const countAtLastScan = changeItems('count', ({ lines: [line] }) => {
  line.countedAt = line.lastScannedAt ?? line.countedAt;
});

const pickAtLastScan = changeItems('pick', (payload) => delete payload.earlierTakes);

/** Faults put in on purpose, to show that the simulation notices them. */
export const SABOTAGE = {
  idempotency: { tamper: forgetIds },
  transaction: { disk: { hasTransactions: false } },
  cursor: { tamper: skipRows },
  surplus: { tamper: matchSurplus },
  'count-moment': { tamper: countAtLastScan },
  'pick-moment': { tamper: pickAtLastScan },
  // As if saving a line unchanged counted it afresh.
  'unchanged-line': { beforeSaving: (till, item) => clearCountLine(till.data, item) },
};
