import { z } from 'zod';

export const LIMITS = {
  textLength: 10_000,
  lineLength: 300,
  contactListLength: 50,
  imageBytes: 10 * 1024 * 1024,
  jsonBodyBytes: 2 * 1024 * 1024,
  changesPerBatch: 500,
  operationsPerChange: 500,
} as const;

const WITHOUT_CONTROL_CHARACTERS = /^\P{Cc}*$/u;

/** PostgreSQL stores neither U+0000 nor, in jsonb, an unpaired surrogate. */
function isStorable(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

const NOT_STORABLE = 'must not contain U+0000 or an unpaired surrogate';

export const textSchema = z.string().trim().min(1).max(LIMITS.textLength).refine(isStorable, NOT_STORABLE);

export const lineSchema = z
  .string()
  .trim()
  .min(1)
  .max(LIMITS.lineLength)
  .refine((line) => WITHOUT_CONTROL_CHARACTERS.test(line), 'must not contain control characters')
  .refine(isStorable, NOT_STORABLE);

/** Lowercase only: PostgreSQL returns UUIDs in lowercase, and ids are compared as strings. */
export const idSchema = z.uuid().lowercase();

/** Normalized to `toISOString()` form, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ abort: true, error: 'must be a UTC timestamp such as 2027-01-31T09:00:00Z' })
  .refine((timestamp) => !timestamp.startsWith('0000'), 'year must not be 0000')
  .overwrite((timestamp) => new Date(timestamp).toISOString());

export const localeSchema = z.enum(['en', 'de']).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

const LEAP_YEAR = 2000;

export const birthdaySchema = z
  .object({
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    year: z.int().min(1900).max(2100).optional(),
  })
  .refine(
    ({ month, day, year = LEAP_YEAR }) => new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day,
    'day does not exist in that month',
  )
  .meta({ id: 'Birthday' });
export type Birthday = z.infer<typeof birthdaySchema>;
