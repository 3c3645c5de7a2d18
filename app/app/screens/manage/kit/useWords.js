import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

/** A form's words, which lie under `prefix` in the locales, with the user's way to write figures. */
export const useWords = (prefix) => {
  const { t } = useTranslation();
  const { typed, date } = useFormat();
  const at = (part, name, words = prefix) => `${words}.${part}.${name}`;
  return {
    t,
    typed,
    date,
    at,
    labelOf: (field) => field.label ?? t(at('fields', field.name, field.words)),
    hintOf: (field) => field.hint ?? t(at('hints', field.name, field.words), ''),
    /** An error holds a locale key, but for the sentence of a server's refusal. */
    problemOf: (field, { type, message }) => {
      if (type === 'refused') return message;
      const isGeneral = ['common.invalid', 'common.enterNumber'].includes(message);
      return t([...(isGeneral ? [at('wrong', field.name, field.words)] : []), message, 'common.invalid']);
    },
  };
};
