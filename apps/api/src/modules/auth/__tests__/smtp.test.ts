import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';

import { parseSignInMail } from '../../../../dev/mailCatcher';
import { startTestServer } from '../../../../test/testServer';
import { createSmtpMailer } from '../../../gateways/mailer';

const REFUSED_ADDRESS = 'refused@example.com';

const mailByRecipients = new Map();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, respond) =>
    respond(address === REFUSED_ADDRESS ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, { envelope }, respond) {
    mailByRecipients.set(envelope.rcptTo.map(({ address }) => address).join(), await simpleParser(stream));
    respond();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtpServer.close());

const mailer = createSmtpMailer({
  SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  MAIL_FROM: 'Wellmet <hello@wellmet.example>',
});
const server = await startTestServer({ dependencies: { mailer } });

const requestMail = (email: string) => server.client.post('/auth/magic').send({ email, locale: 'en' });

it('delivers a link that signs in', async () => {
  await requestMail('ida@example.com').expect(204);

  const { linkToken } = parseSignInMail(mailByRecipients.get('ida@example.com'));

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
