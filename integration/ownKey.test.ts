import { describe, expect, it } from 'vitest';

import { createOwnKeyProvider } from '@/lib/ai/ownKeyProvider';
import { testProvider } from '@/lib/ai/testProvider';
import type { AiProvider } from '@/lib/ai/types';

import { createAiProvider } from '../apps/api/src/gateways/aiProvider';
import { createProviderRoute } from '../apps/api/src/modules/ai/provider/providerRoute';
import {
  type ProviderReply,
  replyWithBody,
  replyWithContent,
  replyWithOutput,
  startProviderServer,
} from '../apps/api/test/providerServer';

const server = await startProviderServer();
const settings = { baseUrl: server.baseUrl, model: 'small', key: 'secret' };
const phoneProvider = createOwnKeyProvider(settings, 2000);
const serverRoute = createProviderRoute('primary', createAiProvider(settings), 10_000);

const CONTACT_ID = '6f1c1f0e-5d0b-4a57-9d43-0c2f6a1b7e11';
const SENTENCE_ID = '0b9e7c52-3a44-4f0c-8f6e-7d5a2c9e4b22';
const EXTRACTION = { person: { name: 'Ida' }, seeks: ['needs a designer'], offers: [], facts: {} };
const SELECTION = { contactId: CONTACT_ID, sentenceId: SENTENCE_ID, reason: 'Ida designs.' };

function extractCapture(provider: AiProvider) {
  const text = 'Ida Needs a Designer';
  return provider.extractCapture({
    text,
    capturedAt: '2027-06-23T20:00:00Z',
    timeZone: 'Pacific/Auckland',
    locale: 'en',
  });
}

function interpretMessage(provider: AiProvider) {
  return provider.interpretMessage({ text: 'Note: Ida lives in Bonn', previousQuestion: null, locale: 'en' });
}

function selectContacts(provider: AiProvider) {
  const candidate = {
    contactId: CONTACT_ID,
    name: 'Ida',
    role: null,
    company: null,
    homeCity: null,
    familyLocation: null,
    score: 0.9,
    sentences: [{ id: SENTENCE_ID, kind: 'offer' as const, text: 'designer' }],
  };
  return provider.selectContacts({ question: 'Who designs?', candidates: [candidate], locale: 'en' });
}

function draftFeedback(provider: AiProvider) {
  return provider.draftFeedback({ text: 'more colors', locale: 'en' });
}

describe('the phone and the server', () => {
  type Operation = (provider: AiProvider) => Promise<object>;

  it.each<[string, Operation, object]>([
    ['changed casing', extractCapture, { ...EXTRACTION, topics: [{ sentence: 'needs a designer', topic: 'design' }] }],
    ['null fields', extractCapture, { ...EXTRACTION, person: { name: null, role: '' }, facts: null, task: null }],
    ['unknown fields', extractCapture, { ...EXTRACTION, mood: 'good', facts: { pet: 'cat' } }],
    ['a leap day', extractCapture, { ...EXTRACTION, facts: { birthday: { month: 2, day: 29, year: null } } }],
    ['a task', extractCapture, { ...EXTRACTION, task: { kind: 'call', title: 'Call Ida', dueAt: '2027-06-25' } }],
    ['a rewritten note', interpretMessage, { intent: 'save', question: 'Ida resides in Bonn' }],
    ['search terms', interpretMessage, { intent: 'search', question: 'Who?', needKind: 'seek', searchTerms: ['Bonn'] }],
    ['invented and repeated contacts', selectContacts, { results: [{ contactId: 'invented' }, SELECTION, SELECTION] }],
    ['an invented sentence', selectContacts, { results: [{ ...SELECTION, sentenceId: 'invented' }] }],
    ['an oversized reason', selectContacts, { results: [{ ...SELECTION, reason: 'a'.repeat(301) }] }],
    ['a draft', draftFeedback, { draft: ' Please add colors. ' }],
  ])('ground an answer with %s alike', async (_content, runOperation, answer) => {
    server.queueReplies(replyWithOutput(answer), replyWithOutput(answer));

    expect(await runOperation(phoneProvider)).toEqual(await runOperation(serverRoute));
  });

  it('send the same request', async () => {
    server.queueReplies(replyWithOutput(EXTRACTION), replyWithOutput(EXTRACTION));

    await extractCapture(phoneProvider);
    await extractCapture(serverRoute);

    expect(server.requests[0]?.body).toEqual(server.requests[1]?.body);
  });
});

describe('the own provider', () => {
  it('receives the key as its only credential', async () => {
    server.queueReplies(replyWithOutput(EXTRACTION));

    await extractCapture(phoneProvider);

    expect(server.requests[0]?.headers.authorization).toBe('Bearer secret');
  });

  it.each<[string, unknown]>([
    ['think tags and a code fence', '<think>{}</think>```json\n{"draft":"Colors"}\n```'],
    ['an array of parts', [{ type: 'text', text: '{"draft":"Colors"}' }]],
  ])('may answer with %s', async (_form, content) => {
    server.queueReplies(replyWithContent(content));

    expect(await draftFeedback(phoneProvider)).toEqual({ draft: 'Colors' });
  });

  it.each<[string, ProviderReply]>([
    ['prose', replyWithContent('Ida needs a designer.')],
    ['a truncated answer', replyWithContent(JSON.stringify(EXTRACTION), 'length')],
    ['an invented sentence', replyWithOutput({ ...EXTRACTION, offers: ['sells boats'] })],
    ['an impossible birthday', replyWithOutput({ ...EXTRACTION, facts: { birthday: { month: 2, day: 30 } } })],
    [
      'an impossible due date',
      replyWithOutput({ ...EXTRACTION, task: { kind: 'call', title: 'Call', dueAt: '2027-02-30' } }),
    ],
  ])('is asked exactly twice after %s', async (_defect, reply) => {
    server.queueReplies(reply, reply, replyWithOutput(EXTRACTION));

    await expect(extractCapture(phoneProvider)).rejects.toThrow();
    expect(server.requests).toHaveLength(2);
  });

  it.each<[string, ProviderReply]>([
    ['status 429', replyWithBody({}, 429)],
    ['a refusal', replyWithBody({ choices: [{ message: { refusal: 'I cannot help' } }] })],
    ['a redirect', (response) => response.writeHead(307, { Location: `${server.baseUrl}/moved` }).end()],
    ['a stalled body', (response) => response.writeHead(200).write('{"choices":')],
  ])('is asked only once after %s', async (_failure, reply) => {
    server.queueReplies(reply, replyWithOutput(EXTRACTION));

    await expect(extractCapture(phoneProvider)).rejects.toThrow();
    expect(server.requests).toHaveLength(1);
  });
});

describe('testProvider', () => {
  it.each<[string, string, ProviderReply]>([
    ['a completion', 'ok', replyWithContent('OK')],
    ['status 401', 'wrongKey', replyWithBody({}, 401)],
    ['a 400 that names the key', 'wrongKey', replyWithBody([{ error: { message: 'API key not valid' } }], 400)],
    ['a 404 that names the model', 'wrongModel', replyWithBody({ error: { code: 'model_not_found' } }, 404)],
    ['a 200 that names the model', 'wrongModel', replyWithBody({ error: 'Model small is not loaded' })],
    ['another 404', 'wrongAddress', replyWithBody({ error: 'Not found' }, 404)],
    ['a web page', 'wrongAddress', (response) => response.end('<html>Our models</html>')],
    ['status 429', 'rateLimited', replyWithBody({}, 429)],
    ['status 503', 'providerError', replyWithBody({ error: 'The model is overloaded' }, 503)],
    ['a closed connection', 'unreachable', (response) => response.destroy()],
  ])('reports %s as %s', async (_response, result, reply) => {
    server.queueReplies(reply);

    expect(await testProvider(settings)).toBe(result);
  });
});
