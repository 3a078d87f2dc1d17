import { z } from 'zod';

import { idSchema, LIMITS, lineSchema, localeSchema, timestampSchema } from '../../core/fields';

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.lineLength).pipe(z.email());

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
export const magicLinkRedemptionSchema = z.union([
  z.object({ linkToken: lineSchema }),
  z.object({ email: emailSchema, code: lineSchema }),
]);
