import pino from 'pino';

/** Omits all other properties: PostgreSQL errors carry row values, HTTP errors carry bodies. */
const serializeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export function createLogger(level) {
  return pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: serializeError },
  });
}
