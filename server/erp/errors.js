import { Refusal } from '../../rules/index.js';

/** No answer, so the request may or may not have been carried out. It is tried again by itself. */
export const unavailable = (cause) =>
  new Refusal('erp_unavailable', `The ERP can't be reached: ${cause}`, { status: 503 });

/** The ERP said no. `reason` is shown to the manager, who retries once it is put right. */
export const refused = (reason) => new Refusal('erp_refused', reason);
