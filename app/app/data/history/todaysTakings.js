import { sum, toAmount } from '../../../../rules/index.js';
import { today } from './periods.js';
import { summarize } from './summary.js';

const wholeDay = (data) => ({ from: today(data), to: today(data) });

/** Today's `takings` and `saleCount` among the entries that this device holds. */
export const takingsHere = (data) => summarize(data, wholeDay(data));

/** The same for every till of the store. As in the history, card refunds that are never made are put back. */
export const takingsOfStore = async (data) => {
  const params = { storeId: data.storeId(), ...wholeDay(data) };
  const { total, cardCorrections, sales, currency } = await data.api({ url: '/reports/sales', params });
  return { takings: toAmount(sum([total, cardCorrections]), currency), saleCount: sales };
};
