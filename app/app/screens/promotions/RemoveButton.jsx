import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import { toast } from '../../components/toast';
import { useData } from '../../hooks/useData';
import Confirm from '../../modals/Confirm';

/** Deletes the stored `record` at `url`, after asking. */
const RemoveButton = ({ url, record, source, panes }) => {
  const { t } = useTranslation();
  const data = useData();
  const [asking, setAsking] = useState(false);
  if (!record.version) return null;

  const handleConfirm = async () => {
    try {
      await data.api({ method: 'POST', url: `${url}/remove`, data: { version: record.version } });
    } finally {
      source.refetch();
    }
    toast(t('promotions.removed'));
    panes.showSaved(null);
  };

  return (
    <>
      <ActionButton
        variant="caution"
        icon="delete"
        className="self-start"
        label={t('promotions.remove')}
        disabled={!source.online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          danger
          title={t('promotions.removing.title', { name: record.name })}
          message={t('promotions.removing.message')}
          confirmLabel={t('promotions.remove')}
          onConfirm={handleConfirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default RemoveButton;
