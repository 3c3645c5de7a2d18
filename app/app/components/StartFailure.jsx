import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../rules/index.js';
import { useErrorText } from '../hooks/useErrorText';
import EmptyState from './EmptyState';
import SafeFrame from './SafeFrame';

const StartFailure = ({ error }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();

  useEffect(() => {
    if (!(error instanceof Refusal)) console.error(error);
  }, [error]);

  return (
    <SafeFrame className="bg-surface">
      <EmptyState
        icon="report-problem"
        title={t('shell.cannotStart')}
        message={errorText(error)}
        actionLabel={t('common.retry')}
        onAction={reloadAppAsync}
      />
    </SafeFrame>
  );
};

export default StartFailure;
