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
import { APPLE_ORIGIN } from './appleApi';

export interface Identity {
  provider: Provider;
  subject: string;
  /** The token's audience. */
  clientId: string;
  /** Present only when the provider vouches for it. */
  email: string | null;
}

export type IdentityTrust = Record<
  Provider,
  { audiences: string[]; keys: JWTVerifyGetKey }
>;

export const ISSUERS: Record<Provider, string[]> = {
  apple: [APPLE_ORIGIN],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

export const trustProviders = (settings: ServerSettings): IdentityTrust => ({
  apple: {
    audiences: settings.APPLE_CLIENT_IDS,
    keys: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
  },
  google: {
    audiences: settings.GOOGLE_CLIENT_IDS,
    keys: createRemoteJWKSet(
      new URL('https://www.googleapis.com/oauth2/v3/certs'),
    ),
  },
});

const getVerifiedEmail = (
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

const hasValidNonce = (
  { provider, nonce }: SocialAttempt,
  claims: JWTPayload,
) => {
  if (provider === 'apple') {
    return claims.nonce === (nonce && sha256(nonce));
  }
  // Google's iOS SDK puts a random nonce in the token and does not tell the app its value.
  return nonce === undefined || claims.nonce === nonce;
};

export const verifyIdentity = async (
  trust: IdentityTrust,
  attempt: SocialAttempt,
): Promise<Identity> => {
  const { provider, identityToken } = attempt;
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

  if (!payload.sub || !hasValidNonce(attempt, payload)) {
    throw new HttpError('unauthorized');
  }
  return {
    provider,
    subject: payload.sub,
    clientId: String(payload.aud),
    email: getVerifiedEmail(provider, payload),
  };
};
