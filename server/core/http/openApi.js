import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { ErrorBody } from './errors.js';

const { description, version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));

const describeRoute = ({ schema = {}, url, route: { config } }) => {
  const { access, itemSchemas } = config ?? {};
  const roles = access?.roles && `Roles: ${access.roles.join(', ')}.`;
  return {
    url,
    schema: {
      ...schema,
      hide: !access,
      tags: [url.split('/')[1]],
      description: [schema.description, roles].filter(Boolean).join('\n\n'),
      security: schema.security ?? (access === 'public' ? [] : [{ bearer: [] }]),
      response: {
        200: { description: 'Done' },
        ...schema.response,
        '4xx': { ...ErrorBody, description: 'A refusal' },
      },
      ...(itemSchemas && { body: itemSchemas }),
    },
  };
};

/** `/docs` and `/docs/json`, made from the schemas that check requests. Must come before the routes. */
export const serveOpenApi = async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Warehouse Point Sale', description, version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  await app.register(swaggerUi, { routePrefix: '/docs', logo: null });
};
