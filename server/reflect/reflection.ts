import {
  type Chat,
  clippedTextSchema,
  type Closing,
  LIMITS,
  repairedClosingSchema,
  repliesOf,
  type Turn,
} from '@muhasabah/core';
import * as v from 'valibot';
import { Refusal } from '../http/errors';
import type { Companion } from './companion';
import { greetingFor } from './greeting';

export interface Call {
  companion: Companion;
  signal: AbortSignal;
  /** Runs once before the companion is asked, and may refuse. */
  admit: () => Promise<void>;
}

const TRIES = 2;

const selfHarmSchema = v.object({ selfHarm: v.literal(true) });

const turnAnswerSchema = v.union([
  selfHarmSchema,
  v.object({
    message: v.pipe(clippedTextSchema(LIMITS.aiMessageLength), v.nonEmpty()),
    done: v.optional(v.boolean()),
  }),
]);

const closingAnswerSchema = v.union([selfHarmSchema, repairedClosingSchema]);

const ask = async <Answer>(
  step: keyof Companion,
  chat: Chat,
  schema: v.GenericSchema<unknown, Answer>,
  { companion, signal, admit }: Call,
): Promise<Answer> => {
  await admit();
  for (let tries = 0; tries < TRIES; tries++) {
    const text = await companion[step](chat, signal);
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
    if (result.success) {
      return result.output;
    }
  }
  throw new Refusal('model_invalid');
};

export const nextTurn = async (chat: Chat, call: Call): Promise<Turn> => {
  if (chat.messages.length === 0) {
    return { end: false, message: greetingFor(chat) };
  }
  if (chat.messages.at(-1)?.role !== 'user') {
    throw new Refusal('invalid_request');
  }
  if (repliesOf(chat.messages).length === LIMITS.replies) {
    return { end: true, reason: 'done' };
  }
  const answer = await ask('turn', chat, turnAnswerSchema, call);
  if ('selfHarm' in answer) {
    return { end: true, reason: 'support' };
  }
  return answer.done
    ? { end: true, reason: 'done', message: answer.message }
    : { end: false, message: answer.message };
};

export const closeChat = async (chat: Chat, call: Call): Promise<Closing> => {
  if (repliesOf(chat.messages).length === 0) {
    throw new Refusal('invalid_request');
  }
  const answer = await ask('close', chat, closingAnswerSchema, call);
  if ('selfHarm' in answer) {
    throw new Refusal('support');
  }
  return answer;
};
