import { Type } from '@sinclair/typebox';
import { ACCESS, BALANCE_KINDS, fromMinor } from '../../../rules/index.js';
import { Approval, Code, Id, maybe, oneOf, Reason, Signed, Unsigned } from '../../../rules/schemas/common.js';
import { getStore } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { inStore } from '../../core/http/access.js';
import { authorOf } from '../../core/http/editing.js';
import { pageOf, pageQuery, readPage, whereGiven } from '../../core/http/paging.js';
import { describeCard, findBalance, toBalance } from './balances.js';
import { reserve, reserveForRefund } from './holds.js';
import { adjustBalance, setBlocked } from './managing.js';

const Record = Type.Object({}, { additionalProperties: true });
const StoreParams = Type.Object({ id: Id });
const BalanceParams = Type.Object({ id: Id, balanceId: Id });

const toEntry = (row) => ({
  id: row.id,
  at: row.at,
  storeId: row.store_id,
  kind: row.record_kind,
  recordId: row.record_id,
  number: row.number,
  amount: fromMinor(row.amount_minor, row.currency),
});

export const routes = (api, services) => {
  const { db } = services;
  const options = (roles, summary, schema) => ({
    schema: { summary, params: BalanceParams, response: { 200: Record }, ...schema },
    config: inStore(roles),
  });
  const currencyOf = async ({ id }) => (await getStore(db, id)).currency;

  api.post(
    '/stores/:id/holds',
    options(ACCESS.till, 'Reserve an amount of a gift card, a store credit or an account for one payment', {
      params: StoreParams,
      body: Type.Object({
        id: Id,
        saleId: Id,
        method: oneOf(BALANCE_KINDS),
        balanceId: Id,
        amount: Unsigned,
        approval: maybe(Approval),
      }),
    }),
    ({ params, body, deviceId }) =>
      writeStore(services, params.id, (write) => reserve(write, body, deviceId)),
  );

  api.post(
    '/stores/:id/gift-cards/:balanceId/refund-hold',
    options(ACCESS.history, 'Reserve an untouched gift card for its refund'),
    async ({ params, deviceId }) => {
      await writeStore(services, params.id, (write) => reserveForRefund(write, params.balanceId, deviceId));
      return {};
    },
  );

  api.get(
    '/stores/:id/gift-cards',
    options(ACCESS.management, 'List gift cards and store credit, the last used first', {
      params: StoreParams,
      querystring: Type.Object({
        balanceId: Type.Optional(Id),
        reference: Type.Optional(Code),
        ...pageQuery,
      }),
      response: { 200: pageOf('cards', Record) },
    }),
    async ({ params, query }) => {
      const cards = whereGiven(db.selectFrom('balances').selectAll().where('kind', '<>', 'account'), {
        currency: await currencyOf(params),
        id: query.balanceId,
        reference: query.reference,
      });
      const { rows, ...page } = await readPage(cards, ['seq'], query);
      return { cards: rows.map((row) => describeCard(toBalance(row))), ...page };
    },
  );

  api.put(
    '/stores/:id/gift-cards/:balanceId',
    options(ACCESS.management, 'Block a gift card or a store credit, or lift that block', {
      body: Type.Object({ blocked: Type.Boolean() }),
    }),
    (request) =>
      writeStore(services, request.params.id, (write) =>
        setBlocked(write, request.params.balanceId, request.body.blocked, authorOf(request)),
      ),
  );

  api.post(
    '/stores/:id/balances/:balanceId/adjustments',
    options(ACCESS.management, "Credit a card or a customer's account, or debit it with a negative amount", {
      body: Type.Object({ id: Id, amount: Signed, reason: Reason }),
    }),
    async (request) => {
      const { params, body } = request;
      await writeStore(services, params.id, (write) =>
        adjustBalance(write, params.balanceId, body, authorOf(request)),
      );
      return {};
    },
  );

  api.get(
    '/stores/:id/balances/:balanceId',
    options(ACCESS.management, "Read a card's or a customer's balance, with its entries, newest first", {
      querystring: Type.Object(pageQuery),
    }),
    async ({ params, query }) => {
      const currency = await currencyOf(params);
      const entries = whereGiven(db.selectFrom('balance_entries').selectAll(), {
        balance_id: params.balanceId,
        currency,
      });
      const { rows, ...page } = await readPage(entries, ['at', 'id'], query);
      const { minor = 0, heldMinor = 0 } = (await findBalance(db, params.balanceId, currency)) ?? {};
      const [amount, reserved] = [minor, heldMinor].map((figure) => fromMinor(figure, currency));
      return { currency, amount, reserved, entries: rows.map(toEntry), ...page };
    },
  );
};
