// What the test company has in common, whichever ERP keeps it.

export const PASSWORD = 'Tryton-9x4+local';

export const BARCODES = {
  coffee: '2000000000015',
  soap: '2000000000022',
  apples: '2000000000039',
};
