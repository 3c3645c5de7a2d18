import { hasRole, Refusal } from '../../../../rules/index.js';

/** An operation for certain roles only. The server checks again, but by then the work would be done. */
export const operateAs = (data, roles, work) =>
  data.operate((op) => {
    if (!hasRole(op.user, roles)) throw new Refusal('forbidden');
    return work(op);
  });
