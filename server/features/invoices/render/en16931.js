import { Decimal, sum, toAmount, UNITS } from '../../../../rules/index.js';
import { notesOf, REASONS, termsOf } from './words.js';

const SIREN_SCHEME = '0002';
// The French directory of e-invoicing addresses, where a SIREN alone is a company's main address.
const DIRECTORY_SCHEME = '0225';
const VAT = { 'cac:TaxScheme': { 'cbc:ID': 'VAT' } };

// The French billing frameworks: B1 is a sale of goods, and B2 one that is paid already.
const KINDS = {
  invoice: { 'cbc:InvoiceTypeCode': '380', 'cbc:ProfileID': 'B2' },
  credit_note: { 'cbc:InvoiceTypeCode': '381', 'cbc:ProfileID': 'B1' },
};

const toParty = ({ name, street, postcode, city, siren }, taxScheme) => ({
  'cac:Party': {
    'cbc:EndpointID': siren,
    'cbc:EndpointID@schemeID': DIRECTORY_SCHEME,
    'cac:PostalAddress': {
      'cbc:StreetName': street,
      'cbc:CityName': city,
      'cbc:PostalZone': postcode,
      'cac:Country': { 'cbc:IdentificationCode': 'FR' },
    },
    ...(taxScheme && { 'cac:PartyTaxScheme': taxScheme }),
    'cac:PartyLegalEntity': {
      'cbc:RegistrationName': name,
      'cbc:CompanyID': siren,
      'cbc:CompanyID@schemeID': SIREN_SCHEME,
    },
  },
});

const toTaxScheme = ({ vatNumber }) => vatNumber && { 'cbc:CompanyID': vatNumber, ...VAT };

// UBL has no place for a note's code but its text.
const toNotes = (notes, format) =>
  format === 'ubl'
    ? { 'cbc:Note': notes.map(([code, text]) => `#${code}#${text}`) }
    : { 'cbc:Note': notes.map(([, text]) => text), 'x-cii:SubjectCode': notes.map(([code]) => code) };

/** A stored document in the library's model of EN 16931, which it writes as UBL or as CII. */
export const toEn16931 = (document, format) => {
  const { kind, currency, seller, buyer, invoice, adjustments, total, vatExemption } = document;
  const withoutVat = vatExemption ? 'E' : 'Z';
  const toCategory = (rate, reason) => ({
    'cbc:ID': rate === '0' ? withoutVat : 'S',
    'cbc:Percent': rate,
    ...(rate === '0' && reason && { 'cbc:TaxExemptionReason': reason }),
    ...VAT,
  });
  const priced = (name, value) => ({ [`cbc:${name}`]: value, [`cbc:${name}@currencyID`]: currency });
  const money = (name, value) => priced(name, toAmount(value, currency));

  const toAdjustment = (amount, reason) => ({
    'cbc:ChargeIndicator': String(new Decimal(amount).gt(0)),
    'cbc:AllowanceChargeReason': REASONS[reason],
    ...money('Amount', new Decimal(amount).abs()),
  });
  const toLine = ({ name, sku, unit, qty, rate, price, discount, net }, index) => ({
    'cbc:ID': String(index + 1),
    'cbc:InvoicedQuantity': qty,
    'cbc:InvoicedQuantity@unitCode': UNITS[unit]?.code ?? 'C62',
    ...money('LineExtensionAmount', net),
    ...(Number(discount) !== 0 && { 'cac:AllowanceCharge': [toAdjustment(`-${discount}`, 'discount')] }),
    'cac:Item': {
      'cbc:Name': name,
      ...(sku && { 'cac:SellersItemIdentification': { 'cbc:ID': sku } }),
      'cac:ClassifiedTaxCategory': toCategory(rate),
    },
    'cac:Price': priced('PriceAmount', price),
  });
  const adjusted = (sign) =>
    sum(
      adjustments.map(({ amount }) => amount).filter((amount) => new Decimal(amount).cmp(0) === sign),
    ).abs();
  const { onAccount } = document;
  const payable = kind === 'invoice' ? (onAccount?.amount ?? 0) : total;

  return {
    'ubl:Invoice': {
      ...KINDS[kind],
      ...(onAccount && { 'cbc:ProfileID': 'B1' }),
      'cbc:ID': document.number,
      'cbc:IssueDate': document.issueDate,
      ...(kind === 'invoice' && { 'cbc:DueDate': onAccount?.dueDate ?? document.receiptDate }),
      ...toNotes([['BAR', 'B2B'], ...notesOf(document)], format),
      'cbc:DocumentCurrencyCode': currency,
      ...(invoice && {
        'cac:BillingReference': [
          {
            'cac:InvoiceDocumentReference': { 'cbc:ID': invoice.number, 'cbc:IssueDate': invoice.issueDate },
          },
        ],
      }),
      'cac:AccountingSupplierParty': toParty(seller, [toTaxScheme(seller)]),
      'cac:AccountingCustomerParty': toParty(buyer, toTaxScheme(buyer)),
      'cac:Delivery': { 'cbc:ActualDeliveryDate': document.deliveryDate },
      'cac:PaymentTerms': { 'cbc:Note': termsOf(document) },
      ...(adjustments.length > 0 && {
        'cac:AllowanceCharge': adjustments.map(({ amount, reason, rate }) => ({
          ...toAdjustment(amount, reason),
          'cac:TaxCategory': toCategory(rate),
        })),
      }),
      'cac:TaxTotal': [
        {
          ...money('TaxAmount', document.tax),
          'cac:TaxSubtotal': document.taxes.map(({ rate, net, tax }) => ({
            ...money('TaxableAmount', net),
            ...money('TaxAmount', tax),
            'cac:TaxCategory': toCategory(rate, vatExemption),
          })),
        },
      ],
      'cac:LegalMonetaryTotal': {
        ...money('LineExtensionAmount', sum(document.lines.map(({ net }) => net))),
        ...money('TaxExclusiveAmount', document.net),
        ...money('TaxInclusiveAmount', total),
        ...money('AllowanceTotalAmount', adjusted(-1)),
        ...money('ChargeTotalAmount', adjusted(1)),
        ...money('PrepaidAmount', new Decimal(total).minus(payable)),
        ...money('PayableAmount', payable),
      },
      'cac:InvoiceLine': document.lines.map(toLine),
    },
  };
};
