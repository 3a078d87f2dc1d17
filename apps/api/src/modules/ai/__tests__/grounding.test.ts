import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { replyWithOutput, startProviderServer } from '../../../../test/providerServer';
import { createAiProvider } from '../../../gateways/aiProvider';
import { createProviderRoute } from '../provider/providerRoute';

const provider = await startProviderServer();
const route = createProviderRoute('primary', createAiProvider({ baseUrl: provider.baseUrl, model: 'model' }), 10_000);

describe('extractCapture', () => {
  function extractWithAnswer(answer: object) {
    provider.queueReplies(replyWithOutput({ seeks: [], offers: [], ...answer }));
    const text = 'Ömer Needs a C++ (Qt) developer';
    return route.extractCapture({ text, capturedAt: '2027-01-13T09:00:00Z', timeZone: 'UTC', locale: 'en' });
  }

  it("restores the user's casing of a sentence", async () => {
    const output = await extractWithAnswer({ seeks: ['ömer needs a c++ (qt) developer'] });

    expect(output.seeks).toEqual(['Ömer Needs a C++ (Qt) developer']);
  });

  it('keeps only the topics of extracted sentences', async () => {
    const topics = [
      { sentence: 'needs a c++', topic: 'software development' },
      { sentence: 'sells boats', topic: 'boats' },
    ];

    const output = await extractWithAnswer({ seeks: ['needs a c++'], topics });

    expect(output.topics).toEqual([{ sentence: 'Needs a C++', topic: 'software development' }]);
  });

  it('reads null and empty values as absent fields', async () => {
    const output = await extractWithAnswer({
      person: { name: null, company: '' },
      facts: { homeCity: null, birthday: { month: null, day: null } },
      task: null,
    });

    expect(output).toEqual({ person: { name: null }, seeks: [], offers: [], facts: {} });
  });
});

describe('interpretMessage', () => {
  it('replaces a rewritten text to save with the original', async () => {
    provider.queueReplies(replyWithOutput({ intent: 'save', question: 'Ida resides in Bonn' }));

    const output = await route.interpretMessage({ text: 'Ida lives in Bonn', previousQuestion: null, locale: 'en' });

    expect(output.question).toBe('Ida lives in Bonn');
  });
});

describe('selectContacts', () => {
  const contactId = randomUUID();
  const sentenceId = randomUUID();
  const result = { contactId, sentenceId, reason: 'Ida is a designer.' };

  async function selectWithAnswer(results: object[]) {
    provider.queueReplies(replyWithOutput({ results }));
    const candidate = {
      ...{ contactId, name: 'Ida', role: null, company: null, homeCity: null, familyLocation: null, score: 0.9 },
      sentences: [{ id: sentenceId, kind: 'offer' as const, text: 'designer' }],
    };
    return (await route.selectContacts({ question: 'Who designs?', candidates: [candidate], locale: 'en' })).results;
  }

  it('drops an invented contact', async () => {
    expect(await selectWithAnswer([{ ...result, contactId: 'invented' }, result])).toEqual([result]);
  });

  it('drops a repeated contact', async () => {
    expect(await selectWithAnswer([result, result])).toEqual([result]);
  });

  it('clears an invented sentence id', async () => {
    expect(await selectWithAnswer([{ ...result, sentenceId: randomUUID() }])).toEqual([
      { ...result, sentenceId: null },
    ]);
  });

  it('accepts a result without a reason', async () => {
    expect(await selectWithAnswer([{ ...result, reason: null }])).toEqual([{ ...result, reason: null }]);
  });
});

describe('draftFeedback', () => {
  it('returns only the draft', async () => {
    provider.queueReplies(replyWithOutput({ draft: ' Please add colors. ', note: 'extra' }));

    expect(await route.draftFeedback({ text: 'colors', locale: 'en' })).toEqual({ draft: 'Please add colors.' });
  });
});
