import { z } from 'zod';

import { LIMITS } from '../../core/fields';

const MIN_PHONE_DIGIT_COUNT = 5;

export const VISITOR_FIELD_NAMES = ['name', 'email', 'phone', 'company'] as const;
type VisitorFieldName = (typeof VISITOR_FIELD_NAMES)[number];
export type VisitorValues = Record<VisitorFieldName, string>;

/** Keys of `errors` in the page's messages. */
export type VisitorErrors = Partial<Record<VisitorFieldName, 'name' | 'email' | 'phone' | 'tooLong'>>;

export interface Visitor {
  name: string;
  email: string | null;
  phone: string | null;
  company: string | null;
}

/** Address books wrap copied numbers in invisible direction marks. */
function normalizeLine(line: string): string {
  return line
    .replace(/[\p{Bidi_Control}\u200B]/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize();
}

const valueSchema = z
  .union([z.string(), z.array(z.string())])
  .catch('')
  .transform((value) => normalizeLine([value].flat().join(' ')));
const valuesSchema = z.object({ name: valueSchema, email: valueSchema, phone: valueSchema, company: valueSchema });

function isEmail(text: string): boolean {
  return /^[^\s@,;<>]+@(?:[^\s@,;<>.]+\.)+\p{L}[\p{L}\d-]+$/u.test(text);
}

function isPhone(text: string): boolean {
  return text.replace(/\P{Nd}/gu, '').length >= MIN_PHONE_DIGIT_COUNT;
}

/** A missing form field reads as empty, and a repeated one as its values joined by spaces. */
export function readVisitorValues(body: unknown): VisitorValues {
  return valuesSchema.parse(body ?? {});
}

export function findVisitorErrors(values: VisitorValues): VisitorErrors {
  const errors: VisitorErrors = {};
  if (!values.name) errors.name = 'name';
  if (values.email && !isEmail(values.email)) errors.email = 'email';
  if (values.phone && !isPhone(values.phone)) errors.phone = 'phone';
  for (const fieldName of VISITOR_FIELD_NAMES) {
    if (values[fieldName].length > LIMITS.lineLength) errors[fieldName] = 'tooLong';
  }
  return errors;
}

export function buildVisitor({ name, email, phone, company }: VisitorValues): Visitor {
  return { name, email: email.toLowerCase() || null, phone: phone || null, company: company || null };
}
