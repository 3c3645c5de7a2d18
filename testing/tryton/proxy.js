import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const isWrite = (method) =>
  !/\.(search|read|search_read|search_count|fields_get|version|today|get_preferences|login|logout)$/.test(
    method,
  );

/**
 * Stands between the server and Tryton, and lists the `calls`. `intercept(method, forward)` gives the answer to
 * pass on, or nothing to cut the connection.
 */
export const createProxy = () => {
  let target;
  const proxy = {
    calls: [],
    intercept: null,
    async listen(url) {
      target = url;
      await once(server.listen(0, '127.0.0.1'), 'listening');
      return `http://127.0.0.1:${server.address().port}/erp`;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };

  const server = createServer(async (request, response) => {
    const body = await text(request);
    const { method, params } = JSON.parse(body);
    proxy.calls.push({ method, params });
    const { authorization } = request.headers;
    const headers = { 'content-type': 'application/json', ...(authorization && { authorization }) };
    const forward = () =>
      fetch(new URL(request.url, target), { method: 'POST', headers, body }).then(
        async (answer) => ({ status: answer.status, body: await answer.text() }),
        () => undefined,
      );
    const answer = await (proxy.intercept ? proxy.intercept(method, forward) : forward());
    if (answer) response.writeHead(answer.status).end(answer.body);
    else response.destroy();
  });
  return proxy;
};
