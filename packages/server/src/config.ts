import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const positiveIntegerSchema = z.coerce.number().int().positive();

const proxyListSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
  .transform((addresses) => addresses.join(','));

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@', 'must contain an email address'),
    AUTH_SECRET: z.string().min(16, 'must have at least 16 characters'),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    TRUST_PROXY: z
      .union(
        [z.stringbool({ truthy: ['true'], falsy: ['false'] }), proxyListSchema],
        'must be true, false, or comma-separated addresses and CIDR ranges',
      )
      .default(false),
    RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(3_000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    FEEDS_FILE: z.string().optional(),
    AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_MAX_CONCURRENCY: positiveIntegerSchema.default(16),
    RUN_TIMEOUT_SECONDS: positiveIntegerSchema.max(86_400).default(180),
  })
  .refine((config) => config.AI_BASE_URL === undefined || config.AI_MODEL !== undefined, {
    path: ['AI_MODEL'],
    error: 'is required when AI_BASE_URL is set',
  });

export type Config = z.infer<typeof configSchema>;

/** A mistake in the operator's settings. Its message is complete without a stack trace. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

export function formatIssues(error: z.ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
}

/** Validates `environment`. An empty variable counts as unset, as it does in most deployment tools. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = configSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) throw new ConfigError(`Invalid configuration. ${formatIssues(result.error)}`);
  return result.data;
}
