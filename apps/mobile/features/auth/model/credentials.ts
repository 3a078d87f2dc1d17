import { object } from 'yup';

import { i18n } from '@/lib/i18n/i18n';
import { optionalEmail } from '@/lib/validation';

export const CODE_LENGTH = 6;

export const signInSchema = object({
  email: optionalEmail
    .transform((email: string | null) => email && email.replaceAll(' ', '').toLowerCase())
    .required(() => i18n.t('invalid.email')),
});

/** Keeps the digits of typed or pasted text, such as "123 456" or "Code: 123-456". */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
