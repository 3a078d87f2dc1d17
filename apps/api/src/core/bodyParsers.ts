import express, { type RequestHandler } from 'express';

import { HttpError } from './errors';
import { LIMITS } from './fields';
import type { RouteContract } from './routes';

const FORM_BODY_BYTES = 64 * 1024;

export const parseForm = express.urlencoded({ limit: FORM_BODY_BYTES });

function requireMediaType(mediaTypes: string[]): RequestHandler {
  return (request, _response, next) => {
    if (request.is(mediaTypes) === false) {
      throw new HttpError('unsupported_media_type', `Content-Type must be ${mediaTypes.join(' or ')}`);
    }
    next();
  };
}

/** Sets `request.body` to parsed JSON, or to a Buffer for any other declared media type. */
export function createBodyParsers({ body, requestMediaTypes }: RouteContract): RequestHandler[] {
  if (body) return [requireMediaType(['application/json']), express.json({ limit: LIMITS.jsonBodyBytes })];
  if (!requestMediaTypes) return [];
  return [requireMediaType(requestMediaTypes), express.raw({ type: requestMediaTypes, limit: LIMITS.imageBytes })];
}
