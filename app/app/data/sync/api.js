import { Refusal } from '../../../../rules/index.js';

/** Whether a failure says nothing against the request itself, so that the same request may pass later. */
export const isPassing = ({ code, details }) =>
  code === 'offline' || code === 'timeout' || details?.status === 429 || details?.status >= 500;

const refusalOf = ({ status, data: body }, fromServer) => {
  const details = { ...body?.details, field: body?.field, status };
  if (fromServer && body?.code && (status < 500 || status === 503)) {
    return new Refusal(body.code, body.message, details);
  }
  if (status >= 500 || status === 429) return new Refusal('server_error', `HTTP ${status}`, details);
  if (status === 413) return new Refusal('too_large', 'HTTP 413', details);
  // A Wi-Fi portal or a proxy answered in the server's place. Its 200 or its 401 means nothing.
  return new Refusal('offline', `HTTP ${status} from something other than the server`);
};

/** One call to the server, which also tells the device whether it is online, the time, and if its token holds. */
export const createApi =
  ({ transport, clock, onReach, getToken, onRejectedToken }) =>
  async ({ method = 'GET', url, params, data, body = JSON.stringify(data), headers, signal, anonymous }) => {
    const token = anonymous ? null : getToken();
    const checkClock = clock.startCheck();
    const answer = await transport({
      method,
      url,
      params,
      body,
      signal,
      headers: {
        ...headers,
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    }).catch((error) => {
      if (!signal?.aborted) onReach(false);
      throw error;
    });

    const serverMs = Number(answer.headers['x-server-time']);
    const fromServer = serverMs > 0;
    onReach(fromServer);
    if (fromServer) await checkClock(serverMs);
    if (fromServer && answer.status < 300) return answer.data;

    const refusal = refusalOf(answer, fromServer);
    if (token && refusal.details.status === 401) {
      await onRejectedToken(token);
    }
    throw refusal;
  };
