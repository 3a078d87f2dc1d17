import { constants } from 'node:zlib';

import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { createBodyParsers } from './core/bodyParsers';
import { handleErrors } from './core/errorHandler';
import { HttpError } from './core/errors';
import { logRequests } from './core/logger';
import type { Route } from './core/routes';
import type { Dependencies } from './dependencies';
import { createSignInPageRouter } from './modules/auth/pageRoutes';
import { authenticateRequest } from './modules/auth/sessions';
import { createCardPageRouter } from './modules/card/pageRoutes';
import { resolvePackagePath } from './paths';
import { routes } from './routes';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** The fastest levels, and a buffer that holds a whole sync page: each is compressed once and for one client. */
const COMPRESSION_OPTIONS = {
  level: 1,
  chunkSize: 256 * 1024,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

function registerRoute(app: Express, { contract, respond }: Route<Dependencies>, dependencies: Dependencies): void {
  const authenticate: RequestHandler = async (request, response, next) => {
    if (contract.access === 'owner') response.locals.ownerId = await authenticateRequest(dependencies, request);
    next();
  };
  const expressPath = contract.path.replaceAll(/\{(\w+)\}/g, ':$1');

  // Authentication comes first, so that a request without a session cannot make the server buffer a large body.
  app[contract.method](expressPath, authenticate, ...createBodyParsers(contract), (request, response) =>
    respond(request, response, response.locals.ownerId, dependencies),
  );
}

export function buildServer(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxyHops);
  app.set('etag', false);

  app.use(
    logRequests(dependencies.logger),
    helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }),
    compression(COMPRESSION_OPTIONS),
  );
  app.use('/assets', express.static(resolvePackagePath('assets/public'), { maxAge: '1h' }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const route of routes) registerRoute(app, route, dependencies);
  app.use(createCardPageRouter(dependencies), createSignInPageRouter(dependencies));

  app.use(() => {
    throw new HttpError('not_found', 'No route matches this method and path');
  });
  app.use(handleErrors(dependencies.logger));
  return app;
}
