import { randomUUID } from 'node:crypto';

import { buildContact, buildCreateOperation, buildNeed, buildNote } from '@/test/builders';
import { createServer, openSignedInPhone } from '@/test/phone';

import { getReason } from '../model/answers';
import { extractExcerpt } from '../model/excerpt';
import { findResults } from '../model/findResults';
import { buildExchangeOperations, clearHistory, selectHistory } from '../model/history';

const FILLER = 'We talked about the weather for a while. '.repeat(30);
const REQUEST = { intent: 'search', question: 'Who has a sailboat?', needKind: 'offer', searchTerms: [] };

function buildExchange(history, text, now = new Date()) {
  const exchange = { messageId: randomUUID(), replyId: randomUUID(), text };
  return buildExchangeOperations(history, exchange, { text: 'Nobody', results: [] }, now);
}

describe('extractExcerpt', () => {
  it('keeps a short text whole', () => {
    expect(extractExcerpt('owns a sailboat', ['sailboat'], 80)).toBe('owns a sailboat');
  });

  it('cuts a long text between words around the match', () => {
    expect(extractExcerpt(`${FILLER}She owns a sailboat. ${FILLER}`, ['sailboat'], 48)).toBe(
      '…She owns a sailboat. We talked about the…',
    );
  });

  it('prefers the passage with the most matches', () => {
    const text = `Likes Kiel. ${FILLER}Keeps a sailboat in Kiel. ${FILLER}`;

    expect(extractExcerpt(text, ['sailboat', 'Kiel'], 80)).toContain('sailboat in Kiel');
  });

  it('splits no emoji', () => {
    expect(extractExcerpt('🙂'.repeat(50), [], 5)).toBe('🙂🙂…');
  });
});

describe('getReason', () => {
  function buildMatch(reason, contactFields = {}) {
    return { result: { reason }, contact: buildContact(contactFields), sentence: buildNeed() };
  }

  it('uses the reason of the route', () => {
    expect(getReason(buildMatch('Does the books for small firms.'), 'en')).toBe('Does the books for small firms.');
  });

  it.each([null, 'Tax advisor.'])('describes the contact when the reason is %j', (reason) => {
    const match = buildMatch(reason, { role: 'partner', company: 'Kraus & Co', homeCity: 'Leipzig' });

    expect(getReason(match, 'en')).toBe('Partner at Kraus & Co · Lives in Leipzig');
  });

  it('does not repeat the quote as a role', () => {
    expect(getReason(buildMatch(null, { role: 'Tax advisor' }), 'en')).toBe('Offers something that fits');
  });
});

describe('findResults', () => {
  async function search(noteText, request = REQUEST) {
    const phone = await openSignedInPhone(createServer());
    const contact = buildContact();
    const note = buildNote({ contactId: contact.id, text: noteText });
    await phone.save(buildCreateOperation('contact', contact), buildCreateOperation('note', note));
    const selectContacts = jest.fn(async () => ({ output: { results: [] } }));
    await phone.store.dispatch(findResults({ selectContacts }, request, 'en'));
    return selectContacts;
  }

  it('sends only the matching excerpt of a long note', async () => {
    const selectContacts = await search(`${FILLER}She owns a sailboat. ${FILLER}`);

    const [{ text }] = selectContacts.mock.calls[0][0].candidates[0].sentences;
    expect(text).toContain('sailboat');
    expect(text.length).toBeLessThan(250);
  });

  it('sends no request without candidates', async () => {
    expect(await search('Plays the cello')).not.toHaveBeenCalled();
  });
});

describe('history', () => {
  it('appends an exchange after a message from a clock that is ahead', async () => {
    const phone = await openSignedInPhone(createServer());
    await phone.save(...buildExchange([], 'first', new Date(Date.now() + 60_000)));

    await phone.save(...buildExchange(selectHistory(phone.store.getState()), 'second'));

    expect(selectHistory(phone.store.getState()).map(({ text }) => text)).toEqual([
      'first',
      'Nobody',
      'second',
      'Nobody',
    ]);
  });

  it('is cleared in changes that the server accepts', async () => {
    const phone = await openSignedInPhone(createServer());
    await phone.save(...Array.from({ length: 300 }, () => buildExchange([], 'question')).flat());
    await phone.sync();

    await phone.store.dispatch(clearHistory());

    expect(phone.getOutbox().changes.map(({ operations }) => operations.length)).toEqual([500, 100]);
  });
});
