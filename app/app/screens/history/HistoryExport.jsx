import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { toast } from '../../components/toast';
import { exportCsv } from '../../data/history/exportCsv.js';
import { startTextFile } from '../../devices/saveFile';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useNameOf } from '../../hooks/useNameOf';
import ExportDialog from '../../modals/ExportDialog';

/** Saves the list as CSV. */
const HistoryExport = ({ filter, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const nameOf = useNameOf();
  const [partial, setPartial] = useState(false);

  const save = useAction(async (language) => {
    const word = (key) => t(`history.${key}`, { lng: language });
    const name = [...new Set([word('export.fileName'), filter.from, filter.to])].filter(Boolean).join('_');
    const file = startTextFile({ name: `${name}.csv`, mimeType: 'text/csv' });
    const done = await exportCsv(data, filter, {
      language,
      word,
      nameOf,
      write: file.write,
      allowPartial: partial,
    });
    if (!done) return setPartial(true);
    await file.save();
    toast(t('history.export.done', { count: done.count }));
    return onClose();
  });

  return (
    <ExportDialog
      message={t('history.export.message')}
      saveLabel={partial ? t('history.export.anyway') : undefined}
      save={save}
      onClose={onClose}
    >
      {partial && (
        <Notice tone="warn" title={t('history.alone.title')} message={t('history.alone.message')} />
      )}
    </ExportDialog>
  );
};

export default HistoryExport;
