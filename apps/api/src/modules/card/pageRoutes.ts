import { type ErrorRequestHandler, type Request, type Response, Router } from 'express';
import { z } from 'zod';

import { parseForm } from '../../core/bodyParsers';
import { getIpGroup } from '../../core/clientIp';
import { idSchema } from '../../core/fields';
import { handlePageErrors, selectLocale, sendNotice } from '../../core/pages';
import { RateLimitError } from '../../core/rateLimit';
import type { Dependencies } from '../../dependencies';
import { CARD_MESSAGES } from './messages';
import { type FormState, getCardPath, renderConfirmationPage, renderFormPage } from './pages';
import { findCardBySlug, findSubmissionId } from './repository';
import type { OwnCard } from './schemas';
import { submitVisitor } from './submissions';
import { buildVCard, getVCardFileName, VCARD_MEDIA_TYPE } from './vcard';
import { buildVisitor, findVisitorErrors, readVisitorValues } from './visitorForm';
import { buildPass, PASS_PATH } from './walletPass';

type CardResponse = Response<unknown, { card: OwnCard }>;

function sendUnknownLinkPage(request: Request, response: Response): void {
  const locale = selectLocale(request);
  sendNotice(response, 404, { locale, icon: 'link-off', ...CARD_MESSAGES[locale].unknownLinkPage });
}

/** Express raises a URIError for a path with malformed percent-encoding. */
const handleMalformedLink: ErrorRequestHandler = (error, request, response, next) => {
  if (error instanceof URIError) sendUnknownLinkPage(request, response);
  else next(error);
};

/** A link that was typed or copied from a sentence can have capitals or trailing punctuation. */
function normalizeSlug(slug: string): string {
  return slug.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** The routes that a browser opens. They answer with pages and files, so `openapi.json` omits them. */
export function createCardPageRouter(dependencies: Dependencies): Router {
  const { config, database, logger } = dependencies;
  const router = Router();

  function sendForm(request: Request, response: CardResponse, status: number, state?: FormState): void {
    response.status(status).send(renderFormPage(response.locals.card, selectLocale(request), config.publicUrl, state));
  }

  router.param('slug', async (request, response, next, slug: string) => {
    response.locals.card = await findCardBySlug(database, normalizeSlug(slug));
    if (response.locals.card) next();
    else sendUnknownLinkPage(request, response);
  });

  router.param('submissionId', async (_request, response, next, value: string) => {
    const { card } = (response as CardResponse).locals;
    const submissionId = idSchema.safeParse(value).data;
    if (submissionId && (await findSubmissionId(database, card, 'id', submissionId))) next();
    else response.redirect(303, getCardPath(card));
  });

  router.get('/c/:slug', (request, response: CardResponse) => sendForm(request, response, 200));

  router.post('/c/:slug', parseForm, async (request, response: CardResponse) => {
    const { card } = response.locals;
    const values = readVisitorValues(request.body);
    const errors = findVisitorErrors(values);
    if (Object.keys(errors).length > 0) return sendForm(request, response, 400, { values, errors });

    try {
      const submissionId = await submitVisitor(dependencies, card, buildVisitor(values), getIpGroup(request.ip));
      response.redirect(303, `${getCardPath(card)}/${submissionId}`);
    } catch (error) {
      if (!(error instanceof RateLimitError)) throw error;
      response.set('Retry-After', String(error.retryAfterSeconds));
      sendForm(request, response, 429, { values, retryAfterSeconds: error.retryAfterSeconds });
    }
  });

  router.get('/c/:slug/:submissionId', (request, response: CardResponse) => {
    const { card } = response.locals;
    const downloadPath = `${getCardPath(card)}/${request.params.submissionId}/vcard`;
    response.send(renderConfirmationPage(card, selectLocale(request), downloadPath));
  });

  router.get('/c/:slug/:submissionId/vcard', (_request, response: CardResponse) => {
    const { phone, email, ...card } = response.locals.card;
    const vcard = buildVCard({ ...card, phones: phone ? [phone] : [], emails: email ? [email] : [] });
    response.attachment(getVCardFileName(card.name)).type(VCARD_MEDIA_TYPE).send(vcard);
  });

  router.get('/c{/*rest}', sendUnknownLinkPage);

  router.get(PASS_PATH, async (request, response) => {
    const locale = selectLocale(request);
    const pass = await buildPass(dependencies, z.string().catch('').parse(request.query.token));
    if (pass) response.type('application/vnd.apple.pkpass').send(pass);
    else sendNotice(response, 404, { locale, icon: 'clock', ...CARD_MESSAGES[locale].expiredPassPage });
  });

  return router.use(handleMalformedLink, handlePageErrors(logger));
}
