import { useTranslation } from 'react-i18next';
import { useErrorText } from '../hooks/useErrorText';
import Notice from './Notice';

/** Puts `error` into words, and shows nothing without one. */
const ErrorNotice = ({ error, onRetry, ...notice }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Notice
      tone="bad"
      message={errorText(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      {...notice}
    />
  );
};

export default ErrorNotice;
