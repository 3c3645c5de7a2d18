import { Type } from '@sinclair/typebox';
import { Code, Day, fieldsOf, Id, maybe, Name, oneOf } from '../../../rules/schemas/common.js';
import { MAX_DAYS } from './consumerTotals.js';
import { FORMATS } from './files.js';

const texts = (names) => fieldsOf(names, Type.String());

export const Party = Type.Object({
  name: Name,
  street: Name,
  postcode: Code,
  city: Name,
  siren: Code,
  vatNumber: maybe(Code),
});

const Taxes = Type.Array(Type.Object(texts('rate net tax')));

export const Summary = Type.Object({
  ...texts('number storeId saleId entryId receiptNumber currency net tax total'),
  kind: oneOf(['invoice', 'credit_note']),
  issueDate: Day,
  businessDay: Day,
  invoice: Type.Optional(Type.Object({ number: Type.String(), issueDate: Day })),
  onAccount: Type.Optional(Type.Object({ amount: Type.String(), dueDate: Day })),
  buyer: Party,
  taxes: Taxes,
  demo: Type.Boolean(),
});

/** What lists say of a document. Its lines are in its files. */
export const toSummary = (document) =>
  Object.fromEntries(Object.keys(Summary.properties).map((key) => [key, document[key]]));

export const StoreParams = Type.Object({ id: Id });
export const FileParams = Type.Object({ id: Id, number: Id, format: oneOf(Object.keys(FORMATS)) });

export const consumerTotalsSchema = {
  summary: `Read up to ${MAX_DAYS} days of sales to consumers by tax rate, for e-reporting`,
  params: StoreParams,
  querystring: Type.Object({ from: Day, to: Day }),
  response: {
    200: Type.Object({
      currency: Type.String(),
      days: Type.Array(
        Type.Object({
          date: Day,
          ...fieldsOf('sales refunds invoiced', Type.Integer()),
          ...texts('net tax'),
          taxes: Taxes,
        }),
      ),
    }),
  },
};

export const EncodedFile = Type.Object(texts('name mimeType base64'));
