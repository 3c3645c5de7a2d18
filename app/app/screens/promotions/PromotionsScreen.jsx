import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { businessDay, runsOn } from '../../../../rules/index.js';
import EmptyState from '../../components/EmptyState';
import StatusBadge from '../../components/StatusBadge';
import TextField from '../../components/TextField';
import { useData, useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { ListScreen, useManaged, usePanes, useStoreUrl } from '../manage/kit';
import { holdsText } from './fields';
import PromotionForm from './PromotionForm';
import RemoveButton from './RemoveButton';

// In the order of the list.
const TONES = { running: 'ok', planned: 'warn', ended: 'neutral' };

const stateOn = (promotion, day) => {
  if (runsOn(promotion, day)) return 'running';
  return promotion.from > day ? 'planned' : 'ended';
};

const PromotionsScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const panes = usePanes();
  const store = useSession((session) => session.store);
  const listUrl = `${useStoreUrl()}/promotions`;
  const source = useManaged(listUrl);
  const [query, setQuery] = useState('');

  const today = businessDay(store, data.clock.now());
  const all = source.data?.promotions ?? [];
  const found = query ? all.filter(({ name }) => holdsText(name, query)) : all;
  const rows = Object.keys(TONES).flatMap((state) => found.filter((each) => stateOn(each, today) === state));

  const rowOf = (promotion) => {
    const { name, kind, percent, price, minQty, nth, qty, from, until } = promotion;
    const terms = t(`promotions.terms.${minQty ? 'priceFrom' : kind}`, {
      percent: percent && format.percent(percent),
      price: price && format.price(price),
      minQty: minQty && format.qty(minQty),
      nth,
      qty,
    });
    const days = [
      from && t('promotions.since', { day: format.date(from) }),
      until && t('promotions.through', { day: format.date(until) }),
    ];
    const state = stateOn(promotion, today);
    return {
      title: name,
      subtitle: [terms, ...days].filter(Boolean).join(' · '),
      trailing: <StatusBadge tone={TONES[state]} label={t(`promotions.states.${state}`)} />,
    };
  };

  const form = (record) => {
    const url = `${listUrl}/${encodeURIComponent(record.id)}`;
    return (
      <PromotionForm url={url} record={record}>
        <RemoveButton url={url} record={record} source={source} panes={panes} />
      </PromotionForm>
    );
  };

  return (
    <ListScreen
      title={t('manage.rows.Promotions.title')}
      panes={panes}
      source={source}
      rows={source.data && rows}
      rowOf={rowOf}
      header={
        (all.length > 0 || query !== '') && (
          <View className="px-4 py-2">
            <TextField label={t('promotions.search')} value={query} onChangeText={setQuery} />
          </View>
        )
      }
      empty={
        query ? (
          <EmptyState icon="search-off" title={t('promotions.noMatch')} />
        ) : (
          <EmptyState icon="sell" title={t('promotions.none')} message={t('promotions.noneHint')} />
        )
      }
      addLabel={t('promotions.new')}
      onAdd={() => panes.open({ id: data.newId(), kind: 'percent' })}
      form={form}
    />
  );
};

export default PromotionsScreen;
