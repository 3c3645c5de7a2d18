import { useTranslation } from 'react-i18next';
import { useData, useSession } from '../../../hooks/useData';
import { ListScreen, RecordForm, useManaged, usePanes } from '../kit';
import { firstStoreFields, storeFields } from './storeFields.js';

const StoreForm = ({ store, ownedBy, ownedFields }) => {
  const { t } = useTranslation();
  const data = useData();
  const url = store.id && `/stores/${encodeURIComponent(store.id)}`;
  const locations = useManaged(url && `${url}/locations`).data?.locations ?? [];
  const codes = locations.map(({ code }) => code).sort();

  const handleSave = async ({ values, changes, version }) => {
    if (url) return data.api({ method: 'PATCH', url, data: { ...changes, version } });
    return data.api({ method: 'POST', url: '/stores', data: values });
  };

  return (
    <RecordForm
      words="stores"
      title={store.name ?? t('stores.new')}
      fields={url ? storeFields(t, store, codes) : firstStoreFields(t)}
      record={store}
      ownedBy={ownedBy}
      ownedFields={ownedFields}
      onSave={handleSave}
    />
  );
};

const StoresScreen = () => {
  const { t } = useTranslation();
  const panes = usePanes();
  const source = useManaged('/stores');
  const { currency, taxMode, timeZone } = useSession((session) => session.store);
  return (
    <ListScreen
      title={t('manage.rows.Stores.title')}
      panes={panes}
      source={source}
      rows={source.data?.stores}
      rowOf={({ name, address }) => ({ title: name, subtitle: address, mark: 'chevron-right' })}
      addLabel={t('stores.new')}
      onAdd={() => panes.open({ currency, taxMode, timeZone })}
      form={(store) => (
        <StoreForm store={store} ownedBy={source.data.ownedBy} ownedFields={source.data.ownedFields} />
      )}
    />
  );
};

export default StoresScreen;
