/** Nothing for a location that is a zone by itself, such as the sales floor. */
export const zoneText = (t, zone, locationCode) =>
  zone && zone.toLowerCase() !== locationCode?.toLowerCase() ? t('warehouse.zone', { zone }) : null;
