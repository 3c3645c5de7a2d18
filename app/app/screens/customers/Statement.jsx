import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Decimal, isZero } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import FigureRow from '../../components/FigureRow';
import Section from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useManaged, useStoreUrl } from '../manage/kit';
import { MANAGED } from '../manage/kit/useManaged';
import Adjustment from './Adjustment';

/** A balance with its latest entries in all stores. An account's is shown `asDebt`, as a statement reads. */
const Statement = ({ balanceId, asDebt }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const client = useQueryClient();
  const url = `${useStoreUrl()}/balances/${encodeURIComponent(balanceId)}`;
  const { data: balance } = useManaged(url);
  const [isAdjusting, setAdjusting] = useState(false);
  if (!balance) return null;
  const money = (amount) => format.money(new Decimal(amount).times(asDebt ? -1 : 1));
  const handleAdjusted = async () => {
    await client.invalidateQueries({ queryKey: [MANAGED] });
    setAdjusting(false);
  };

  return (
    <Section className="pt-2" title={t('balances.statement')}>
      <FigureRow
        strong
        label={t(asDebt ? 'balances.customer.debt' : 'balances.balance')}
        value={money(balance.amount)}
      />
      {!isZero(balance.reserved) && (
        <FigureRow label={t('balances.reserved')} value={format.money(balance.reserved)} />
      )}
      {balance.entries.map(({ id, at, kind, number, amount }) => (
        <FigureRow
          key={id}
          label={[format.date(at), t([`history.kinds.${kind}`, 'adjustment.entry']), number]
            .filter(Boolean)
            .join(' · ')}
          value={money(amount)}
        />
      ))}
      {balance.hasMore && <Text className="text-sm text-muted">{t('balances.latestOnly')}</Text>}
      <ActionButton
        variant="secondary"
        className="self-start"
        label={t('adjustment.title')}
        onPress={() => setAdjusting(true)}
      />
      {isAdjusting && <Adjustment url={url} onSaved={handleAdjusted} onCancel={() => setAdjusting(false)} />}
    </Section>
  );
};

export default Statement;
