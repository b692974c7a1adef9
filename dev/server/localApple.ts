import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { createAppleApi } from '../../server/auth/appleApi';
import type { LocalIssuer } from './localIssuer';

const TEAM_ID = 'LOCALTEAM1';
const KEY_ID = 'LOCALKEY01';

interface FormRoute {
  Body: Record<string, string | undefined>;
}

interface LocalAppleState {
  mode: 'online' | 'refuses' | 'hangs';
  /** The subject of each refresh token that has not been revoked. */
  refreshTokens: Map<string, string>;
}

/** Serves the token and revocation endpoints of the Sign in with Apple REST API on loopback. */
export const startLocalApple = async (issuer: LocalIssuer) => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const subjectsByCode = new Map<string, string>();
  const state: LocalAppleState = { mode: 'online', refreshTokens: new Map() };

  const isValidClient = (clientId = '', clientSecret = '') =>
    jwtVerify(clientSecret, publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      audience: 'https://appleid.apple.com',
      subject: clientId,
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ protectedHeader }) =>
        protectedHeader.kid === KEY_ID &&
        issuer.trust.audiences.includes(clientId),
      () => false,
    );

  const app = Fastify({ forceCloseConnections: true });
  app.removeAllContentTypeParsers();
  await app.register(formbody);

  app.addHook<FormRoute>('preHandler', async ({ body }, reply) => {
    if (state.mode === 'hangs') {
      reply.hijack();
    } else if (
      state.mode === 'refuses' ||
      !(await isValidClient(body.client_id, body.client_secret))
    ) {
      await reply.code(400).send({ error: 'invalid_client' });
    }
  });

  app.post<FormRoute>('/auth/token', async ({ body }, reply) => {
    const { code = '', grant_type: grantType } = body;
    const subject = subjectsByCode.get(code);
    if (grantType !== 'authorization_code' || !subject) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    subjectsByCode.delete(code);
    const refreshToken = randomUUID();
    state.refreshTokens.set(refreshToken, subject);
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await issuer.issue('apple', { sub: subject }),
    };
  });

  // Like Apple, responds with 200 for an unknown token too.
  app.post<FormRoute>('/auth/revoke', async ({ body }, reply) => {
    if (!body.token || body.token_type_hint !== 'refresh_token') {
      return reply.code(400).send({ error: 'invalid_request' });
    }
    state.refreshTokens.delete(body.token);
    return reply.send();
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    state,
    /** The production client, connected to this stand-in. */
    api: createAppleApi({ teamId: TEAM_ID, keyId: KEY_ID, privateKey }, url),
    issueCode: (subject: string) => {
      const code = randomUUID();
      subjectsByCode.set(code, subject);
      return code;
    },
    stop: () => app.close(),
  };
};
