import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import * as v from 'valibot';
import { type ServerSettings, StartError } from '../settings';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

// A sign-in or a deletion waits for Apple, and the app's own timeout is 15 seconds.
const TIMEOUT_MS = 4000;

interface AppleCredentials {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** `code` is Apple's, such as `invalid_client`. */
class AppleError extends Error {
  constructor(
    readonly status: number,
    readonly code: unknown,
  ) {
    super(`Apple responded with status ${status}`);
  }
}

const tokenResponseSchema = v.object({
  refresh_token: v.string(),
  id_token: v.string(),
});

/** A client of the Sign in with Apple REST API. */
export const createAppleApi = (
  { teamId, keyId, privateKey }: AppleCredentials,
  baseUrl: string,
) => {
  const createClientSecret = (clientId: string) =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setAudience(APPLE_ORIGIN)
      .setSubject(clientId)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey);

  const postForm = async (
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ) => {
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await createClientSecret(clientId),
        ...fields,
      }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    // A revocation's response has no body.
    const body: unknown = await response.json().catch(() => null);
    if (!response.ok) {
      throw new AppleError(response.status, Object(body).error);
    }
    return body;
  };

  return {
    exchangeCode: async (clientId: string, code: string) => {
      const body = await postForm('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
      });
      const tokens = v.parse(tokenResponseSchema, body);
      return {
        subject: decodeJwt(tokens.id_token).sub,
        refreshToken: tokens.refresh_token,
      };
    },

    revokeToken: async (clientId: string, refreshToken: string) => {
      await postForm('/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
};

export type AppleApi = ReturnType<typeof createAppleApi>;

/** Returns null if `settings` has no Apple key. */
export const connectApple = ({
  APPLE_TEAM_ID: teamId,
  APPLE_KEY_ID: keyId,
  APPLE_PRIVATE_KEY: privateKey,
}: ServerSettings): AppleApi | null => {
  if (teamId && keyId && privateKey) {
    return createAppleApi({ teamId, keyId, privateKey }, APPLE_ORIGIN);
  }
  if (teamId || keyId || privateKey) {
    throw new StartError(
      'APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY must be set together.',
    );
  }
  return null;
};
