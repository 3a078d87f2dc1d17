import { readFileSync } from 'node:fs';

import type { Locale } from '../../core/fields';
import { loadTemplate } from '../../core/templates';
import type { Mail } from '../../gateways/mailer';
import { resolvePackagePath } from '../../paths';
import { SIGN_IN_MESSAGES } from './messages';

const LOGO = {
  cid: 'logo@wellmet',
  filename: 'wellmet.png',
  content: readFileSync(resolvePackagePath('assets/public/touch-icon.png')),
};

const renderHtml = loadTemplate('signInMail');

interface SignInMailInput {
  locale: Locale;
  link: string;
  code: string;
  validMinutes: number;
}

export function buildSignInMail({ locale, link, code, validMinutes }: SignInMailInput): Omit<Mail, 'to'> {
  const text = SIGN_IN_MESSAGES[locale].mail(validMinutes);

  return {
    subject: text.subject,
    text: [text.linkInstruction, link, text.codeInstruction, code, `${text.validity} ${text.unrequested}`].join('\n\n'),
    html: renderHtml({ locale, text, link, code, logoContentId: LOGO.cid }),
    attachments: [LOGO],
  };
}
