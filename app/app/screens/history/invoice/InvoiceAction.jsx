import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatDay } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import Dialog from '../../../components/Dialog';
import ErrorNotice from '../../../components/ErrorNotice';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import Spinner from '../../../components/Spinner';
import { findCustomer } from '../../../data/customers/customers.js';
import { fetchPdf, listInvoices, requestInvoice } from '../../../data/invoices/invoices.js';
import { saveFile } from '../../../devices/saveFile';
import { useAction } from '../../../hooks/useAction';
import { useData, useIsManager, useSync } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { BUYER_FORM, BUYER_INPUTS } from './buyerForm';

const WAITS = { pending: 'invoices.notSynced', error: 'invoices.syncFailed' };

// Enter never issues: an invoice can't be taken back, and a reader ends each scan with it.
const BuyerFields = ({ form }) => {
  const { t } = useTranslation();
  return BUYER_INPUTS.map((input, place) => {
    const next = BUYER_INPUTS[place + 1];
    return (
      <FormField
        key={input.name}
        {...input}
        control={form.control}
        label={t(`invoices.buyer.${input.name}`)}
        enterKeyHint={next ? 'next' : 'done'}
        onSubmitEditing={() => next && form.setFocus(next.name)}
      />
    );
  });
};

const IssuedDocument = ({ document: { kind, number, issueDate, total, buyer }, disabled }) => {
  const { t, i18n } = useTranslation();
  const data = useData();
  const format = useFormat();
  const save = useAction(async () => saveFile(await fetchPdf(data, number)));
  const title = `${t(`invoices.kinds.${kind}`)} ${number}`;

  return (
    <View role="listitem" className="gap-1 border-t border-line pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="shrink text-row font-bold text-ink">{title}</Text>
        <Text className="text-row font-bold tabular-nums text-ink">{format.money(total)}</Text>
      </View>
      <Text className="pb-1 text-sm text-muted">{`${formatDay(issueDate, i18n.language)} · ${buyer.name}`}</Text>
      <ActionButton
        variant={kind === 'invoice' ? 'primary' : 'secondary'}
        icon="file-download"
        label={t('invoices.save')}
        aria-label={`${t('invoices.save')}, ${title}`}
        disabled={disabled}
        busy={save.busy}
        onPress={save.run}
      />
    </View>
  );
};

/** Asks for the buyer of a sale that has no invoice, and else lists its invoice and credit notes. */
const Invoice = ({ saleId, syncState, form, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const client = useQueryClient();
  const online = useSync((sync) => sync.online);
  const isManager = useIsManager();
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
      {waiting || <ErrorNotice error={refusal} />}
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
      {!documents && !wait && <ErrorNotice error={error} onRetry={refetch} />}
      {isAsking && (
        <>
          <Text className="text-sm text-muted">{t('invoices.final')}</Text>
          <BuyerFields form={form} />
        </>
      )}
      {isIssued && (
        <>
          {refusal?.code === 'invoice_issued' && <ErrorNotice tone="warn" error={refusal} />}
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

/** Holds the form, so that closing the dialog loses nothing that was typed. A sale's customer fills it in. */
const InvoiceAction = ({ saleId, customerId, syncState }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const data = useData();
  const form = useForm(BUYER_FORM);
  const start = useAction(async () => {
    const customer = customerId && !form.getValues('name') && (await findCustomer(data.db, customerId));
    const fields = Object.keys(BUYER_FORM.defaultValues);
    if (customer) form.reset(Object.fromEntries(fields.map((field) => [field, customer[field] ?? ''])));
    setOpen(true);
  });
  return (
    <>
      <ActionButton
        className="grow"
        variant="secondary"
        icon="description"
        label={t('invoices.kinds.invoice')}
        onPress={start.run}
      />
      {open && <Invoice saleId={saleId} syncState={syncState} form={form} onClose={() => setOpen(false)} />}
    </>
  );
};

export default InvoiceAction;
