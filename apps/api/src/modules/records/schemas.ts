import { z } from 'zod';

import { birthdaySchema, idSchema, LIMITS, lineSchema, textSchema, timestampSchema } from '../../core/fields';

// Each record type has `Fields` (sent on create), `Edits` (sent on update) and its stored form.

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** Both contact ids in ascending order, joined by `_`. */
export const introSuggestionIdSchema = z.string().regex(new RegExp(`^${UUID_PATTERN}_${UUID_PATTERN}$`));
export const imageFileNameSchema = z.string().regex(new RegExp(`^${UUID_PATTERN}\\.jpg$`));

const storedShape = { id: idSchema, updatedAt: timestampSchema };
const optionalLineSchema = lineSchema.nullable();
const lineListSchema = z.array(lineSchema).max(LIMITS.contactListLength);

export const contactFieldsSchema = z.object({
  name: lineSchema,
  company: optionalLineSchema,
  role: optionalLineSchema,
  phones: lineListSchema,
  emails: lineListSchema,
  homeCity: optionalLineSchema,
  familyLocation: optionalLineSchema,
  birthday: z.union([birthdaySchema, z.null()]),
  cardImagePath: imageFileNameSchema.nullable(),
  source: z.enum(['capture', 'manual', 'scan', 'import', 'cardVisitor']),
  deviceContactId: optionalLineSchema,
  createdAt: timestampSchema,
});
export const contactEditsSchema = contactFieldsSchema.omit({ source: true, createdAt: true }).partial();

export const noteFieldsSchema = z.object({ contactId: idSchema, text: textSchema, createdAt: timestampSchema });
export const noteEditsSchema = noteFieldsSchema.pick({ text: true }).partial();

export const needKindSchema = z.enum(['seek', 'offer']);
export const needFieldsSchema = z.object({
  contactId: idSchema,
  kind: needKindSchema,
  sentence: textSchema,
  topic: lineSchema,
  noteId: idSchema.nullable(),
  active: z.boolean(),
  createdAt: timestampSchema,
});
export const needEditsSchema = needFieldsSchema
  .pick({ kind: true, sentence: true, topic: true, active: true })
  .partial();

export const taskKindSchema = z.enum(['followUp', 'call', 'send', 'other']);
export const taskFieldsSchema = z.object({
  contactId: idSchema,
  kind: taskKindSchema,
  title: lineSchema,
  dueAt: timestampSchema.nullable(),
  state: z.enum(['open', 'done']),
  snoozedUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export const taskEditsSchema = taskFieldsSchema.omit({ contactId: true, createdAt: true }).partial();

export const introSuggestionFieldsSchema = z.object({
  firstContactId: idSchema,
  secondContactId: idSchema,
  seekNeedId: idSchema,
  offerNeedId: idSchema,
  score: z.number().min(0).max(1),
  state: z.enum(['new', 'later', 'introduced', 'dismissed']),
  laterUntil: timestampSchema.nullable(),
});
export const introSuggestionEditsSchema = introSuggestionFieldsSchema
  .omit({ firstContactId: true, secondContactId: true })
  .partial()
  .refine(
    ({ seekNeedId, offerNeedId, score }) =>
      new Set([seekNeedId, offerNeedId, score].map((value) => value === undefined)).size === 1,
    'seekNeedId, offerNeedId and score must change together',
  );

const assistantResultSchema = z
  .object({
    contactId: idSchema,
    reason: optionalLineSchema,
    /** The need or note that is quoted; null when only the contact's own fields matched. */
    sentenceId: idSchema.nullable(),
    matchedWords: z.array(lineSchema).max(20),
  })
  .meta({ id: 'AssistantResult' });

export const messageFieldsSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: textSchema,
  results: z.array(assistantResultSchema).max(30).nullable(),
  createdAt: timestampSchema,
});

export const feedbackFieldsSchema = z.object({
  original: textSchema,
  aiDraft: textSchema.nullable(),
  sent: textSchema,
  createdAt: timestampSchema,
});

export const ownCardFieldsSchema = z
  .object({
    name: lineSchema,
    role: optionalLineSchema,
    company: optionalLineSchema,
    phone: optionalLineSchema,
    email: optionalLineSchema,
    website: lineSchema.check(z.httpUrl()).nullable(),
  })
  .meta({ id: 'OwnCardFields' });
export const ownCardEditsSchema = z.object(ownCardFieldsSchema.shape).partial();

export const cardSubmissionEditsSchema = z.object({ state: z.enum(['pending', 'accepted', 'ignored']) });

export const recordSchemas = {
  contact: contactFieldsSchema.extend(storedShape).meta({ id: 'Contact' }),
  note: noteFieldsSchema.extend(storedShape).meta({ id: 'Note' }),
  need: needFieldsSchema.extend(storedShape).meta({ id: 'Need' }),
  task: taskFieldsSchema.extend(storedShape).meta({ id: 'Task' }),
  introSuggestion: introSuggestionFieldsSchema
    .extend({ ...storedShape, id: introSuggestionIdSchema })
    .meta({ id: 'IntroSuggestion' }),
  message: messageFieldsSchema.extend(storedShape).meta({ id: 'AssistantMessage' }),
  feedback: feedbackFieldsSchema.extend(storedShape).meta({ id: 'Feedback' }),
  /** `id` is the owner's id. */
  ownCard: z
    .object({ ...ownCardFieldsSchema.shape, ...storedShape, slug: z.string(), passSerial: z.string() })
    .meta({ id: 'OwnCard' }),
  cardSubmission: cardSubmissionEditsSchema
    .extend({
      ...storedShape,
      slug: z.string(),
      name: lineSchema,
      email: optionalLineSchema,
      phone: optionalLineSchema,
      company: optionalLineSchema,
      createdAt: timestampSchema,
    })
    .meta({ id: 'CardSubmission' }),
};

export type RecordType = keyof typeof recordSchemas;
export type StoredRecord<Type extends RecordType> = z.infer<(typeof recordSchemas)[Type]>;

/** Contacts come first, so writing in this order satisfies the foreign keys. */
export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

export const recordTypeSchema = z.enum(RECORD_TYPES).meta({ id: 'RecordType' });
