import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import ServerNotice from '../../../components/ServerNotice';
import Spinner from '../../../components/Spinner';
import { PanesContext, usePanes } from './panes';

/** A screen that is one `RecordForm`: `form(answer)`, once `source` (from `useManaged`) has answered. */
const FormScreen = ({ title, source, form }) => {
  const { t } = useTranslation();
  const panes = usePanes();
  return (
    <Screen title={title} toastClassName="mb-16">
      {source.data ? (
        <PanesContext value={panes}>{form(source.data)}</PanesContext>
      ) : (
        <ServerNotice source={source} offlineMessage={t('manage.needsNetwork')} />
      )}
      {source.loading && <Spinner />}
      {panes.question}
    </Screen>
  );
};

export default FormScreen;
