import { readFileSync } from 'node:fs';
import { goBack } from './home.js';
import { recordRow } from './manage.js';
import { tap } from './till.js';
import { wordsOf } from './words.js';

export const reportRows = (page) => page.getByTestId('report-row').filter({ visible: true });

/** Opens a report from the Reports screen, where on a phone another may stand in the place of the list. */
export const openReport = async (page, id) => {
  const t = await wordsOf(page);
  if ((await page.getByTestId('form-alone').count()) > 0) await goBack(page);
  await recordRow(page, t(`reports.titles.${id}`)).click();
};

/** Taps the button with this locale key, and gives the text of the file that it saves. */
export const saveWith = async (page, key) => {
  const download = page.waitForEvent('download');
  await tap(page, key);
  return readFileSync(await (await download).path(), 'utf8');
};
