import { openModule } from './home.js';
import { scan } from './reader.js';

export const stockAt = (page, locationCode) =>
  page.getByTestId('stock-level').filter({ hasText: locationCode });
export const stockTotal = (page) => page.getByTestId('stock-total');

export const lookUp = async (page, code) => {
  await openModule(page, 'StockLookup');
  await scan(page, code);
  await stockTotal(page).filter({ hasText: /\d/ }).waitFor();
};
