import { createTransport } from 'nodemailer';
import { z } from 'zod';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Inline images, which `html` references by `cid`. */
  attachments: { cid: string; filename: string; content: Buffer }[];
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export const smtpEnvironmentSchema = z.object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string() });

/** Short enough to report a failure before the app's 15 s request timeout. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: z.infer<typeof smtpEnvironmentSchema>): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, ...content }) {
      // nodemailer splits a string `to` at commas; an address object is always one recipient.
      await transport.sendMail({ ...content, from: MAIL_FROM, to: { name: '', address: to } });
    },
  };
}
