import { useTranslation } from 'react-i18next';
import { compareText } from '../../../data/catalog/index.js';
import { useData } from '../../../hooks/useData';
import { ListScreen, RecordForm, useManaged, usePanes, useStoreUrl } from '../kit';

const input = { autoCapitalize: 'characters', autoCorrect: false };

const LocationsScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const panes = usePanes();
  const url = `${useStoreUrl()}/locations`;
  const source = useManaged(url);

  const renderForm = (location) => (
    <RecordForm
      words="locations"
      title={location.code ?? t('locations.new')}
      fields={[
        { name: 'code', required: true, readOnly: Boolean(location.id), input },
        { name: 'zone', required: Boolean(location.zone) },
        { name: 'barcode', required: Boolean(location.id), input },
      ]}
      record={location}
      ownedBy={source.data.ownedBy}
      onSave={({ values, version }) =>
        data.api({ method: 'PUT', url, data: { code: location.code, ...values, version } })
      }
    />
  );

  return (
    <ListScreen
      title={t('manage.rows.Locations.title')}
      panes={panes}
      source={source}
      rows={[...(source.data?.locations ?? [])].sort((a, b) => compareText(a.code, b.code))}
      rowOf={({ code, zone, barcode }) => ({
        title: code,
        subtitle: [zone, barcode].filter(Boolean).join(' · '),
      })}
      addLabel={t('locations.new')}
      onAdd={() => panes.open({})}
      form={renderForm}
    />
  );
};

export default LocationsScreen;
