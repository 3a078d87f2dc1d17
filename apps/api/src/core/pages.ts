import type { Request, Response } from 'express';

import { type Locale, localeSchema } from './fields';
import { loadTemplate } from './templates';

const renderNotice = loadTemplate('notice');

interface Notice {
  locale: Locale;
  /** An icon of the `iconSprite` partial. */
  icon: 'clock' | 'link-off' | 'smartphone';
  title: string;
  body: string;
  action?: { label: string; url: string };
  hint?: string;
}

/** Picks the browser's preferred language among the supported ones. */
export function selectLocale(request: Request): Locale {
  return localeSchema.catch('en').parse(request.acceptsLanguages(localeSchema.options));
}

export function sendPage(response: Response, status: number, html: string): void {
  response.status(status).type('html').set('Cache-Control', 'no-store').send(html);
}

/** Sends a page that holds one message. */
export function sendNotice(response: Response, status: number, notice: Notice): void {
  sendPage(response, status, renderNotice(notice));
}
