import { z } from 'zod';

import { lineSchema } from '../../../core/fields';
import { InvalidOutputError } from '../../../gateways/aiProvider';
import {
  type DraftFeedbackOutput,
  draftFeedbackOutputSchema,
  type ExtractCaptureOutput,
  extractCaptureOutputSchema,
  type InterpretMessageOutput,
  interpretMessageOutputSchema,
  type SelectContactsInput,
  type SelectContactsOutput,
} from '../schemas';

const { person, facts } = extractCaptureOutputSchema.shape;
const extractionAnswerSchema = extractCaptureOutputSchema.extend({
  person: person.extend({ name: person.shape.name.default(null) }).prefault({}),
  facts: facts.prefault({}),
});

const { needKind, searchTerms } = interpretMessageOutputSchema.shape;
const interpretationAnswerSchema = interpretMessageOutputSchema.extend({
  needKind: needKind.default('offer'),
  searchTerms: searchTerms.default([]),
});

/** Any string passes as an id here, so that an invented one drops its result instead of the whole answer. */
const selectionAnswerSchema = z.object({
  results: z.array(
    z.object({ contactId: z.string(), sentenceId: z.string().optional(), reason: lineSchema.nullable().catch(null) }),
  ),
});

/** Models state an absent field as null, as an empty string, or as an object of those. */
function omitEmptyValues(value: unknown): unknown {
  if (value === null || value === '') return undefined;
  if (Array.isArray(value)) return value.map(omitEmptyValues).filter((item) => item !== undefined);
  if (typeof value !== 'object') return value;

  const entries = Object.entries(value)
    .map(([key, item]) => [key, omitEmptyValues(item)])
    .filter(([, item]) => item !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function validateAnswer<Schema extends z.ZodType>(schema: Schema, answer: unknown): z.output<Schema> {
  const result = schema.safeParse(omitEmptyValues(answer));
  if (!result.success) throw new InvalidOutputError(z.prettifyError(result.error));
  return result.data;
}

/** Returns `sentence` as `text` spells it, ignoring case. */
function findVerbatim(text: string, sentence: string): string | undefined {
  return new RegExp(sentence.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&'), 'iu').exec(text)?.[0];
}

function restoreSentences(text: string, sentences: string[]): string[] {
  const restored = sentences.map((sentence) => {
    const verbatim = findVerbatim(text, sentence);
    if (!verbatim) throw new InvalidOutputError('A seek or offer is not a substring of text');
    return verbatim;
  });
  return [...new Set(restored)];
}

export function groundExtraction(answer: unknown, text: string): ExtractCaptureOutput {
  const output = validateAnswer(extractionAnswerSchema, answer);
  const seeks = restoreSentences(text, output.seeks);
  const offers = restoreSentences(text, output.offers);
  const topics = output.topics?.flatMap(({ sentence, topic }) => {
    const verbatim = findVerbatim(text, sentence) ?? '';
    return seeks.includes(verbatim) || offers.includes(verbatim) ? { sentence: verbatim, topic } : [];
  });
  return { ...output, seeks, offers, topics };
}

/** The text to save becomes a note, so it must be the user's own words. */
export function groundInterpretation(answer: unknown, text: string): InterpretMessageOutput {
  const output = validateAnswer(interpretationAnswerSchema, answer);
  return output.intent === 'save' ? { ...output, question: findVerbatim(text, output.question) ?? text } : output;
}

export function groundSelection(answer: unknown, candidates: SelectContactsInput['candidates']): SelectContactsOutput {
  const unusedCandidates = new Map(candidates.map((candidate) => [candidate.contactId, candidate]));
  const results = validateAnswer(selectionAnswerSchema, answer).results.flatMap(({ contactId, sentenceId, reason }) => {
    const candidate = unusedCandidates.get(contactId);
    if (!candidate) return [];
    unusedCandidates.delete(contactId);
    return { contactId, sentenceId: candidate.sentences.find(({ id }) => id === sentenceId)?.id ?? null, reason };
  });
  return { results };
}

export function groundDraft(answer: unknown): DraftFeedbackOutput {
  return validateAnswer(draftFeedbackOutputSchema, answer);
}
