import ErrorNotice from './ErrorNotice';
import Notice from './Notice';

/** Says why a list from the server is missing or out of date. */
const ServerNotice = ({ source: { online, error, refetch }, offlineMessage }) => {
  if (!online) return <Notice tone="warn" className="mx-4 my-2" message={offlineMessage} />;
  return <ErrorNotice className="mx-4 my-2" error={error} onRetry={refetch} />;
};

export default ServerNotice;
