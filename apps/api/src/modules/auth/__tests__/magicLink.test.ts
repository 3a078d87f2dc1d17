import { randomUUID } from 'node:crypto';

import { minutesToMilliseconds } from 'date-fns';
import { beforeEach, expect, it } from 'vitest';

import { parseSignInMail } from '../../../../dev/mailCatcher';
import { startTestServer } from '../../../../test/testServer';
import { sessions, signInCodes } from '../tables';

const server = await startTestServer({ environment: { SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '10' } });

let email: string;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

const requestMail = (address = email) => server.client.post('/auth/magic').send({ email: address, locale: 'de' });
const requestSession = (body: object) => server.client.post('/auth/magic/redeem').send(body);

async function requestSecrets() {
  await requestMail().expect(204);
  return parseSignInMail(server.mailCatcher.getLatestMail(email));
}

async function guessWrongCode(attemptCount: number) {
  await Promise.all(Array.from({ length: attemptCount }, () => requestSession({ email, code: '1' }).expect(400)));
}

it('links to the sign-in page under the public URL', async () => {
  const { link, linkToken } = await requestSecrets();

  expect(link).toBe(`https://wellmet.example/sign-in?token=${linkToken}`);
});

it('creates an account and a working session from the link', async () => {
  const { linkToken } = await requestSecrets();

  const { body } = await requestSession({ linkToken }).expect(200);

  expect(body.account).toMatchObject({ email, locale: 'de', hasOwnCard: false });
  await server.createClient(body.token).get('/contacts').expect(200);
});

it('accepts a code with spaces and an address in another case', async () => {
  const { code } = await requestSecrets();

  await requestSession({ email: ` ${email.toUpperCase()}`, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` }).expect(
    200,
  );
});

it('signs in to the existing account of the address', async () => {
  const user = await server.signIn(email);
  const { code } = await requestSecrets();

  const { body } = await requestSession({ email, code });

  expect(body.account.id).toBe(user.id);
});

it('issues one session when the link and the code are redeemed together', async () => {
  const { linkToken, code } = await requestSecrets();

  const responses = await Promise.all([
    requestSession({ linkToken }),
    requestSession({ linkToken }),
    requestSession({ email, code }),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
});

it('refuses a link after 15 minutes', async () => {
  const { linkToken } = await requestSecrets();
  server.advanceClock(minutesToMilliseconds(15));

  const { body } = await requestSession({ linkToken }).expect(400);

  expect(body.error.code).toBe('invalid_code');
});

it('accepts the right code as the fifth attempt', async () => {
  const { code } = await requestSecrets();
  await guessWrongCode(4);

  await requestSession({ email, code }).expect(200);
});

it('refuses the right code after five wrong ones', async () => {
  const { code } = await requestSecrets();
  await guessWrongCode(5);

  await requestSession({ email, code }).expect(400);
});

it('invalidates the previous link when a new mail is requested', async () => {
  const { linkToken } = await requestSecrets();
  await requestSecrets();

  await requestSession({ linkToken }).expect(400);
});

it('stores neither the link token, the code nor the session token', async () => {
  const { linkToken, code } = await requestSecrets();
  const codeRows = await server.database.select().from(signInCodes);
  const { body } = await requestSession({ linkToken });

  const storedValues = [...codeRows, ...(await server.database.select().from(sessions))].flatMap(Object.values);

  expect(storedValues.filter((value) => [linkToken, code, body.token].includes(value))).toEqual([]);
});

it('signs in an address with an umlaut in its domain under its ASCII form', async () => {
  await requestMail('Ida@Müller.example').expect(204);
  const { code } = parseSignInMail(server.mailCatcher.getLatestMail('ida@xn--mller-kva.example'));

  const { body } = await requestSession({ email: 'ida@müller.example', code }).expect(200);

  expect(body.account.email).toBe('ida@xn--mller-kva.example');
});

it.each(['r&d@example.com', "o'neil+cards@example.com"])('sends a mail to %s', async (address) => {
  await requestMail(address).expect(204);
});

it.each(['ida@example.com,otto@example.com', 'ida@example', 'ida@example.com/otto', 'Ida <ida@example.com>'])(
  'refuses the address %s',
  async (address) => {
    const { body } = await requestMail(address).expect(400);

    expect(body.error.field).toBe('email');
  },
);

it('names the required fields of an incomplete redemption', async () => {
  const { body } = await requestSession({ email }).expect(400);

  expect(body.error.message).toContain('linkToken, or email and code');
});

it('limits mails per address', async () => {
  for (let count = 0; count < 5; count += 1) await requestMail().expect(204);

  await requestMail().expect(429).expect('Retry-After', /^\d+$/);
});

it('limits requests per IP address, whatever X-Forwarded-For claims', async () => {
  for (let count = 0; count < 10; count += 1) await requestMail(`${count}${email}`).expect(204);

  await requestMail().set('X-Forwarded-For', '203.0.113.9').expect(429);
});
