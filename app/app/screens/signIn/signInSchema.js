import Joi from 'joi';
import { LIMITS } from '../../../../rules/index.js';

const ADDRESS = /^(https?):\/\/(\[[\da-f:]+\]|[a-z\d.-]+)(:\d{1,5})?(\/[\w./~-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

const required = Joi.string()
  .max(LIMITS.nameLength)
  .required()
  .messages({ 'string.empty': 'common.required', 'string.max': 'common.invalid' });

const serverUrl = (allowPlainHttp) =>
  required.trim().custom((typed, helpers) => {
    const address = (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, '');
    const [, scheme, host] = ADDRESS.exec(address) ?? [];
    if (!host) return helpers.message('signIn.badAddress');
    // The password would cross the shop's network in the clear.
    const exposed = scheme.toLowerCase() === 'http' && !LOOPBACK.test(host);
    return exposed && !allowPlainHttp ? helpers.message('signIn.httpsOnly') : address;
  });

export const signInSchema = ({ asksForServer, allowPlainHttp }) =>
  Joi.object({
    serverUrl: asksForServer ? serverUrl(allowPlainHttp) : Joi.any(),
    username: required.trim(),
    password: required,
  });
