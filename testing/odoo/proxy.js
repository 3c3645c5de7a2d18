import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const isWrite = (call) => /\.(create|write|unlink|message_post|button_\w+|action_\w+)$/.test(call);

const PASSED_ON = ['authorization', 'content-type', 'x-odoo-database'];

/**
 * Stands between the server and Odoo, and lists the `calls`, such as `pos.order.create`. `intercept(call, forward, body)`
 * gives the answer to pass on, or nothing to cut the connection.
 */
export const createProxy = () => {
  let target;
  const proxy = {
    calls: [],
    intercept: null,
    async listen(url) {
      target = new URL(url);
      await once(server.listen(0, '127.0.0.1'), 'listening');
      return `http://127.0.0.1:${server.address().port}${target.pathname}`;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };

  const server = createServer(async (request, response) => {
    const { method, url } = request;
    const body = (await text(request)) || undefined;
    const call = url.split('/').slice(-2).join('.');
    proxy.calls.push(call);
    const headers = Object.entries(request.headers).filter(([name]) => PASSED_ON.includes(name));
    const forward = () =>
      fetch(target.origin + url, { method, headers, body }).then(
        async (answer) => ({
          status: answer.status,
          type: answer.headers.get('content-type'),
          body: await answer.text(),
        }),
        () => undefined,
      );
    const answer = await (proxy.intercept ? proxy.intercept(call, forward, body ?? '') : forward());
    if (answer) response.writeHead(answer.status, { 'content-type': answer.type }).end(answer.body);
    else response.destroy();
  });
  return proxy;
};
