import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export const commaListSchema = z.string().transform((list) =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const integerSchema = z.coerce.number().int();

const serverSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: integerSchema.min(1).default(10),
  HOST: z.string().optional(),
  PORT: integerSchema.min(0).max(65_535).default(8787),
  CORS_ORIGINS: commaListSchema.pipe(z.array(z.url().or(z.literal('*')))).default([]),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  ADDRESS_REQUESTS_PER_MINUTE: integerSchema.min(1).default(1200),
  ACCOUNT_REQUESTS_PER_MINUTE: integerSchema.min(1).default(120),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid settings. ${problems.join('; ')}`);
}

export function readServerSettings(environment: Environment): ServerSettings {
  return parseSettings(serverSettingsSchema, environment);
}
