import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { ACCESS, hasRole } from '../../../../rules/index.js';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import Confirm from '../../modals/Confirm';
import ActionButton from '../../components/ActionButton';
import FigureRow from '../../components/FigureRow';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import ErpFailureRow from './ErpFailureRow';
import { useErpStatus } from '../../hooks/useErpStatus';

const REFRESH_MS = 5000;

/** The server's own queue towards the ERP. It shows nothing with the built-in ERP, which has none. */
const ErpFailures = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const isManager = useSession(({ user }) => Boolean(user) && hasRole(user, ACCESS.management));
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
