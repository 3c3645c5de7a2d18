import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useData } from '../hooks/useData';
import ActionButton from './ActionButton';

const SignOutButton = () => {
  const { t } = useTranslation();
  const data = useData();
  const signOut = useAction(() => data.session.signOut());
  return <ActionButton variant="quiet" icon="logout" label={t('shell.signOut')} onPress={signOut.run} />;
};

export default SignOutButton;
