import { chatSchema, closingSchema, turnSchema } from '@muhasabah/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { OPEN_TO_GUESTS } from '../auth/signIns';
import type { Context } from '../context';
import type { Api } from '../http/validation';
import { createConcurrencyLimit } from '../limits/concurrencyLimit';
import { createModelBudget } from '../limits/modelBudget';
import type { Companion } from './companion';
import { type Call, closeChat, nextTurn } from './reflection';

export const addReflectRoutes = (
  api: Api,
  { limiter, settings }: Context,
  companion: Companion,
): void => {
  const spendBudget = createModelBudget(limiter, settings);
  const limitConcurrency = createConcurrencyLimit(
    settings.MODEL_CONCURRENCY + settings.MODEL_QUEUE,
  );

  const callFor = (request: FastifyRequest, reply: FastifyReply): Call => {
    const clientLeft = new AbortController();
    reply.raw.once('close', () => clientLeft.abort());
    return {
      companion,
      signal: clientLeft.signal,
      // Concurrency is checked first, so an excess request uses no budget and no database connection.
      runWithinLimits: task =>
        limitConcurrency(async () => {
          await spendBudget(request);
          return task();
        }),
    };
  };

  api.post(
    '/reflect/turn',
    {
      config: OPEN_TO_GUESTS,
      schema: {
        summary: 'The greeting, the next question, or the end of the chat',
        body: chatSchema,
        response: { 200: turnSchema },
      },
    },
    (request, reply) => nextTurn(request.body, callFor(request, reply)),
  );

  api.post(
    '/reflect/close',
    {
      config: OPEN_TO_GUESTS,
      schema: {
        summary: 'The deeds, diary entry and verse of a chat',
        body: chatSchema,
        response: { 200: closingSchema },
      },
    },
    (request, reply) => closeChat(request.body, callFor(request, reply)),
  );
};
