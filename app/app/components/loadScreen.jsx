import { reloadAppAsync } from 'expo';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import Screen from './Screen';
import Spinner from './Spinner';

// After an upgrade of the server, the files of a page that is still open are gone.
const NotLoaded = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('manage.notLoaded.title')} badge={false}>
      <EmptyState
        icon="cloud-off"
        title={t('manage.notLoaded.message')}
        actionLabel={t('manage.notLoaded.reload')}
        onAction={reloadAppAsync}
      />
    </Screen>
  );
};

const awaiting = (loading) => {
  const Loaded = lazy(() => loading.catch(() => ({ default: NotLoaded })));
  const LoadingScreen = (props) => (
    <Suspense fallback={<Spinner />}>
      <Loaded {...props} />
    </Suspense>
  );
  return LoadingScreen;
};

const screens = new WeakMap();

/** The screen of a `() => require(file)`, or of a `() => import(file)`, which a browser fetches only when it is opened. */
export const loadScreen = (load) => {
  if (!screens.has(load)) {
    const loaded = load();
    screens.set(load, loaded.then ? awaiting(Promise.resolve(loaded)) : loaded.default);
  }
  return screens.get(load);
};
