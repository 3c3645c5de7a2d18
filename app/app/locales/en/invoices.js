export default {
  invoices: {
    kinds: { invoice: 'Invoice', credit_note: 'Credit note' },
    final: 'For a French business. Check the details with the customer: an invoice can’t be changed.',
    buyer: {
      name: 'Company name',
      street: 'Street address',
      postcode: 'Postcode',
      city: 'Town',
      siren: 'SIREN',
      vatNumber: 'VAT number (optional)',
    },
    wrong: {
      name: 'Enter the company’s name.',
      street: 'Enter the number and the street.',
      postcode: 'A postcode has 5 digits.',
      city: 'Enter the town.',
      siren: 'Check the 9 digits. They are the first 9 of the SIRET.',
      vatNumber: 'Check the number: FR, a key of 2 characters, then this company’s SIREN.',
    },
    issue: 'Issue the invoice',
    issueAnyway: 'Never invoiced: issue it',
    save: 'Save the PDF',
    offline: 'Invoices are numbered and kept by the server. Come back to this sale once you are online.',
    notSynced: 'This sale has not finished syncing. You can go on as soon as it has.',
    syncFailed: 'This sale could not be synced. Open the Sync center first.',
  },
  errors: {
    invoice_seller_incomplete:
      'An invoice needs the store’s full address and VAT number, and one is missing. Tell a manager: this sale can be invoiced later.',
    invoice_issued: 'This sale was already invoiced to another customer ({{number}}).',
    invoice_sale_cancelled: 'This sale was cancelled, so it can’t be invoiced.',
    invoice_seller_mismatch:
      'The store’s SIRET and VAT number belong to two companies. Tell a manager: this sale can be invoiced later.',
    invoice_currency: 'Only sales in euros can be invoiced.',
    invoice_figures_wrong: 'This sale’s amounts don’t add up, so it can’t be invoiced. Tell a manager.',
    invoice_maybe_lost:
      'The server was restored since this sale and may have lost its invoice. A manager must check that it had none.',
    invoice_not_found: 'The server does not have this document.',
    partner_exists: 'This partner already has a token.',
    partner_not_found: 'There is no such partner.',
  },
  audit: {
    invoice_issued: 'Invoice issued',
    credit_note_issued: 'Credit note issued',
    partner_created: 'Partner token created',
    partner_revoked: 'Partner token revoked',
  },
  flags: {
    invoice_series_closed:
      'Server restored: invoice series {{series}} is closed, and its last documents may be missing here',
    credit_note_differs: 'The amount paid out is not what was credited on invoice {{number}}',
  },
};
