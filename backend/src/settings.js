import * as z from 'zod';

function createIntegerSchema(min, max) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const rateLimitSchema = createIntegerSchema(1, 1_000_000_000);

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be * or a comma-separated list of http(s) origins' })
  .transform((url) => new URL(url).origin);

/** Parses to null for `*`. */
const originListSchema = z
  .string()
  .transform((text) => (text === '*' ? null : text.split(',').map((origin) => origin.trim())))
  .pipe(z.array(originSchema).nullable());

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL of the form postgres://user:password@host:5432/database',
  }),
  LISTEN_HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  CORS_ORIGINS: originListSchema.default(null),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  RATE_LIMIT_VESSELS: rateLimitSchema.default(3000),
  RATE_LIMIT_PUBLISH: rateLimitSchema.default(300),
  RATE_LIMIT_RECOGNITION: rateLimitSchema.default(300),
  RECOGNITION_WORKERS: createIntegerSchema(1, 64).optional(),
  RECOGNITION_THREADS: createIntegerSchema(1, 64).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'fatal']).default('info'),
});

/** Validates the environment variables. An empty variable counts as unset. */
export function readSettings(environment) {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join('; '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.LISTEN_HOST,
    port: data.PORT,
    corsOrigins: data.CORS_ORIGINS ?? '*',
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    requestsPerMinute: {
      vessels: data.RATE_LIMIT_VESSELS,
      publish: data.RATE_LIMIT_PUBLISH,
      recognition: data.RATE_LIMIT_RECOGNITION,
    },
    recognition: { workerCount: data.RECOGNITION_WORKERS, threadCount: data.RECOGNITION_THREADS },
    logLevel: data.LOG_LEVEL,
  };
}
