export const ensureOpenTill = async () => null;
