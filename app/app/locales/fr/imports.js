export default {
  audit: { catalog_price_changed: 'Prix modifié' },
  activity: { details: { oldPrice: 'Ancien prix', newPrice: 'Nouveau prix' } },
};
