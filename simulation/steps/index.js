import { sellGiftCard, settleAccount, spendBalance } from './balances.js';
import { sellContainers } from './containers.js';
import { exchange, payByPaper, returnLoose } from './exchanging.js';
import * as mishaps from './mishaps.js';
import { operate } from './moving.js';
import { sellPromoted } from './promotions.js';
import * as refunding from './refunding.js';
import * as selling from './selling.js';
import * as warehouse from './warehouse.js';

const push = (_world, till) => till.survive(() => till.data.sync.push());
const pull = (_world, till) => till.survive(() => till.data.sync.pull());
const deliverLate = ({ network }) => network.deliverOneLate();

/** What can happen next, by weight. Each step is `(world, till)`. */
export const STEPS = [
  [3000, selling.sell],
  [300, sellContainers],
  [100, sellGiftCard],
  [350, spendBalance],
  [50, settleAccount],
  [300, sellPromoted],
  [150, payByPaper],
  [200, exchange],
  [100, returnLoose],
  [150, selling.outwaitTerminal],
  [150, selling.parkOrResume],
  [80, selling.moveSomeCash],
  [40, selling.closeCashUp],
  [350, refunding.cancel],
  [300, refunding.giveBack],
  [300, refunding.refundCard],
  [300, refunding.openHistory],
  [100, warehouse.addDocuments],
  [200, warehouse.receive],
  [250, warehouse.pick],
  [200, warehouse.count],
  [300, operate],
  [1500, push],
  [1200, pull],
  [500, deliverLate],
  [500, mishaps.killSoon],
  [300, mishaps.cutOrMendLink],
  [200, mishaps.fillOrFreeDisk],
  [150, mishaps.tendQueue],
  [60, mishaps.moveClock],
  [25, mishaps.changeUser],
  [15, mishaps.revokeTokens],
  [15, mishaps.letDaysPass],
  [20, mishaps.restartAndBackUp],
  [15, mishaps.restoreBackup],
];
