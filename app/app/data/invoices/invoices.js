const ofStore = (data, path) => `/stores/${data.storeId()}/${path}`;
const ofSale = (data, saleId) => ofStore(data, `sales/${encodeURIComponent(saleId)}/invoice`);

/** A sale's invoice and credit notes. Only the server has them, since it alone can number without gaps. */
export const listInvoices = async (data, saleId) => (await data.api({ url: ofSale(data, saleId) })).documents;

/** Safe to repeat after a lost answer. Resolves like `listInvoices`. */
export const requestInvoice = async (data, saleId, { buyer, neverInvoiced }) => {
  // A server that was restored by hand learns of it from this device's cursor, before it gives out a number.
  await data.sync.pull();
  const { documents } = await data.api({
    method: 'POST',
    url: ofSale(data, saleId),
    data: { buyer, neverInvoiced },
  });
  return documents;
};

/** `{ name, mimeType, base64 }` */
export const fetchPdf = (data, number) => data.api({ url: ofStore(data, `invoices/${number}/factur-x`) });
