import { object } from 'yup';

import type { OwnCardFields } from '@/lib/api/types';
import { i18n } from '@/lib/i18n/i18n';
import { optionalEmail, optionalLine, optionalPhone, requireLine } from '@/lib/validation';

const HTTP_SCHEME = /^https?:\/\//i;
const HOST_LABEL = '[a-z0-9ß-öø-ÿ](?:[a-z0-9ß-öø-ÿ-]{0,61}[a-z0-9ß-öø-ÿ])?';
/** A subset of what the server accepts, because an edit that was queued offline cannot be corrected later. */
const WEBSITE_URL = new RegExp(`^https?://(?:${HOST_LABEL}\\.)+[a-z]{2,63}(?::\\d{1,4})?(?:[/?#]\\S*)?$`, 'i');

function addScheme(website: string): string {
  if (!HTTP_SCHEME.test(website)) return `https://${website}`;
  return website.replace(HTTP_SCHEME, (scheme) => scheme.toLowerCase());
}

export const cardFormSchema = object({
  name: requireLine(() => i18n.t('card:form.nameRequired')),
  role: optionalLine,
  company: optionalLine,
  phone: optionalPhone,
  email: optionalEmail,
  website: optionalLine
    .transform((website: string | null) => website && addScheme(website))
    .matches(WEBSITE_URL, () => i18n.t('card:form.invalidWebsite')),
});

/** The form shows a missing value as empty text, so that clearing a typed value restores the unedited state. */
export function convertToFormValues(fields: Partial<OwnCardFields>): OwnCardFields {
  return {
    name: fields.name ?? '',
    role: fields.role ?? '',
    company: fields.company ?? '',
    phone: fields.phone ?? '',
    email: fields.email ?? '',
    website: fields.website ?? '',
  };
}
