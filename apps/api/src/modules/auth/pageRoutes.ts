import { Router } from 'express';
import { z } from 'zod';

import { parseForm } from '../../core/bodyParsers';
import { lineSchema } from '../../core/fields';
import { handlePageErrors, selectLocale, sendNotice } from '../../core/pages';
import type { Dependencies } from '../../dependencies';
import { APPLE_CALLBACK_PATH } from './appleSignIn';
import { SIGN_IN_MESSAGES } from './messages';

/** Apple's `user` field is JSON, and present on the first authorization only. */
function readAppleName(userJson = '{}'): string | undefined {
  try {
    const { firstName, lastName } = JSON.parse(userJson).name;
    return lineSchema.parse([firstName, lastName].join(' '));
  } catch {
    return undefined;
  }
}

const appleCallbackSchema = z.record(z.string(), z.string()).catch({});

function buildAppUrl(host: string, parameters: Record<string, string | undefined>): string {
  // URLSearchParams would write a space as "+", which not every deep link parser decodes.
  const pairs = Object.entries(parameters).flatMap(([key, value]) =>
    value ? `${key}=${encodeURIComponent(value)}` : [],
  );
  return `wellmet://${host}?${pairs.join('&')}`;
}

/** The browser steps of both sign-in methods. They verify and consume nothing: the app redeems what they pass on. */
export function createSignInPageRouter({ logger }: Dependencies): Router {
  const router = Router();

  router.get('/sign-in', (request, response) => {
    const locale = selectLocale(request);
    const { landingPage, incompleteLinkPage } = SIGN_IN_MESSAGES[locale];
    const token = lineSchema.safeParse(request.query.token).data;
    if (!token) return sendNotice(response, 400, { locale, icon: 'link-off', ...incompleteLinkPage });

    const action = { label: landingPage.actionLabel, url: buildAppUrl('sign-in-link', { token }) };
    sendNotice(response, 200, { locale, icon: 'smartphone', ...landingPage, action });
  });

  router.post(APPLE_CALLBACK_PATH, parseForm, (request, response) => {
    const { id_token, code, state, user, error } = appleCallbackSchema.parse(request.body);
    const parameters =
      id_token && code && !error
        ? { id_token, code, state, name: readAppleName(user) }
        : { error: error || 'invalid_request', state };
    response.redirect(303, buildAppUrl('apple-callback', parameters));
  });

  return router.use(handlePageErrors(logger));
}
