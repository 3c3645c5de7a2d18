import pino from 'pino';

// A database error also carries the values of the row at fault, which may be personal.
const serializeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** JSON lines. They hold ids and codes, never a name, an address, a body or a token. */
export const createLog = (level = 'info', destination) =>
  pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
    },
    destination,
  );
