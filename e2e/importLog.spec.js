import { writeFileSync } from 'node:fs';
import { importFile } from '../server/features/import/importFile.js';
import { expect, test } from './fixtures.js';
import { logEntries } from './pages/activityLog.js';
import { openModule } from './pages/home.js';
import { signIn } from './pages/signIn.js';

test('the activity log shows the price that an import replaced', async ({ page, server }, testInfo) => {
  const file = testInfo.outputPath('prices.csv');
  writeFileSync(file, 'sku,price\nMAI-101,2.40');
  await importFile(server.services, 'catalog', file, { store: 'store-1' });

  await signIn(page, 'manager');
  await openModule(page, 'ActivityLog');
  await expect(logEntries(page, 'Price changed')).toContainText(/Old price: €2\.00.*New price: €2\.40/);
});
