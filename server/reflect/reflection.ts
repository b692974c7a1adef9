import {
  type Chat,
  type Closing,
  getReplies,
  LIMITS,
  repairedClosingSchema,
  resolveVerse,
  type Turn,
} from '@muhasabah/core';
import { HttpError } from '../http/errors';
import type { RunTask } from '../limits/concurrencyLimit';
import {
  hasSelfHarmFlag,
  parseAnswer,
  type TurnAnswer,
  turnAnswerSchema,
} from './answers';
import { validateDeeds } from './checks/deeds';
import { validateDiary } from './checks/diary';
import { buildFallbackTurn, buildFixedTurn, validateTurn } from './checks/turn';
import type { Companion } from './companion';
import { buildGreeting } from './greeting';
import { isModelFlagEnabled, needsSupport } from './support';

export interface Call {
  companion: Companion;
  signal: AbortSignal;
  /** Applies the concurrency limit and the rate limits once per request, retries included. */
  runWithinLimits: RunTask;
}

const MAX_ATTEMPTS = 2;
const SUPPORT_TURN: Turn = { end: true, reason: 'support' };

const requestTurn = async (chat: Chat, { companion, signal }: Call) => {
  let failedAnswer: TurnAnswer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const output = await companion.turn(chat, signal, attempt > 0);
    const isFlagged = hasSelfHarmFlag(output);
    if (isFlagged && isModelFlagEnabled(chat)) {
      return SUPPORT_TURN;
    }
    const answer = parseAnswer(output, turnAnswerSchema);
    // A model that only repeats a dismissed flag must not block the chat.
    if (isFlagged && !answer) {
      return buildFixedTurn(chat, 'listen');
    }
    const turn = answer && (await validateTurn(chat, answer));
    if (turn) {
      return turn;
    }
    failedAnswer ??= answer;
  }
  if (!failedAnswer) {
    throw new HttpError('model_invalid');
  }
  return buildFallbackTurn(chat, failedAnswer);
};

const requestClosing = async (chat: Chat, { companion, signal }: Call) => {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const output = await companion.close(chat, signal);
    if (hasSelfHarmFlag(output) && isModelFlagEnabled(chat)) {
      throw new HttpError('support');
    }
    const answer = parseAnswer(output, repairedClosingSchema);
    if (answer) {
      return answer;
    }
  }
  throw new HttpError('model_invalid');
};

export const getNextTurn = async (chat: Chat, call: Call): Promise<Turn> => {
  if (chat.messages.length === 0) {
    return { end: false, message: buildGreeting(chat) };
  }
  if (chat.messages.at(-1)?.role !== 'user') {
    throw new HttpError('invalid_request');
  }
  if (needsSupport(chat)) {
    return SUPPORT_TURN;
  }
  if (getReplies(chat.messages).length === LIMITS.replies) {
    return buildFixedTurn(chat, 'end');
  }
  return call.runWithinLimits(() => requestTurn(chat, call));
};

export const closeChat = async (chat: Chat, call: Call): Promise<Closing> => {
  const replies = getReplies(chat.messages);
  if (replies.length === 0) {
    throw new HttpError('invalid_request');
  }
  if (needsSupport(chat)) {
    throw new HttpError('support');
  }
  const answer = await call.runWithinLimits(() => requestClosing(chat, call));
  return {
    deeds: validateDeeds(answer.deeds, replies),
    ...(await validateDiary(answer.diary, chat)),
    verse: resolveVerse(answer.verse, chat.recentVerses ?? []),
  };
};
