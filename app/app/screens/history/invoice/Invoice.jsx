import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ACCESS, hasRole } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import Dialog from '../../../components/Dialog';
import BuyerFields from './BuyerFields';
import IssuedDocument from './IssuedDocument';
import Notice from '../../../components/Notice';
import Spinner from '../../../components/Spinner';
import { listInvoices, requestInvoice } from '../../../data/invoices/invoices.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useErrorText } from '../../../hooks/useErrorText';
import { useSession } from '../../../hooks/useSession';
import { useSync } from '../../../hooks/useSync';

const WAITS = { pending: 'invoices.notSynced', error: 'invoices.syncFailed' };

/** Asks for the buyer of a sale that has no invoice, and else lists its invoice and credit notes. */
const Invoice = ({ saleId, syncState, form, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const errorText = useErrorText();
  const client = useQueryClient();
  const online = useSync((sync) => sync.online);
  const isManager = useSession(({ user }) => Boolean(user) && hasRole(user, ACCESS.management));
  const [refusal, setRefusal] = useState(null);

  const queryKey = ['server', 'invoices', saleId];
  const wait = online ? WAITS[syncState] : 'invoices.offline';
  const {
    data: documents,
    error,
    refetch,
  } = useQuery({ queryKey, queryFn: () => listInvoices(data, saleId), enabled: !wait });

  const neverInvoiced = isManager && refusal?.code === 'invoice_maybe_lost';
  const issue = useAction(
    form.handleSubmit(async (buyer) =>
      client.setQueryData(queryKey, await requestInvoice(data, saleId, { buyer, neverInvoiced })),
    ),
    {
      onError: (failure) => {
        setRefusal(failure);
        // The invoice may exist all the same: the answer was lost, or another till asked first.
        refetch();
      },
    },
  );

  const isIssued = documents?.length > 0;
  const isAsking = documents?.length === 0;
  const waiting = wait && <Notice tone="warn" message={t(wait)} />;
  const footer = isAsking && (
    <>
      {waiting || (refusal && <Notice tone="bad" message={errorText(refusal)} />)}
      <ActionButton
        label={t(neverInvoiced ? 'invoices.issueAnyway' : 'invoices.issue')}
        disabled={Boolean(wait)}
        busy={issue.busy}
        onPress={issue.run}
      />
    </>
  );

  return (
    <Dialog title={t('invoices.kinds.invoice')} onClose={onClose} footer={footer}>
      {!isAsking && waiting}
      {!documents && !wait && !error && <Spinner />}
      {!documents && !wait && error && (
        <Notice tone="bad" message={errorText(error)} actionLabel={t('common.retry')} onAction={refetch} />
      )}
      {isAsking && (
        <>
          <Text className="text-sm text-muted">{t('invoices.final')}</Text>
          <BuyerFields form={form} />
        </>
      )}
      {isIssued && (
        <>
          {refusal?.code === 'invoice_issued' && <Notice tone="warn" message={errorText(refusal)} />}
          <View role="list" aria-live="polite" className="gap-3">
            {documents.map((document) => (
              <IssuedDocument key={document.number} document={document} disabled={!online} />
            ))}
          </View>
        </>
      )}
    </Dialog>
  );
};

export default Invoice;
