import { describe, expect, it } from 'vitest';

import {
  type ProviderReply,
  replyWithBody,
  replyWithContent,
  replyWithOutput,
  startProviderServer,
} from '../../../../test/providerServer';
import { startTestServer } from '../../../../test/testServer';
import { createAiChain } from '../chain';

const primary = await startProviderServer();
const secondary = await startProviderServer();
const server = await startTestServer({
  environment: {
    AI_PRIMARY_BASE_URL: `${primary.baseUrl}/chat/completions/`,
    AI_PRIMARY_MODEL: 'primary-model',
    AI_PRIMARY_KEY: 'primary-key',
    AI_PRIMARY_TIMEOUT_MS: '2000',
    AI_SECONDARY_BASE_URL: secondary.baseUrl,
    AI_SECONDARY_MODEL: 'secondary-model',
  },
});

const TEXT = 'Met Ida Brandt, she needs a designer';
const OUTPUT = { person: { name: 'Ida Brandt' }, seeks: ['needs a designer'], offers: [], facts: {} };
const OUTPUT_JSON = JSON.stringify(OUTPUT);

async function extractCapture() {
  const user = await server.signIn();
  const capture = { text: TEXT, capturedAt: '2027-06-23T20:00:00Z', timeZone: 'Pacific/Auckland', locale: 'en' };
  return (await user.client.post('/ai/extract-capture').send(capture)).body;
}

describe('the request to a provider', () => {
  it('carries the key to the chat completions path', async () => {
    await extractCapture();

    expect(primary.requests[0]).toMatchObject({
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer primary-key' },
    });
  });

  it('holds only the model and the messages', async () => {
    await extractCapture();

    expect(primary.requests[0]?.body).toEqual({ model: 'primary-model', messages: expect.any(Array) });
  });

  it('passes the note as data, with the date in its time zone', async () => {
    await extractCapture();

    const data = JSON.parse(primary.requests[0]?.body.messages[1]?.content ?? '');
    expect(data).toMatchObject({ text: TEXT, captureDate: 'Thursday, June 24, 2027' });
  });
});

describe('an answer of the primary provider', () => {
  it.each<[string, unknown]>([
    ['plain JSON', OUTPUT_JSON],
    ['a code fence', `Here it is:\n\`\`\`json\n${OUTPUT_JSON}\n\`\`\``],
    ['think tags', `<think>Perhaps {"seeks": []}</think>${OUTPUT_JSON}`],
    [
      'an array of parts',
      [
        { type: 'reasoning', text: '{' },
        { type: 'text', text: OUTPUT_JSON },
      ],
    ],
  ])('is read from %s', async (_form, content) => {
    primary.queueReplies(replyWithContent(content));

    expect(await extractCapture()).toEqual({ route: 'primary', output: OUTPUT });
  });

  it.each<[string, ProviderReply]>([
    ['prose', replyWithContent('Ida needs a designer.')],
    ['null', replyWithContent(null)],
    ['truncated', replyWithContent(OUTPUT_JSON, 'length')],
    ['of the wrong shape', replyWithOutput({ seeks: 'a designer' })],
    ['not verbatim', replyWithOutput({ ...OUTPUT, seeks: ['is searching for a designer'] })],
  ])('is retried when it is %s', async (_defect, reply) => {
    primary.queueReplies(reply, replyWithOutput(OUTPUT));

    expect([(await extractCapture()).route, primary.requests.length]).toEqual(['primary', 2]);
  });

  it('is retried only once', async () => {
    primary.queueReplies(replyWithContent('No.'), replyWithContent('No.'), replyWithOutput(OUTPUT));
    secondary.queueReplies(replyWithOutput(OUTPUT));

    expect([(await extractCapture()).route, primary.requests.length]).toEqual(['secondary', 2]);
  });
});

describe('a failure of the primary provider', () => {
  it.each<[string, ProviderReply]>([
    ['status 429', replyWithBody({ error: { message: 'Rate limit' } }, 429)],
    ['status 500', replyWithBody({}, 500)],
    ['an error inside a 200', replyWithBody({ error: { message: 'Overloaded' } })],
    ['a refusal', replyWithBody({ choices: [{ message: { content: null, refusal: 'I cannot help' } }] })],
    ['an HTML page', (response) => response.end('<html></html>')],
    ['a redirect', (response) => response.writeHead(307, { Location: `${primary.baseUrl}/moved` }).end()],
    ['a closed connection', (response) => response.destroy()],
    ['no response', () => {}],
    ['a stalled body', (response) => response.writeHead(200).write('{"choices":')],
  ])('passes to the secondary without a retry on %s', async (_failure, reply) => {
    primary.queueReplies(reply);
    secondary.queueReplies(replyWithOutput(OUTPUT));

    expect([(await extractCapture()).route, primary.requests.length]).toEqual(['secondary', 1]);
  });

  it('ends at the built-in route when the secondary fails too', async () => {
    expect(await extractCapture()).toEqual({ route: 'builtIn', output: OUTPUT });
  });

  it('is logged without the note or the key', async () => {
    primary.queueReplies(replyWithContent(TEXT), replyWithBody({ error: { message: `primary-key ${TEXT}` } }, 401));

    await extractCapture();

    expect(server.logLines.join()).toContain('http_401');
    expect(server.logLines.join()).not.toMatch(/Brandt|primary-key/);
  });
});

it('refuses a provider that has a base URL and no model', () => {
  expect(() => createAiChain({ AI_PRIMARY_BASE_URL: primary.baseUrl })).toThrow('AI_PRIMARY_MODEL');
});
