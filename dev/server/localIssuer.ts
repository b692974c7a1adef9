import type { Provider } from '@muhasabah/core';
import { generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { ISSUERS } from '../../server/auth/identityTokens';

const AUDIENCE = 'dev.muhasabah.diary';

export const TEST_SUBJECT = 'test-login';

/** Signs tokens shaped like Apple's and Google's, so that the real verification runs in dev. */
export const createLocalIssuer = async () => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    trust: { audiences: [AUDIENCE], keys: () => publicKey },
    issue: (provider: Provider, claims: JWTPayload = {}) =>
      new SignJWT({
        iss: ISSUERS[provider][0],
        aud: AUDIENCE,
        sub: TEST_SUBJECT,
        exp: Math.floor(Date.now() / 1000) + 600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
};

export type LocalIssuer = Awaited<ReturnType<typeof createLocalIssuer>>;
