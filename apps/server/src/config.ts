import * as v from 'valibot';

const PositiveCountSchema = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d*$/, 'must be a positive integer'),
  v.transform(Number),
);

const ConfigSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://')),
    SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must hold an e-mail address')),
    EXPO_ACCESS_TOKEN: v.optional(v.string()),
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.digits('must be a port number'),
      v.transform(Number),
      v.maxValue(65_535, 'must be a port number'),
    ),
    SCAN_CONCURRENCY: v.optional(PositiveCountSchema),
    SCAN_MONTHLY_LIMIT: v.optional(PositiveCountSchema),
    TRUSTED_PROXIES: v.optional(
      v.pipe(
        v.string(),
        v.transform((list) => list.split(',').map((address) => address.trim())),
      ),
    ),
  },
  'is not set',
);
export type Config = v.InferOutput<typeof ConfigSchema>;

/** Throws an error that names each missing or invalid variable, and never its value, which may hold a password. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = v.safeParse(ConfigSchema, environment);
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
