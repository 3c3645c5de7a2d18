import { Refusal } from '../rules/index.js';
import { endConversations } from '../server/features/cards/transactions.js';

const FATES = [
  [60, 'delivered'],
  [3, 'requestLost'],
  [4, 'replyLost'],
  [3, 'late'],
  [3, 'repeated'],
  [3, 'badGateway'],
];

const cardTransactionOf = ({ url, body }) => {
  if (url === '/payments/card') return JSON.parse(body);
  if (!url.endsWith('/refund-request')) return null;
  const { requestId, attempt } = JSON.parse(body);
  return { id: attempt.id, requestId, saleId: url.split('/')[2] };
};

/** The link between every device and the server: it loses, delays, repeats and reorders. */
export const createNetwork = ({ server, dice, bank, tamper, count }) => {
  const send = tamper((request) => server.transport(request));
  let inFlight = [];
  let isHealed = false;

  const deliver = (request) => {
    const about = cardTransactionOf(request);
    if (!about) return send(request);
    return bank.during(
      about,
      () => send(request),
      () => endConversations(server.services),
    );
  };

  return {
    heal: () => (isHealed = true),
    /** A server that stops drops its connections. */
    dropInFlight: () => (inFlight = []),

    async deliverOneLate() {
      const request = dice.pick(inFlight);
      inFlight = inFlight.filter((other) => other !== request);
      if (request) await deliver(request);
      return Boolean(request);
    },

    async carry(request) {
      const fate = isHealed ? 'delivered' : dice.weighted(FATES);
      count(`request.${fate}`);
      if (fate === 'late' || fate === 'repeated') inFlight.push(request);
      if (fate === 'requestLost') throw new Refusal('offline');
      if (fate === 'late') throw new Refusal('timeout');
      // A gateway may fail before or after the server has done the work.
      const answer = fate === 'badGateway' && dice.oneIn(2) ? null : await deliver(request);
      if (fate === 'replyLost') throw new Refusal(dice.pick(['offline', 'timeout']));
      return fate === 'badGateway' ? { status: 502, headers: {}, data: '' } : answer;
    },
  };
};
