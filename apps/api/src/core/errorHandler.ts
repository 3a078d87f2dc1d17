import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from './database';
import { HttpError } from './errors';
import { RateLimitError } from './rateLimit';

/** The properties that Express and its body parsers set on the errors that they raise. */
interface ExpressError {
  status?: number;
  limit?: number;
}

export function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error)) return new HttpError('unavailable', 'The database is unavailable; retry later');

  const { status, limit } = error as ExpressError;
  if (status === 413) return new HttpError('payload_too_large', `body: must not exceed ${limit} bytes`, 'body');
  if (status === 415) return new HttpError('unsupported_media_type', 'The charset or encoding is not supported');
  if (status && status < 500) return new HttpError('invalid_request', 'The body, path or a header is malformed');
  return new HttpError('internal', 'Internal server error');
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express identifies an error handler by its arity.
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, field } = convertToHttpError(error);
    if (status >= 500) logger.error({ err: error }, 'Request failed');

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(status).type('json').json({ error: { code, message, field } });
  };
}
