import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../rules/index.js';
import TextField from '../../components/TextField';
import { toast } from '../../components/toast';
import { resolveItem } from '../../data/outbox/queue.js';
import { useData } from '../../hooks/useData';
import Confirm from '../../modals/Confirm';

const ResolveItem = ({ itemId, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const [note, setNote] = useState('');

  const handleConfirm = async () => {
    await resolveItem(data, itemId, note.trim());
    toast(t('sync.resolved'));
    onClose();
  };

  return (
    <Confirm
      danger
      title={t('sync.resolveTitle')}
      message={t('sync.resolveMessage')}
      confirmLabel={t('sync.resolve')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <TextField label={t('sync.note')} value={note} maxLength={LIMITS.reasonLength} onChangeText={setNote} />
    </Confirm>
  );
};

export default ResolveItem;
