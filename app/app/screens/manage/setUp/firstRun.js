import { create } from 'zustand';

/** `isEmpty` while the server has no account, and `isNew` from its set-up until the manager has chosen a catalog. */
export const useFirstRun = create(() => ({ isEmpty: false, isNew: false }));

/** Asks the server whether it waits for its set-up. Signing in never waits for the answer. */
export const checkFirstRun = (data) =>
  data.api({ url: '/health', anonymous: true }).then(
    ({ setUp }) => useFirstRun.setState({ isEmpty: Boolean(setUp) }),
    () => {},
  );
