import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
/** The job worker holds one connection for LISTEN, and uses others for its jobs. */
const MIN_POOL_SIZE = 3;

const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const positiveIntegerSchema = z.coerce.number().int().positive();

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((entry) => proxyAddressSchema.safeParse(entry.trim()).success),
    'Expected a hop count, or a comma-separated list of addresses and subnets',
  );
const trustProxySchema = z.union([z.coerce.number().int().min(0), proxyListSchema]);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(MIN_POOL_SIZE).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  WEB_APP_URL: httpUrlSchema.optional(),
  TRUST_PROXY: trustProxySchema.default('loopback'),
  JWT_SECRET: secretSchema,
  SETUP_NETWORK_SECRET: secretSchema,
  ACCESS_TOKEN_TTL_SECONDS: positiveIntegerSchema.default(900),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  CAPTURE_RETENTION_DAYS: positiveIntegerSchema.default(30),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
});

type Environment = Record<string, string | undefined>;

export type Config = ReturnType<typeof parseConfig>;

/** Throws an error that names each invalid variable, without its value. */
export function parseConfig(environment: Environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    webAppUrl: variables.WEB_APP_URL ?? null,
    trustProxy: variables.TRUST_PROXY,
    jwtSecret: variables.JWT_SECRET,
    setupNetworkSecret: variables.SETUP_NETWORK_SECRET,
    accessTokenTtlSeconds: variables.ACCESS_TOKEN_TTL_SECONDS,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    captureRetentionDays: variables.CAPTURE_RETENTION_DAYS,
    logLevel: variables.LOG_LEVEL,
  };
}

/** For the migrate and admin commands, which need no other setting. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment) {
  // Deployment templates often render an unset variable as an empty string.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
