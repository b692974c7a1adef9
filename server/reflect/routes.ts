import { chatSchema, closingSchema, turnSchema } from '@muhasabah/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { OPEN_TO_GUESTS } from '../auth/signIns';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { Api } from '../http/validation';
import {
  createConcurrencyLimit,
  type RunTask,
} from '../limits/concurrencyLimit';
import { getModelLimits } from '../limits/modelBudget';
import type { Companion } from './companion';
import { type Call, closeChat, getNextTurn } from './reflection';

const isModelUnavailable = (error: unknown) =>
  error instanceof HttpError && error.code === 'model_unavailable';

export const addReflectRoutes = (
  api: Api,
  { limiter, settings }: Context,
  companion: Companion,
): void => {
  const limitConcurrency = createConcurrencyLimit(
    settings.MODEL_CONCURRENCY + settings.MODEL_QUEUE,
  );

  const createCall = (request: FastifyRequest, reply: FastifyReply): Call => {
    const disconnect = new AbortController();
    reply.raw.once('close', () => disconnect.abort());

    const runWithinBudget: RunTask = async task => {
      const limits = getModelLimits(request, settings);
      await limiter.consume(...limits);
      try {
        return await task();
      } catch (error) {
        // A client that disconnects gets no refund, or it could occupy the model for free.
        if (isModelUnavailable(error) && !disconnect.signal.aborted) {
          await Promise.all(limits.map(limit => limiter.refund(limit)));
        }
        throw error;
      }
    };

    return {
      companion,
      signal: disconnect.signal,
      // Concurrency is checked first, so an excess request uses no budget and no database connection.
      runWithinLimits: task => limitConcurrency(() => runWithinBudget(task)),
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
    (request, reply) => getNextTurn(request.body, createCall(request, reply)),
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
    (request, reply) => closeChat(request.body, createCall(request, reply)),
  );
};
