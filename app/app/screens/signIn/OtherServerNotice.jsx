import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AdoptServer from './AdoptServer';
import Notice from '../../components/Notice';

const OtherServerNotice = ({ serverUrl }) => {
  const { t } = useTranslation();
  const [adopting, setAdopting] = useState(false);

  return (
    <>
      <Notice
        tone="bad"
        title={t('errors.other_server')}
        message={t('otherServer.message')}
        actionLabel={t('otherServer.replace')}
        onAction={() => setAdopting(true)}
      />
      {adopting && <AdoptServer serverUrl={serverUrl} onClose={() => setAdopting(false)} />}
    </>
  );
};

export default OtherServerNotice;
