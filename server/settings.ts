import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

/** Stops the start with a line that is safe to print. */
export class StartError extends Error {}

const address = (...schemes: string[]) => {
  const message = `must be an address that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`;
  return v.pipe(
    v.string(),
    v.url(message),
    v.regex(new RegExp(`^(${schemes.join('|')})://`, 'i'), message),
  );
};

export const wholeNumber = (fallback: number, min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.optional(v.string(), String(fallback)),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

const createListSchema = (fallback = '') =>
  v.pipe(
    v.optional(v.string(), fallback),
    v.transform(text => text.split(/[\s,]+/).filter(Boolean)),
  );

const mailbox = v.pipe(
  v.string(),
  v.regex(/\S@\S/, 'must be an email address'),
);

export const databaseUrlSchema = address('postgres', 'postgresql');

const modelConcurrencySchema = wholeNumber(16, 1, 10_000);

const DIARY_KEY_MESSAGE =
  'must be 32 random bytes in base64, as from `openssl rand -base64 32`';

export const diaryKeySchema = v.pipe(
  v.string(),
  v.base64(DIARY_KEY_MESSAGE),
  v.transform(text => Buffer.from(text, 'base64')),
  v.check(key => key.length === 32, DIARY_KEY_MESSAGE),
);

const appleIdSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits'),
);

const parsePrivateKey = (pem: string) => {
  try {
    // Many hosts cannot store a line break in a variable.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    return null;
  }
};

const applePrivateKeySchema = v.pipe(
  v.string(),
  v.transform(parsePrivateKey),
  v.check(
    key => key?.asymmetricKeyDetails?.namedCurve === 'prime256v1',
    'must be the contents of a Sign in with Apple .p8 file',
  ),
);

// A range of /0 would let any client choose its own address.
const isProxyAddress = (text: string) =>
  ipaddr.isValid(text) || (ipaddr.isValidCIDR(text) && !text.endsWith('/0'));

const trustedProxiesSchema = v.pipe(
  createListSchema('127.0.0.0/8,::1'),
  v.everyItem(
    isProxyAddress,
    'must list addresses or ranges other than /0, such as 127.0.0.1,10.0.0.0/8',
  ),
);

export const serverSettingsSchema = v.object({
  DATABASE_URL: databaseUrlSchema,
  DIARY_KEY: diaryKeySchema,
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: wholeNumber(3000, 0, 65535),
  AUTH_SECRET: v.pipe(
    v.string(),
    v.minLength(32, 'must have 32 characters or more'),
  ),
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: mailbox,
  REPORT_EMAIL: v.optional(mailbox),
  OPERATOR_NAME: v.optional(v.string()),
  OPERATOR_CONTACT: v.optional(
    v.pipe(v.string(), v.rfcEmail('must be an email address, without a name')),
  ),
  APPLE_CLIENT_IDS: createListSchema(),
  APPLE_TEAM_ID: v.optional(appleIdSchema),
  APPLE_KEY_ID: v.optional(appleIdSchema),
  APPLE_PRIVATE_KEY: v.optional(applePrivateKeySchema),
  GOOGLE_CLIENT_IDS: createListSchema(),
  TRUSTED_PROXIES: trustedProxiesSchema,
  DATABASE_TIMEOUT_MS: wholeNumber(10_000, 100, 300_000),
  REQUEST_TIMEOUT_MS: wholeNumber(60_000, 100, 300_000),
  CALLS_PER_ADDRESS_MINUTE: wholeNumber(300, 1, 1e9),
  GUEST_DAILY_CALLS: wholeNumber(50_000, 0, 1e9),
  MODEL_CONCURRENCY: modelConcurrencySchema,
  MODEL_QUEUE: wholeNumber(64, 0, 10_000),
});
export type ServerSettings = v.InferOutput<typeof serverSettingsSchema>;

export const processSettingsSchema = v.object({
  SHUTDOWN_TIMEOUT_MS: wholeNumber(25_000, 100, 300_000),
});

export const modelSettingsSchema = v.object({
  MODEL_URL: address('http', 'https'),
  MODEL_NAME: v.string(),
  MODEL_KEY: v.optional(v.string()),
  MODEL_CONCURRENCY: modelConcurrencySchema,
  MODEL_TIMEOUT_MS: wholeNumber(90_000, 1, 120_000),
});
export type ModelSettings = v.InferOutput<typeof modelSettingsSchema>;

export const loadEnvFile = (): void => {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
};

/** An empty value counts as not set, as in a `.env` copied from the example. */
export const givenSettings = (env: NodeJS.ProcessEnv): NodeJS.ProcessEnv =>
  Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name.trim(), value?.trim()])
      .filter(([, value]) => value),
  );

export const readSettings = <Schema extends v.GenericSchema>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): v.InferOutput<Schema> => {
  const result = v.safeParse(schema, givenSettings(env));
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const problem = issue.input === undefined ? 'is not set' : issue.message;
  throw new StartError(`${v.getDotPath(issue)} ${problem}.`);
};
