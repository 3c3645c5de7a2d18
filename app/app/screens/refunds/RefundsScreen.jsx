import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RefundRow from './RefundRow';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import LongList from '../../components/LongList';
import Screen from '../../components/Screen';
import { listRefunds, REFUND_TOPICS } from '../../data/cards/refundList';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import RefundRequest from './RefundRequest';

const RefundsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [settled, setSettled] = useState(false);
  const [openId, setOpenId] = useState(null);
  const requests = useLocalQuery(
    ['refunds', settled],
    (data) => listRefunds(data, { settled }),
    REFUND_TOPICS,
  );

  return (
    <Screen title={t('refunds.title')}>
      <Chips
        label={t('refunds.filter')}
        className="border-b border-line px-4 py-3"
        options={[
          { value: false, label: t('refunds.toDo') },
          { value: true, label: t('refunds.settled') },
        ]}
        value={settled}
        onChange={setSettled}
      />
      <LongList
        data={requests.data}
        loading={requests.isPending}
        renderItem={({ item }) => <RefundRow request={item} onPress={() => setOpenId(item.id)} />}
        empty={
          <EmptyState
            icon="credit-card"
            message={t(settled ? 'refunds.noneSettled' : 'refunds.noneToDo')}
            actionLabel={t('refunds.findSale')}
            onAction={() => navigation.navigate('SalesHistory')}
          />
        }
      />
      {openId && <RefundRequest requestId={openId} onClose={() => setOpenId(null)} />}
    </Screen>
  );
};

export default RefundsScreen;
