import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { cancelSale, quoteCancellation } from '../../data/refunds/cancelOrReturn.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useLargeText } from '../../hooks/useLayout';
import Receipt from '../../modals/receipt/Receipt';
import RefundRequests from '../refunds/RefundRequests';
import CancelOrReturn from '../../modals/CancelOrReturn';
import InvoiceAction from './invoice/InvoiceAction';
import LoneEntry from './LoneEntry';
import SaleFigures from './SaleFigures';
import SaleGone from './SaleGone';
import SaleHeading from './SaleHeading';
import SaleLines from './SaleLines';
import TimelineEvent from './TimelineEvent';
import { useSaleDetail } from './useSaleDetail';

/** One sale with all that can be done to it: a screen on a phone, the second pane on a tablet. */
const SaleDetail = ({ saleId, onClose }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const navigation = useNavigation();
  const data = useData();
  const detail = useSaleDetail(saleId);
  const [quote, setQuote] = useState(null);
  const [copy, setCopy] = useState(null);
  const startCancelling = useAction(async () => setQuote(await quoteCancellation(data, { saleId })));

  if (detail === undefined) return <SaleGone loading />;
  if (detail === null) return <LoneEntry id={saleId} onClose={onClose} />;
  const { sale, standing, held, whyNotCancel, whyNotReturn, timeline } = detail;
  const cancellation = timeline.find(({ type }) => type === 'cancellation');
  const handleCancel = (decision) => cancelSale(data, { saleId, ...decision });

  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        className="grow"
        variant="secondary"
        icon="receipt-long"
        label={t('history.receiptCopy')}
        onPress={() => setCopy({ kind: 'sale', record: sale })}
      />
      <InvoiceAction saleId={saleId} customerId={sale.customerId} syncState={detail.syncState} />
      {!whyNotReturn && (
        <>
          <ActionButton
            className="grow"
            variant={whyNotCancel ? 'primary' : 'secondary'}
            icon="assignment-return"
            label={t('history.return.start')}
            onPress={() => navigation.navigate('SaleReturn', { saleId })}
          />
          <ActionButton
            className="grow"
            variant="caution"
            label={t('history.cancellation.start')}
            disabled={Boolean(whyNotCancel)}
            busy={startCancelling.busy}
            onPress={startCancelling.run}
          />
        </>
      )}
    </View>
  );

  return (
    <View className="flex-1">
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerClassName="gap-4 p-4">
        <SaleHeading detail={detail} onClose={onClose} />
        {whyNotCancel && (
          <Notice
            message={
              cancellation
                ? t('history.cancelledFor', { reason: cancellation.reason })
                : t(`errors.${whyNotReturn ?? whyNotCancel}`)
            }
          />
        )}
        {largeText && actions}
        <RefundRequests saleId={saleId} />
        <SaleLines sale={sale} held={standing === 'cancelled' ? null : held} />
        <SaleFigures sale={sale} />
        <Section title={t('history.timeline')}>
          <View role="list" className="gap-3">
            {timeline.map((event) => (
              <TimelineEvent key={event.key} event={event} onSlip={setCopy} />
            ))}
          </View>
        </Section>
      </ScrollView>
      {!largeText && <View className="border-t border-line px-4 py-3">{actions}</View>}
      {quote && (
        <CancelOrReturn
          kind="cancellation"
          quote={quote}
          onBook={handleCancel}
          onClose={() => setQuote(null)}
        />
      )}
      {copy && <Receipt duplicate {...copy} onDone={() => setCopy(null)} />}
    </View>
  );
};

export default SaleDetail;
