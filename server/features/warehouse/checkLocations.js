import { Refusal } from '../../../rules/index.js';
import { listLocations } from '../../company/products/locations.js';

export const checkLocations = async (write, lines) => {
  const known = new Set((await listLocations(write.trx, write.store.id)).map(({ id }) => id));
  const stray = lines.find(({ locationId }) => !known.has(locationId));
  if (stray) {
    throw new Refusal('location_unknown', `This store has no location ${stray.locationId}`, {
      field: 'payload.lines',
    });
  }
};
