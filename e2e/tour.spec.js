import { expect, expectAccessible, TABLET, test } from './fixtures.js';
import { signIn } from './pages/signIn.js';
import { WALKS } from './tour/index.js';
import { setUp } from './tour/manage.js';

const SMALLEST_TARGET = 48;
const CONTROLS = '[role=button], [role=radio], [role=checkbox], input:not([type=file])';

const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(({ outerHTML }) => outerHTML),
      SMALLEST_TARGET,
    );

const check = ({ username, walk }) =>
  test(`${walk.name}: axe finds nothing serious, and every target has 48 points`, async ({
    page,
    server,
  }) => {
    test.slow();
    const look = (name) =>
      test.step(name, async () => {
        await expectAccessible(page);
        expect(await smallTargets(page)).toEqual([]);
      });
    if (username) await signIn(page, username);
    await walk(page, look, server);
  });

test.describe('on a phone, in French', () => {
  test.use({ language: 'fr' });
  WALKS.forEach(check);
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });
  WALKS.filter(({ twoPanes }) => twoPanes).forEach(check);
});

for (const [size, options] of Object.entries({ phone: { language: 'fr' }, tablet: { viewport: TABLET } })) {
  test.describe(`on a ${size}, with an empty server`, () => {
    test.use({ ...options, serverOptions: { demo: false } });
    check({ walk: setUp });
  });
}
