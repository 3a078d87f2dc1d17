import { buildContact, buildNeed, buildNote } from '@/test/builders';

import { createSearchIndex } from '../searchIndex';
import { deriveTopic } from '../topics';

export function buildSentenceNeed(kind, sentence, overrides = {}) {
  return buildNeed({ kind, sentence, topic: deriveTopic(sentence, kind), ...overrides });
}

/** A contact whose id is its name. Its note repeats its needs, as a capture does. */
export function buildEntry({ seeks = [], offers = [], note = '', ...fields }: Record<string, any>) {
  const contact = buildContact({ id: fields.name, ...fields });
  const contactId = contact.id;
  return {
    contact,
    notes: [buildNote({ contactId, text: [note, ...seeks, ...offers].join(', ') })],
    needs: [
      ...seeks.map((sentence) => buildSentenceNeed('seek', sentence, { contactId })),
      ...offers.map((sentence) => buildSentenceNeed('offer', sentence, { contactId })),
    ],
  };
}

export function buildIndex(entries) {
  const index = createSearchIndex();
  entries.forEach(index.setContact);
  return index;
}
