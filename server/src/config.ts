import { z } from 'zod';

export class ConfigError extends Error {}

export type Environment = Record<string, string | undefined>;

/** Validates environment against schema. A variable that is set to an empty string counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!result.success) {
    throw new ConfigError(
      result.error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}

export const serverEnvironmentSchema = z.object({
  DATABASE_URL: z.string(
    'required, for example postgres://user:password@host:5432/giebel',
  ),
  JWT_SECRET: z.string('required, with at least 32 characters').min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
