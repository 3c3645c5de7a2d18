// What the routes behind a manager's forms share.
import { Type } from '@sinclair/typebox';
import { canonical, Refusal } from '../../../rules/index.js';
import { Code } from '../../../rules/schemas/common.js';
import { nativeSha256 } from '../digest.js';

/** In a body: the version of the record that the form started from. A new record has none. */
export const Version = Type.Optional(Code);

/** A record as a form gets it. Its version is a digest, so it changes whoever changed the record, and by whatever way. */
export const withVersion = (record) => ({ ...record, version: nativeSha256(canonical(record)).slice(0, 16) });

/**
 * Refuses a form that started from anything but `stored`, which is undefined for a new record. Call it under the lock
 * of the write. The refusal carries the present record, for the form to show what changed.
 */
export const refuseIfChanged = (stored, version) => {
  const current = stored && withVersion(stored);
  if (current?.version === version) return;
  throw new Refusal('changed_meanwhile', 'Someone changed this since it was read', { current });
};

/** Who makes a request's change, for its audit entry. */
export const authorOf = ({ user, deviceId }) => ({ userId: user.id, deviceId });

/** The name of the linked ERP if `part`, one of a connector's `reads`, comes from it. Otherwise null. */
export const ownerOf = ({ erp: { connector } }, part) =>
  connector?.reads.includes(part) ? connector.name : null;

export const refuseIfOwned = (services, part) => {
  const erp = ownerOf(services, part);
  if (erp) throw new Refusal('erp_owns', `The ${part} are read from ${erp}. Change them there.`, { erp });
};
