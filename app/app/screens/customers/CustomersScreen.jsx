import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS, MAX_DAYS_TO_PAY, minorPlaces } from '../../../../rules/index.js';
import EmptyState from '../../components/EmptyState';
import StatusBadge from '../../components/StatusBadge';
import TextField from '../../components/TextField';
import { searchCustomers } from '../../data/customers/customers.js';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { ListScreen, RecordForm, useManaged, usePanes, useStoreUrl } from '../manage/kit';
import Statement from './Statement';

const NEW_CUSTOMER = { active: true, creditLimit: '0', daysToPay: 30 };
const CODE = { autoCapitalize: 'characters', autoCorrect: false };

const fieldsOf = (currency, priceLists) => [
  { name: 'name', required: true },
  { name: 'cardNumber', input: CODE },
  { name: 'priceListId', kind: 'choice', options: priceLists },
  { name: 'creditLimit', kind: 'decimal', places: minorPlaces(currency), required: true, section: 'account' },
  { name: 'daysToPay', kind: 'whole', required: true, rule: (rule) => rule.max(MAX_DAYS_TO_PAY) },
  { name: 'active', kind: 'switch' },
  { name: 'street', section: 'invoice' },
  { name: 'postcode' },
  { name: 'city' },
  { name: 'siren', input: { inputMode: 'numeric' } },
  { name: 'vatNumber', input: CODE },
];

/** The list is searched on the device, which has every customer. A form starts from the server's record. */
const CustomersScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const panes = usePanes();
  const storeUrl = useStoreUrl();
  const currency = useSession((session) => session.store.currency);
  const [query, setQuery] = useState('');
  const lists = useManaged(`${storeUrl}/price-lists`);
  const { data: customers } = useLocalQuery(
    ['allCustomers', query],
    () => searchCustomers(data, query, { withInactive: true }),
    ['customers'],
    { placeholderData: keepPreviousData },
  );
  const urlOf = ({ id }) => `${storeUrl}/customers/${encodeURIComponent(id)}`;
  const open = useAction(async (customer) => panes.open(await data.api({ url: urlOf(customer) })));

  const ownedBy = lists.data?.customersOwnedBy;
  const options = [
    { value: null, label: t('customers.shelfPrices') },
    ...(lists.data?.priceLists ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  const form = (record) => (
    <RecordForm
      title={record.name ?? t('customers.add')}
      words="customers"
      fields={fieldsOf(currency, options)}
      record={record}
      ownedBy={ownedBy}
      onSave={({ values, version }) =>
        data.api({ method: 'PUT', url: urlOf(record), data: { ...values, version } })
      }
    >
      {record.version && <Statement asDebt balanceId={record.id} />}
    </RecordForm>
  );

  return (
    <ListScreen
      title={t('manage.rows.Customers.title')}
      panes={panes}
      source={{ ...lists, data: lists.data && { ownedBy } }}
      rows={customers}
      rowOf={({ name, city, cardNumber, active }) => ({
        title: name,
        subtitle: [city, cardNumber].filter(Boolean).join(' · '),
        trailing: !active && <StatusBadge tone="neutral" label={t('customers.closed')} />,
      })}
      header={
        <TextField
          className="px-4 py-2"
          label={t('balances.customer.search')}
          hint={t('customers.searchHint')}
          value={query}
          onChangeText={setQuery}
          autoComplete="off"
          maxLength={LIMITS.nameLength}
        />
      }
      empty={<EmptyState icon="person" title={t(query ? 'balances.customer.none' : 'customers.empty')} />}
      addLabel={t('customers.add')}
      onAdd={() => panes.open({ id: data.newId(), ...NEW_CUSTOMER })}
      onOpen={open.run}
      form={form}
    />
  );
};

export default CustomersScreen;
