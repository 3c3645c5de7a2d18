import { expect } from '@playwright/test';
import { REPORTS } from '../../app/app/screens/reports/reports.js';
import { closeTill } from '../pages/cashUp.js';
import { expectSynced } from '../pages/home.js';
import { openManage } from '../pages/manage.js';
import { openReport, reportRows, saveWith } from '../pages/reports.js';
import { addItems, button, chooseFromMenu, openTill, payExactCash, skipReceipt, tap } from '../pages/till.js';

export const reports = async (page, look) => {
  await openTill(page);
  await addItems(page, 'OFF-001', 'OFF-004');
  await payExactCash(page);
  await skipReceipt(page);
  await chooseFromMenu(page, 'cashUp.title');
  await closeTill(page, '20');
  await (await button(page, 'receipts.print')).waitFor();
  await tap(page, 'common.close');
  await expectSynced(page);

  await openManage(page, 'Reports');
  await look('reports');
  for (const { id } of REPORTS.filter(({ route }) => route)) {
    await openReport(page, id);
    await page.getByTestId('report-figures').waitFor({ state: 'attached' });
    await look(`report-${id}`);
  }
  await tap(page, 'history.export.title');
  await look('report-export');
  await saveWith(page, 'history.export.save');

  await openReport(page, 'closings');
  await reportRows(page).click();
  await tap(page, 'common.close');

  await openReport(page, 'journal');
  await look('report-journal');
  expect(await saveWith(page, 'reports.saveJournal')).toContain('707000');
};
