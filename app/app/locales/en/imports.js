export default {
  audit: { catalog_price_changed: 'Price changed' },
  activity: { details: { oldPrice: 'Old price', newPrice: 'New price' } },
};
