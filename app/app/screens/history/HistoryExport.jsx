import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { LANGUAGES } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Chips from '../../components/Chips';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { toast } from '../../components/toast';
import { exportCsv } from '../../data/history/exportCsv.js';
import { startTextFile } from '../../devices/saveFile';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useNameOf } from '../../hooks/useNameOf';

/** Saves the list as CSV. Excel reads separators by its own language, which need not be the app's. */
const HistoryExport = ({ filter, onClose }) => {
  const { t, i18n } = useTranslation();
  const data = useData();
  const nameOf = useNameOf();
  const [language, setLanguage] = useState(i18n.language);
  const [partial, setPartial] = useState(false);

  const save = useAction(async () => {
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

  const footer = (
    <ActionButton
      icon="file-download"
      label={t(partial ? 'history.export.anyway' : 'history.export.save')}
      busy={save.busy}
      onPress={save.run}
    />
  );
  return (
    <Dialog title={t('history.export.title')} onClose={onClose} footer={footer}>
      <Text className="text-base text-ink">{t('history.export.message')}</Text>
      <Chips
        label={t('history.export.openWith')}
        options={LANGUAGES.map((value) => ({ value, label: t(`history.export.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      {partial && (
        <Notice tone="warn" title={t('history.alone.title')} message={t('history.alone.message')} />
      )}
    </Dialog>
  );
};

export default HistoryExport;
