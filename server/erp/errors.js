import { Refusal } from '../../rules/index.js';

/** No answer, so the request may or may not have been carried out. It is tried again by itself. */
export const unavailable = (cause) =>
  new Refusal('erp_unavailable', `The ERP can't be reached: ${cause}`, { status: 503 });

/**
 * The ERP said no, and a manager retries once it is put right. The app words `cause`, `{ code, name? }`, in their
 * language. Without one, `reason` should be the ERP's own words, which the app saves for the ERP's administrator.
 */
export const refused = (reason, cause) => new Refusal('erp_refused', reason, { cause });
