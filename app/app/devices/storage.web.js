import { Refusal } from '../../../rules/index.js';

// After a reload, the page that went before may hold the lock a moment longer.
const HANDOVER_MS = 2000;

/** Makes this tab the only one on the database, and asks the browser to keep the data and the app. */
export const claimStorage = async () => {
  if (!window.isSecureContext) throw new Refusal('insecure_page');

  await new Promise((granted, refused) => {
    const giveUp = new AbortController();
    setTimeout(() => giveUp.abort(), HANDOVER_MS);
    const holdForEver = () => new Promise(() => granted());
    navigator.locks
      .request('database', { signal: giveUp.signal }, holdForEver)
      .catch(() => refused(new Refusal('other_tab')));
  });

  navigator.storage.persist();
  if (!__DEV__) navigator.serviceWorker.register('/sw.js').catch(console.warn);
};
