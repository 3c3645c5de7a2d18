import { goBack } from '../pages/home.js';
import { fillForm, openManage, recordRow } from '../pages/manage.js';
import { capWarning } from '../pages/promotions.js';
import { addItems, openTill, tap } from '../pages/till.js';

export const promotions = async (page, look) => {
  await openTill(page);
  await addItems(page, 'OFF-003', 'OFF-002', 'OFF-001', 'OFF-004');
  await look('promoted-cart');
  await tap(page, 'till.lineDiscount');
  await look('markdown-keys');
  await tap(page, 'common.close');

  await openManage(page, 'MarkdownKeys');
  await recordRow(page, 'Date courte').click();
  await look('markdown-key');

  await openManage(page, 'Promotions');
  await recordRow(page, 'Nougat').waitFor();
  await look('promotions');
  await recordRow(page, 'Nougat').click();
  await look('promotion');
  await fillForm(page, 'promotions', { percent: '50' });
  await (await capWarning(page)).scrollIntoViewIfNeeded();
  await look('promotion-cap');
  await goBack(page);
  await tap(page, 'manage.leave.discard');
};
