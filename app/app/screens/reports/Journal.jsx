import { useTranslation } from 'react-i18next';
import { ScrollView, Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import { saveFile } from '../../devices/saveFile';
import { useAction } from '../../hooks/useAction';
import { useData, useSync } from '../../hooks/useData';

/** The accountant's file, which is always of one store. */
const Journal = ({ days, scope, filters }) => {
  const { t } = useTranslation();
  const data = useData();
  const online = useSync((sync) => sync.online);
  const save = useAction(async () => {
    const file = await data.api({
      url: `/stores/${encodeURIComponent(scope.store.id)}/journal`,
      params: days,
    });
    await saveFile({ ...file, mimeType: 'text/plain' });
  });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerClassName="gap-3 p-4">
      {filters}
      <Text className="text-sm text-muted">{t('reports.notes.journal')}</Text>
      {!online && <Notice tone="warn" message={t('manage.needsNetwork')} />}
      <ActionButton
        icon="file-download"
        label={t('reports.saveJournal')}
        disabled={!online}
        busy={save.busy}
        onPress={() => save.run()}
      />
    </ScrollView>
  );
};

export default Journal;
