import { z } from 'zod';

import { StartupError } from './startup';

export type Environment = Record<string, string | undefined>;

/** Parses environment variables, treating an empty one as unset. The error names each invalid variable. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid configuration. ${problems.join('; ')}`);
}

/** Parses the variables of an optional service: none of those in `schema`, or all. */
export function parseOptionalEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}

const hourlyLimitSchema = z.coerce.number().int().min(1);

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
    // Pages refer to `/assets` and `/c`, so the server cannot run below a path.
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).regex(/^[^/]+\/\/[^/?#]+\/?$/, 'must be an origin without a path'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SIGN_IN_MAILS_PER_ADDRESS_PER_HOUR: hourlyLimitSchema.default(5),
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: hourlyLimitSchema.default(120),
    CARD_SUBMISSIONS_PER_IP_PER_HOUR: hourlyLimitSchema.default(5),
    AI_CALLS_PER_ACCOUNT_PER_HOUR: hourlyLimitSchema.default(600),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
    /** Has no trailing slash. */
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    host: variables.HOST,
    port: variables.PORT,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    logLevel: variables.LOG_LEVEL,
    hourlyLimits: {
      signInMailsPerAddress: variables.SIGN_IN_MAILS_PER_ADDRESS_PER_HOUR,
      signInRequestsPerIp: variables.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
      cardSubmissionsPerIp: variables.CARD_SUBMISSIONS_PER_IP_PER_HOUR,
      aiCallsPerAccount: variables.AI_CALLS_PER_ACCOUNT_PER_HOUR,
    },
  }));

export type Config = z.output<typeof configSchema>;

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
