import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatDay } from '../../../../../rules/index.js';
import { fetchPdf } from '../../../data/invoices/invoices.js';
import { saveFile } from '../../../devices/saveFile';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import ActionButton from '../../../components/ActionButton';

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

export default IssuedDocument;
