import { balances } from './balances.js';
import { cards } from './cards.js';
import { specialGoods } from './goods.js';
import { company, products } from './manage.js';
import { managing, overseeing, settings } from './managing.js';
import { moving } from './moving.js';
import { cashiers, paying } from './paying.js';
import { promotions } from './promotions.js';
import { reports } from './reports.js';
import { cart, cashUp, history, oddScans, till } from './selling.js';
import { counting, picking, receiving } from './warehouse.js';

/**
 * A day in the demo store, through every screen. Each walk starts on the Home of its user, and calls
 * `look(name)` wherever there is something new to see. `twoPanes` marks the screens that a tablet lays out anew.
 */
export const WALKS = [
  { username: 'cashier', walk: till, twoPanes: true },
  { username: 'cashier', walk: cart },
  { username: 'cashier', walk: oddScans },
  { username: 'cashier', walk: specialGoods, twoPanes: true },
  { username: 'cashier', walk: cards },
  { username: 'cashier', walk: paying, twoPanes: true },
  { username: 'cashier', walk: cashiers },
  { username: 'cashier', walk: cashUp },
  { username: 'manager', walk: balances, twoPanes: true },
  { username: 'manager', walk: history, twoPanes: true },
  { username: 'receiver', walk: receiving },
  { username: 'picker', walk: picking },
  { username: 'counter', walk: counting },
  { username: 'manager', walk: moving },
  { username: 'manager', walk: promotions, twoPanes: true },
  { username: 'manager', walk: overseeing, twoPanes: true },
  { username: 'manager', walk: managing },
  { username: 'manager', walk: products, twoPanes: true },
  { username: 'manager', walk: company, twoPanes: true },
  { username: 'manager', walk: reports, twoPanes: true },
  { username: 'manager', walk: settings },
];
