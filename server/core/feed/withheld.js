import { hasRole } from '../../../rules/index.js';

/**
 * The keys of either feed that a device may not read. Whoever has a session on it may take it over with no
 * network, so it gets what any of them may see.
 */
export const withheldKeys = async (services, { user, deviceId, storeId }) => {
  const closed = Object.entries(services.registry.feedRoles).filter(([, roles]) => !hasRole(user, roles));
  if (closed.length === 0) return [];
  const staff = (await services.usersOnDevice(deviceId, user)).filter(({ storeIds }) =>
    storeIds.includes(storeId),
  );
  return closed.filter(([, roles]) => !staff.some((each) => hasRole(each, roles))).map(([key]) => key);
};
