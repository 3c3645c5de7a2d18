import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import FigureRow from '../../components/FigureRow';
import Notice from '../../components/Notice';
import { refusalText } from '../../components/refusalText';
import Section from '../../components/Section';
import StatusBadge from '../../components/StatusBadge';
import { saveFile } from '../../devices/saveFile';
import { useAction } from '../../hooks/useAction';
import { useIsManager } from '../../hooks/useData';
import { useErpStatus } from '../../hooks/useErpStatus';
import { useFormat } from '../../hooks/useFormat';
import Confirm from '../../modals/Confirm';
import ErpNotices from './ErpNotices';

const REFRESH_MS = 5000;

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

/** The server's own queue towards the ERP. It shows nothing with the built-in ERP, which has none. */
const ErpFailures = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const isManager = useIsManager();
  const { status, isStale, send } = useErpStatus(REFRESH_MS);
  const [dismissing, setDismissing] = useState(null);

  const retry = useAction((reference) => send('retry', reference));

  const handleDismiss = async () => {
    await send('dismiss', dismissing);
    setDismissing(null);
  };

  if (!status?.name) return null;
  const { name, syncedAt, problem, pending, failed, failures } = status;

  return (
    <Section title={t('erp.title', { name })} className="pt-4">
      {isStale && <Notice message={t('erp.stale')} />}
      {problem && <Notice tone="warn" title={t('erp.stopped', { name })} message={t('erp.stoppedMessage')} />}
      <FigureRow label={t('erp.last')} value={syncedAt ? format.dateTime(syncedAt) : t('erp.never')} />
      <FigureRow label={t('erp.pending', { name })} value={format.qty(pending)} />
      <FigureRow label={t('erp.failed', { name })} value={format.qty(failed)} />
      {failed > 0 && <Text className="text-sm text-muted">{t('erp.advice', { name })}</Text>}
      {failed > 1 && (
        <ActionButton
          variant="secondary"
          label={t('erp.retryAll')}
          busy={retry.busy}
          onPress={() => retry.run()}
        />
      )}
      {failures.map((failure) => (
        <ErpFailureRow
          key={failure.reference}
          failure={failure}
          canDismiss={isManager}
          busy={retry.busy}
          onRetry={() => retry.run(failure.reference)}
          onDismiss={() => setDismissing(failure.reference)}
        />
      ))}
      {isManager && status.unsupported > 0 && <ErpNotices {...status} />}
      {dismissing && (
        <Confirm
          danger
          title={t('erp.dismissTitle', { name })}
          message={t('erp.dismissMessage', { name })}
          confirmLabel={t('erp.dismissConfirm')}
          onConfirm={handleDismiss}
          onCancel={() => setDismissing(null)}
        />
      )}
    </Section>
  );
};

export default ErpFailures;
