import { emptyLogAfterErasures, eraseExpired } from './erasure.js';

export const upkeep = async (data, onError) => {
  emptyLogAfterErasures(data, onError);
  // A full disk must not keep the till from opening.
  await eraseExpired(data).catch(onError);
};
