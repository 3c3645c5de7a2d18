import { Type } from '@sinclair/typebox';
import { Refusal } from '../../../rules/index.js';
import { outageOf } from '../db/outages.js';

export const ErrorBody = Type.Object({
  code: Type.String(),
  message: Type.String(),
  field: Type.Optional(Type.String()),
  details: Type.Optional(Type.Object({}, { additionalProperties: true })),
  retry: Type.Optional(Type.Boolean()),
});

const STATUS_BY_CODE = {
  invalid: 400,
  too_deep: 400,
  unauthorized: 401,
  forbidden: 403,
  erp_unavailable: 503,
};
const CODE_BY_STATUS = { 403: 'forbidden', 404: 'not_found', 413: 'too_large', 429: 'too_many_requests' };

const statusOf = ({ code, details }) =>
  details.status ?? STATUS_BY_CODE[code] ?? (code.endsWith('not_found') ? 404 : 409);

export const toErrorBody = ({ code, message, details: { field, retry, status, ...rest } }) => {
  const details = Object.keys(rest).length > 0 ? rest : undefined;
  return { code, message, field, details, retry };
};

export const handleError = (error, request, reply) => {
  if (error instanceof Refusal) {
    if (error.details.seconds) reply.header('retry-after', error.details.seconds);
    return reply.code(statusOf(error)).send(toErrorBody(error));
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return reply
      .code(error.statusCode)
      .send({ code: CODE_BY_STATUS[error.statusCode] ?? 'invalid', message: error.message });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const outage = outageOf(error);
  if (outage) return handleError(outage, request, reply);
  return reply.code(500).send({ code: 'server_error', message: 'The server could not do this' });
};
