import type { Chat } from '@muhasabah/core';
import type { Model } from './model';
import { buildClosingPrompt, buildTurnPrompt } from './prompts';

/** Whoever answers the user. Both calls return raw output, which the server then checks. */
export interface Companion {
  turn(chat: Chat, signal: AbortSignal, isRetry: boolean): Promise<string>;
  close(chat: Chat, signal: AbortSignal): Promise<string>;
}

export const createCompanion = (model: Model): Companion => ({
  turn: (chat, signal, isRetry) =>
    model(buildTurnPrompt(chat, isRetry), signal),
  close: (chat, signal) => model(buildClosingPrompt(chat), signal),
});
