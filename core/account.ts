import * as v from 'valibot';
import { languageSchema } from './languages';
import { toAsciiDigits } from './text';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
/** After this many wrong attempts, the server refuses the right code too. */
export const CODE_ATTEMPTS = 5;
export const RESEND_SECONDS = 60;

const typedSchema = v.pipe(
  v.string(),
  v.maxLength(400),
  v.transform(text => toAsciiDigits(text).replace(/\p{Cf}/gu, '')),
);

const tidyAddress = (typed: string) =>
  typed
    // A Turkish keyboard capitalises i as İ, which has no plain lower case.
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/^[\s<"]*(mailto:)?|[\s>".,;،]+$/g, '')
    .replace(/\s*([@.])\s*/g, '$1');

export const emailSchema = v.pipe(
  typedSchema,
  v.transform(tidyAddress),
  v.maxLength(254),
  v.rfcEmail(),
  v.regex(/@.+\./),
);

export const codeSchema = v.pipe(
  typedSchema,
  v.transform(typed => typed.replace(/[\s\p{P}]/gu, '')),
  v.digits(),
  v.length(CODE_LENGTH),
);

export const codeRequestSchema = v.object({
  email: emailSchema,
  language: v.optional(languageSchema, 'en'),
});
export type CodeRequest = v.InferOutput<typeof codeRequestSchema>;

export const codeAttemptSchema = v.object({
  email: emailSchema,
  code: codeSchema,
});
export type CodeAttempt = v.InferOutput<typeof codeAttemptSchema>;

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const socialAttemptSchema = v.object({
  provider: v.picklist(PROVIDERS),
  identityToken: v.pipe(v.string(), v.maxLength(8192)),
  nonce: v.optional(v.pipe(v.string(), v.maxLength(256))),
  /** From Apple. The server exchanges it for the token that it revokes when the account is deleted. */
  authorizationCode: v.optional(v.pipe(v.string(), v.maxLength(1024))),
});
export type SocialAttempt = v.InferOutput<typeof socialAttemptSchema>;

export const signInSchema = v.object({
  token: v.pipe(v.string(), v.nonEmpty()),
  userId: v.pipe(v.string(), v.nonEmpty()),
});
export type SignIn = v.InferOutput<typeof signInSchema>;

/** Who runs the server. `contact` is an email address. */
export const operatorSchema = v.object({
  name: v.pipe(v.string(), v.nonEmpty()),
  contact: v.pipe(v.string(), v.includes('@')),
});
export type Operator = v.InferOutput<typeof operatorSchema>;
