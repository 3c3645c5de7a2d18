import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { saveFile } from '../../devices/saveFile';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import ActionButton from '../../components/ActionButton';
import StatusBadge from '../../components/StatusBadge';
import { refusalText } from '../../components/refusalText';

const ErpFailureRow = ({ failure, canDismiss, busy, onRetry, onDismiss }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const title = [t(`erp.kinds.${failure.kind}`), failure.number].filter(Boolean).join(' ');
  const when = format.dateTime(failure.at);

  // The ERP words its own refusals for its administrator, and in whichever language it is set to.
  const saveMessage = useAction(() =>
    saveFile({ name: 'erp.txt', mimeType: 'text/plain', text: [title, when, failure.reason].join('\n') }),
  );

  return (
    <View role="group" aria-label={title} className="gap-1 border-t border-line pt-3">
      <View className="flex-row flex-wrap items-start gap-x-3">
        <Text className="min-w-32 flex-1 text-row font-bold text-ink">{title}</Text>
        <StatusBadge tone="bad" label={t('erp.refused')} />
      </View>
      <Text className="text-sm text-muted">{when}</Text>
      <Text selectable className="text-base text-bad">
        {refusalText(t, failure.cause)}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2 pt-1">
        {failure.cause.code === 'own_words' && (
          <ActionButton variant="quiet" label={t('erp.saveMessage')} onPress={saveMessage.run} />
        )}
        {canDismiss && <ActionButton variant="quiet" label={t('erp.dismiss')} onPress={onDismiss} />}
        <ActionButton variant="secondary" label={t('common.retry')} disabled={busy} onPress={onRetry} />
      </View>
    </View>
  );
};

export default ErpFailureRow;
