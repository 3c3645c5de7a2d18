import { Refusal } from '../../../../rules/index.js';
import { refused, unavailable } from '../../errors.js';

const CALL_TIMEOUT_MS = 4 * 60 * 1000;
const MAX_WARNINGS = 5;
// Tryton reports a busy or lost database like any other exception, so only its words tell them apart.
const PASSING_FAULT = /ConcurrencyException|database is locked|could not (serialize|obtain lock)|connection/i;

// The series that the tests run against. Each renames fields and buttons, so another would fail halfway through a sale.
const TESTED_SERIES = ['6.0', '7.0'];

export const decimal = (value) => ({ __class__: 'Decimal', decimal: String(value) });

export const day = (text) => {
  const [year, month, date] = text.split('-').map(Number);
  return { __class__: 'date', year, month, day: date };
};

export const instant = (milliseconds) => {
  const text = new Date(milliseconds).toISOString();
  const [hour, minute, second] = text.slice(11, 19).split(':').map(Number);
  return { ...day(text.slice(0, 10)), __class__: 'datetime', hour, minute, second, microsecond: 0 };
};

// Decimals, dates and times come out as the strings that the rest of the server uses.
const revive = (key, value) => {
  if (value?.__class__ === 'Decimal') return value.decimal;
  if (value?.__class__ === 'datetime') {
    const { year, month, day: date, hour, minute, second, microsecond } = value;
    return new Date(Date.UTC(year, month - 1, date, hour, minute, second, microsecond / 1000)).toISOString();
  }
  if (value?.__class__ !== 'date') return value;
  return new Date(Date.UTC(value.year, value.month - 1, value.day)).toISOString().slice(0, 10);
};

const failure = ([name, details]) => {
  if (name === 'UserError') return refused(details.slice(0, 2).filter(Boolean).join(' '));
  if (name === 'UserWarning') return refused(details[1]);
  return PASSING_FAULT.test(name) ? unavailable(name) : refused(name, { code: 'fault' });
};

/** Tryton's JSON-RPC as one account. `url` ends with the database's name. */
export const createRpc = ({ url, username, password, signal }) => {
  const endpoint = url.replace(/\/?$/, '/');
  let session;
  let series;
  const knownFields = new Map();
  let clockAheadMs = 0;

  const send = async (
    method,
    params,
    { as, to = endpoint, deadline = Date.now() + CALL_TIMEOUT_MS } = {},
  ) => {
    // AbortSignal.any would leave a trace of every call on the server's own signal, which lives for months.
    const request = new AbortController();
    const giveUp = () => request.abort(new Error('no answer in time'));
    const timer = setTimeout(giveUp, Math.max(0, deadline - Date.now()));
    signal?.addEventListener('abort', giveUp);
    try {
      signal?.throwIfAborted();
      const response = await fetch(to, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(as && { Authorization: as.header }) },
        body: JSON.stringify({ id: 1, method, params }),
        signal: request.signal,
      });
      const text = await response.text();
      if (response.status === 401 || response.status === 429) return { status: response.status };
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      clockAheadMs = Date.parse(response.headers.get('date')) - Date.now();
      return JSON.parse(text, revive);
    } catch (error) {
      // Tryton may come back upgraded, or with other modules.
      series = undefined;
      knownFields.clear();
      throw unavailable(error.cause?.code ?? error.message);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', giveUp);
    }
  };

  const askSeries = async (options) => {
    const { result } = await send('common.server.version', [], { ...options, to: new URL('..', endpoint) });
    if (typeof result !== 'string') throw unavailable('it does not tell its version');
    const found = result.split('.').slice(0, 2).join('.');
    if (TESTED_SERIES.includes(found)) return found;
    const message = `Tryton ${result} is not supported: this server links to Tryton ${TESTED_SERIES.join(' and ')}.`;
    throw new Refusal('erp_unavailable', message, {
      status: 503,
      mend: 'Run one of those, or upgrade warehouse-pos.',
    });
  };

  const knownSeries = () => {
    if (!series) throw unavailable('its version is not known');
    return series;
  };

  const logIn = async (login, secret, options) => {
    const { status, result, error } = await send('common.db.login', [login, { password: secret }], options);
    if (status === 429) {
      throw new Refusal('erp_locked', 'The ERP locked this account after failed sign-ins', { status: 429 });
    }
    if (error && error[0] !== 'LoginException') throw unavailable(error[0]);
    if (!result) return null;
    const [userId, key] = result;
    return { userId, header: `Session ${Buffer.from(`${login}:${userId}:${key}`).toString('base64')}` };
  };

  const openSession = async (options) => {
    const as = await logIn(username, password, options).catch((error) => {
      throw error.code === 'erp_locked' ? unavailable('it locked the service account') : error;
    });
    if (!as) throw unavailable('it refuses the service account');
    const { result } = await send('model.res.user.get_preferences', [true, {}], { ...options, as });
    if (!result) throw unavailable('it refuses the service account');
    // Without the company in the context, prices are silently null.
    return { ...as, context: { company: result.company, language: result.language } };
  };

  const call = async (method, params, context = {}, options = {}) => {
    for (let attempt = 0; ; attempt += 1) {
      series ??= await askSeries(options);
      const as = (session ??= await openSession(options));
      const answer = await send(method, [...params, { ...as.context, ...context }], { ...options, as });
      if (answer.status) {
        session = undefined;
        if (attempt > 0) throw unavailable(`HTTP ${answer.status}`);
      } else if (answer.error?.[0] === 'UserWarning' && attempt < MAX_WARNINGS) {
        // A warning asks "are you sure?" about something that has already happened in the shop.
        const [name] = answer.error[1];
        if (knownSeries() === '6.0')
          await call('model.res.user.warning.create', [[{ user: as.userId, name }]]);
        else await call('model.res.user.warning.skip', [name]);
      } else if (answer.error) {
        throw failure(answer.error);
      } else {
        return answer.result;
      }
    }
  };

  return {
    call,
    /** Any method of a model, such as a workflow's button. */
    run: (model, method, ...params) => call(`model.${model}.${method}`, params),
    read: (model, ids, fields, context) => call(`model.${model}.read`, [ids, fields], context),
    search: (model, domain, context) =>
      call(`model.${model}.search`, [domain, 0, null, [['id', 'ASC']]], context),
    find: (model, domain, fields, context, options) =>
      call(`model.${model}.search_read`, [domain, 0, null, [['id', 'ASC']], fields], context, options),
    create: async (model, values) => (await call(`model.${model}.create`, [[values]]))[0],
    companyId: async (options) => (session ??= await openSession(options)).context.company,
    userId: async () => (session ??= await openSession()).userId,
    /** These two answer once Tryton has answered a call. */
    series: knownSeries,
    unitField: () => (knownSeries() === '6.0' ? 'uom' : 'unit'),
    /** Whether the module that brings this field is active. */
    hasField: async (model, field) => {
      const key = `${model} ${field}`;
      if (!knownFields.has(key))
        knownFields.set(key, field in (await call(`model.${model}.fields_get`, [[field]])));
      return knownFields.get(key);
    },
    /** Tryton's clock as of its last answer, at most a second behind. */
    now: () => Date.now() + clockAheadMs,

    /** The id of the user whose password this is, or null. */
    checkPassword: async (login, secret, options) => {
      const as = await logIn(login, secret, options);
      if (as) await send('common.db.logout', [], { ...options, as });
      return as?.userId ?? null;
    },
  };
};
