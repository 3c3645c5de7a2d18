import { useTranslation } from 'react-i18next';
import { useErrorText } from '../hooks/useErrorText';
import Notice from './Notice';

/** Says why a list from the server is missing or out of date. */
const ServerNotice = ({ source: { online, error, refetch }, offlineMessage }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!online) return <Notice tone="warn" className="mx-4 my-2" message={offlineMessage} />;
  if (!error) return null;
  return (
    <Notice
      tone="bad"
      className="mx-4 my-2"
      message={errorText(error)}
      actionLabel={t('common.retry')}
      onAction={refetch}
    />
  );
};

export default ServerNotice;
