import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { LIMITS } from '../../../../rules/index.js';
import { EMAIL_PATTERN } from '../../../../rules/schemas/receipts.js';

const schema = Joi.object({
  email: Joi.string()
    .trim()
    .max(LIMITS.emailLength)
    .pattern(EMAIL_PATTERN)
    .required()
    .messages({ '*': 'receipts.email.invalid' }),
});

export const EMAIL_FORM = { resolver: joiResolver(schema), defaultValues: { email: '' } };

// The address is a customer's, so the keyboard and the browser must not learn it.
export const EMAIL_FIELD = {
  name: 'email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
};
