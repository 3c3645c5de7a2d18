import { Type } from '@sinclair/typebox';
import { LIMITS } from '../limits.js';

export const oneOf = (values) => Type.Union(values.map((value) => Type.Literal(value)));

/** Fields that share one schema, by their names with spaces between. */
export const fieldsOf = (names, schema) => Object.fromEntries(names.split(' ').map((name) => [name, schema]));

/** A field that may be left out or null. */
export const maybe = (schema) => Type.Optional(Type.Union([schema, Type.Null()]));

// PostgreSQL cannot store NUL in text.
const NO_NUL = '^[^\\u0000]*$';

export const text = (maxLength, minLength = 0) => Type.String({ minLength, maxLength, pattern: NO_NUL });

// A database stores half a surrogate pair as another character, so such a key would never be found again.
const WHOLE_CHARACTERS = '^(?:[^\\u0000\\ud800-\\udfff]|[\\ud800-\\udbff][\\udc00-\\udfff])*$';

/** Text that a record is looked up by. */
export const key = (maxLength, minLength = 0) =>
  Type.String({
    minLength,
    maxLength,
    pattern: WHOLE_CHARACTERS,
    description: `a text of ${minLength} to ${maxLength} whole characters`,
  });

export const Id = key(LIMITS.idLength, 1);
export const Code = text(LIMITS.codeLength);
export const Name = text(LIMITS.nameLength);
export const Reason = Type.String({
  maxLength: LIMITS.reasonLength,
  pattern: '^(?=\\s*\\S)[^\\u0000]*$',
  description: `a text of ${LIMITS.reasonLength} characters at most, and not blank`,
});
export const Currency = Type.String({ pattern: '^[A-Z]{3}$' });
export const Hash = Type.String({ pattern: '^[0-9a-f]{64}$' });

// JavaScript reads 31 February as 3 March, so the calendar is checked here.
const MONTH_DAY = '(0[1-9]|1[0-2])-(0[1-9]|1\\d|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31';
const BY_FOUR = '(0[48]|[2468][048]|[13579][26])';
const LEAP_YEAR = `[12]\\d${BY_FOUR}|(?=[12])${BY_FOUR}00`;
const DAY = `([12]\\d{3}-(${MONTH_DAY})|(${LEAP_YEAR})-02-29)`;
const HOUR_MINUTE = '([01]\\d|2[0-3]):[0-5]\\d';

export const Day = Type.String({ pattern: `^${DAY}$`, description: 'a date such as 2026-07-14' });
// Not in the first or the last year, where its business day could fall outside `Day`.
export const Instant = Type.String({
  pattern: `^(?!1000|2999)${DAY}T${HOUR_MINUTE}(:[0-5]\\d(\\.\\d{1,9})?)?(Z|[+-]${HOUR_MINUTE})$`,
  description: 'an ISO 8601 time with its zone, such as 2026-07-14T21:50:00Z',
});

const decimal = (sign, description) => {
  const bound = 10 ** LIMITS.wholeDigits;
  return Type.Union(
    [
      Type.String({ pattern: `^${sign}\\d{1,${LIMITS.wholeDigits}}(\\.\\d{1,${LIMITS.decimalPlaces}})?$` }),
      Type.Number({ minimum: sign ? -bound : 0, exclusiveMaximum: bound }),
    ],
    { description },
  );
};

export const Unsigned = decimal('', 'a decimal of zero or more, such as "12.50"');
export const Signed = decimal('-?', 'a decimal, such as "-0.02"');

export const Seal = Type.Object({
  seq: Type.Integer({ minimum: 1, maximum: 2 ** 31 - 1 }),
  previous: Hash,
  hash: Hash,
});

export const Approval = Type.Object({
  approverId: Id,
  salt: Code,
  at: Instant,
  subject: Type.Object({ action: Code, entityId: Id }),
  proof: Hash,
});

export const AuditEntry = Type.Object({
  id: Id,
  userId: Id,
  deviceId: Id,
  action: text(LIMITS.codeLength, 1),
  entityType: text(LIMITS.codeLength, 1),
  entityId: Id,
  at: Instant,
  details: maybe(Type.Object({})),
});

export const OutboxItem = Type.Object({
  id: Id,
  entityType: text(LIMITS.codeLength, 1),
  entityId: Id,
  payload: Type.Object({}),
  storeId: maybe(Id),
  authorId: maybe(Id),
  audit: maybe(Type.Array(AuditEntry, { maxItems: LIMITS.auditEntriesPerItem })),
  clockErrorMs: maybe(Type.Integer({ minimum: -(2 ** 43), maximum: 2 ** 43 })),
  replay: maybe(Type.Boolean()),
});
