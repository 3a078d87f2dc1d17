import { randomUUID } from 'node:crypto';

import express, { type Router } from 'express';
import { z } from 'zod';

import { handleErrors } from '../src/core/errorHandler';
import { HttpError, parseInput } from '../src/core/errors';
import type { Dependencies } from '../src/dependencies';
import { emailSchema } from '../src/modules/auth/schemas';
import { createSession } from '../src/modules/auth/sessions';
import { ensureDemoAccount, ensureEmptyAccount } from './demo/accounts';
import { DEMO_EMAIL } from './demo/content';
import { type MailCatcher, parseSignInMail } from './mailCatcher';

const mailQuerySchema = z.object({ to: emailSchema });

/** `demo` is one persistent account. The other kinds create an account, or reuse the one that has `email`. */
const sessionRequestSchema = z.object({ kind: z.enum(['demo', 'demoCopy', 'empty']), email: emailSchema.optional() });

export function createDevRouter(dependencies: Dependencies, mailCatcher: MailCatcher): Router {
  const router = express.Router();

  router.get('/dev/mail', (request, response) => {
    const { to } = parseInput(mailQuerySchema, request.query);
    const mail = mailCatcher.getLatestMail(to);
    if (!mail) throw new HttpError('not_found', `No mail was sent to ${to}`);
    response.json(parseSignInMail(mail));
  });

  router.post('/dev/sessions', express.json(), async (request, response) => {
    const { kind, email = `user-${randomUUID().slice(0, 8)}@example.com` } = parseInput(
      sessionRequestSchema,
      request.body,
    );
    const ensureAccount = kind === 'empty' ? ensureEmptyAccount : ensureDemoAccount;
    const ownerId = await ensureAccount(dependencies, kind === 'demo' ? DEMO_EMAIL : email);
    response.json(await createSession(dependencies.database, ownerId, dependencies.getCurrentTime()));
  });

  return router.use(handleErrors(dependencies.logger));
}
