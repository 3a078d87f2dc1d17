import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

export const REFUSED_ADDRESS = 'refused@example.com';

/** Starts a loopback SMTP server that accepts every recipient but one; await it at the top level of a test file. */
export async function startSmtpServer() {
  const mailByRecipients = new Map();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, respond) =>
      respond(address === REFUSED_ADDRESS ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, respond) {
      mailByRecipients.set(envelope.rcptTo.map(({ address }) => address).join(), await simpleParser(stream));
      respond();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => server.close());

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    getLatestMail: (address: string) => mailByRecipients.get(address),
  };
}
