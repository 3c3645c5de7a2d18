import { Errors } from '@sinclair/typebox/errors';
import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';

// A union's own error says only "expected union value"; the branch that got furthest names the field.
const deepest = (error) =>
  error.errors
    .map((branch) => branch.First())
    .filter((inner) => inner && !error.schema.description && !error.schema.anyOf[0].const)
    .slice(0, 1)
    .map(deepest)[0] ?? error;

const expectation = ({ schema, message, value }) => {
  if (value === undefined) return 'is required';
  if (schema.description) return `must be ${schema.description}`;
  if (schema.anyOf) return `must be one of ${schema.anyOf.map((choice) => choice.const).join(', ')}`;
  return `is wrong: ${message.toLowerCase()}`;
};

/** Throws the `invalid` refusal that names the first field of `value` that breaks `schema`. */
export const checkShape = (schema, value, name) => {
  const first = Errors(schema, value).First();
  if (!first) return;
  const error = deepest(first);
  const field = [name, ...error.path.split('/')].filter(Boolean).join('.');
  throw new Refusal('invalid', `${field} ${expectation(error)}`, { field });
};

const isDeeperThan = (value, levels) => {
  if (value === null || typeof value !== 'object') return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(inner, levels - 1));
};

export const checkNesting = (value) => {
  if (isDeeperThan(value, LIMITS.nesting)) {
    throw new Refusal('too_deep', `Values may nest ${LIMITS.nesting} levels deep at most`, {
      limit: LIMITS.nesting,
    });
  }
};
