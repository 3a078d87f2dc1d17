import type { Request, RequestHandler, Response } from 'express';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Omits `message` and other properties: database and SMTP errors quote the values that they were given. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log an error under the key `err`, together with a message: pino falls back to the error's own message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs the route pattern instead of the URL, which can hold a token, a card slug or an address. */
export function logRequests(logger: Logger): RequestHandler {
  return (request: Request, response: Response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const route: unknown = request.route?.path;
      logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
