import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  Decimal,
  ENTRY_KINDS,
  exchangeRefunds,
  ledgerFigures,
  receiptDocument,
  Refusal,
  sum,
  totalAfterEmpties,
} from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import BigFigure from '../../components/BigFigure';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import CardHandOver from './CardHandOver';
import DocumentView from './DocumentView';
import { recordReceipt } from '../../data/receipts/receipts';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { usePrinter } from '../../hooks/usePrinter';
import { useTapGuard } from '../../hooks/useTapGuard';
import EmailReceipt from './EmailReceipt';
import HandBack from './HandBack';

// A sale ends on its change, and hundreds of lines are slow to draw: their paper waits to be asked for.
const PREVIEW_LINES = 40;

/** Hands over a record that is already saved: nothing that fails here can undo it. */
const Receipt = ({ kind = 'sale', record, duplicate = false, onScan, onDone, children }) => {
  const { t } = useTranslation();
  const data = useData();
  const errorText = useErrorText();
  const { money, language } = useFormat();
  const store = useSession((session) => session.store);
  const [fault, setFault] = useState(null);
  const [emailing, setEmailing] = useState(false);
  const [previewed, setPreviewed] = useState(
    (duplicate || kind !== 'sale') && record.lines.length <= PREVIEW_LINES,
  );
  const printer = usePrinter({ onFault: setFault });
  const [guard] = useTapGuard(true);
  const finished = useRef(false);

  const document = useMemo(
    () => receiptDocument({ kind, record, store, language, duplicate }),
    [kind, record, store, language, duplicate],
  );
  const cash = new Decimal(ledgerFigures(kind, record).tenders.cash);
  const comesIn = ENTRY_KINDS[kind].sign > 0;
  const exchanged = exchangeRefunds(record);
  const exchangedCash = sum(exchanged.filter(({ method }) => method === 'cash').map(({ amount }) => amount));
  const otherRefunds = exchanged.filter(({ method }) => method !== 'cash');
  const handBack = comesIn ? exchangedCash.plus(record.change ?? 0) : cash.neg();
  const [headline, figure] = handBack.gt(0)
    ? [comesIn ? 'change' : 'handBack', handBack]
    : [comesIn ? 'paid' : 'refund', comesIn ? totalAfterEmpties(record) : record.total];

  const handleShown = useEffectEvent(
    () => !duplicate && (!cash.eq(0) || handBack.gt(0)) && printer.openDrawer(),
  );
  useEffect(() => void handleShown(), []);

  const { run: saveChoice } = useAction((channel) =>
    recordReceipt(data, { kind, record, channel, duplicate }),
  );
  // A slow printer may finish after the cashier has moved on, and must not close the next customer's receipt.
  const finish = () => {
    if (finished.current) return;
    finished.current = true;
    onDone();
  };
  const handleNone = () => {
    if (!duplicate && !finished.current) saveChoice('none');
    finish();
  };
  const handlePrint = async () => {
    setFault(null);
    if (!(await printer.printDocument(document))) return;
    saveChoice('print');
    finish();
  };
  const handleScan = (text, source) => {
    // The camera sees whatever still lies on the counter.
    if (source === 'camera') return;
    handleNone();
    onScan(text, source);
  };

  const canEmailInstead = fault && store.mail;
  const footer = (
    <View style={guard} className="gap-2">
      {fault && (
        <Notice tone="warn" title={errorText(fault)} message={store.mail && t('receipts.emailInstead')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          label={t('receipts.print')}
          icon="print"
          variant="secondary"
          className="grow"
          busy={printer.busy}
          onPress={handlePrint}
        />
        <ActionButton
          label={t('receipts.email.action')}
          icon="mail-outline"
          variant={canEmailInstead ? 'primary' : 'secondary'}
          className="grow"
          onPress={() => (store.mail ? setEmailing(true) : setFault(new Refusal('no_mail_server')))}
        />
      </View>
      {!duplicate && (
        <ActionButton
          large
          label={t('receipts.none')}
          variant={canEmailInstead ? 'secondary' : 'primary'}
          onPress={handleNone}
        />
      )}
    </View>
  );

  return (
    <>
      <Dialog
        title={t(duplicate ? 'receipts.duplicate' : 'receipts.title')}
        onClose={handleNone}
        onScan={onScan && handleScan}
        footer={footer}
      >
        {!duplicate && (
          <View role="status" className="items-center rounded bg-ok-soft px-3 py-3">
            <Text className="text-center text-base font-bold text-ok">
              {t(`receipts.headline.${headline}`)}
            </Text>
            {/* Only cash to hand over is large: a total in its place would be taken for the change. */}
            {handBack.gt(0) ? (
              <BigFigure size="hero" className="text-center">
                {money(figure, record.currency)}
              </BigFigure>
            ) : (
              <Text className="text-center text-xl font-bold tabular-nums text-ink">
                {money(figure, record.currency)}
              </Text>
            )}
          </View>
        )}
        {!duplicate && otherRefunds.length > 0 && <HandBack refunds={otherRefunds} />}
        {children}
        {previewed ? (
          <DocumentView document={document} />
        ) : (
          <ActionButton label={t('receipts.preview')} variant="quiet" onPress={() => setPreviewed(true)} />
        )}
      </Dialog>
      <CardHandOver kind={kind} record={record} />
      {emailing && (
        <EmailReceipt
          kind={kind}
          record={record}
          duplicate={duplicate}
          onSent={finish}
          onCancel={() => setEmailing(false)}
        />
      )}
    </>
  );
};

export default Receipt;
