import { Type } from '@sinclair/typebox';
import { LIMITS } from '../limits.js';
import { LANGUAGES } from '../receipt/format.js';
import { Id, Instant, maybe, oneOf } from './common.js';

const ATOM = "[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[A-Za-z0-9]+(-+[A-Za-z0-9]+)*';

/** One plain address: no display name, list or line break, which a mail header would act on. */
export const EMAIL_PATTERN = new RegExp(
  `^${ATOM}(\\.${ATOM})*@(${LABEL}\\.)+[A-Za-z][A-Za-z0-9-]*[A-Za-z0-9]$`,
);

export const Email = Type.String({
  maxLength: LIMITS.emailLength,
  pattern: EMAIL_PATTERN.source,
  description: 'an email address',
});

const emailFields = {
  saleId: Id,
  // A cancellation or a return of that sale, when it is their slip that is wanted.
  entryId: maybe(Id),
  language: maybe(oneOf(LANGUAGES)),
  duplicate: maybe(Type.Boolean()),
};

export const EmailAsk = Type.Object({ ...emailFields, id: maybe(Id), email: Email });

export const ErasureAsk = Type.Object({ email: Email });

/** Outbox payload schemas by entity type. */
export const payloads = {
  // The address is null when it was erased before the item could leave.
  receipt: Type.Object({ ...emailFields, id: Id, createdAt: Instant, email: maybe(Email) }),
};
