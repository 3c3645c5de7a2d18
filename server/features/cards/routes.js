import { Type } from '@sinclair/typebox';
import { ACCESS, Refusal } from '../../../rules/index.js';
import { CardCharge, RefundAsk } from '../../../rules/schemas/cards.js';
import { Id, oneOf } from '../../../rules/schemas/common.js';
import { findEntry } from '../../core/ledger/entries.js';
import { chargeCard } from './payments.js';
import { refundOnTerminal } from './refunding.js';
import { requestsOfSale, toWireRequest } from './requestRows.js';

const CardAnswer = Type.Object({
  id: Id,
  status: oneOf(['approved', 'declined', 'pending']),
  terminalRef: Type.Union([Type.String(), Type.Null()]),
  reason: Type.Optional(Type.String()),
  unknown: Type.Optional(Type.Boolean()),
});

const RefundAnswer = Type.Object({
  requests: Type.Array(
    Type.Object({ id: Id, amount: Type.String(), status: Type.String() }, { additionalProperties: true }),
  ),
});

const askerOf = ({ user, deviceId }) => ({ userId: user.id, deviceId });

const tillStore = ({ body, user }) => body.storeId ?? user.storeIds[0];

export const routes = (api, services) => {
  // An abandoned cart has requests and no sale, so its store comes from the body.
  const saleStore = async (request) =>
    (await findEntry(services.db, request.params.id))?.storeId ?? tillStore(request);

  api.post(
    '/payments/card',
    {
      schema: {
        summary: 'Charge a card on a linked terminal, or ask again about that payment',
        body: CardCharge,
        response: { 200: CardAnswer },
      },
      config: { access: { roles: ACCESS.till, store: tillStore } },
    },
    (request) => {
      const charge = { ...request.body, id: request.body.id ?? services.newId() };
      return chargeCard(services, tillStore(request), charge, askerOf(request));
    },
  );

  api.post(
    '/sales/:id/refund-request',
    {
      schema: {
        summary: 'Ask for the card refunds of a cancelled or returned sale, or send one to the terminal',
        params: Type.Object({ id: Id }),
        body: RefundAsk,
        response: { 200: RefundAnswer },
      },
      config: { access: { roles: ACCESS.till, store: saleStore } },
      preValidation: async (request) => void (request.body ??= {}),
    },
    async (request) => {
      const { requestId, attempt } = request.body;
      const [storeId, saleId] = [await saleStore(request), request.params.id];
      if (attempt && !requestId)
        throw new Refusal('invalid', 'requestId is required', { field: 'requestId' });
      const rows = attempt
        ? [await refundOnTerminal(services, { storeId, saleId, requestId, attempt }, askerOf(request))]
        : await requestsOfSale(services.db, storeId, saleId);
      if (rows.length === 0) {
        throw new Refusal('nothing_to_refund', 'Only a cancelled or returned card payment can be refunded');
      }
      return { requests: rows.map(toWireRequest) };
    },
  );
};
