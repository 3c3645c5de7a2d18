import { i18n } from '../../app/app/locales/index.js';

/** The app's own `t`, in the language that the page is set to. */
export const wordsOf = async (page) =>
  i18n.getFixedT(await page.evaluate(() => JSON.parse(localStorage.preferences).state.language));
