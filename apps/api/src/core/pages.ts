import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';

import { convertToHttpError } from './errorHandler';
import { LIMITS, type Locale, localeSchema } from './fields';
import { loadTemplate } from './templates';

const renderNotice = loadTemplate('notice');

interface Notice {
  locale: Locale;
  /** An icon of the `iconSprite` partial. */
  icon: 'alert' | 'clock' | 'link-off' | 'smartphone';
  title: string;
  body: string;
  action?: { label: string; url: string };
  hint?: string;
}

const ERROR_MESSAGES = {
  en: {
    title: 'That didn’t work',
    tooLong: `Go back and use at most ${LIMITS.lineLength} characters in each field.`,
    other: 'Go back and try again in a moment.',
  },
  de: {
    title: 'Das hat nicht geklappt',
    tooLong: `Geh zurück und verwende höchstens ${LIMITS.lineLength} Zeichen pro Feld.`,
    other: 'Geh zurück und versuche es gleich noch einmal.',
  },
};

/** Picks the browser's preferred language among the supported ones. */
export function selectLocale(request: Request): Locale {
  return localeSchema.catch('en').parse(request.acceptsLanguages(localeSchema.options));
}

/** Sends a page that holds one message. */
export function sendNotice(response: Response, status: number, notice: Notice): void {
  response.status(status).send(renderNotice(notice));
}

/** Answers a browser with a page where the API would answer with JSON. */
export function handlePageErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code } = convertToHttpError(error);
    if (status >= 500) logger.error({ err: error }, 'Page request failed');

    const locale = selectLocale(request);
    const { title, tooLong, other } = ERROR_MESSAGES[locale];
    sendNotice(response, status, {
      locale,
      icon: 'alert',
      title,
      body: code === 'payload_too_large' ? tooLong : other,
    });
  };
}
