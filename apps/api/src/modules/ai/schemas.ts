import { z } from 'zod';

import { birthdaySchema, idSchema, lineSchema, localeSchema, textSchema, timestampSchema } from '../../core/fields';
import { needKindSchema, taskKindSchema } from '../records/schemas';

const MAX_CANDIDATE_COUNT = 30;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const timeZoneSchema = lineSchema.refine(isTimeZone, 'must be an IANA time zone');

export const aiRouteNameSchema = z.enum(['primary', 'secondary', 'builtIn']);

export const extractCaptureInputSchema = z
  .object({ text: textSchema, capturedAt: timestampSchema, timeZone: timeZoneSchema, locale: localeSchema })
  .meta({ id: 'ExtractCaptureInput' });

export const extractCaptureOutputSchema = z
  .object({
    /** `name` is null when the text names nobody. */
    person: z.object({ name: lineSchema.nullable(), company: lineSchema.optional(), role: lineSchema.optional() }),
    seeks: z.array(textSchema),
    offers: z.array(textSchema),
    topics: z.array(z.object({ sentence: textSchema, topic: lineSchema })).optional(),
    facts: z.object({
      homeCity: lineSchema.optional(),
      familyLocation: lineSchema.optional(),
      birthday: birthdaySchema.optional(),
      phone: lineSchema.optional(),
      email: lineSchema.optional(),
    }),
    /** `dueAt` is a calendar date in the capture's time zone. */
    task: z.object({ kind: taskKindSchema, title: lineSchema, dueAt: z.iso.date().optional() }).optional(),
  })
  .meta({ id: 'ExtractCaptureOutput' });

export const interpretMessageInputSchema = z
  .object({
    text: textSchema,
    /** The last `question` that this operation returned, which a follow-up refers to. */
    previousQuestion: textSchema.nullable(),
    locale: localeSchema,
  })
  .meta({ id: 'InterpretMessageInput' });

export const interpretMessageOutputSchema = z
  .object({
    intent: z.enum(['search', 'save']),
    /** For `search`, the question made self-contained. For `save`, the text without a leading command. */
    question: textSchema,
    /** `seek` for "who is looking for…", otherwise `offer`. */
    needKind: needKindSchema,
    searchTerms: z.array(lineSchema).max(20),
  })
  .meta({ id: 'InterpretMessageOutput' });

const candidateSchema = z
  .object({
    contactId: idSchema,
    name: lineSchema,
    role: lineSchema.nullable(),
    company: lineSchema.nullable(),
    homeCity: lineSchema.nullable(),
    familyLocation: lineSchema.nullable(),
    /** Retrieval score. From 0.5 upward, retrieval alone counts the contact as an answer. */
    score: z.number().min(0).max(1),
    /** Best match first. */
    sentences: z.array(z.object({ id: idSchema, kind: z.enum(['seek', 'offer', 'note']), text: textSchema })).max(5),
  })
  .meta({ id: 'Candidate' });

export const selectContactsInputSchema = z
  .object({ question: textSchema, candidates: z.array(candidateSchema).max(MAX_CANDIDATE_COUNT), locale: localeSchema })
  .meta({ id: 'SelectContactsInput' });

export const selectContactsOutputSchema = z
  .object({
    results: z.array(z.object({ contactId: idSchema, sentenceId: idSchema.nullable(), reason: lineSchema.nullable() })),
  })
  .meta({ id: 'SelectContactsOutput' });

export const draftFeedbackInputSchema = z
  .object({ text: textSchema, locale: localeSchema })
  .meta({ id: 'DraftFeedbackInput' });

export const draftFeedbackOutputSchema = z.object({ draft: textSchema }).meta({ id: 'DraftFeedbackOutput' });

export type AiRouteName = z.infer<typeof aiRouteNameSchema>;
export type TaskKind = z.infer<typeof taskKindSchema>;
export type ExtractCaptureInput = z.infer<typeof extractCaptureInputSchema>;
export type ExtractCaptureOutput = z.infer<typeof extractCaptureOutputSchema>;
export type InterpretMessageInput = z.infer<typeof interpretMessageInputSchema>;
export type InterpretMessageOutput = z.infer<typeof interpretMessageOutputSchema>;
export type SelectContactsInput = z.infer<typeof selectContactsInputSchema>;
export type SelectContactsOutput = z.infer<typeof selectContactsOutputSchema>;
export type DraftFeedbackInput = z.infer<typeof draftFeedbackInputSchema>;
export type DraftFeedbackOutput = z.infer<typeof draftFeedbackOutputSchema>;
