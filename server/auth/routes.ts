import {
  codeAttemptSchema,
  codeRequestSchema,
  signInSchema,
  socialAttemptSchema,
} from '@muhasabah/core';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { type Api, NO_CONTENT } from '../http/validation';
import { HOUR } from '../limits/limiter';
import { networkOf } from '../limits/network';
import { deleteUser, userOfEmail, userOfIdentity } from './accounts';
import { createEmailCodes } from './emailCodes';
import { type IdentityTrust, verifyIdentity } from './identityTokens';
import { endSignIn, OPEN_TO_GUESTS, startSignIn } from './signIns';

const sendsFrom = (ip: string) => ({
  subject: `code-sends:${networkOf(ip)}`,
  max: 200,
  seconds: HOUR,
});
const attemptsFrom = (ip: string) => ({
  subject: `sign-ins:${networkOf(ip)}`,
  max: 1000,
  seconds: HOUR,
});

export const addAuthRoutes = (
  api: Api,
  { db, limiter, sendMail, settings }: Context,
  trust: IdentityTrust,
): void => {
  const codes = createEmailCodes(db, settings.AUTH_SECRET);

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
      await limiter.spend(sendsFrom(ip));
      await codes.send(body, sendMail);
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
      await limiter.spend(attemptsFrom(ip));
      if (!(await codes.redeem(body))) {
        throw new HttpError('unauthorized');
      }
      return startSignIn(db, await userOfEmail(db, body.email));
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
      await limiter.spend(attemptsFrom(ip));
      const identity = await verifyIdentity(trust, body);
      return startSignIn(db, await userOfIdentity(db, identity));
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
      await deleteUser(db, settings.AUTH_SECRET, caller!.userId);
      return reply.code(204).send();
    },
  );
};
