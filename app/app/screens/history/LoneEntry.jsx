import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { receiptDocument } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import { readLoneEntry } from '../../data/history/loneEntry.js';
import { useSession } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import DocumentView from '../../modals/receipt/DocumentView';
import Receipt from '../../modals/receipt/Receipt';
import SaleGone from './SaleGone';

/** An entry that belongs to no sale, such as a payout for empties. Nothing can be done to it, so it shows as its slip. */
const LoneEntry = ({ id, onClose }) => {
  const { t, i18n } = useTranslation();
  const store = useSession((session) => session.store);
  const { data: entry } = useLocalQuery(['loneEntry', id], (data) => readLoneEntry(data, id), ['ledger']);
  const [isCopying, setCopying] = useState(false);

  if (!entry) return <SaleGone loading={entry === undefined} />;

  return (
    <View className="flex-1">
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerClassName="p-4">
        <DocumentView document={receiptDocument({ ...entry, store, language: i18n.language })} />
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 border-t border-line px-4 py-3">
        {onClose && <ActionButton variant="quiet" label={t('common.close')} onPress={onClose} />}
        <ActionButton
          className="grow"
          variant="secondary"
          icon="receipt-long"
          label={t('history.receiptCopy')}
          onPress={() => setCopying(true)}
        />
      </View>
      {isCopying && <Receipt duplicate {...entry} onDone={() => setCopying(false)} />}
    </View>
  );
};

export default LoneEntry;
