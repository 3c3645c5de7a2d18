import { TypeCompiler } from '@sinclair/typebox/compiler';
import { Value } from '@sinclair/typebox/value';
import { checkNesting, checkShape } from '../../../rules/index.js';

export const isObject = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);

const compiled = new WeakMap();

/** The rules' `checkShape` at the speed of compiled code. Only a value that fails is walked again, to name the field. */
export const checkCompiled = (schema, value, name) => {
  if (!compiled.has(schema)) compiled.set(schema, TypeCompiler.Compile(schema));
  if (!compiled.get(schema).Check(value)) checkShape(schema, value, name);
};

// A form leaves a filter out by sending it empty: `?date=&cashier=`.
const withoutEmpty = (query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

const prepare = (schema, httpPart, data) => {
  if (httpPart === 'querystring') return Value.Convert(schema, withoutEmpty(data));
  if (httpPart === 'params') return Value.Convert(schema, { ...data });
  // The outbox checks the nesting of each item apart.
  if (httpPart === 'body' && schema.type !== 'array') checkNesting(data);
  return data;
};

export const validatorCompiler =
  ({ schema, httpPart }) =>
  (data) => {
    try {
      const value = prepare(schema, httpPart, data);
      checkCompiled(schema, value, isObject(value) && schema.type !== 'array' ? '' : 'body');
      return { value };
    } catch (error) {
      return { error };
    }
  };
