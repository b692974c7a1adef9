import {
  emailSchema,
  type Provider,
  type SocialAttempt,
} from '@muhasabah/core';
import {
  createRemoteJWKSet,
  errors,
  type JWTPayload,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import * as v from 'valibot';
import { sha256 } from '../hashes';
import { HttpError } from '../http/errors';
import type { ServerSettings } from '../settings';

export interface Identity {
  provider: Provider;
  subject: string;
  /** Present only when the provider vouches for it. */
  email: string | null;
}

export type IdentityTrust = Record<
  Provider,
  { audiences: string[]; keys: JWTVerifyGetKey }
>;

export const ISSUERS: Record<Provider, string[]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

export const trustProviders = (settings: ServerSettings): IdentityTrust => ({
  apple: {
    audiences: settings.APPLE_CLIENT_IDS,
    keys: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
  },
  google: {
    audiences: settings.GOOGLE_CLIENT_IDS,
    keys: createRemoteJWKSet(
      new URL('https://www.googleapis.com/oauth2/v3/certs'),
    ),
  },
});

const vouchedEmail = (
  provider: Provider,
  claims: JWTPayload,
): string | null => {
  const email = String(claims.email).toLowerCase();
  const isVerified =
    String(claims.email_verified) === 'true' && v.is(emailSchema, email);
  // Google checked any other address only once, and it may have changed hands since.
  const isAuthority =
    provider === 'apple' || email.endsWith('@gmail.com') || !!claims.hd;
  return isVerified && isAuthority ? email : null;
};

// Failing to fetch the provider's keys says nothing about the token.
const KEY_FAILURES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const isBadToken = (error: unknown) =>
  error instanceof errors.JOSEError && !KEY_FAILURES.includes(error.code);

export const verifyIdentity = async (
  trust: IdentityTrust,
  { provider, identityToken, nonce }: SocialAttempt,
): Promise<Identity> => {
  const { audiences, keys } = trust[provider];
  if (audiences.length === 0) {
    throw new HttpError('unauthorized');
  }
  const { payload } = await jwtVerify(identityToken, keys, {
    algorithms: ['RS256'],
    issuer: ISSUERS[provider],
    audience: audiences,
    requiredClaims: ['exp'],
  }).catch((error: unknown) => {
    throw isBadToken(error) ? new HttpError('unauthorized') : error;
  });

  const expectedNonce = provider === 'apple' && nonce ? sha256(nonce) : nonce;
  if (!payload.sub || payload.nonce !== expectedNonce) {
    throw new HttpError('unauthorized');
  }
  return {
    provider,
    subject: payload.sub,
    email: vouchedEmail(provider, payload),
  };
};
