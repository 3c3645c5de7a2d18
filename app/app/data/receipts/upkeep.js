export const upkeep = async () => {};
