// Redraws the manual's pictures from the demo: `npm run screenshots`.
import { fileURLToPath } from 'node:url';
import { TABLET, test } from '../fixtures.js';
import { signIn } from '../pages/signIn.js';
import { cashUp, history, till } from './selling.js';
import { WALKS } from './index.js';
import { managing, overseeing } from './managing.js';
import { counting, picking, receiving } from './warehouse.js';

const FOLDER = fileURLToPath(new URL('../../docs/images/', import.meta.url));
const SETTLE_MS = 500;

// The stops of each walk that the manual shows.
const SETS = [
  {
    suffix: '',
    options: { viewport: TABLET },
    stops: [
      [till, 'till'],
      [history, 'sale'],
    ],
  },
  {
    suffix: '-phone',
    options: {},
    stops: [
      [till, 'till', 'payment', 'receipt'],
      [cashUp, 'cash-up'],
      [history, 'return', 'cancel', 'home-manager'],
      [receiving, 'delivery'],
      [picking, 'pick'],
      [counting, 'count-review'],
      [overseeing, 'activity'],
      [managing, 'sync-error'],
    ],
  },
  {
    suffix: '-fr',
    options: { language: 'fr' },
    stops: [
      [till, 'till', 'payment', 'receipt'],
      [cashUp, 'cash-up'],
    ],
  },
];

for (const { suffix, options, stops } of SETS) {
  test.describe(() => {
    test.use(options);
    for (const [walk, ...names] of stops) {
      test(names.map((name) => name + suffix).join(', '), async ({ page, server }) => {
        test.slow();
        const look = async (name) => {
          if (!names.includes(name)) return;
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `${FOLDER}${name}${suffix}.png`, animations: 'disabled' });
        };
        await signIn(page, WALKS.find((other) => other.walk === walk).username);
        await walk(page, look, server);
      });
    }
  });
}
