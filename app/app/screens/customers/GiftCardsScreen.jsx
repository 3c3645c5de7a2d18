import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Decimal, readCardCode } from '../../../../rules/index.js';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import StatusBadge from '../../components/StatusBadge';
import TextField from '../../components/TextField';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useScan } from '../../hooks/useScan';
import { ListScreen, RecordForm, useManaged, usePanes, useStoreUrl } from '../manage/kit';
import Statement from './Statement';

const FIELDS = [{ name: 'blocked', kind: 'switch' }];

// A whole code is turned into its digest here, so that it is never part of an address.
const filterOf = (query) => {
  const card = readCardCode(query);
  if (card) return { balanceId: card.balanceId };
  return query.trim() ? { reference: `*${query.replace(/\D/g, '').slice(-4)}` } : {};
};

const GiftCardsScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useData();
  const panes = usePanes();
  const url = `${useStoreUrl()}/gift-cards`;
  const [query, setQuery] = useState('');
  const source = useManaged(url, filterOf(query));
  useScan((text) => setQuery(text));
  const nameOf = ({ kind, reference }) => `${t(`till.tenders.${kind}`)} ${reference ?? ''}`;

  const form = (card) => (
    <RecordForm
      title={nameOf(card)}
      words="giftCards"
      fields={FIELDS}
      record={card}
      onSave={({ values }) =>
        data.api({ method: 'PUT', url: `${url}/${encodeURIComponent(card.id)}`, data: values })
      }
    >
      {new Decimal(card.amount).lt(0) && <Notice tone="warn" message={t('giftCards.overspent')} />}
      <Statement balanceId={card.id} />
    </RecordForm>
  );

  return (
    <ListScreen
      title={t('manage.rows.GiftCards.title')}
      panes={panes}
      source={source}
      rows={source.data?.cards}
      rowOf={(card) => ({
        title: nameOf(card),
        subtitle: format.date(card.openedAt),
        value: format.money(card.amount),
        trailing: card.blocked && <StatusBadge tone="bad" label={t('giftCards.fields.blocked')} />,
      })}
      header={
        <TextField
          className="px-4 py-2"
          label={t('giftCards.search')}
          hint={source.data?.hasMore && t('balances.latestOnly')}
          value={query}
          onChangeText={setQuery}
          inputMode="numeric"
          autoComplete="off"
          maxLength={40}
        />
      }
      empty={
        <EmptyState icon="card-giftcard" title={t('giftCards.empty')} message={t('giftCards.howToSell')} />
      }
      form={form}
    />
  );
};

export default GiftCardsScreen;
