import { chatSchema, closingSchema, turnSchema } from '@muhasabah/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { OPEN_TO_GUESTS } from '../auth/signIns';
import type { Api } from '../http/validation';
import type { SpendModelBudget } from '../limits/modelBudget';
import type { Companion } from './companion';
import { type Call, closeChat, nextTurn } from './reflection';

export const addReflectRoutes = (
  api: Api,
  companion: Companion,
  spendBudget: SpendModelBudget,
): void => {
  const callFor = (request: FastifyRequest, reply: FastifyReply): Call => {
    const clientLeft = new AbortController();
    reply.raw.once('close', () => clientLeft.abort());
    return {
      companion,
      signal: clientLeft.signal,
      admit: () => spendBudget(request),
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
