import {
  type Chat,
  clippedTextSchema,
  type Closing,
  getReplies,
  LIMITS,
  mentionsSelfHarm,
  repairedClosingSchema,
  resolveVerse,
  type Turn,
} from '@muhasabah/core';
import * as v from 'valibot';
import { HttpError } from '../http/errors';
import type { RunTask } from '../limits/concurrencyLimit';
import { checkedDeeds } from './checks/deeds';
import { checkedDiary } from './checks/diary';
import { checkedTurn } from './checks/turn';
import type { Companion } from './companion';
import { buildGreeting } from './greeting';
import { toldIn } from './told';

export interface Call {
  companion: Companion;
  signal: AbortSignal;
  /** Applies the concurrency limit and the rate limits once per request, retries included. */
  runWithinLimits: RunTask;
}

const MAX_ATTEMPTS = 2;

const selfHarmSchema = v.object({ selfHarm: v.literal(true) });

const turnAnswerSchema = v.union([
  selfHarmSchema,
  v.object({
    message: v.pipe(clippedTextSchema(LIMITS.aiMessageLength), v.nonEmpty()),
    done: v.optional(v.boolean()),
  }),
]);

const closingAnswerSchema = v.union([selfHarmSchema, repairedClosingSchema]);

const requestAnswer = <Answer>(
  step: keyof Companion,
  chat: Chat,
  schema: v.GenericSchema<unknown, Answer>,
  { companion, signal, runWithinLimits }: Call,
): Promise<Answer> =>
  runWithinLimits(async () => {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const text = await companion[step](chat, signal);
      const result = v.safeParse(
        v.pipe(v.string(), v.parseJson(), schema),
        text,
      );
      if (result.success) {
        return result.output;
      }
    }
    throw new HttpError('model_invalid');
  });

const needsSupport = ({ messages }: Chat) =>
  getReplies(messages).some(reply => mentionsSelfHarm(reply));

export const nextTurn = async (chat: Chat, call: Call): Promise<Turn> => {
  if (chat.messages.length === 0) {
    return { end: false, message: buildGreeting(chat) };
  }
  if (chat.messages.at(-1)?.role !== 'user') {
    throw new HttpError('invalid_request');
  }
  if (needsSupport(chat)) {
    return { end: true, reason: 'support' };
  }
  if (getReplies(chat.messages).length === LIMITS.replies) {
    return { end: true, reason: 'done' };
  }
  const answer = await requestAnswer('turn', chat, turnAnswerSchema, call);
  if ('selfHarm' in answer) {
    return { end: true, reason: 'support' };
  }
  return checkedTurn(chat, answer);
};

export const closeChat = async (chat: Chat, call: Call): Promise<Closing> => {
  if (getReplies(chat.messages).length === 0) {
    throw new HttpError('invalid_request');
  }
  if (needsSupport(chat)) {
    throw new HttpError('support');
  }
  const answer = await requestAnswer('close', chat, closingAnswerSchema, call);
  if ('selfHarm' in answer) {
    throw new HttpError('support');
  }
  const told = toldIn(chat);
  const deeds = checkedDeeds(answer.deeds, told, chat.language);
  return {
    deeds,
    diary: checkedDiary(answer.diary, told, deeds, chat.language),
    verse: resolveVerse(answer.verse, chat.recentVerses ?? []),
    unsupportedSentences: [],
  };
};
