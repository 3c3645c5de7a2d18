import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { ListScreen, RecordForm, useManaged, usePanes, useStoreUrl } from '../manage/kit';
import { NAME, PERCENT } from './fields';
import RemoveButton from './RemoveButton';

const MarkdownKeysScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const panes = usePanes();
  const listUrl = `${useStoreUrl()}/markdown-keys`;
  const source = useManaged(listUrl);

  const form = (record) => {
    const url = `${listUrl}/${encodeURIComponent(record.id)}`;
    return (
      <RecordForm
        title={record.name ?? t('markdownKeys.new')}
        words="markdownKeys"
        fields={[NAME, PERCENT]}
        record={record}
        onSave={({ values, version }) => data.api({ method: 'PUT', url, data: { ...values, version } })}
      >
        <RemoveButton url={url} record={record} source={source} panes={panes} />
      </RecordForm>
    );
  };

  return (
    <ListScreen
      title={t('manage.rows.MarkdownKeys.title')}
      panes={panes}
      source={source}
      rows={source.data?.markdownKeys}
      rowOf={({ name, percent }) => ({ title: name, value: `-${format.percent(percent)}` })}
      empty={
        <EmptyState icon="percent" title={t('markdownKeys.none')} message={t('markdownKeys.noneHint')} />
      }
      addLabel={t('markdownKeys.new')}
      onAdd={() => panes.open({ id: data.newId() })}
      form={form}
    />
  );
};

export default MarkdownKeysScreen;
