import { type Chat, repairedClosingSchema, turnSchema } from '@muhasabah/core';
import type { GenericSchema } from 'valibot';
import { type Http, noContentSchema } from './http';

// Outlasts the server's two tries at its longest model timeout.
const TIMEOUT_MS = 250_000;

export interface ChatRequest {
  chat: Chat;
  signal: AbortSignal;
}

export const createReflectApi = (http: Http) => {
  const post =
    <Reply>(url: string, replySchema: GenericSchema<unknown, Reply>) =>
    ({ chat, signal }: ChatRequest) =>
      http(
        { method: 'POST', url, data: chat, signal, timeout: TIMEOUT_MS },
        replySchema,
      );
  return {
    turn: post('/reflect/turn', turnSchema),
    close: post('/reflect/close', repairedClosingSchema),
    report: (text: string) =>
      http(
        { method: 'POST', url: '/reflect/report', data: { text }, token: null },
        noContentSchema,
      ),
  };
};
