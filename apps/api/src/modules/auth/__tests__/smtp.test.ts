import { expect, it } from 'vitest';

import { parseSignInMail } from '../../../../dev/mailCatcher';
import { REFUSED_ADDRESS, startSmtpServer } from '../../../../test/smtpServer';
import { startTestServer } from '../../../../test/testServer';
import { createSmtpMailer } from '../../../gateways/mailer';

const smtpServer = await startSmtpServer();
const mailer = createSmtpMailer({ SMTP_URL: smtpServer.url, MAIL_FROM: 'Wellmet <hello@wellmet.example>' });
const server = await startTestServer({ dependencies: { mailer } });

const requestMail = (email: string) => server.client.post('/auth/magic').send({ email, locale: 'en' });

it('delivers a link that signs in', async () => {
  await requestMail('ida@example.com').expect(204);

  const { linkToken } = parseSignInMail(smtpServer.getLatestMail('ida@example.com'));

  await server.client.post('/auth/magic/redeem').send({ linkToken }).expect(200);
});

it('answers 503 when the SMTP server refuses the mail', async () => {
  await requestMail(REFUSED_ADDRESS).expect(503);
});

it('logs a refusal without the address', async () => {
  await requestMail(REFUSED_ADDRESS);

  expect(server.logLines.join()).toContain('EENVELOPE');
  expect(server.logLines.join()).not.toContain(REFUSED_ADDRESS);
});
