import { isExists, isMatch } from 'date-fns';
import { array, number, object, string } from 'yup';

import { LIMITS } from '../limits';

const LEAP_YEAR = 2000;
const MAX_SEARCH_TERM_COUNT = 20;

const textSchema = string().trim().min(1).max(LIMITS.textLength);
const lineSchema = string()
  .trim()
  .min(1)
  .max(LIMITS.lineLength)
  .matches(/^\P{Cc}*$/u);

const birthdaySchema = object({
  month: number().integer().required(),
  day: number().integer().required(),
  year: number().integer().min(1900).max(2100),
})
  .optional()
  .default(undefined)
  .test('exists', (birthday) => !birthday || isExists(birthday.year ?? LEAP_YEAR, birthday.month - 1, birthday.day));

const dateSchema = string()
  .length('yyyy-MM-dd'.length)
  .test('isoDate', (date) => date === undefined || isMatch(date, 'yyyy-MM-dd'));

export const extractionAnswerSchema = object({
  person: object({ name: lineSchema.nullable().default(null), company: lineSchema, role: lineSchema }),
  seeks: array(textSchema.required()).required(),
  offers: array(textSchema.required()).required(),
  topics: array(object({ sentence: textSchema.required(), topic: lineSchema.required() })),
  facts: object({
    homeCity: lineSchema,
    familyLocation: lineSchema,
    birthday: birthdaySchema,
    phone: lineSchema,
    email: lineSchema,
  }),
  task: object({
    kind: string().oneOf(['followUp', 'call', 'send', 'other']).required(),
    title: lineSchema.required(),
    dueAt: dateSchema,
  })
    .optional()
    .default(undefined),
});

export const interpretationAnswerSchema = object({
  intent: string().oneOf(['search', 'save']).required(),
  question: textSchema.required(),
  needKind: string().oneOf(['seek', 'offer']).default('offer'),
  searchTerms: array(lineSchema.required()).max(MAX_SEARCH_TERM_COUNT).default([]),
});

export const selectionAnswerSchema = object({
  results: array(
    object({
      contactId: string().required(),
      sentenceId: string(),
      reason: string()
        .trim()
        .nullable()
        .default(null)
        .transform((reason: unknown) => (lineSchema.isValidSync(reason) ? reason : null)),
    }),
  ).required(),
});

export const draftAnswerSchema = object({ draft: textSchema.required() });
