import { today } from './periods.js';
import { summarize } from './summary.js';

const wholeDay = (data) => ({ from: today(data), to: today(data) });

/** Today's `takings` and `saleCount` among the entries that this device holds. */
export const takingsHere = (data) => summarize(data, wholeDay(data));

/** The same for every till of the store. It has the history's corrections. */
export const takingsOfStore = async (data) => {
  const params = { storeId: data.storeId(), ...wholeDay(data) };
  const { correctedTotal, sales } = await data.api({ url: '/reports/sales', params });
  return { takings: correctedTotal, saleCount: sales };
};
