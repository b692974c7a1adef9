import {
  codeAttemptSchema,
  codeRequestSchema,
  signInSchema,
  socialAttemptSchema,
} from '@muhasabah/core';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { type Api, NO_CONTENT } from '../http/validation';
import { ensureUserByEmail, ensureUserByIdentity } from './accounts';
import { storeAppleToken } from './appleTokens';
import { deleteAccount } from './deletion';
import { redeemEmailCode, sendEmailCode } from './emailCodes';
import { type IdentityTrust, verifyIdentity } from './identityTokens';
import { getNetworkAttemptLimit } from './limits';
import { endSignIn, OPEN_TO_GUESTS, startSignIn } from './signIns';

export const addAuthRoutes = (
  api: Api,
  context: Context,
  trust: IdentityTrust,
): void => {
  const { db, limiter } = context;

  api.post(
    '/auth/email/request',
    {
      config: OPEN_TO_GUESTS,
      schema: {
        summary: 'Mail a one-time code',
        body: codeRequestSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body, ip }, reply) => {
      await sendEmailCode(context, 'signIn', body, ip);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/email/verify',
    {
      config: OPEN_TO_GUESTS,
      schema: {
        summary: 'Sign in with a one-time code',
        body: codeAttemptSchema,
        response: { 200: signInSchema },
      },
    },
    async ({ body, ip }) => {
      if (!(await redeemEmailCode(context, 'signIn', body, ip))) {
        throw new HttpError('unauthorized');
      }
      return startSignIn(db, await ensureUserByEmail(db, body.email));
    },
  );

  api.post(
    '/auth/social',
    {
      config: OPEN_TO_GUESTS,
      schema: {
        summary: 'Sign in with an Apple or Google identity token',
        body: socialAttemptSchema,
        response: { 200: signInSchema },
      },
    },
    async ({ body, ip }) => {
      await limiter.consume(getNetworkAttemptLimit(ip));
      const identity = await verifyIdentity(trust, body);
      const userId = await ensureUserByIdentity(db, identity);
      if (body.provider === 'apple' && body.authorizationCode) {
        await storeAppleToken(
          context,
          userId,
          identity,
          body.authorizationCode,
        );
      }
      return startSignIn(db, userId);
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this sign-in', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await endSignIn(db, caller!);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/account',
    {
      schema: {
        summary: 'Remove the account and all its data',
        response: NO_CONTENT,
      },
    },
    async ({ caller }, reply) => {
      await deleteAccount(context, caller!.userId);
      return reply.code(204).send();
    },
  );
};
