// Odoo's JSON-2 API. Each call is one transaction there.
import { Refusal } from '../../../../rules/index.js';
import { refused, unavailable } from '../../errors.js';

// Odoo itself ends a request after two minutes, unless it is told otherwise.
const CALL_TIMEOUT_MS = 125_000;
// The device gives up after 15 s, and must hear before then that it may use its offline sign-in.
export const SIGN_IN_TIMEOUT_MS = 10_000;

// A lost database, a deadlock, or two transactions that wanted the same row.
const PASSING_FAULT =
  /^psycopg2\.(Operational|Interface|pool\.|errors\.(Serialization|Deadlock|Lock|Query|Admin))/;

const toError = (status, fault) => {
  if (status === 401) return unavailable('Odoo does not accept the API key, which may have expired');
  if (!fault?.name) return unavailable(`HTTP ${status} from its address. Is the database's name right?`);
  const willPass = status === 409 || status === 429 || status > 500 || PASSING_FAULT.test(fault.name);
  return willPass ? unavailable(fault.message) : refused(fault.message || fault.name);
};

export const isRefusal = (error) => error.code === 'erp_refused';

export const createApi = ({ url, key, signal }) => {
  const [, base, name] = /^(.*)\/([^/]+)\/?$/.exec(url);
  const database = decodeURIComponent(name);
  const known = new Map();
  let aheadMs = 0;

  const request = async (path, { body, headers, deadline = Date.now() + CALL_TIMEOUT_MS }) => {
    const limit = new AbortController();
    const abort = () => limit.abort(new Error('no answer in time'));
    const timer = setTimeout(abort, deadline - Date.now());
    signal?.addEventListener('abort', abort);
    try {
      signal?.throwIfAborted();
      const response = await fetch(base + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json', ...headers },
        body: body && JSON.stringify(body),
        redirect: 'manual',
        signal: limit.signal,
      });
      aheadMs = Date.parse(response.headers.get('date')) - Date.now() || 0;
      const isJson = response.headers.get('content-type')?.startsWith('application/json');
      const data = isJson ? await response.json() : void (await response.body?.cancel());
      if (!response.ok || !isJson) throw toError(response.status, data);
      return data;
    } catch (error) {
      throw error instanceof Refusal ? error : unavailable(error.cause?.code ?? error.message);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  };

  /** The id of the user whose password this is, or null. */
  const checkPassword = async (login, password, deadline) => {
    const body = { params: { db: database, login, password } };
    const { result, error } = await request('/web/session/authenticate', { body, deadline });
    if (error?.data?.message === 'Access Denied') return null;
    // Odoo also pauses an address for a minute after five wrong passwords, and every till shares this server's.
    // Counting that as an outage lets those who know their password use their device's offline sign-in.
    if (error) throw unavailable(error.data?.message ?? error.message);
    if (result.uid) return result.uid;
    throw new Refusal('erp_two_factor', 'This Odoo account uses two-factor sign-in', { status: 403 });
  };

  const within = (context, deadline) => {
    const headers = { authorization: `bearer ${key}`, 'x-odoo-database': database };
    const call = (model, method, args = {}) =>
      request(`/json/2/${model}/${method}`, { body: { ...args, context }, headers, deadline });
    const askOnce = async (question, ask) => {
      if (!known.has(question)) known.set(question, await ask());
      return known.get(question);
    };
    return {
      call,
      checkPassword,
      /** The same link with more of Odoo's context, such as a company or a language. */
      with: (more) => within({ ...context, ...more }, deadline),
      until: (time) => within(context, time),
      now: () => Date.now() + aheadMs,
      version: () => askOnce('version', () => request('/json/version', { deadline })),
      search: (model, domain) => call(model, 'search', { domain, order: 'id' }),
      /** Rows by id. A link is an id, and an empty field is `false`. */
      find: (model, domain, fields) =>
        call(model, 'search_read', { domain, fields, order: 'id', load: null }),
      total: (model, domain, groupby, aggregates) =>
        call(model, 'formatted_read_group', { domain, groupby, aggregates }),
      create: (model, rows) => call(model, 'create', { vals_list: rows }),
      write: (model, ids, vals) => call(model, 'write', { ids, vals }),
      /** The id of a record that comes with Odoo, such as `uom.product_uom_kgm`. */
      builtIn: (xmlId) =>
        askOnce(xmlId, async () => {
          const [module, xml_id] = xmlId.split('.');
          const args = { module, xml_id };
          return (
            await within({ active_test: false }, deadline).call(
              'ir.model.data',
              'check_object_reference',
              args,
            )
          )[1];
        }),
      /** Some fields come with a module that a company may not have. */
      hasField: (model, field) =>
        askOnce(`${model} ${field}`, async () =>
          Object.hasOwn(await call(model, 'fields_get', { allfields: [field], attributes: ['type'] }), field),
        ),
    };
  };
  return within({});
};
