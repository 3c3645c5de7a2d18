import { useTranslation } from 'react-i18next';
import { useSession } from './useData';

/** The name of one of the store's staff, from their id. */
export const useNameOf = () => {
  const { t } = useTranslation();
  const staff = useSession((session) => session.staff);
  return (userId) =>
    staff.find(({ id }) => id === userId)?.displayName ??
    t(userId === 'server' ? 'activity.server' : 'common.unknownUser');
};
