import { z } from 'zod';

import { type Environment, parseEnvironment } from '../../core/config';
import { StartupError } from '../../core/startup';
import { createAiProvider } from '../../gateways/aiProvider';
import type { AiRoute } from './aiRoute';
import { builtInRoute } from './builtIn/builtInRoute';
import { createProviderRoute } from './provider/providerRoute';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).optional();
const timeoutSchema = z.coerce.number().int().min(1);

/** The default timeouts add up to 12 s, so that the built-in route answers before the app's 15 s timeout. */
const aiEnvironmentSchema = z.object({
  AI_PRIMARY_BASE_URL: baseUrlSchema,
  AI_PRIMARY_MODEL: z.string().optional(),
  AI_PRIMARY_KEY: z.string().optional(),
  AI_PRIMARY_TIMEOUT_MS: timeoutSchema.default(7000),
  AI_SECONDARY_BASE_URL: baseUrlSchema,
  AI_SECONDARY_MODEL: z.string().optional(),
  AI_SECONDARY_KEY: z.string().optional(),
  AI_SECONDARY_TIMEOUT_MS: timeoutSchema.default(5000),
});

const PROVIDERS = [
  { name: 'primary', prefix: 'AI_PRIMARY' },
  { name: 'secondary', prefix: 'AI_SECONDARY' },
] as const;

/** Returns the routes in the order in which they are tried: each configured provider, then the built-in route. */
export function createAiChain(environment: Environment): AiRoute[] {
  const variables = parseEnvironment(aiEnvironmentSchema, environment);

  const providerRoutes = PROVIDERS.flatMap(({ name, prefix }) => {
    const baseUrl = variables[`${prefix}_BASE_URL`];
    const model = variables[`${prefix}_MODEL`];
    const key = variables[`${prefix}_KEY`];
    if (!baseUrl && !model && !key) return [];
    if (!baseUrl || !model) {
      throw new StartupError(`Invalid configuration. ${prefix}_BASE_URL and ${prefix}_MODEL are both required`);
    }
    return createProviderRoute(name, createAiProvider({ baseUrl, model, key }), variables[`${prefix}_TIMEOUT_MS`]);
  });
  return [...providerRoutes, builtInRoute];
}
