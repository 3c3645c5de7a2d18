import { setTimeout as sleep } from 'node:timers/promises';

/**
 * The test server's fault switch. Each fault takes `{ path, times }`: it meets the next `times` requests whose
 * address starts with `path`. By default that is every outbox request, until `clear()`.
 */
export const createFaults = () => {
  let faults = [];
  const dropped = new WeakSet();
  const add = (fault, { path = '/sync/outbox', times = Infinity } = {}) =>
    faults.push({ ...fault, path, times });

  const onRequest = async (request, reply) => {
    const fault = faults.find(({ path, times }) => times > 0 && request.url.startsWith(path));
    if (!fault) return undefined;
    fault.times -= 1;
    if (fault.delayMs) await sleep(fault.delayMs);
    if (fault.dropsReply) dropped.add(request);
    return (
      fault.status && reply.code(fault.status).send({ code: fault.code, message: 'The fault switch is on' })
    );
  };

  const onSend = (request, reply, payload, done) => {
    if (dropped.has(request)) reply.raw.destroy(new Error('The reply was lost'));
    else done();
  };

  return {
    delay: (delayMs, where) => add({ delayMs }, where),
    fail: (where) => add({ status: 500, code: 'server_error' }, where),
    reject: ({ status = 400, code = 'invalid', ...where } = {}) => add({ status, code }, where),
    /** The request is carried out, and its answer is lost. */
    dropReply: (where) => add({ dropsReply: true }, where),
    clear: () => (faults = []),
    install: (app) => app.addHook('onRequest', onRequest).addHook('onSend', onSend),
  };
};
