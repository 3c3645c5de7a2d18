import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { noteFailure } from './core/db/outages.js';
import { guardIdentity } from './core/feed/identity.js';
import { guardRoutes } from './company/staff/guard.js';
import { handleError } from './core/http/errors.js';
import { serveHealth } from './core/http/health.js';
import { serveOpenApi } from './core/http/openApi.js';
import { validatorCompiler } from './core/http/validation.js';
import { securityHeaders, serveWebApp } from './core/http/webApp.js';

// A route that takes more says so.
const DEFAULT_BODY_BYTES = 64 * 1024;
const SLOWEST_UPLOAD_MS = 120_000;

// Many clients label every POST as JSON, also one with no body.
const acceptEmptyJson = (api) => {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
};

const apiRoutes = async (api, services) => {
  acceptEmptyJson(api);
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // The default window of 4 MB costs each answer 10 MB of memory, and a feed page gains little from it.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 18 } },
    zlibOptions: { level: 4 },
  });
  guardIdentity(api, services);
  guardRoutes(api, services);
  api.setValidatorCompiler(validatorCompiler);
  // Response schemas describe the API. They don't strip the fields that features add.
  api.setSerializerCompiler(() => JSON.stringify);
  api.addHook('onSend', (request, reply, payload, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  serveHealth(api, services);
  for (const { routes } of services.registry.features) await routes?.(api, services);
};

/** The HTTP server, not yet listening. `extend(app)` runs before any route is added. */
export const buildApp = async (services, { extend } = {}) => {
  const { config, clock, log } = services;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: config.trustProxy,
    https: config.tls,
    // These come before any hook.
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, reply.header('x-server-time', clock.now())),
  });
  extend?.(app);
  app.setErrorHandler(handleError);
  app.addHook('onError', async (request, reply, error) => noteFailure(services, error));
  app.setNotFoundHandler((request, reply) =>
    reply.code(404).send({ code: 'not_found', message: 'There is no such route' }),
  );
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('x-server-time', clock.now());
    // Otherwise a connection that was busy when the stop began would be kept alive, and delay it.
    if (services.signal.aborted) reply.header('connection', 'close');
    done();
  });
  // The route's pattern stands for the address, whose query may name a person.
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode: status } = reply;
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status,
      ms: Math.round(reply.elapsedTime),
    };
    request.log[status >= 400 ? 'info' : 'debug'](line, 'Answered');
    done();
  });
  app.addHook('preClose', async () => services.abort());

  await securityHeaders(app);
  await serveOpenApi(app);
  await app.register((api) => apiRoutes(api, services));
  await serveWebApp(app, config);
  return app;
};
