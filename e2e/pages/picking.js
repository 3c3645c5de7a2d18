import { expect } from '@playwright/test';
import { openModule } from './home.js';

export const pickStep = (page) => page.getByTestId('pick-step');
export const pickStatus = (page) => page.getByTestId('pick-status');
export const orderRow = (page, reference) => page.getByRole('button', { name: reference });

export const openOrder = async (page, reference) => {
  await openModule(page, 'PickingList');
  await orderRow(page, reference).click();
  await expect(pickStep(page)).toBeVisible();
};
