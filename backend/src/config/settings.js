import path from 'node:path';
import dotenv from 'dotenv';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const BACKEND_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const createListSchema = (itemSchema) =>
  z
    .string()
    .default('')
    .transform((text) => text.split(/\s+/).filter(Boolean))
    .pipe(z.array(itemSchema));

const createIntegerSchema = (minimum, maximum) => {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce.number({ error }).int({ error }).min(minimum, { error }).max(maximum, { error });
};

const isOrigin = (text) => URL.canParse(text) && new URL(text).origin === text;

const isProxyAddress = (text) =>
  text === 'loopback' || (/[.:]/.test(text) && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text)));

// The messages omit the values, because several settings contain credentials.
const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'must be set, for example to postgres://localhost:5432/freistunde' })
    .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://' }),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  PLAN_SOURCE: createListSchema(z.string()),
  MENU_SOURCE: createListSchema(z.string()),
  IMPORT_INTERVAL_SECONDS: createIntegerSchema(1, 86_400).default(60),
  TRUST_PROXY: createListSchema(
    z.string().refine(isProxyAddress, { error: 'must list IP addresses, subnets or "loopback"' }),
  ),
  CORS_ORIGINS: createListSchema(
    z.string().refine(isOrigin, { error: 'must list origins such as http://localhost:8081' }),
  ),
  WEBSITE_DIRECTORY: z.string().default(path.join(BACKEND_DIRECTORY, '../mobile/dist')),
  SENTRY_DSN: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], { error: 'must be info, warn, error or silent' })
    .default('info'),
});

/** Validates environment variables and returns the settings. An empty variable counts as unset. */
export function parseSettings(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
    throw new Error(`Invalid settings: ${[...new Set(problems)].join('; ')}.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    sources: { plan: data.PLAN_SOURCE, menu: data.MENU_SOURCE },
    importIntervalSeconds: data.IMPORT_INTERVAL_SECONDS,
    trustedProxies: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGINS,
    websiteDirectory: path.resolve(data.WEBSITE_DIRECTORY),
    sentryDsn: data.SENTRY_DSN,
    logLevel: data.LOG_LEVEL,
  };
}

/** Reads the settings from the environment, then from backend/.env. */
export function loadSettings() {
  dotenv.config({ path: path.join(BACKEND_DIRECTORY, '.env'), quiet: true });
  return parseSettings(process.env);
}
