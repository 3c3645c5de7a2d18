import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SignOutButton from '../../components/SignOutButton';
import { useAction } from '../../hooks/useAction';
import { useData, useSession, useSync } from '../../hooks/useData';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';

const CatalogDownloadScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const { store, stores } = useSession((session) => session);
  const choose = useAction((id) => data.session.chooseStore(id));
  const errorText = useErrorText();
  const code = useSync((sync) => sync.error);
  const percent = useSync((sync) => Math.floor(sync.progress * 100));

  return (
    <Screen title={store?.name} badge={false} scroll footer={<SignOutButton />}>
      {code && (
        <Notice
          tone="warn"
          title={errorText({ code })}
          message={t('download.paused')}
          actionLabel={t('common.retry')}
          onAction={() => data.sync.wake()}
        />
      )}
      {code &&
        stores
          .filter(({ id }) => id !== store?.id)
          .map(({ id, name }) => (
            <ActionButton
              key={id}
              variant="secondary"
              label={t('download.switchTo', { name })}
              onPress={() => choose.run(id)}
            />
          ))}
      <EmptyState icon="cloud-download" title={t('download.title')} message={t('download.message')}>
        <View
          role="progressbar"
          aria-label={t('download.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="mt-4 h-2 w-full max-w-sm overflow-hidden rounded bg-line"
        >
          <View className="h-full bg-brand" style={{ width: `${percent}%` }} />
        </View>
        <Text className="text-row font-bold tabular-nums text-ink">{format.percent(percent)}</Text>
      </EmptyState>
    </Screen>
  );
};

export default CatalogDownloadScreen;
