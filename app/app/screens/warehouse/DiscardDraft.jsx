import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Confirm from '../../modals/Confirm';
import ActionButton from '../../components/ActionButton';

const DiscardDraft = ({ label, message, onDiscard }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const title = label ?? t('warehouse.discard');

  return (
    <>
      <ActionButton variant="quiet" className="m-4" label={title} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          danger
          title={title}
          message={message ?? t('warehouse.discardMessage')}
          confirmLabel={title}
          onConfirm={onDiscard}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default DiscardDraft;
