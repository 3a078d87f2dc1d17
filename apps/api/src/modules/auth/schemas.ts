import { domainToASCII } from 'node:url';

import { z } from 'zod';

import { idSchema, LIMITS, lineSchema, localeSchema, timestampSchema } from '../../core/fields';

/** An address such as `ida@müller.example` reaches the same mailbox, and so the same account, as its ASCII form. */
function encodeDomain(email: string): string {
  return email.replace(/(?<=@)[\p{L}\p{M}\d.-]+$/u, (domain) => domainToASCII(domain));
}

// zod's default pattern refuses addresses such as r&d@example.com; the HTML one accepts a domain without a dot.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.lineLength, { abort: true })
  .overwrite(encodeDomain)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./, 'must have a domain such as example.com'));

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    locale: localeSchema,
    requiresOwnKey: z.boolean(),
    hasOwnCard: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const magicLinkRequestSchema = z.object({ email: emailSchema, locale: localeSchema });

/** The link carries `linkToken`; the code is typed together with its address. */
export const magicLinkRedemptionSchema = z.union(
  [z.object({ linkToken: lineSchema }), z.object({ email: emailSchema, code: lineSchema })],
  'must hold linkToken, or email and code, as strings',
);
