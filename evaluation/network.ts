import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Need, NeedKind } from '@/lib/api/types';
import type { ContactEntry } from '@/lib/search/contactRecords';
import { createSearchIndex, type SearchIndex } from '@/lib/search/searchIndex';
import { deriveTopic } from '@/lib/search/topics';

type LabelledNeed = { id: string; sentence: string; topic: string };

type LabelledContact = {
  id: string;
  name: string;
  company: string | null;
  role: string | null;
  homeCity: string | null;
  familyLocation: string | null;
  note: string;
  seeks: LabelledNeed[];
  offers: LabelledNeed[];
};

export type LabelledQuestion = { text: string; category: string; expectedContactIds: string[]; searchTerms: string[] };

export type LabelledNetwork = {
  contacts: LabelledContact[];
  introPairs: { seekId: string; offerId: string; label: 'match' | 'borderline' }[];
  questions: LabelledQuestion[];
};

/** `labelled` topics simulate a provider's output. `derived` ones are what the phone stores without a provider. */
export type TopicSource = 'labelled' | 'derived';

const TIMESTAMPS = { createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z' };

export function readNetwork(dataDirectory: string): LabelledNetwork {
  return JSON.parse(readFileSync(path.join(dataDirectory, 'network.json'), 'utf8')) as LabelledNetwork;
}

export function createEntries({ contacts }: LabelledNetwork, topicSource: TopicSource): ContactEntry[] {
  return contacts.map(({ note, seeks, offers, ...fields }) => {
    const contactId = fields.id;
    const noteId = `${contactId}-note`;
    const createNeed = (need: LabelledNeed, kind: NeedKind): Need => {
      const topic = topicSource === 'labelled' ? need.topic : deriveTopic(need.sentence, kind);
      return { ...need, ...TIMESTAMPS, contactId, kind, topic, noteId, active: true };
    };
    return {
      contact: {
        ...fields,
        ...TIMESTAMPS,
        phones: [],
        emails: [],
        birthday: null,
        cardImagePath: null,
        source: 'capture',
        deviceContactId: null,
      },
      notes: [{ ...TIMESTAMPS, id: noteId, contactId, text: note }],
      needs: [...seeks.map((need) => createNeed(need, 'seek')), ...offers.map((need) => createNeed(need, 'offer'))],
    };
  });
}

export function indexEntries(entries: readonly ContactEntry[]): SearchIndex {
  const index = createSearchIndex();
  for (const entry of entries) index.setContact(entry);
  return index;
}
