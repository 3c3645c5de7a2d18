import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from 'react-error-boundary';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';
import OverlayHost from './OverlayHost';
import SafeFrame from './SafeFrame';

/** What surrounds every screen: safe areas, its dialogs, and a way back should it crash. */
const ScreenFrame = ({ navigation, children }) => {
  const { t } = useTranslation();

  const renderCrash = ({ resetErrorBoundary }) => (
    <SafeFrame className="bg-surface">
      <EmptyState
        icon="report-problem"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        actionLabel={t('common.retry')}
        onAction={resetErrorBoundary}
      >
        {navigation.canGoBack() && (
          <ActionButton variant="quiet" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </EmptyState>
    </SafeFrame>
  );

  return (
    <ErrorBoundary fallbackRender={renderCrash}>
      <OverlayHost>
        <SafeFrame className="bg-surface">{children}</SafeFrame>
      </OverlayHost>
    </ErrorBoundary>
  );
};

export default ScreenFrame;
