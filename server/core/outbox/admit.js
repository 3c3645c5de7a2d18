import { Value } from '@sinclair/typebox/value';
import { canonical, checkNesting, LIMITS, PAYLOADS, Refusal } from '../../../rules/index.js';
import { OutboxItem } from '../../../rules/schemas/common.js';
import { nativeSha256 } from '../digest.js';
import { checkCompiled, isObject } from '../http/validation.js';

const withoutFields = (payload, fields) =>
  fields ? Object.fromEntries(Object.entries(payload).filter(([field]) => !fields.includes(field))) : payload;

// Unknown fields are kept, since a newer app or another system may add some. Every later read then carries them.
const checkUnknownFields = (schema, payloadText) => {
  const limit = LIMITS.unknownFieldBytes;
  const bytes = Buffer.byteLength(payloadText);
  if (bytes <= limit) return;
  const known = JSON.stringify(Value.Clean(schema, JSON.parse(payloadText)));
  if (bytes - Buffer.byteLength(known) > limit) {
    throw new Refusal('too_large', `The unknown fields of a payload may have ${limit} bytes at most`, {
      limit,
    });
  }
};

/** Checks all that needs no database, and gives the `{ item, handler, digest }` that the rest works on. */
export const admit = ({ registry }, sent, { user, deviceId }) => {
  checkNesting(sent);
  checkCompiled(OutboxItem, sent, isObject(sent) ? '' : 'item');
  const { id, entityType, entityId, payload, audit, clockErrorMs } = sent;
  const handler = registry.outbox.get(entityType);
  if (!handler)
    throw new Refusal('unknown_type', `entityType ${entityType} is not known`, { field: 'entityType' });
  checkCompiled(PAYLOADS[entityType], payload, 'payload');

  // A digest of personal data would outlive its erasure, and could be matched against a guess.
  const payloadText = canonical(withoutFields(payload, handler.privateFields));
  const content = JSON.stringify([entityType, entityId]) + payloadText;
  if (Buffer.byteLength(content) > LIMITS.itemBytes) {
    throw new Refusal('too_large', `An item may have ${LIMITS.itemBytes} bytes at most`, {
      limit: LIMITS.itemBytes,
    });
  }
  checkUnknownFields(PAYLOADS[entityType], payloadText);
  if (sent.storeId && payload.storeId && sent.storeId !== payload.storeId) {
    throw new Refusal('invalid', 'payload.storeId must be the same as storeId', { field: 'payload.storeId' });
  }
  const item = {
    id,
    entityType,
    entityId,
    payload,
    payloadText,
    audit,
    clockErrorMs,
    replay: Boolean(sent.replay),
    storeId: sent.storeId ?? payload.storeId,
    authorId: handler.authorOf?.(sent) ?? sent.authorId ?? user.id,
    senderId: user.id,
    deviceId,
  };
  return { item, handler, digest: nativeSha256(content) };
};
