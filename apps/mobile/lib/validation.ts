import { type AnyObject, string, type StringSchema } from 'yup';

import { i18n } from './i18n/i18n';
import { LIMITS } from './limits';

// Each rule yields a value that the server accepts. Messages are translated when a validation fails.

type RequiredString = StringSchema<string>;
type OptionalString = StringSchema<string | null, AnyObject, null, 'd'>;

const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;
const MIN_PHONE_DIGIT_COUNT = 3;

export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Line breaks, control characters and runs of spaces become one space. */
export function cleanLine(text: string): string {
  return cleanText(text.replace(/[\s\p{Cc}]+/gu, ' '));
}

function defineString(clean: (text: string) => string, limit: number): StringSchema {
  return string()
    .transform((value: string | null) => value && clean(value))
    .max(limit, () => i18n.t('tooLong', { limit }));
}

function makeOptional(schema: StringSchema): OptionalString {
  return schema
    .transform((value: string | null) => value || null)
    .nullable()
    .defined()
    .default(null);
}

export function requireText(getMessage: () => string = () => i18n.t('invalid.required')): RequiredString {
  return defineString(cleanText, LIMITS.textLength).required(getMessage);
}

export function requireLine(getMessage: () => string = () => i18n.t('invalid.required')): RequiredString {
  return defineString(cleanLine, LIMITS.lineLength).required(getMessage);
}

/** An empty field becomes null, in this rule and the two that follow. */
export const optionalLine = makeOptional(defineString(cleanLine, LIMITS.lineLength));

export const optionalEmail = optionalLine.matches(/^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/, () =>
  i18n.t('invalid.email'),
);

export const optionalPhone = optionalLine.test(
  'hasDigits',
  () => i18n.t('invalid.phone'),
  (value) => value === null || value.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
);
