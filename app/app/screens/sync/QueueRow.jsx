import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { MAX_ATTEMPTS, Refusal } from '../../../../rules/index.js';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { useNameOf } from '../../hooks/useNameOf';
import { useSession } from '../../hooks/useData';
import ActionButton from '../../components/ActionButton';
import StatusBadge from '../../components/StatusBadge';

const QueueRow = ({ item, canResolve, onRetry, onResolve }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const nameOf = useNameOf();
  const { lastError, failed, resolvable, attempts } = item;
  const author = item.authorName ?? nameOf(item.authorId);
  const maySend = useSession((session) => session.user?.storeIds.includes(item.storeId));

  const advice = () => {
    if (!failed) return t('sync.attempts', { attempts, most: MAX_ATTEMPTS });
    if (!resolvable) return t('sync.advice.passing');
    return canResolve ? t('sync.advice.manager') : t('sync.advice.staff');
  };

  return (
    <View className="gap-1 border-b border-line px-4 py-3">
      <View className="flex-row items-start gap-3">
        <Text className="flex-1 text-row font-bold text-ink">
          {[t([`sync.kinds.${item.entityType}`, 'sync.kinds.other']), item.label].filter(Boolean).join(' ')}
        </Text>
        <StatusBadge tone={failed ? 'bad' : 'warn'} label={failed ? t('sync.inError') : t('sync.waiting')} />
      </View>
      <Text className="text-sm text-muted">{`${format.dateTime(item.createdAt)} · ${author}`}</Text>
      {!maySend && (
        <Text className="text-base text-ink">{t('sync.otherStore', { store: item.storeName, author })}</Text>
      )}
      {maySend && lastError && attempts > 0 && (
        <>
          <Text className={`text-base ${failed ? 'text-bad' : 'text-ink'}`}>
            {errorText(
              new Refusal(lastError.code, lastError.message, {
                field: lastError.field,
                ...lastError.details,
              }),
            )}
          </Text>
          <Text className="text-sm text-muted">{advice()}</Text>
        </>
      )}
      {maySend && failed && (
        <View className="flex-row flex-wrap justify-end gap-2 pt-1">
          {resolvable && canResolve && (
            <ActionButton variant="quiet" label={t('sync.resolve')} onPress={onResolve} />
          )}
          <ActionButton variant="secondary" label={t('common.retry')} onPress={onRetry} />
        </View>
      )}
    </View>
  );
};

export default QueueRow;
