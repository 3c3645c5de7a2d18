import { useTranslation } from 'react-i18next';
import { useSession } from './useData';

/** The name that a record carries, which outlasts its author's account, or else the staff list's. */
export const useNameOf = () => {
  const { t } = useTranslation();
  const staff = useSession((session) => session.staff);
  return (userId, recordedName) => {
    if (typeof recordedName === 'string') return recordedName;
    const person = staff.find(({ id }) => id === userId);
    return person?.displayName ?? t(userId === 'server' ? 'activity.server' : 'common.unknownUser');
  };
};
