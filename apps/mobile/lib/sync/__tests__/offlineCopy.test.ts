import { RECORD_TYPES } from '@/lib/records/recordSet';
import { buildContact, buildCreateOperation } from '@/test/builders';
import { createServer, openSignedInPhone } from '@/test/phone';

import { commitPage } from '../offlineCopy';

const contacts = [buildContact(), buildContact()];
const [firstContactId, secondContactId] = contacts.map(({ id }) => id).sort();
const suggestion = { id: `${firstContactId}_${secondContactId}`, firstContactId, secondContactId, state: 'new' };

function buildPage({ records = {}, deletions = [] }) {
  const emptyRecords = Object.fromEntries(RECORD_TYPES.map((type) => [type, []]));
  return { records: { ...emptyRecords, ...records }, deletions, cursor: '1', hasMore: true, totalCount: null };
}

describe('a dismissed suggestion whose tombstone arrives a page before that of its contact', () => {
  let phone;

  beforeEach(async () => {
    phone = await openSignedInPhone(createServer());
    const records = {
      contact: contacts,
      introSuggestion: [{ ...suggestion, state: 'dismissed', updatedAt: contacts[0].updatedAt }],
    };
    await phone.store.dispatch(commitPage(buildPage({ records })));
    await phone.store.dispatch(commitPage(buildPage({ deletions: [{ type: 'introSuggestion', id: suggestion.id }] })));
  });

  it('is not revived by a queued creation of the same pair', async () => {
    await phone.save(buildCreateOperation('introSuggestion', suggestion));

    expect(phone.getRecords().introSuggestion.get(suggestion.id).state).toBe('dismissed');
  });

  it('leaves the record store with its contact', async () => {
    await phone.store.dispatch(commitPage(buildPage({ deletions: [{ type: 'contact', id: secondContactId }] })));

    expect((await phone.restart()).getRecords().introSuggestion.size).toBe(0);
  });
});
