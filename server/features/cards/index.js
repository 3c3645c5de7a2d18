import { ACCESS } from '../../../rules/index.js';
import { tableSource } from '../../core/feed/tableSource.js';
import { reviewTransactions } from './claims.js';
import { correctionsByDay } from './corrections.js';
import { refundLateCharges } from './lateCharges.js';
import { cardSlip } from './payments.js';
import { refundAttempt, refundSettlement } from './refunding.js';
import { cartRefund } from './refundRequests.js';
import { toWireRequest } from './requestRows.js';
import { holdOpenRequests, noteBeginning } from './restores.js';
import { routes } from './routes.js';
import { linkTerminal } from '../../company/stores/terminals.js';
import { endConversations, startConversations } from './transactions.js';

const reviewCards = async (services) => {
  await refundLateCharges(services);
  await reviewTransactions(services);
};

export default {
  routes,
  outbox: {
    card_slip: cardSlip,
    cart_refund: cartRefund,
    refund_attempt: refundAttempt,
    refund_settlement: refundSettlement,
  },
  feed: { refundRequests: tableSource('refund_requests', toWireRequest) },
  feedRoles: { refundRequests: ACCESS.till },
  jobs: [{ name: 'card-review', everyMs: 30_000, run: reviewCards }],
  cardCorrections: correctionsByDay,
  restored: holdOpenRequests,
  start: async (services) => {
    startConversations(services);
    await noteBeginning(services);
  },
  stop: endConversations,
  demo: (write) => linkTerminal(write, { id: 'DEMO', protocol: 'demo' }),
};
