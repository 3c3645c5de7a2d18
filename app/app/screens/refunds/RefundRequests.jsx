import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REFUND_TOPICS, refundsOfSale } from '../../data/cards/refundList';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import RefundRequest from './RefundRequest';
import Section from '../../components/Section';
import RefundRow from './RefundRow';

/** The card refunds of one sale, if it has any. */
const RefundRequests = ({ saleId }) => {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  const { data: requests } = useLocalQuery(
    ['saleRefunds', saleId],
    (data) => refundsOfSale(data, saleId),
    REFUND_TOPICS,
  );

  if (!requests?.length) return null;
  return (
    <Section title={t('refunds.title')}>
      <View className="-mx-4 -mt-3">
        {requests.map((request) => (
          <RefundRow key={request.id} request={request} onPress={() => setOpenId(request.id)} />
        ))}
      </View>
      {openId && <RefundRequest requestId={openId} onClose={() => setOpenId(null)} />}
    </Section>
  );
};

export default RefundRequests;
