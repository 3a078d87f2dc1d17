import { parseISO } from 'date-fns/parseISO';
import { array, type InferType, mixed, object, string } from 'yup';

import { contactFormSchema } from '@/features/contacts/model/contactForm';
import type { ExtractCaptureOutput } from '@/lib/ai/types';
import type { Contact, NeedKind, Task } from '@/lib/api/types';
import { convertToDueTimestamp } from '@/lib/dueDates';
import { i18n } from '@/lib/i18n/i18n';
import { LIMITS } from '@/lib/limits';
import { cleanText, optionalEmail, optionalLine, optionalPhone, requireLine } from '@/lib/validation';

/** Keeps one Save well below `LIMITS.operationsPerChange`. */
const MAX_NEED_COUNT = 100;

export const EMPTY_EXTRACTION: ExtractCaptureOutput = { person: { name: null }, seeks: [], offers: [], facts: {} };

/** The `contactChoice` that creates a contact even though the name matches one. */
export const NEW_CONTACT = 'new';

export const captureSchema = contactFormSchema
  .pick(['role', 'company', 'homeCity', 'familyLocation', 'birthday'])
  .shape({
    name: optionalLine,
    /** A contact id, `NEW_CONTACT`, or null to follow the name matching. */
    contactChoice: string().nullable().defined(),
    needs: array(
      object({
        kind: mixed<NeedKind>().required(),
        sentence: string()
          .transform(cleanText)
          .max(LIMITS.textLength, () => i18n.t('tooLong', { limit: LIMITS.textLength }))
          .defined(),
      }),
    )
      .max(MAX_NEED_COUNT, () => i18n.t('capture:tooManyNeeds', { limit: MAX_NEED_COUNT }))
      .required(),
    phone: optionalPhone,
    email: optionalEmail,
    task: object({
      kind: mixed<Task['kind']>().required(),
      title: requireLine(() => i18n.t('capture:task.titleRequired')),
      dueAt: string().nullable().defined(),
    })
      .nullable()
      .default(null),
  });

/** While editing, a null detail has no row, and an empty string is a row that awaits input. */
export type CaptureValues = InferType<typeof captureSchema>;

/** A role is copied from the middle of a sentence. A first word such as "iOS" keeps its spelling. */
function capitalizeRole(role: string): string {
  return role.replace(/^\p{Ll}(?=\p{Ll})/u, (initial) => initial.toUpperCase());
}

/** `knownContact` is the person that the text is about, whichever name it mentions. */
export function buildCaptureValues(extraction: ExtractCaptureOutput, knownContact?: Contact): CaptureValues {
  const { person, seeks, offers, facts, task } = extraction;
  return {
    name: knownContact?.name ?? person.name ?? '',
    contactChoice: knownContact?.id ?? null,
    role: capitalizeRole(person.role ?? ''),
    company: person.company ?? '',
    needs: [
      ...seeks.map((sentence) => ({ kind: 'seek' as const, sentence })),
      ...offers.map((sentence) => ({ kind: 'offer' as const, sentence })),
    ],
    homeCity: facts.homeCity ?? null,
    familyLocation: facts.familyLocation ?? null,
    birthday: facts.birthday ?? null,
    phone: facts.phone ?? null,
    email: facts.email ?? null,
    task: task ? { ...task, dueAt: task.dueAt ? convertToDueTimestamp(parseISO(task.dueAt)) : null } : null,
  };
}
