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

const SERVER_ID = 'x-server-id';

/**
 * Makes `data.api`. Each call also tells the device whether it is online, the time, and whether its token is valid.
 * If another server answers at the address, the device counts as offline, unless the call names it in `serverId`.
 */
export const createApi = ({ transport, clock, ownServer, onReach, getToken, onRejectedToken }) => {
  let isGreeted = false;

  const exchange = async ({ headers, serverId = ownServer.claim(), ...request }) => {
    const checkClock = clock.startCheck();
    const answer = await transport({
      ...request,
      headers: { ...headers, ...(serverId && { [SERVER_ID]: serverId }) },
    }).catch((error) => {
      if (request.signal?.aborted) throw error;
      isGreeted &&= error.code === 'timeout';
      onReach({ online: false, otherServerId: null });
      throw error;
    });

    const serverMs = Number(answer.headers['x-server-time']);
    const fromServer = serverMs > 0;
    const answeredId = answer.headers[SERVER_ID];
    // A server of the first release sends no id, so it can't be the one whose id this device keeps.
    const isNameless =
      request.url === '/health' && answer.status === 200 && !answeredId && ownServer.isNamed();
    const isOther = fromServer && (answer.data?.code === 'other_server' || isNameless);
    const isOwn = fromServer && !isOther && serverId === ownServer.claim();
    // An error from a proxy says nothing about which server is behind it.
    if (fromServer) isGreeted = isOwn;
    if (isOwn || isOther || !fromServer) {
      onReach({ online: isOwn, otherServerId: (isOther && answeredId) || null });
    }
    if (isOther) throw new Refusal('offline', 'Another server answers at this address');
    if (isOwn) await checkClock(serverMs);
    // Only a sign-in ties a new device to a server.
    if (isOwn && answer.status < 300 && request.url !== '/health') await ownServer.keep(answeredId);
    return { answer, fromServer };
  };

  // No token, password or sale may go to another server, so a call that carries none of them first asks who is there.
  const greet = async (signal) => {
    const { answer, fromServer } = await exchange({ method: 'GET', url: '/health', signal });
    if (!fromServer) throw refusalOf(answer, fromServer);
  };

  return async ({ method = 'GET', data, body = JSON.stringify(data), headers, anonymous, ...request }) => {
    const isSignIn = anonymous && body;
    const isSecret = (isSignIn || !anonymous) && !request.serverId;
    const token = anonymous ? null : getToken();
    if (isSecret && ownServer.claim() && (isSignIn || !isGreeted)) await greet(request.signal);
    const { answer, fromServer } = await exchange({
      ...request,
      method,
      body,
      headers: {
        ...headers,
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    if (fromServer && answer.status < 300) return answer.data;

    const refusal = refusalOf(answer, fromServer);
    if (token && refusal.details.status === 401) {
      await onRejectedToken(token, refusal);
    }
    throw refusal;
  };
};
