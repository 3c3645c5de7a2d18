import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { balanceEntries, cardDocument, exchangeRefunds } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { cardsToHandOver, forgetCardCode } from '../../data/ledger/balances.js';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePrinter } from '../../hooks/usePrinter';
import DocumentView from './DocumentView';

/** Shows each of these new cards' codes until its holder has it. It can't be dismissed, as the code is their money. */
export const NewCards = ({ balanceIds }) => {
  const { t, i18n } = useTranslation();
  const data = useData();
  const store = useSession((session) => session.store);
  const printer = usePrinter();
  const { data: cards } = useLocalQuery(['cardsToHandOver'], cardsToHandOver, ['balances']);
  const card = cards?.find(({ balanceId }) => balanceIds.includes(balanceId));
  const done = useAction(() => forgetCardCode(data, card));
  if (!card) return null;

  const document = cardDocument({ card, store, language: i18n.language });
  const footer = (
    <View className="gap-2">
      <ActionButton
        icon="print"
        label={t('receipts.print')}
        busy={printer.busy}
        onPress={() => printer.printDocument(document)}
      />
      <ActionButton variant="secondary" label={t('balances.handOver.done')} onPress={done.run} />
    </View>
  );
  return (
    <Dialog key={card.balanceId} title={t(`balances.handOver.${card.kind}`)} footer={footer}>
      <Notice tone="warn" message={t('balances.handOver.warning')} />
      <DocumentView document={document} />
    </Dialog>
  );
};

/** The gift cards that a ledger entry sold, and the store credit that it or its exchange issued. */
const CardHandOver = ({ kind, record }) => {
  const credited = balanceEntries(kind, record).filter(
    (entry) => entry.minor > 0 && entry.kind !== 'account',
  );
  const balanceIds = [...credited, ...exchangeRefunds(record)].flatMap(({ balanceId }) => balanceId ?? []);
  return balanceIds.length > 0 ? <NewCards balanceIds={balanceIds} /> : null;
};

export default CardHandOver;
