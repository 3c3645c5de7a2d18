import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWide } from '../../../hooks/useLayout';
import Confirm from '../../../modals/Confirm';

export const PanesContext = createContext(null);

/**
 * Which record is open beside the list, or on a phone in its place. `open(record)`, `close()` and going back first
 * ask about anything that was typed and not saved.
 */
export const usePanes = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const [{ record, turn }, setShown] = useState({ record: null, turn: 0 });
  const [isDirty, setDirty] = useState(false);
  const [leaving, setLeaving] = useState(null);

  const show = (next) => setShown((shown) => ({ record: next ?? null, turn: shown.turn + 1 }));
  const afterAsking = (leave) => (isDirty ? setLeaving({ leave }) : leave());
  const coversList = Boolean(record) && !wide;

  usePreventRemove(isDirty || coversList, ({ data }) =>
    afterAsking(() => (coversList ? show(null) : navigation.dispatch(data.action))),
  );

  const handleLeave = () => {
    setLeaving(null);
    leaving.leave();
  };

  return {
    wide,
    record,
    turn,
    isDirty,
    setDirty,
    open: (next) => afterAsking(() => show(next)),
    close: () => afterAsking(() => show(null)),
    showSaved: (saved) => record && show(wide ? saved : null),
    question: leaving && (
      <Confirm
        danger
        title={t('manage.leave.title')}
        message={t('manage.leave.message')}
        confirmLabel={t('manage.leave.discard')}
        cancelLabel={t('manage.leave.stay')}
        onConfirm={handleLeave}
        onCancel={() => setLeaving(null)}
      />
    ),
  };
};
