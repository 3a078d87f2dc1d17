import { buildEmptyContactFields } from '@/features/contacts/model/contactFields';
import { getNeedKey } from '@/features/contacts/model/needs';
import type { ExtractCaptureOutput } from '@/lib/ai/types';
import type { Contact, Operation } from '@/lib/api/types';
import type { RecordSet } from '@/lib/records/recordSet';
import { deriveTopic } from '@/lib/search/topics';
import type { Draft } from '@/lib/store/slices/outbox';

import type { CaptureValues } from './captureForm';
import { buildContactEdits } from './contactEdits';

interface ConfirmedCapture {
  draft: Pick<Draft, 'text' | 'capturedAt'>;
  /** Must have passed `captureSchema`, and must have a name unless `contact` is given. */
  values: CaptureValues;
  topics: ExtractCaptureOutput['topics'];
  /** The contact to update. Without one, a contact is created. */
  contact: Contact | undefined;
  records: RecordSet;
  regionCode: string | null;
  generateId(): string;
}

interface CaptureChange {
  contactId: string;
  name: string;
  operations: Operation[];
}

function buildContactChange({ draft, values, contact, regionCode, generateId }: ConfirmedCapture): CaptureChange {
  if (contact) {
    const fields = buildContactEdits(contact, values, regionCode);
    const update: Operation = { action: 'update', type: 'contact', id: contact.id, fields };
    const operations = Object.keys(fields).length > 0 ? [update] : [];
    return { contactId: contact.id, name: fields.name ?? contact.name, operations };
  }

  const { name, role, company, homeCity, familyLocation, birthday, phone, email } = values;
  if (!name) throw new TypeError('values.name is required when contact is undefined');
  const contactId = generateId();
  const fields = {
    ...buildEmptyContactFields('capture', new Date(draft.capturedAt)),
    name,
    role,
    company,
    homeCity,
    familyLocation,
    birthday,
    phones: phone ? [phone] : [],
    emails: email ? [email] : [],
  };
  return { contactId, name, operations: [{ action: 'create', type: 'contact', id: contactId, fields }] };
}

function buildNeedOperations(capture: ConfirmedCapture, contactId: string, noteId: string): Operation[] {
  const { draft, values, topics = [], records, generateId } = capture;
  const storedNeeds = records.childrenByContactId.get(contactId)?.need ?? [];
  const needsByKey = new Map(values.needs.filter(({ sentence }) => sentence).map((need) => [getNeedKey(need), need]));

  return [...needsByKey].flatMap(([key, { kind, sentence }]): Operation[] => {
    const equalNeeds = storedNeeds.filter((need) => getNeedKey(need) === key);
    if (equalNeeds.some(({ active }) => active)) return [];
    if (equalNeeds[0]) return [{ action: 'update', type: 'need', id: equalNeeds[0].id, fields: { active: true } }];

    const extractedTopic = topics.find((entry) => getNeedKey({ kind, sentence: entry.sentence }) === key)?.topic;
    const topic = extractedTopic ?? deriveTopic(sentence, kind);
    const fields = { contactId, noteId, kind, sentence, topic, active: true, createdAt: draft.capturedAt };
    return [{ action: 'create', type: 'need', id: generateId(), fields }];
  });
}

/** The operations of one Save: the contact, the note, its needs and its task. */
export function buildCaptureOperations(capture: ConfirmedCapture): CaptureChange {
  const { draft, values, generateId } = capture;
  const { contactId, name, operations } = buildContactChange(capture);
  const noteId = generateId();
  const createdAt = draft.capturedAt;

  operations.push(
    { action: 'create', type: 'note', id: noteId, fields: { contactId, text: draft.text, createdAt } },
    ...buildNeedOperations(capture, contactId, noteId),
  );
  if (values.task) {
    const fields = { ...values.task, contactId, state: 'open' as const, snoozedUntil: null, createdAt };
    operations.push({ action: 'create', type: 'task', id: generateId(), fields });
  }
  return { contactId, name, operations };
}
