import type { Chat } from '@muhasabah/core';
import type { Model } from './model';
import { closingPrompt, turnPrompt } from './prompts';

/** Whoever answers the user. Both calls give raw text, which the server then checks. */
export interface Companion {
  turn(chat: Chat, signal: AbortSignal): Promise<string>;
  close(chat: Chat, signal: AbortSignal): Promise<string>;
}

export const companionOn = (model: Model): Companion => ({
  turn: (chat, signal) => model(turnPrompt(chat), signal),
  close: (chat, signal) => model(closingPrompt(chat), signal),
});
