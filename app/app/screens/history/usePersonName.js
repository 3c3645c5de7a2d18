import { useNameOf } from '../../hooks/useNameOf';

/** The name that a record carries, which outlasts its author's account, or else the staff list's. */
export const usePersonName = () => {
  const nameOf = useNameOf();
  return (userId, recordedName) => (typeof recordedName === 'string' ? recordedName : nameOf(userId));
};
