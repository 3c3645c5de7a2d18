import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isZero } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import EmptyState from '../../components/EmptyState';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import Confirm from '../../modals/Confirm';
import { ListScreen, RecordForm, useManaged, usePanes, useStoreUrl } from '../manage/kit';
import ListPrices from './ListPrices';

const fieldsOf = (t) => [
  { name: 'name', required: true },
  { name: 'percentOff', kind: 'decimal' },
  { name: 'includesTax', kind: 'switch' },
  {
    name: 'prices',
    kind: 'custom',
    Input: ListPrices,
    spell: (prices) => t('priceLists.priceCount', { number: prices.length }),
  },
];

const PriceListsScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useData();
  const panes = usePanes();
  const { currency, taxMode } = useSession((session) => session.store);
  const url = `${useStoreUrl()}/price-lists`;
  const source = useManaged(url);
  const [removing, setRemoving] = useState(null);
  const urlOf = ({ id }) => `${url}/${encodeURIComponent(id)}`;
  const open = useAction(async (list) => panes.open(await data.api({ url: urlOf(list) })));
  const ownedBy = source.data?.ownedBy;

  const handleRemove = async () => {
    setRemoving(null);
    await data.api({ method: 'POST', url: `${urlOf(removing)}/remove`, data: { version: removing.version } });
    panes.showSaved(null);
    source.refetch();
  };

  const form = (record) => (
    <RecordForm
      title={record.name ?? t('priceLists.add')}
      words="priceLists"
      fields={fieldsOf(t)}
      record={record}
      ownedBy={ownedBy}
      onSave={({ values, version }) =>
        data.api({
          method: 'PUT',
          url: urlOf(record),
          data: { ...values, currency: record.currency, version },
        })
      }
    >
      {record.version && !ownedBy && (
        <ActionButton
          variant="caution"
          className="self-start"
          label={t('priceLists.remove')}
          onPress={() => setRemoving(record)}
        />
      )}
    </RecordForm>
  );

  return (
    <ListScreen
      title={t('manage.rows.PriceLists.title')}
      panes={panes}
      source={source}
      rows={source.data?.priceLists}
      rowOf={({ name, percentOff }) => ({
        title: name,
        subtitle: !isZero(percentOff) && t('priceLists.off', { percent: format.percent(percentOff) }),
      })}
      empty={<EmptyState icon="sell" title={t('priceLists.empty')} />}
      addLabel={t('priceLists.add')}
      onAdd={() =>
        panes.open({ id: data.newId(), currency, includesTax: taxMode === 'inclusive', prices: [] })
      }
      onOpen={open.run}
      form={form}
    >
      {removing && (
        <Confirm
          danger
          title={t('priceLists.remove')}
          message={removing.name}
          onConfirm={handleRemove}
          onCancel={() => setRemoving(null)}
        />
      )}
    </ListScreen>
  );
};

export default PriceListsScreen;
