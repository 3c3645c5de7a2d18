import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../rules/index.js';

/**
 * Turns a Refusal, or any `{ code, details }`, into a sentence. A raw code never shows. The server's own words do only
 * where it is newer than this app and refuses for a reason that the app has no sentence for.
 */
export const useErrorText = () => {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const hasWords = error instanceof Refusal && error.message !== error.code;
      return t([`errors.${error?.code}`, hasWords ? 'common.refused' : 'common.unexpected'], {
        replace: { ...error?.details, serverWords: error?.message },
        count: error?.details?.count,
      });
    },
    [t],
  );
};
