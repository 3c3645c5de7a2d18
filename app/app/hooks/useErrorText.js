import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Turns a Refusal, or any `{ code, details }`, into a sentence. Raw codes and server text never show. */
export const useErrorText = () => {
  const { t } = useTranslation();
  return useCallback(
    (error) =>
      t([`errors.${error?.code}`, 'common.unexpected'], {
        replace: error?.details,
        count: error?.details?.count,
      }),
    [t],
  );
};
