import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import EmptyState from '../../../components/EmptyState';
import { useData } from '../../../hooks/useData';
import Confirm from '../../../modals/Confirm';
import { ListScreen, RecordForm, useManaged, usePanes, useStoreUrl } from '../kit';

const input = { autoCapitalize: 'none', autoCorrect: false };

const TerminalsScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const panes = usePanes();
  const url = `${useStoreUrl()}/terminals`;
  const source = useManaged(url);
  const [unlinking, setUnlinking] = useState(null);

  const handleUnlink = async () => {
    await data.api({ method: 'DELETE', url: `${url}/${encodeURIComponent(unlinking)}` });
    setUnlinking(null);
    panes.showSaved(null);
    await source.refetch();
  };

  const renderForm = (terminal) => (
    <RecordForm
      words="terminals"
      title={terminal.id ?? t('terminals.new')}
      fields={[
        { name: 'id', required: true, readOnly: Boolean(terminal.id), input },
        { name: 'address', required: true, input: { ...input, inputMode: 'url' } },
      ]}
      record={terminal}
      onSave={({ values, version }) =>
        data.api({ method: 'PUT', url, data: { id: terminal.id, ...values, version } })
      }
    >
      {terminal.id && (
        <ActionButton
          variant="caution"
          label={t('terminals.unlink')}
          onPress={() => setUnlinking(terminal.id)}
        />
      )}
    </RecordForm>
  );

  return (
    <ListScreen
      title={t('manage.rows.Terminals.title')}
      panes={panes}
      source={source}
      rows={source.data?.terminals}
      rowOf={({ id, address }) => ({ title: id, subtitle: address })}
      empty={<EmptyState icon="credit-card" message={t('terminals.none')} />}
      addLabel={t('terminals.new')}
      onAdd={() => panes.open({})}
      form={renderForm}
    >
      {unlinking && (
        <Confirm
          danger
          title={t('terminals.unlinkTitle', { id: unlinking })}
          message={t('terminals.unlinkMessage')}
          confirmLabel={t('terminals.unlink')}
          onConfirm={handleUnlink}
          onCancel={() => setUnlinking(null)}
        />
      )}
    </ListScreen>
  );
};

export default TerminalsScreen;
